import type { MonthPayments } from '../../../database/queries/monthIncome';
import type { PaymentEntry } from '../../../domain/entries';
import type { IncomeRecord } from '../../../domain/income/incomeRecords';

type MonthRow = { type: 'expected'; payment: PaymentEntry } | { type: 'received'; record: IncomeRecord };

export type MonthListItem = { key: string } & (
  { type: 'header'; rowType: MonthRow['type'] } | (MonthRow & { isFirst: boolean; isLast: boolean })
);

/** Flattens the Expected and Received sections for a virtualised list. An empty section has no header. */
export function createMonthListItems({ unpaidPayments, records }: MonthPayments): MonthListItem[] {
  return [
    ...createSection(unpaidPayments.map((payment) => ({ type: 'expected', payment }))),
    ...createSection(records.map((record) => ({ type: 'received', record }))),
  ];
}

function createSection(rows: MonthRow[]): MonthListItem[] {
  const rowType = rows[0]?.type;
  if (!rowType) return [];
  return [
    { key: rowType, type: 'header', rowType },
    ...rows.map((row, index) => ({
      ...row,
      key: `${rowType}-${index}`,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ];
}
