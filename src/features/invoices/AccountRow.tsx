import { router } from 'expo-router';

import type { InvoiceSender } from '../../domain/invoiceSender';
import { useLocalization } from '../../i18n/useLocalization';
import { ListRow } from '../../ui/ListRow';

/** Shows the account that the client is asked to pay into, and opens the sender's details. */
export function AccountRow({ sender }: { sender: InvoiceSender }) {
  const { t } = useLocalization();
  return (
    <ListRow
      title={t('invoices.document.account')}
      subtitle={`${sender.bankName} ${sender.accountNumber}`}
      onPress={() => router.push('/settings/invoice-sender')}
    />
  );
}
