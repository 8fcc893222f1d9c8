import { listChartMonths } from './chartMonths';

test('lists six months up to the current month, and the next two', () => {
  expect(listChartMonths('2027-02', '2027-02')).toEqual([
    '2026-09',
    '2026-10',
    '2026-11',
    '2026-12',
    '2027-01',
    '2027-02',
    '2027-03',
    '2027-04',
  ]);
});

test.each([
  ['2026-09', '2026-09'],
  ['2027-04', '2026-09'],
  ['2026-08', '2026-01'],
  ['2027-05', '2027-05'],
  ['2025-03', '2024-09'],
])('puts %s on the page that starts in %s', (selectedMonth, expectedFirstMonth) => {
  expect(listChartMonths(selectedMonth, '2027-02')[0]).toBe(expectedFirstMonth);
});
