import { InputError } from '@/lib/InputError';
import type { Decimal } from '@/lib/number/decimal';

import type { RateSet } from './rateSet';

function getRate({ rates }: RateSet, code: string): number {
  if (!(code in rates)) {
    throw new InputError(`No rate for ${code}. Refresh rates or choose another currency.`);
  }
  return rates[code];
}

/** Returns the unrounded amount in `toCode`. Throws an InputError when `rateSet` lacks a rate. */
export function convertCurrency(
  amount: Decimal,
  fromCode: string,
  toCode: string,
  rateSet: RateSet,
): Decimal {
  return amount.times(getRate(rateSet, toCode)).dividedBy(getRate(rateSet, fromCode));
}
