import { getMonthPayments, listMonthBars } from './monthIncome';
import { getYearIncome, listExportRecords } from './yearIncome';
import { createTestStore } from '../../../dev/testing/createTestStore';

test.each([
  ['listMonthBars', listMonthBars, [['2027-01', '2027-02'], '2027-02-17']],
  ['getMonthPayments', getMonthPayments, ['2027-02']],
  ['getYearIncome', getYearIncome, [2027, '2027-02-17']],
  ['listExportRecords', listExportRecords, [2027]],
])(
  '%s searches indexes and scans no table, so it does not slow with history',
  async (_name, query, queryArguments) => {
    const { store, services } = await createTestStore();
    const statements: string[] = [];
    const unsubscribe = services.sqlite.subscribeToStatements((sql) => statements.push(sql));
    store.runQuery(query, ...queryArguments);
    unsubscribe();

    const plan = statements
      .flatMap((sql) => store.connection.executeStatement(`explain query plan ${sql}`, []).rows)
      .join('\n');

    expect(plan).toContain('SEARCH');
    expect(plan).not.toContain('SCAN');
  },
);
