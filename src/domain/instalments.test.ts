import fc from 'fast-check';

import { calculateShare, parsePercent, setInstalment, setPayday } from './instalments';
import { getJobFee, type Job } from './job';
import { setJobFee, setWithholdingRate } from './jobFee';
import type { Payday } from './payday';
import { isBelowReceipts } from './paymentAmounts';
import { sumTaxAmounts, WITHHOLDING_RATES } from './tax';
import { buildJob } from '../../dev/sampleData/buildJob';
import { assertProperty } from '../../dev/testing/assertProperty';

const createPayday = (monthNumber: number): Payday => ({
  typeId: 'payment',
  kind: 'monthEnd',
  yearMonth: `2027-0${monthNumber}`,
});
const listAmounts = (job: Job) => job.payments.map((payment) => payment.enteredAmount);

function buildSplitJob(...amounts: number[]): Job {
  return buildJob({
    withholdingRate: 'business3Percent',
    payments: amounts.map((enteredAmount, index) => ({ enteredAmount, payday: createPayday(index + 1) })),
  });
}

/** Sets the payment that is due in the month `paymentNumber`, and adds it when there is none. */
function setAmount(job: Job, paymentNumber: number, enteredAmount: number) {
  const instalment = {
    paymentId: `job-1-payment-${paymentNumber}`,
    payday: createPayday(paymentNumber),
    enteredAmount,
  };
  return setInstalment(job, instalment, 'remainder');
}

test('nets 1,208,760 for 1,250,000 at 3.3% split 30/40/30', () => {
  const twoPartJob = setAmount(buildSplitJob(1_250_000), 2, calculateShare(1_250_000, 40)).job;
  const { job } = setAmount(twoPartJob, 3, calculateShare(1_250_000, 30));

  expect(listAmounts(job)).toEqual([375_000, 500_000, 375_000]);
  expect(sumTaxAmounts(job.payments).netAmount).toBe(1_208_760);
});

test.each([
  [100_000, [100_000, 300_000, 600_000]],
  [500_000, [500_000, 300_000, 200_000]],
])('balances a deposit of %i against the last payment', (amount, expectedAmounts) => {
  expect(listAmounts(setAmount(buildSplitJob(300_000, 300_000, 400_000), 1, amount).job)).toEqual(
    expectedAmounts,
  );
});

test('leaves what the last payment gives up with no payday', () => {
  const { job } = setAmount(buildSplitJob(1_000_000), 1, 300_000);

  expect(job.payments).toMatchObject([{ enteredAmount: 300_000 }, { enteredAmount: 700_000, payday: null }]);
});

test('removes the undated part when a payday takes the whole fee again', () => {
  const splitJob = setAmount(buildSplitJob(1_000_000), 1, 300_000).job;

  expect(listAmounts(setAmount(splitJob, 1, 1_000_000).job)).toEqual([1_000_000]);
});

test('raises the fee when an instalment is more than the other payments can give', () => {
  expect(getJobFee(setAmount(buildSplitJob(1_000_000), 1, 1_200_000).job)).toBe(1_200_000);
});

test('changes only its own month when the payment settles a repeating item', () => {
  const job = buildJob({
    payments: ['2027-01', '2027-02'].map((workMonth) => ({
      enteredAmount: 400_000,
      settlement: { seriesId: 'series', workMonth },
    })),
  });

  expect(listAmounts(setAmount(job, 1, 350_000).job)).toEqual([350_000, 400_000]);
});

test('refuses an instalment whose net is below its receipts', () => {
  const job = buildJob({
    payments: [{ enteredAmount: 500_000, receipts: [{ date: '2027-02-01', amount: 200_000 }] }],
  });

  expect(setAmount(job, 1, 100_000)).toEqual({
    job,
    refusal: { reason: 'belowReceipts', paidAmount: 200_000 },
  });
});

test('keeps the amount and receipts of a payment whose payday is deleted', () => {
  const job = buildJob({
    payments: [{ enteredAmount: 500_000, payday: createPayday(1), receipts: [{ date: '2027-02-01' }] }],
  });

  expect(setPayday(job, job.payments[0], null).payments).toMatchObject([
    { payday: null, enteredAmount: 500_000, receipts: [{ amount: 500_000 }] },
  ]);
});

test.each([
  ['30', 30],
  ['33.33%', 33.33],
  ['１００', 100],
  ['0', null],
  ['100.5', null],
  ['-10', null],
  ['1e1', null],
  ['', null],
])('parses the percentage %j as %j', (text, expectedPercent) => {
  expect(parsePercent(text)).toBe(expectedPercent);
});

describe('properties', () => {
  const feeArbitrary = fc.integer({ min: 1, max: 99_999_999_999 });
  const editArbitrary = fc.record({
    fee: feeArbitrary,
    rate: fc.constantFrom(...WITHHOLDING_RATES),
    paymentNumber: fc.integer({ min: 1, max: 5 }),
    percent: fc.integer({ min: 1, max: 100 }),
  });

  test('the payments add up to the fee after any series of fee changes, rate changes and splits', () => {
    assertProperty(
      fc.property(fc.array(editArbitrary, { minLength: 1 }), (edits) => {
        let job = buildJob();
        edits.forEach(({ fee, rate, paymentNumber, percent }, index) => {
          job = setWithholdingRate(setJobFee(job, fee, `undated-${index}`).job, rate).job;
          job = setAmount(job, paymentNumber, calculateShare(fee, percent)).job;
          expect(getJobFee(job)).toBe(fee);
        });
      }),
    );
  });

  test('a fee change is applied in full or refused, and never leaves a net below its receipts', () => {
    const paymentArbitrary = fc
      .tuple(fc.integer({ min: 100, max: 2_000_000 }), fc.integer({ min: 1, max: 90 }))
      .map(([enteredAmount, paidPercent]) => ({
        enteredAmount,
        receipts: [{ date: '2027-02-01', amount: calculateShare(enteredAmount, paidPercent) }],
      }));
    assertProperty(
      fc.property(
        fc.array(paymentArbitrary, { maxLength: 4 }),
        fc.constantFrom(...WITHHOLDING_RATES),
        fc.nat(5_000_000),
        (payments, withholdingRate, fee) => {
          const previousJob = buildJob({ payments, withholdingRate });
          const { job, refusal } = setJobFee(previousJob, fee, 'undated');
          expect(getJobFee(job)).toBe(refusal ? getJobFee(previousJob) : fee);
          expect(job.payments.filter(isBelowReceipts)).toEqual([]);
        },
      ),
    );
  });
});
