import { allocateDeposit, findDepositMatches, isDepositRecorded } from './depositMatching';
import type { PaymentEntry } from './entries';
import { createPaymentEntry } from './paymentEntry';
import { buildJob, type PaymentDefinition } from '../../dev/sampleData/buildJob';

/** Builds the only payment of a job that withholds 3.3%. */
function buildEntry(
  id: string,
  clientName: string,
  enteredAmount: number,
  receipts?: PaymentDefinition['receipts'],
) {
  const job = buildJob({
    id,
    clientName,
    withholdingRate: 'business3Percent',
    payments: [{ id, enteredAmount, receipts }],
  });
  return job.payments.map((payment) => createPaymentEntry(job, payment));
}

function buildEntries(...definitions: Parameters<typeof buildEntry>[]): PaymentEntry[] {
  return definitions.flatMap((definition) => buildEntry(...definition));
}

function listMatchIds(amount: number, payments: PaymentEntry[], senderName: string | null = null): string[] {
  return findDepositMatches({ amount, senderName }, payments).map((match) => match.id);
}

describe('findDepositMatches', () => {
  test('matches the payment whose net equals the deposit', () => {
    expect(listMatchIds(967_000, buildEntries(['a', 'Mauve', 500_000], ['b', 'Oreum', 1_000_000]))).toEqual([
      'b',
    ]);
  });

  test('matches what is left of a partly received payment', () => {
    const payments = buildEntries(['a', 'Mauve', 1_000_000, [{ date: '2027-02-01', amount: 700_000 }]]);

    expect(listMatchIds(267_000, payments)).toEqual(['a']);
  });

  test('matches several payments of one client', () => {
    const payments = buildEntries(
      ['a', '모브 스튜디오', 100_000],
      ['b', '모브 스튜디오', 700_000],
      ['c', '(주)모브스튜디오', 200_000],
    );

    expect(listMatchIds(290_100, payments)).toEqual(['a,c']);
  });

  test.each([
    ['two clients', 'Mauve', 'Oreum'],
    ['two jobs without a client', '', ''],
  ])('does not combine the payments of %s', (_name, firstClient, secondClient) => {
    expect(
      listMatchIds(290_100, buildEntries(['a', firstClient, 100_000], ['b', secondClient, 200_000])),
    ).toEqual([]);
  });

  test.each([
    [1_467_000, 'business2Percent', 978_000, 489_000],
    [1_368_000, 'otherIncome', 912_000, 456_000],
    [1_500_000, 'none', 1_000_000, 500_000],
  ])('matches %d at the rate %s', (amount, correctedRate, firstAmount, secondAmount) => {
    const payments = buildEntries(['a', 'Mauve', 1_000_000], ['b', 'Mauve', 500_000]);

    expect(findDepositMatches({ amount, senderName: null }, payments)).toMatchObject([
      { correctedRate, allocations: [{ amount: firstAmount }, { amount: secondAmount }] },
    ]);
  });

  test('ranks the payment of the sender first', () => {
    const payments = buildEntries(['a', 'Mauve', 1_000_000], ['b', 'Oreum', 1_000_000]);

    expect(listMatchIds(967_000, payments, '(주)OREUM')).toEqual(['b', 'a']);
  });

  test('ranks a match at the stored rate before one at another rate', () => {
    expect(listMatchIds(967_000, buildEntries(['a', 'Mauve', 967_000], ['b', 'Oreum', 1_000_000]))).toEqual([
      'b',
      'a',
    ]);
  });

  test('ranks equal matches by estimate date', () => {
    const payments = buildEntries(['a', 'Mauve', 100_000], ['b', 'Oreum', 100_000], ['c', 'Mauve', 100_000]);

    expect(listMatchIds(96_700, payments)).toEqual(['a', 'b', 'c']);
  });
});

test.each([
  [50_000, [50_000]],
  [200_000, [96_700, 103_300]],
  [300_000, [96_700, 203_300]],
])('allocateDeposit divides %d between nets of 96,700 and 193,400 as %j', (depositAmount, expected) => {
  const payments = buildEntries(['a', 'Mauve', 100_000], ['b', 'Mauve', 200_000]);

  expect(allocateDeposit(depositAmount, payments, 'keep').map(({ amount }) => amount)).toEqual(expected);
});

test.each([
  [96_700, '2027-02-16', true],
  [290_100, '2027-02-16', true],
  [290_100, '2027-02-17', false],
  [100_000, '2027-02-16', false],
])('isDepositRecorded for %d on %s is %s', (depositAmount, date, expected) => {
  const receipts = [{ date: '2027-02-16' }];
  const payments = buildEntries(['a', 'Mauve', 100_000, receipts], ['b', 'Mauve', 200_000, receipts]);

  expect(isDepositRecorded(depositAmount, date, payments)).toBe(expected);
});
