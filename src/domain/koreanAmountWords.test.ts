import { formatKoreanAmountWords } from './koreanAmountWords';

test.each([
  [1_000_000, '일금 일백만원정'],
  [10_000, '일금 일만원정'],
  [1_067_000, '일금 일백육만칠천원정'],
  [1_111_111, '일금 일백일십일만일천일백일십일원정'],
  [100_010_000, '일금 일억일만원정'],
  [773_600, '일금 칠십칠만삼천육백원정'],
  [99_999_999_999, '일금 구백구십구억구천구백구십구만구천구백구십구원정'],
])('writes %d as %s', (amount, expectedWords) => {
  expect(formatKoreanAmountWords(amount)).toBe(expectedWords);
});
