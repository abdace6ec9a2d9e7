import { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { convertCurrency } from './convertCurrency';
import { formatAmountWithCode } from './formatCurrency';
import type { RateSet } from './rateSet';

const UNIT_RATE_DIGITS = 6;

/** `amount` of `sourceCode` is worth `result` of `resultCode`. */
export type Exchange = { amount: Decimal; sourceCode: string; result: Decimal; resultCode: string };

/** Returns text such as "100 USD = 88.02 EUR". */
export function formatExchange(
  { amount, sourceCode, result, resultCode }: Exchange,
  formatter: NumberFormatter,
): string {
  return `${formatter.formatExact(amount)} ${sourceCode} = ${formatAmountWithCode(result, resultCode, formatter)}`;
}

/** Returns text such as "1 USD = 0.880226 EUR". */
export function formatUnitRate(
  fromCode: string,
  toCode: string,
  rateSet: RateSet,
  formatter: NumberFormatter,
): string {
  const rate = convertCurrency(new Decimal(1), fromCode, toCode, rateSet);
  return `1 ${fromCode} = ${formatter.formatSignificant(rate, UNIT_RATE_DIGITS)} ${toCode}`;
}

/** Returns the stored rates that the exchange uses, then the formula with the user's numbers. */
export function formatExchangeSteps(
  { amount, sourceCode, result, resultCode }: Exchange,
  { base, rates }: RateSet,
  formatter: NumberFormatter,
): string[] {
  const formatRate = (code: string) => formatter.formatExact(rates[code]);
  const rateSteps = [sourceCode, resultCode]
    .filter((code) => code !== base)
    .map((code) => `1 ${base} = ${formatRate(code)} ${code}`);
  const expression = `${formatter.formatExact(amount)} × ${formatRate(resultCode)} ÷ ${formatRate(sourceCode)}`;
  return [...rateSteps, `${expression} = ${formatAmountWithCode(result, resultCode, formatter)}`];
}
