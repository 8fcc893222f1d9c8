import Check from 'lucide-react-native/icons/check';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { LargeAmount } from './AmountCard';
import { sumSavedReceipts } from './usePaymentUpdates';
import type { PaymentUpdate } from '../../database/commands/receipts';
import { useLocalization } from '../../i18n/useLocalization';
import { CatImage } from '../../ui/CatImage';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { RADII, SCREEN_MARGIN } from '../../ui/theme/tokens';

const DISPLAY_DURATION_MS = 850;

const CAT_ANIMATION: CSSAnimationProperties = {
  animationName: {
    '0%': { transform: [{ translateY: 0 }] },
    '30%': { transform: [{ translateY: -16 }] },
    '60%': { transform: [{ translateY: 0 }] },
    '80%': { transform: [{ translateY: -5 }] },
    '100%': { transform: [{ translateY: 0 }] },
  },
  animationDuration: 520,
};

const BADGE_ANIMATION: CSSAnimationProperties = {
  animationName: {
    '0%': { transform: [{ scale: 0.2 }] },
    '65%': { transform: [{ scale: 1.2 }] },
    '100%': { transform: [{ scale: 1 }] },
  },
  animationDuration: 360,
};

interface ReceivedConfirmationProps {
  /** The updates that `markReceived` has committed. */
  updates: readonly PaymentUpdate[];
  onFinish: () => void;
}

/** Replaces a form after its receipts are stored. It plays a short animation and calls `onFinish`. */
export function ReceivedConfirmation({ updates, onFinish }: ReceivedConfirmationProps) {
  const styles = useStyles();
  const { t } = useLocalization();
  const isAnimated = !useReducedMotion();
  const finishConfirmation = useEffectEvent(onFinish);

  useEffect(() => {
    const timeout = setTimeout(finishConfirmation, DISPLAY_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <Animated.View style={isAnimated && CAT_ANIMATION}>
          <CatImage scale={4} />
        </Animated.View>
        <Animated.View style={[styles.badge, isAnimated && BADGE_ANIMATION]}>
          <Icon icon={Check} color="inverse" />
        </Animated.View>
      </View>
      <LargeAmount amount={sumSavedReceipts(updates)} color="received" />
      <Text role="heading" variant="subheading" align="center">
        {updates.length === 1
          ? t('payments.confirmation')
          : t('payments.confirmationOfSeveral', { paymentCount: updates.length })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The top padding leaves room for the Undo toast, which a sheet draws over its content.
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: 96,
    paddingBottom: 72,
    paddingHorizontal: SCREEN_MARGIN,
  },
  illustration: { marginBottom: 16 },
  badge: {
    position: 'absolute',
    top: -8,
    right: -20,
    padding: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.receivedBar,
  },
}));
