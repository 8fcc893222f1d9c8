import type { InvoiceDraft } from './useInvoiceDraft';
import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/ListCard';
import { SheetPanel } from '../../ui/sheet/SheetPanel';
import { SelectablePaymentRow } from '../payments/SelectablePaymentRow';

/** Chooses which of the client's unpaid payments the invoice lists. */
export function InvoicePaymentsPanel({ draft, onClose }: { draft: InvoiceDraft; onClose: () => void }) {
  const { t, formatAmount } = useLocalization();
  const { invoice, candidates, selectedIds } = draft;
  const footer = (
    <>
      {selectedIds.length < candidates.length && (
        <Button label={t('invoices.selectAll')} variant="secondary" onPress={draft.selectAllPayments} />
      )}
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );

  return (
    <SheetPanel
      title={t('invoices.includedPayments')}
      subtitle={`${t('invoices.document.dueAmount')} ${formatAmount(invoice.dueAmount)}`}
      footer={footer}
    >
      <ListCard>
        {candidates.map(({ payment }) => (
          <SelectablePaymentRow
            key={payment.id}
            payment={payment}
            isSelected={selectedIds.includes(payment.id)}
            onToggle={() => draft.togglePayment(payment.id)}
          />
        ))}
      </ListCard>
    </SheetPanel>
  );
}
