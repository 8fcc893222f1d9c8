import { findMessageDate, resolveMessageDate } from './depositDate';

function readDate(text: string, currentDate: string): string {
  return resolveMessageDate(findMessageDate(text)?.date ?? null, currentDate);
}

test.each([
  '신한01/08 14:20',
  '1/8',
  '01.08',
  '입금일: 1월 8일',
  '01-08 14:20',
  '1월 8일',
  '2027-01-08',
  '2027. 1. 8.',
  '27/01/08',
  '2027년 1월 8일(금)',
])('reads %s as January 8', (text) => {
  expect(readDate(text, '2027-02-17')).toBe('2027-01-08');
});

test('prefers the date that has a time to a date in a memo', () => {
  expect(readDate('1월5일촬영 01/08 14:20', '2027-02-17')).toBe('2027-01-08');
});

test.each([
  '302-01-1234-11',
  '12-12-123456',
  '스튜디오 1.5',
  '3월 1,000원',
  '김하늘(5/15본식)',
  '김하늘 5월 15일 계약금',
])('finds no date in %s', (text) => {
  expect(findMessageDate(text)).toBeNull();
});

test.each([
  ['the previous year for a date that has not come', '12/30', '2027-01-02', '2026-12-30'],
  ['the year that is written', '2025/12/30', '2027-01-02', '2025-12-30'],
  ['the previous year for its February 29', '02/29', '2029-03-01', '2028-02-29'],
  ['the current date when Korea is one day ahead', '01/01', '2026-12-31', '2026-12-31'],
  ['the current date for a future date', '2027/03/01', '2027-02-17', '2027-02-17'],
  ['the current date for a date that does not exist', '02/30', '2027-03-17', '2027-03-17'],
  ['the current date for text without a date', '', '2027-02-17', '2027-02-17'],
])('uses %s', (_name, text, currentDate, expected) => {
  expect(readDate(text, currentDate)).toBe(expected);
});
