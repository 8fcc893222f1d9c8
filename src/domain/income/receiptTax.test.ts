import fc from 'fast-check';

import { allocateReceiptTax } from './receiptTax';
import { buildJob } from '../../../dev/sampleData/buildJob';
import { assertProperty } from '../../../dev/testing/assertProperty';
import { MAX_AMOUNT } from '../amount';
import { createDate } from '../dates';
import { calculateTax, sumTaxAmounts, VAT_MODES, WITHHOLDING_RATES } from '../tax';

/** Nets 1,067,000, with 100,000 VAT, 30,000 income tax and 3,000 local tax. */
const TAX_INPUT = { enteredAmount: 1_000_000, vatMode: 'added', withholdingRate: 'business3Percent' };

function allocateReceipts(receipts, { enteredAmount, ...taxOptions } = TAX_INPUT) {
  return allocateReceiptTax(buildJob({ ...taxOptions, payments: [{ enteredAmount, receipts }] }).payments[0]);
}

function createDailyReceipts(amounts: number[]) {
  return amounts.map((amount, index) => ({ date: createDate('2027-02', index + 1), amount }));
}

test.each([
  ['the whole net', [1_067_000], [1_000_000, 100_000, 30_000, 3000]],
  ['half of the net', [533_500], [500_000, 50_000, 15_000, 1500]],
  ['a part that does not divide evenly', [700_000], [656_045, 65_604, 19_681, 1968]],
  ['the rest after an uneven part', [700_000, 367_000], [343_955, 34_396, 10_319, 1032]],
  ['more than the net', [1_100_000], [1_033_000, 100_000, 30_000, 3000]],
  ['a refund of the surplus', [1_100_000, -33_000], [-33_000, 0, 0, 0]],
  ['a refund of half', [1_067_000, -533_500], [-500_000, -50_000, -15_000, -1500]],
  ['a refund of everything', [700_000, 367_000, -1_067_000], [-1_000_000, -100_000, -30_000, -3000]],
  ['a refund whose receipt was removed', [-50_000], [-50_000, 0, 0, 0]],
])('allocates tax to %s', (_description, amounts, [grossAmount, vatAmount, incomeTax, localTax]) => {
  expect(allocateReceipts(createDailyReceipts(amounts)).at(-1)).toMatchObject({
    grossAmount,
    vatAmount,
    incomeTax,
    localTax,
  });
});

test('is exact when the product of two amounts exceeds 2^53', () => {
  const taxInput = { enteredAmount: 99_000_000_000, vatMode: 'added', withholdingRate: 'none' };

  expect(allocateReceipts(createDailyReceipts([11_286_000_286]), taxInput)[0].vatAmount).toBe(1_026_000_026);
});

test('allocates in date order, so that the order of entry does not change a year', () => {
  const receipts = [
    { date: '2027-01-05', amount: 367_000 },
    { date: '2026-12-20', amount: 700_000 },
  ];

  expect(allocateReceipts(receipts)).toMatchObject([
    { date: '2026-12-20', incomeTax: 19_681 },
    { date: '2027-01-05', incomeTax: 10_319 },
  ]);
});

test('counts a receipt as gross when the net is 0', () => {
  expect(allocateReceipts(createDailyReceipts([5000]), { ...TAX_INPUT, enteredAmount: 0 })).toMatchObject([
    { grossAmount: 5000, vatAmount: 0, incomeTax: 0, localTax: 0 },
  ]);
});

test('the parts of a fully received payment add up to its stored amounts', () => {
  const taxInputs = fc.record({
    enteredAmount: fc.integer({ min: 1, max: MAX_AMOUNT }),
    vatMode: fc.constantFrom(...VAT_MODES),
    withholdingRate: fc.constantFrom(...WITHHOLDING_RATES),
  });

  assertProperty(
    fc.property(taxInputs, fc.array(fc.nat(MAX_AMOUNT), { maxLength: 6 }), (taxInput, partLimits) => {
      const expectedAmounts = calculateTax(taxInput);
      let remainingAmount = expectedAmounts.netAmount;
      const amounts = partLimits.map((partLimit) => {
        const amount = partLimit % remainingAmount;
        remainingAmount -= amount;
        return amount;
      });

      const receipts = createDailyReceipts([...amounts, remainingAmount]);

      expect(sumTaxAmounts(allocateReceipts(receipts, taxInput))).toEqual(expectedAmounts);
    }),
  );
});
