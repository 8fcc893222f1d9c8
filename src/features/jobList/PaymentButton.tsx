import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { View } from 'react-native';

import type { PaymentState } from '../../domain/payment';
import { useLocalization } from '../../i18n/useLocalization';
import { Icon } from '../../ui/Icon';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADII } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';

const APPEARANCES = {
  expected: { labelKey: 'payments.markReceived', icon: Check, color: 'secondary' },
  received: { labelKey: 'jobList.paymentDetails', icon: Check, color: 'received' },
  writtenOff: { labelKey: 'jobList.paymentDetails', icon: Minus, color: 'neutral' },
} as const;

interface PaymentButtonProps {
  jobTitle: string;
  state: Exclude<PaymentState, 'overdue'>;
  onPress: () => void;
}

/** The round button at the end of a job's row, which opens its payment. */
export function PaymentButton({ jobTitle, state, onPress }: PaymentButtonProps) {
  const styles = useStyles();
  const { t } = useLocalization();
  const { labelKey, icon, color } = APPEARANCES[state];
  return (
    <Touchable
      label={t('payments.actionOnJob', { action: t(labelKey), title: jobTitle })}
      style={styles.touchTarget}
      onPress={onPress}
    >
      <View style={[styles.circle, styles[state]]}>
        <Icon icon={icon} size={16} color={color} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: 2,
    marginRight: -10,
  },
  circle: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  expected: { borderWidth: 1.5, borderColor: colors.disabledText },
  received: { backgroundColor: colors.tones.received.fill },
  writtenOff: { backgroundColor: colors.tones.neutral.fill },
}));
