export const VAT_MODES = ['none', 'added', 'included'] as const;
export type VatMode = (typeof VAT_MODES)[number];

export const NONZERO_WITHHOLDING_RATES = ['business3Percent', 'business2Percent', 'otherIncome'] as const;
export type NonzeroWithholdingRate = (typeof NONZERO_WITHHOLDING_RATES)[number];

export const WITHHOLDING_RATES = ['none', ...NONZERO_WITHHOLDING_RATES] as const;
export type WithholdingRate = (typeof WITHHOLDING_RATES)[number];

export interface TaxInput {
  /** The gross amount, or the total with VAT when `vatMode` is `included`. */
  enteredAmount: number;
  vatMode: VatMode;
  withholdingRate: WithholdingRate;
}

export interface TaxAmounts {
  grossAmount: number;
  vatAmount: number;
  incomeTax: number;
  localTax: number;
  netAmount: number;
}

/** Income Tax Act §84: other income is not taxed up to this gross amount. */
const OTHER_INCOME_EXEMPTION_LIMIT = 125_000;

/** Every formula multiplies before it divides, so that each result is exact to the won. */
export function calculateTax({ enteredAmount, vatMode, withholdingRate }: TaxInput): TaxAmounts {
  const vatAmount = calculateVat(enteredAmount, vatMode);
  const grossAmount = vatMode === 'included' ? enteredAmount - vatAmount : enteredAmount;
  const incomeTax = calculateIncomeTax(grossAmount, withholdingRate);
  const localTax = applyTaxPercent(incomeTax, 10);
  const netAmount = grossAmount + vatAmount - incomeTax - localTax;
  return { grossAmount, vatAmount, incomeTax, localTax, netAmount };
}

export function sumTaxAmounts(rows: readonly TaxAmounts[]): TaxAmounts {
  const sumColumn = (column: keyof TaxAmounts) => rows.reduce((total, row) => total + row[column], 0);
  return {
    grossAmount: sumColumn('grossAmount'),
    vatAmount: sumColumn('vatAmount'),
    incomeTax: sumColumn('incomeTax'),
    localTax: sumColumn('localTax'),
    netAmount: sumColumn('netAmount'),
  };
}

function calculateVat(enteredAmount: number, vatMode: VatMode): number {
  switch (vatMode) {
    case 'none':
      return 0;
    case 'added':
      return Math.floor(enteredAmount / 10);
    case 'included':
      return Math.floor(enteredAmount / 11);
  }
}

function calculateIncomeTax(grossAmount: number, withholdingRate: WithholdingRate): number {
  switch (withholdingRate) {
    case 'none':
      return 0;
    case 'business3Percent':
      return applyTaxPercent(grossAmount, 3);
    case 'business2Percent':
      return applyTaxPercent(grossAmount, 2);
    case 'otherIncome': {
      if (grossAmount <= OTHER_INCOME_EXEMPTION_LIMIT) return 0;
      const deductibleExpenses = Math.floor((grossAmount * 60) / 100);
      return applyTaxPercent(grossAmount - deductibleExpenses, 20);
    }
  }
}

/** Returns `percent` of `amount`, rounded down to 10 won. */
function applyTaxPercent(amount: number, percent: number): number {
  return Math.floor((amount * percent) / 1000) * 10;
}
