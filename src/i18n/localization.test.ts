import { flattenObject } from 'es-toolkit';

import { englishStrings } from './en';
import { koreanStrings } from './ko';
import { getLocalization } from './localization';

const CURRENT_DATE = '2027-02-17';

test.each([
  ['formatAmount', [1_067_000], '₩1,067,000', '1,067,000원'],
  ['formatAmount', [-30_000], '−₩30,000', '−30,000원'],
  ['formatCompactAmount', [2_300_000], '2.3M', '230만'],
  ['formatCompactAmount', [483_500], '484K', '48만'],
  ['formatCompactAmount', [999_600], '1M', '100만'],
  ['formatDate', ['2027-02-25', CURRENT_DATE], 'Feb 25', '2월 25일'],
  ['formatDate', ['2026-12-01', CURRENT_DATE], 'Dec 1, 2026', '2026년 12월 1일'],
  ['formatLongDate', [CURRENT_DATE, CURRENT_DATE], 'Wednesday, February 17', '2월 17일 수요일'],
  ['formatTime', ['00:30'], '12:30 AM', '오전 12:30'],
  ['formatTime', ['14:00'], '2:00 PM', '오후 2:00'],
  ['formatPayday', [{ kind: 'monthEnd', yearMonth: '2027-03' }, CURRENT_DATE], 'End of Mar', '3월 말'],
  ['formatValidationError', ['tooLong:60'], 'Use 60 characters or fewer.', '60자까지 쓸 수 있어요.'],
])(
  '%s formats %j in both languages',
  (formatterName, formatterArguments, expectedEnglish, expectedKorean) => {
    expect(getLocalization('en')[formatterName](...formatterArguments)).toBe(expectedEnglish);
    expect(getLocalization('ko')[formatterName](...formatterArguments)).toBe(expectedKorean);
  },
);

test.each(['R&D <b>', '$t(common.save)', '{{label}}', "$& $'"])('interpolates %j as plain text', (label) => {
  expect(getLocalization('en').t('common.clearField', { label })).toBe(`Clear ${label}`);
});

test('defines the same keys in both languages', () => {
  expect(Object.keys(flattenObject(koreanStrings)).sort()).toEqual(
    Object.keys(flattenObject(englishStrings)).sort(),
  );
});
