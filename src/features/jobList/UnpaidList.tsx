import { AddJobButton } from './AddJobButton';
import { ResultList } from './ResultList';
import { SelectionBar } from './SelectionBar';
import { UnpaidGroupHeader } from './UnpaidGroupHeader';
import { UnpaidRow } from './UnpaidRow';
import { UnpaidSummary } from './UnpaidSummary';
import type { JobListCriteria } from './useJobListCriteria';
import { searchUnpaidPayments } from '../../database/queries/jobList';
import { listUnpaidPayments } from '../../database/queries/payments';
import type { PaymentEntry } from '../../domain/entries';
import { sumOutstandingAmounts } from '../../domain/payment';
import { groupUnpaidPayments, type UnpaidGroup } from '../../domain/unpaidGroups';
import { useQuery } from '../../store/useQuery';
import { useStoreState } from '../../store/useStore';
import { ListCardCell } from '../../ui/ListCardCell';
import { usePaymentSelection, type PaymentSelection } from '../payments/usePaymentSelection';

interface UnpaidListItem {
  group: UnpaidGroup;
  /** `null` for the header of `group`. */
  payment: PaymentEntry | null;
}

interface UnpaidListProps {
  criteria: JobListCriteria;
  onOpenPayment: (paymentId: string) => void;
  onMarkSelectionReceived: (selection: PaymentSelection) => void;
}

/** One row per unpaid payment, so that each month's total agrees with the calendar and the Income tab. */
export function UnpaidList({ criteria, onOpenPayment, onMarkSelectionReceived }: UnpaidListProps) {
  const { currentDate } = useStoreState();
  const payments = useQuery(searchUnpaidPayments, criteria.search);
  // The selection spans every unpaid payment, so that it survives a change of search.
  const selection = usePaymentSelection(useQuery(listUnpaidPayments));
  const items = groupUnpaidPayments(payments, currentDate).flatMap((group) =>
    [null, ...group.payments].map((payment): UnpaidListItem => ({ group, payment })),
  );

  function renderItem({ item: { group, payment } }: { item: UnpaidListItem }) {
    if (!payment) return <UnpaidGroupHeader group={group} />;
    return (
      <ListCardCell isFirst={payment === group.payments[0]} isLast={payment === group.payments.at(-1)}>
        <UnpaidRow
          payment={payment}
          isOverdue={group.key === 'overdue'}
          selection={selection}
          onOpen={() => onOpenPayment(payment.id)}
        />
      </ListCardCell>
    );
  }

  return (
    <>
      <ResultList
        key={criteria.listKey}
        criteria={criteria}
        data={items}
        keyExtractor={({ group, payment }) => payment?.id ?? group.key}
        getItemType={({ payment }) => (payment ? 'payment' : 'header')}
        renderItem={renderItem}
        ListHeaderComponent={
          payments.length > 0 ? (
            <UnpaidSummary
              totalAmount={sumOutstandingAmounts(payments)}
              canStartSelection={payments.length > 1 && !selection.isSelecting}
              onStartSelection={selection.startSelection}
            />
          ) : null
        }
      />
      {selection.isSelecting ? (
        <SelectionBar selection={selection} onMarkReceived={() => onMarkSelectionReceived(selection)} />
      ) : (
        <AddJobButton />
      )}
    </>
  );
}
