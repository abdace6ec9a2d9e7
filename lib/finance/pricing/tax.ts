import { calculatePercentRatio } from '@/lib/arithmetic/percentage';
import { InputError } from '@/lib/InputError';
import type { Decimal } from '@/lib/number/decimal';

import { calculatePercentAmount, reversePercentChange } from '../money';

/** `net + tax` equals `gross` exactly. */
export type TaxBreakdown = { net: Decimal; tax: Decimal; gross: Decimal };

/** Whether an amount excludes tax ('net') or includes it ('gross'). */
export type TaxBasis = 'net' | 'gross';

/** Rounds one amount and derives the other, because two rounded amounts can be a cent apart. */
export function calculateTax(amount: Decimal, ratePercent: Decimal, basis: TaxBasis): TaxBreakdown {
  if (basis === 'net') {
    const tax = calculatePercentAmount(amount, ratePercent);
    return { net: amount, tax, gross: amount.plus(tax) };
  }
  const net = reversePercentChange(amount, ratePercent);
  return { net, tax: amount.minus(net), gross: amount };
}

/** `net` must be greater than 0. */
export function findTaxRate(net: Decimal, gross: Decimal) {
  if (gross.lessThan(net)) throw new InputError('The total cannot be below the price', 'gross');
  const tax = gross.minus(net);
  return { tax, ratePercent: calculatePercentRatio(tax, net) };
}
