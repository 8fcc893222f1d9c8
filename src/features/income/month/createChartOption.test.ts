import { createChartOption } from './createChartOption';
import { COLORS_BY_SCHEME } from '../../../ui/theme/colors';

/** Returns the drawn segments of one month's bar, from the bottom, as `[series id, value, label]`. */
function listSegments(receivedAmount: number, expectedAmount: number) {
  const { series } = createChartOption({
    bars: [{ yearMonth: '2027-02', receivedAmount, expectedAmount }],
    selectedMonth: '2027-02',
    colors: COLORS_BY_SCHEME.light,
    formatTotal: String,
  });
  return series
    .filter(({ data }) => data[0])
    .map(({ id, data: [{ value, label }] }) => [id, value, label?.show ? label.formatter : null]);
}

test.each([
  [
    'the total above both segments',
    300,
    700,
    [
      ['received', 300, null],
      ['expected', 700, '1000'],
    ],
  ],
  ['the total above a received segment alone', 300, 0, [['received', 300, '300']]],
  ['a stub with no label for an empty month', 0, 0, [['empty', 0, null]]],
  ['a stub with the negative total for a month of refunds', -400, 0, [['empty', 0, '-400']]],
  ['an expected segment shortened by a refund', -400, 1000, [['expected', 600, '600']]],
])('draws %s', (_description, receivedAmount, expectedAmount, expectedSegments) => {
  expect(listSegments(receivedAmount, expectedAmount)).toEqual(expectedSegments);
});
