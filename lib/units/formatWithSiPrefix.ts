import { Decimal, dropGuardDigits } from '@/lib/number/decimal';

const PREFIX_STEP = new Decimal(1000);

const PREFIXES = new Map([
  [-12, 'p'],
  [-9, 'n'],
  [-6, 'µ'],
  [-3, 'm'],
  [3, 'k'],
  [6, 'M'],
  [9, 'G'],
  [12, 'T'],
]);

/** Returns text such as "4.7 kΩ", with the prefix that puts the number between 1 and 1,000. */
export function formatWithSiPrefix(
  value: Decimal,
  symbol: string,
  formatNumber: (value: Decimal) => string,
): string {
  const exactExponent = 3 * Math.floor(dropGuardDigits(value).e / 3);
  const roundsToNextPrefix =
    formatNumber(value.abs().times(`1e${-exactExponent}`)) === formatNumber(PREFIX_STEP);
  const exponent = roundsToNextPrefix ? exactExponent + 3 : exactExponent;
  const prefix = PREFIXES.get(exponent);
  return prefix === undefined
    ? `${formatNumber(value)} ${symbol}`
    : `${formatNumber(value.times(`1e${-exponent}`))} ${prefix}${symbol}`;
}
