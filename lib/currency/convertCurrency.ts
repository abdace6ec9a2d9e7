import { InputError } from '@/lib/InputError';
import type { Decimal } from '@/lib/number/decimal';

import type { RateSet } from './rateSet';

export function hasRate({ rates }: RateSet, code: string): boolean {
  return code in rates;
}

function getRate(rateSet: RateSet, code: string): number {
  if (!hasRate(rateSet, code)) {
    throw new InputError(`No rate for ${code}. Refresh rates or choose another currency.`, code);
  }
  return rateSet.rates[code];
}

/**
 * Returns the unrounded amount in `toCode`. When `rateSet` lacks a rate, throws an InputError whose
 * `fieldName` is that currency's code.
 */
export function convertCurrency(
  amount: Decimal,
  fromCode: string,
  toCode: string,
  rateSet: RateSet,
): Decimal {
  return amount.times(getRate(rateSet, toCode)).dividedBy(getRate(rateSet, fromCode));
}
