import { parseAmount, validateAmount } from './amount';

test.each([
  '1500000',
  '1,500,000원',
  '₩1,500,000',
  '￦ 1,500,000',
  '\\1,500,000',
  'KRW 1,500,000',
  '1500000.00',
  '1,500,000.00원',
  '1 500 000',
  '1\u00a0500\u00a0000',
  '\u202a1,500,000\u202c',
  '150만',
  '150만 원',
  '백5십만',
  '１，５００，０００',
  ' 1500000\n',
])('reads %j as 1,500,000', (text) => {
  expect(parseAmount(text)).toBe(1_500_000);
});

test.each([
  ['0', 0],
  ['만원', 10_000],
  ['1.5만', 15_000],
  ['1.1만', 11_000],
  ['3만5천', 35_000],
  ['150만 5000원', 1_505_000],
  ['1,500만', 15_000_000],
  ['1억 2천만', 120_000_000],
  ['99,999,999,999', 99_999_999_999],
])('reads %j as %d', (text, expectedAmount) => {
  expect(parseAmount(text)).toBe(expectedAmount);
});

test.each([
  ['', 'amountRequired'],
  ['원', 'amountRequired'],
  ['-5000', 'amountNegative'],
  ['₩-5,000', 'amountNegative'],
  ['1.5', 'amountFractional'],
  ['1.000', 'amountFractional'],
  ['1.23456만', 'amountFractional'],
  ['1,5', 'amountSeparator'],
  ['1,50,000', 'amountSeparator'],
  ['1500,000', 'amountSeparator'],
  ['15 00', 'amountSeparator'],
  ['1억5천', 'amountUnitMissing'],
  ['3만5', 'amountUnitMissing'],
  ['1e6', 'amountUnreadable'],
  ['0x10', 'amountUnreadable'],
  ['$100', 'amountUnreadable'],
  ['100,000,000,000', 'amountTooLarge'],
])('refuses %j with %s', (text, expectedError) => {
  expect(validateAmount(text)).toEqual({ amount: null, error: expectedError });
});
