import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Send from 'lucide-react-native/icons/send';

import type { PaymentAction } from './PaymentActions';
import { useLocalization } from '../../i18n/useLocalization';

/** The Invoice and Remind links of a stored, unpaid payment. `onClose` closes the sheet before navigating. */
export function useRequestLinks(paymentId: string, onClose: () => void): PaymentAction[] {
  const { t } = useLocalization();

  function openRoute(pathname: '/invoice' | '/remind') {
    onClose();
    router.navigate({ pathname, params: { paymentId } });
  }

  return [
    { label: t('payments.actions.invoice'), icon: FileText, onPress: () => openRoute('/invoice') },
    { label: t('payments.remind'), icon: Send, onPress: () => openRoute('/remind') },
  ];
}
