import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import Toast, { type ToastConfig, type ToastProps } from 'react-native-toast-message';

import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { JellyIcon } from '../JellyIcon';
import { Text } from '../Text';
import type { ToastOptions } from './showToast';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADII, SCREEN_MARGIN, SHADOWS } from '../theme/tokens';

const TOAST_CONFIG: ToastConfig = {
  app: ({ props, isVisible }) => <ToastView {...props} isVisible={isVisible} />,
};

/** Where `showToast` draws. When several are mounted, the latest one is used. */
export function ToastHost(placement: Pick<ToastProps, 'position' | 'topOffset' | 'bottomOffset'>) {
  return <Toast config={TOAST_CONFIG} type="app" avoidKeyboard={false} {...placement} />;
}

function ToastView({
  message,
  tone,
  action,
  jellyAmount = 0,
  isVisible,
}: ToastOptions & { isVisible: boolean }) {
  const styles = useStyles();
  const { t } = useLocalization();
  if (!message) return null;

  return (
    <View aria-hidden={!isVisible} style={[styles.toast, !action && styles.passiveToast]}>
      {tone === 'error' ? (
        <Icon icon={CircleAlert} color="overdue" />
      ) : (
        <Icon icon={CircleCheck} color="received" />
      )}
      <Text role="alert" weight="semibold" style={styles.message}>
        {message}
      </Text>
      {jellyAmount > 0 && (
        <View style={styles.jelly}>
          <JellyIcon />
          <Text
            aria-label={t('common.jellyAmount', { amount: `+${jellyAmount}` })}
            weight="bold"
            color="jelly"
          >
            +{jellyAmount}
          </Text>
        </View>
      )}
      {action && (
        <Button
          label={action.label}
          variant="secondary"
          size="small"
          isDisabled={!isVisible}
          style={styles.action}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: SCREEN_MARGIN,
    paddingVertical: 6,
    paddingHorizontal: 16,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raisedSurface,
    boxShadow: SHADOWS.floating,
  },
  passiveToast: { pointerEvents: 'none' },
  message: { flexShrink: 1 },
  jelly: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  action: { marginRight: -10 },
}));
