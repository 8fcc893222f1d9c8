import fc from 'fast-check';

import { groupDigits, MAX_AMOUNT } from './amount';
import { isWithdrawalMessage, parseDepositMessage } from './depositMessage';
import { assertProperty } from '../../dev/testing/assertProperty';
import fixtures from '../../dev/testing/fixtures/deposit-messages.json';

const EXPECTED_DEPOSIT = { amount: 978_000, senderName: '가나기획' };
const depositFixtures = fixtures.filter(({ amount }) => amount !== null);

function convertToFullWidth(text: string): string {
  return text.replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));
}

describe.each<[string, (text: string) => string]>([
  ['as sent', (text) => text],
  ['with line breaks turned to spaces', (text) => text.replaceAll('\n', ' ')],
  ['with CRLF', (text) => text.replaceAll('\n', '\r\n')],
  ['in NFD', (text) => text.normalize('NFD')],
  ['in full-width characters', convertToFullWidth],
  ['with no-break spaces and a byte order mark', (text) => `\ufeff${text.replaceAll(' ', '\u00a0')}`],
  ['without the balance', (text) => text.replace(/잔액 *[\d,]+원?/, '')],
])('a message %s', (_name, transformText) => {
  test.each(depositFixtures)('is read in the layout of $bank', ({ text }) => {
    expect(parseDepositMessage(transformText(text))).toMatchObject(EXPECTED_DEPOSIT);
  });

  test.each(fixtures)('is rejected as a withdrawal in the layout of $bank', ({ text }) => {
    expect(parseDepositMessage(transformText(text.replace('입금', '출금')))).toBeNull();
  });
});

describe.each([
  '모브 스튜디오',
  '스튜디오24',
  '365 필름',
  '(주)가나기획',
  '가나기획(주)',
  '우리 기획',
  '원더랩',
  '1원스튜디오',
  '대출금융연구소',
  '입금냥',
  'Lumi Lab',
])('the sender %s', (senderName) => {
  test.each(depositFixtures)('is read from one line in the layout of $bank', ({ text }) => {
    const singleLine = text.replace('가나기획', senderName).replaceAll('\n', ' ');

    expect(parseDepositMessage(singleLine)).toMatchObject({ amount: 978_000, senderName });
  });
});

test.each([
  '[Web발신]\n우리 01/08 14:20\n*123456\n입금 978,000원\n가나기획\n잔액 1,500,000원',
  '[Web발신]\n하나,01/08,14:20\n123******45607\n입금978,000원\n가나기획\n잔액1,500,000원',
  '[Web발신]\n2027/01/08 14:20\n입금 978,000원\n잔액 1,500,000원\n가나기획\n123***45601011\n기업',
  '[케이뱅크]\n홍길동(1234)\n입금 978,000원\n잔액 -1,500,000원\n가나기획',
  '<새마을금고>9002****1234\n가나기획\n입금978,000\n잔액1,500,000원\n01/08 14:20',
  '우체국,01/08 14:20\n123***456\n입금978,000원\n잔고:1,500,000원\n가나기획',
  '입금 978,000원\n홍*동님 01/08 14:20 123456-**-***789 가나기획 전자금융입금 978,000 잔액1,500,000',
  '입금 978,000원\n가나기획 → 입출금통장(1234)\n잔액 1,500,000원',
  '가나기획님이 978,000원을 입금했어요.',
  '토스뱅크\n가나기획님이 978,000원을 보냈어요',
  '[입금] 가나기획 ₩978,000 출금가능금액 1,500,000원',
  'SC제일은행 입출금 알림\n입금 후 잔액: 1,500,000원\n입금액: 978,000원\n입금자명: 가나기획\n거래일시: 2027.01.08 14:20',
  '부산은행 1월 8일 오후 2:20 가나기획 978,000 원이 입금되었습니다. 수수료 500원',
  '가나기획 입금 978000 잔액 1500000',
  '가나기획 97만 8천원 입금',
])('reads the layout %j', (text) => {
  expect(parseDepositMessage(text)).toMatchObject(EXPECTED_DEPOSIT);
});

test('reads the amount and not the balance in every field order', () => {
  const amounts = fc.integer({ min: 1, max: MAX_AMOUNT });
  const fields = ['01/08 14:20', '110-***-123456', '가나기획', '입금 AMOUNT', '잔액 BALANCE'];
  const fieldOrders = fc.shuffledSubarray(fields, { minLength: fields.length });

  assertProperty(
    fc.property(
      fieldOrders,
      fc.constantFrom('\n', ' '),
      amounts,
      amounts,
      (order, separator, amount, balance) => {
        const text = order
          .join(separator)
          .replace('AMOUNT', groupDigits(amount))
          .replace('BALANCE', groupDigits(balance));

        expect(parseDepositMessage(text)).toEqual({
          amount,
          senderName: '가나기획',
          date: { year: null, monthNumber: 1, dayOfMonth: 8 },
        });
      },
    ),
  );
});

test('reads a deposit that has no sender and no date', () => {
  expect(parseDepositMessage('[KB] 입금 978,000원')).toEqual({
    amount: 978_000,
    senderName: null,
    date: null,
  });
});

test.each([
  ['empty text', ''],
  ['a balance alone', '[KB]01/08 14:20 잔액1,500,000원'],
  ['a deposit label with only a balance', '가나기획 입금\n잔액 1,500,000원'],
  ['a balance after a deposit', '입금 후 잔액 1,500,000원'],
  ['a balance before its label', '입금 알림 1,500,000원 잔액'],
  ['a withdrawal whose memo says deposit', '계약금 입금\n출금\n978,000\n잔액1,500,000'],
  ['a payout whose memo says deposit', '우체국 지급 978,000원 계약금입금'],
  ['a transfer to someone else', '가나기획님께 978,000원을 입금했어요'],
  ['a card payment', '신한카드 승인 978,000원 01/08 14:20 가나기획'],
  ['a cancelled deposit', '입금취소 978,000원 가나기획'],
  ['a scheduled deposit', '978,000원 입금 예정입니다'],
  ['a request for a deposit', '978,000원 입금 부탁드립니다'],
  ['a deposit in dollars', '입금 USD 1,000.00 ACME'],
  ['two deposits', '입금 978,000원 가나기획\n입금 500,000원 다라기획'],
  ['an amount and a balance that has no label', '입금 500\n1,500,000원'],
  ['a truncated amount', '가나기획 입금 978,00'],
  ['a negative amount', '입금 -978,000원'],
  ['text that is longer than a text message', `입금 978,000원 ${'1'.repeat(100_000)}`],
  ['a zero amount', '입금 0원'],
])('returns null for %s', (_name, text) => {
  expect(parseDepositMessage(text)).toBeNull();
});

test.each([
  ['출금 978,000원', true],
  ['입출금통장 출금가능금액 978,000원', false],
])('isWithdrawalMessage(%j) is %s', (text, expected) => {
  expect(isWithdrawalMessage(text)).toBe(expected);
});
