import type { InvoiceDraft } from './useInvoiceDraft';
import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../../ui/Button';
import { CheckIndicator } from '../../ui/Checkbox';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { SheetPanel } from '../../ui/sheet/SheetPanel';

/** Chooses which of the client's unpaid payments the invoice lists. */
export function InvoicePaymentsPanel({ draft, onClose }: { draft: InvoiceDraft; onClose: () => void }) {
  const { t, formatAmount, formatPayday } = useLocalization();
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
        {candidates.map(({ payment }) => {
          const isSelected = selectedIds.includes(payment.id);
          return (
            <ListRow
              key={payment.id}
              role="checkbox"
              aria-checked={isSelected}
              title={payment.job.title}
              subtitle={formatPayday(payment.payday, invoice.issueDate)}
              value={formatAmount(payment.outstandingAmount)}
              leading={<CheckIndicator isChecked={isSelected} tone={payment.job.color} />}
              trailing={null}
              onPress={() => draft.togglePayment(payment.id)}
            />
          );
        })}
      </ListCard>
    </SheetPanel>
  );
}
