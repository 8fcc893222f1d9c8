import { groupBy, sumBy } from 'es-toolkit';

import type { ClockTime, DateRange, IsoDate } from './dates';
import { getOccupiedRange, isHolidayDuplicate, type DeviceEvent } from './deviceEvent';
import type { PaymentEntry, WorkItemEntry } from './entries';
import { resolvePayday, type PaydayTiming } from './payday';
import { sumOutstandingAmounts } from './payment';

/** The stored rows that a calendar shows for a range of dates. */
export interface CalendarRecords {
  workItems: readonly WorkItemEntry[];
  /** The payments that are due, or have a receipt, in the range. */
  payments: readonly PaymentEntry[];
}

export interface CalendarSources extends CalendarRecords {
  deviceEvents: readonly DeviceEvent[];
  currentDate: IsoDate;
}

interface BaseEntry extends DateRange {
  key: string;
}

export type AgendaEntry = BaseEntry & { title: string; startTime: ClockTime | null } & (
    { kind: 'workItem'; item: WorkItemEntry } | { kind: 'deviceEvent'; event: DeviceEvent }
  );

/** The unpaid payments that share an exact date or a fuzzy span. */
export interface PaydayEntry extends BaseEntry {
  kind: 'payday';
  payday: PaydayTiming;
  payments: PaymentEntry[];
  amount: number;
  state: 'expected' | 'overdue';
}

/** The receipts of one date, less its refunds. */
export interface ReceiptEntry extends BaseEntry {
  kind: 'receipt';
  amount: number;
}

export type CalendarEntry = AgendaEntry | PaydayEntry | ReceiptEntry;

export function listCalendarEntries(sources: CalendarSources): CalendarEntry[] {
  return [
    ...listPaydayEntries(sources),
    ...listAgendaEntries(sources.workItems, sources.deviceEvents),
    ...listReceiptEntries(sources),
  ];
}

/** Returns work items and device events by start, with all-day entries first on each date. */
export function listAgendaEntries(
  workItems: readonly WorkItemEntry[],
  deviceEvents: readonly DeviceEvent[],
): AgendaEntry[] {
  const itemEntries = workItems.map((item): AgendaEntry => {
    const { id, job, startDate, endDate, startTime } = item;
    return { kind: 'workItem', key: id, title: job.title, startDate, endDate, startTime, item };
  });
  const eventEntries = deviceEvents
    .filter((event) => !isHolidayDuplicate(event))
    .map((event): AgendaEntry => {
      const { key, title, startTime } = event;
      return { kind: 'deviceEvent', key, title, ...getOccupiedRange(event), startTime, event };
    });
  return [...itemEntries, ...eventEntries].sort(compareStarts);
}

function compareStarts(first: AgendaEntry, second: AgendaEntry): number {
  if (first.startDate !== second.startDate) return first.startDate < second.startDate ? -1 : 1;
  if (first.startTime === second.startTime) return 0;
  return (first.startTime ?? '') < (second.startTime ?? '') ? -1 : 1;
}

function listPaydayEntries({ payments, currentDate }: CalendarSources): PaydayEntry[] {
  const entriesByKey = new Map<string, PaydayEntry>();
  for (const payment of payments) {
    const { payday, outstandingAmount } = payment;
    if (payday === null || outstandingAmount === 0) continue;
    const { startDate, estimateDate } = resolvePayday(payday);
    const key = payday.kind === 'exact' ? `payday:${startDate}` : `payday:${startDate}/${estimateDate}`;
    const groupedPayments = [...(entriesByKey.get(key)?.payments ?? []), payment];
    entriesByKey.set(key, {
      kind: 'payday',
      key,
      startDate,
      endDate: estimateDate,
      payday,
      payments: groupedPayments,
      amount: sumOutstandingAmounts(groupedPayments),
      state: estimateDate < currentDate ? 'overdue' : 'expected',
    });
  }
  return [...entriesByKey.values()];
}

function listReceiptEntries({ payments }: CalendarSources): ReceiptEntry[] {
  const receipts = payments.flatMap((payment) => payment.receipts);
  return Object.entries(groupBy(receipts, (receipt) => receipt.date))
    .map(([date, dateReceipts]): ReceiptEntry => {
      const amount = sumBy(dateReceipts, (receipt) => receipt.amount);
      return { kind: 'receipt', key: `receipt:${date}`, startDate: date, endDate: date, amount };
    })
    .filter((entry) => entry.amount !== 0);
}
