import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import Papa from 'papaparse';

import { createIncomeCsv } from './year/createIncomeCsv';
import { assertProperty } from '../../../dev/testing/assertProperty';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { HISTORY_MONTHS, historyArbitrary, replayHistory } from '../../../dev/testing/randomHistory';
import { getCalendarRecords } from '../../database/queries/calendarRecords';
import { getJobPage, searchUnpaidPayments } from '../../database/queries/jobList';
import { getMonthPayments, listMonthBars } from '../../database/queries/monthIncome';
import { getMonthTotals } from '../../database/queries/monthTotals';
import { getYearIncome, listExportRecords } from '../../database/queries/yearIncome';
import { listCalendarEntries } from '../../domain/calendarEntries';
import { getMonthRange, getYear } from '../../domain/dates';
import { sumOutstandingAmounts } from '../../domain/payment';
import { sumTaxAmounts } from '../../domain/tax';
import { getLocalization } from '../../i18n/localization';
import type { Store } from '../../store/createStore';

const CURRENT_DATE = '2027-02-17';
const HISTORY_COUNT = 30;

function listJobListPayments(store: Store) {
  return store.runQuery(getJobPage, {}).jobs.flatMap((job) => job.payments);
}

function sumCalendarEntries(store: Store, yearMonth: string, kind: 'receipt' | 'payday') {
  const records = store.runQuery(getCalendarRecords, getMonthRange(yearMonth));
  const entries = listCalendarEntries({ ...records, deviceEvents: [], currentDate: CURRENT_DATE });
  return sumBy(entries, (entry) =>
    entry.kind === kind && entry.endDate.startsWith(yearMonth) ? entry.amount : 0,
  );
}

/** Exports the year of `period` (`YYYY` or `YYYY-MM`), and sums the parsed rows that were received in `period`. */
function sumCsvRows(store: Store, period: string) {
  const csv = createIncomeCsv(store.runQuery(listExportRecords, getYear(period)), [], getLocalization('en'));
  const rows = Papa.parse(csv, { header: true, dynamicTyping: true, skipEmptyLines: true }).data;
  return sumTaxAmounts(
    rows
      .filter((row) => row['Date received'].startsWith(period))
      .map((row) => ({
        grossAmount: row['Before tax'],
        vatAmount: row.VAT,
        incomeTax: row['Income tax'],
        localTax: row['Local tax'],
        netAmount: row.Net,
      })),
  );
}

function assertReceivedAmountsAgree(store: Store) {
  const receipts = listJobListPayments(store).flatMap((payment) => payment.receipts);

  for (const { yearMonth, receivedAmount } of store.runQuery(listMonthBars, HISTORY_MONTHS, CURRENT_DATE)) {
    const { months } = store.runQuery(getYearIncome, getYear(yearMonth), CURRENT_DATE);
    expect(sumBy(receipts, ({ date, amount }) => (date.startsWith(yearMonth) ? amount : 0))).toBe(
      receivedAmount,
    );
    expect(sumCalendarEntries(store, yearMonth, 'receipt')).toBe(receivedAmount);
    expect(store.runQuery(getMonthTotals, yearMonth, CURRENT_DATE).receivedAmount).toBe(receivedAmount);
    expect(sumTaxAmounts(store.runQuery(getMonthPayments, yearMonth).records).netAmount).toBe(receivedAmount);
    expect(months.find(({ key }) => key === yearMonth)?.netAmount ?? 0).toBe(receivedAmount);
    expect(sumCsvRows(store, yearMonth).netAmount).toBe(receivedAmount);
  }
}

function assertExpectedAmountsAgree(store: Store) {
  for (const { yearMonth, expectedAmount } of store.runQuery(listMonthBars, HISTORY_MONTHS, CURRENT_DATE)) {
    const duePayments = listJobListPayments(store).filter(({ estimateDate }) =>
      estimateDate?.startsWith(yearMonth),
    );
    expect(sumOutstandingAmounts(duePayments)).toBe(expectedAmount);
    expect(sumCalendarEntries(store, yearMonth, 'payday')).toBe(expectedAmount);
    expect(store.runQuery(getMonthTotals, yearMonth, CURRENT_DATE).expectedAmount).toBe(expectedAmount);
    expect(sumOutstandingAmounts(store.runQuery(getMonthPayments, yearMonth).unpaidPayments)).toBe(
      expectedAmount,
    );
  }
}

function assertOutstandingAmountsAgree(store: Store) {
  const outstandingAmount = sumOutstandingAmounts(store.runQuery(searchUnpaidPayments, {}));
  const totals = store.runQuery(getMonthTotals, '2027-02', CURRENT_DATE);
  const { clients } = store.runQuery(getYearIncome, 2027, CURRENT_DATE);

  expect(totals.expectedAmount + totals.earlierOverdueAmount + totals.undatedAmount).toBe(outstandingAmount);
  expect(sumBy(clients, (client) => client.outstandingAmount)).toBe(outstandingAmount);
}

function assertTaxAmountsAgree(store: Store) {
  const { total, months, tags, clients } = store.runQuery(getYearIncome, 2027, CURRENT_DATE);

  expect([months, tags, clients].map(sumTaxAmounts)).toEqual([total, total, total]);
  expect(sumCsvRows(store, '2027')).toEqual(total);
}

test('the calendar, job list, month view, year view and CSV agree to the won after any history', async () => {
  const { store } = await createTestStore();

  const property = fc.property(historyArbitrary, (steps) => {
    store.runCommand(replayHistory, steps);

    assertReceivedAmountsAgree(store);
    assertExpectedAmountsAgree(store);
    assertOutstandingAmountsAgree(store);
    assertTaxAmountsAgree(store);
  });

  assertProperty(property, HISTORY_COUNT);
});
