import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { parse } from 'papaparse';

import { MAX_AMOUNT } from './amount';
import { calculateTax, sumTaxAmounts } from './tax';
import { assertProperty } from '../../dev/testing/assertProperty';

const taxCases = parse(readFileSync('dev/testing/fixtures/tax-cases.tsv', 'utf8'), {
  header: true,
  dynamicTyping: true,
  skipEmptyLines: true,
}).data;

test.each(taxCases)(
  'nets $net_amount from $entered_amount with VAT $vat_mode and $withholding_rate',
  (row) => {
    const amounts = calculateTax({
      enteredAmount: row.entered_amount,
      vatMode: row.vat_mode,
      withholdingRate: row.withholding_rate,
    });

    expect(amounts).toMatchObject({
      incomeTax: row.income_tax,
      localTax: row.local_tax,
      vatAmount: row.vat_amount,
      netAmount: row.net_amount,
    });
  },
);

test('taxes other income from one won above the exemption limit', () => {
  const amounts = calculateTax({ enteredAmount: 125_001, vatMode: 'none', withholdingRate: 'otherIncome' });

  expect(amounts.incomeTax).toBe(10_000);
});

test('sums the tax of instalments after rounding each one', () => {
  const instalments = [375_000, 500_000, 375_000].map((enteredAmount) =>
    calculateTax({ enteredAmount, vatMode: 'none', withholdingRate: 'business3Percent' }),
  );

  expect(sumTaxAmounts(instalments).netAmount).toBe(1_208_760);
});

test('splits any total with VAT included into parts that add up to it', () => {
  assertProperty(
    fc.property(fc.integer({ min: 0, max: MAX_AMOUNT }), (enteredAmount) => {
      const { grossAmount, vatAmount } = calculateTax({
        enteredAmount,
        vatMode: 'included',
        withholdingRate: 'none',
      });

      expect(grossAmount + vatAmount).toBe(enteredAmount);
    }),
  );
});
