import { dropGuardDigits, type Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { getCurrency } from './currencies';

const DECIMALS_WITHOUT_MINOR_UNIT = 6;
const TINY_AMOUNT_DIGITS = 3;

/** Rounds to the minor unit of `code`. An amount below one minor unit keeps significant digits. */
export function formatAmount(amount: Decimal, code: string, formatter: NumberFormatter): string {
  const decimals = getCurrency(code).minorUnits ?? DECIMALS_WITHOUT_MINOR_UNIT;
  const isTiny = !amount.isZero() && dropGuardDigits(amount).abs().lessThan(`1e-${decimals}`);
  return isTiny
    ? formatter.formatSignificant(amount, TINY_AMOUNT_DIGITS)
    : formatter.formatMoney(amount, decimals);
}

/** Returns text such as "88.02 EUR". */
export function formatAmountWithCode(
  amount: Decimal,
  code: string,
  formatter: NumberFormatter,
): string {
  return `${formatAmount(amount, code, formatter)} ${code}`;
}
