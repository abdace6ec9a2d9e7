import * as v from 'valibot';

import { InputError } from '@/lib/InputError';
import type { Decimal } from '@/lib/number/decimal';
import { parseFieldNumber } from '@/lib/number/parseFieldNumber';
import { createFilteredArraySchema } from '@/lib/storage/schemas';
import { getOppositeSide, type Side } from '@/lib/units/conversionInput';

import { convertCurrency } from './convertCurrency';
import { isCurrencyCode } from './currencies';
import type { Exchange } from './describeExchange';
import type { RateSet } from './rateSet';

/** `amountText` is typed on `sourceSide`, in the dot format. The opposite side is calculated. */
export type CurrencyConversion = {
  codes: Record<Side, string>;
  sourceSide: Side;
  amountText: string;
};

const codeSchema = v.pipe(v.string(), v.check(isCurrencyCode));

const currencyInputsSchema = v.object({
  conversion: v.fallback(
    v.object({
      codes: v.object({ from: codeSchema, to: codeSchema }),
      sourceSide: v.picklist(['from', 'to']),
      amountText: v.string(),
    }),
    { codes: { from: 'USD', to: 'EUR' }, sourceSide: 'from', amountText: '100' },
  ),
  savedCodes: v.fallback(createFilteredArraySchema(codeSchema), ['GBP', 'JPY', 'INR']),
});

/** Reads the tool's saved inputs. A missing or invalid one takes its initial value. */
export function parseCurrencyInputs(savedInputs: Record<string, unknown>) {
  return v.parse(currencyInputsSchema, savedInputs);
}

type ConversionRequest = { amountText: string; fromCode: string; toCode: string };

/** Returns the saved inputs that open the tool on a conversion. They omit the saved list. */
export function createCurrencyInputs({ amountText, fromCode, toCode }: ConversionRequest): {
  conversion: CurrencyConversion;
} {
  return { conversion: { codes: { from: fromCode, to: toCode }, sourceSide: 'from', amountText } };
}

/** Throws an InputError when `amountText` is not a non-negative number. */
export function parseAmount(amountText: string): Decimal {
  const amount = parseFieldNumber(amountText);
  if (amount.isNegative()) throw new InputError('Enter an amount of 0 or more');
  return amount;
}

/** Throws an InputError when the amount is not valid or `rateSet` lacks one of the currencies. */
export function calculateExchange(
  { codes, sourceSide, amountText }: CurrencyConversion,
  rateSet: RateSet,
): Exchange {
  const amount = parseAmount(amountText);
  const sourceCode = codes[sourceSide];
  const resultCode = codes[getOppositeSide(sourceSide)];
  const result = convertCurrency(amount, sourceCode, resultCode, rateSet);
  return { amount, sourceCode, result, resultCode };
}

/** Reverses the direction. The typed amount stays on its side. */
export function swapCurrencies(conversion: CurrencyConversion): CurrencyConversion {
  const { from, to } = conversion.codes;
  return { ...conversion, codes: { from: to, to: from } };
}

/** Choosing the currency of the opposite side swaps the two. */
export function changeSideCurrency(
  conversion: CurrencyConversion,
  side: Side,
  code: string,
): CurrencyConversion {
  if (code === conversion.codes[getOppositeSide(side)]) return swapCurrencies(conversion);
  return { ...conversion, codes: { ...conversion.codes, [side]: code } };
}

/** Converts the typed amount, from whichever side it is on, into `toCode`. */
export function setTargetCurrency(
  conversion: CurrencyConversion,
  toCode: string,
): CurrencyConversion {
  const fromCode = conversion.codes[conversion.sourceSide];
  if (toCode === fromCode) return conversion;
  return { ...conversion, codes: { from: fromCode, to: toCode }, sourceSide: 'from' };
}
