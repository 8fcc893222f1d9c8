import { clamp, sortBy } from 'es-toolkit';

import type { IsoDate } from '../dates';
import type { Payment } from '../payment';
import type { TaxAmounts } from '../tax';

/** A receipt with its share of the payment's tax. `netAmount` is the receipt's amount. */
export interface TaxedReceipt extends TaxAmounts {
  date: IsoDate;
}

/**
 * Divides the tax of `payment` between its receipts, in date order.
 *
 * Each receipt takes the tax on the running total after it, less the tax on the running total before it, so
 * rounding never accumulates and a refund takes tax back. Money above `netAmount` is gross with no tax.
 */
export function allocateReceiptTax(payment: Payment): TaxedReceipt[] {
  let runningTotal = 0;
  return sortBy(payment.receipts, ['date']).map(({ date, amount }) => {
    const previousTax = prorateTax(payment, runningTotal);
    runningTotal += amount;
    const currentTax = prorateTax(payment, runningTotal);

    const vatAmount = currentTax.vatAmount - previousTax.vatAmount;
    const incomeTax = currentTax.incomeTax - previousTax.incomeTax;
    const localTax = currentTax.localTax - previousTax.localTax;
    const grossAmount = amount - vatAmount + incomeTax + localTax;
    return { date, grossAmount, vatAmount, incomeTax, localTax, netAmount: amount };
  });
}

/** Returns the tax on `receivedAmount`, rounded down to the won. */
function prorateTax({ vatAmount, incomeTax, localTax, netAmount }: TaxAmounts, receivedAmount: number) {
  const taxedAmount = clamp(receivedAmount, 0, netAmount);
  // The product of two amounts can exceed `Number.MAX_SAFE_INTEGER`.
  const prorateAmount = (amount: number) =>
    taxedAmount === 0 ? 0 : Number((BigInt(amount) * BigInt(taxedAmount)) / BigInt(netAmount));
  return {
    vatAmount: prorateAmount(vatAmount),
    incomeTax: prorateAmount(incomeTax),
    localTax: prorateAmount(localTax),
  };
}
