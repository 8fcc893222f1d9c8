import Check from 'lucide-react-native/icons/check';

import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../../ui/Button';

/** The main button for `paymentCount` payments. It is disabled while there are none. */
export function MarkReceivedButton({ paymentCount, onPress }: { paymentCount: number; onPress: () => void }) {
  const { t } = useLocalization();
  const label =
    paymentCount > 1 ? t('payments.markSeveralReceived', { paymentCount }) : t('payments.markReceived');
  return <Button label={label} icon={Check} isDisabled={paymentCount === 0} onPress={onPress} />;
}
