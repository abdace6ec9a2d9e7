import type { Currency } from '@/lib/currency/currencies';
import { removeCurrencySign } from '@/lib/number/currencySign';
import { VULGAR_FRACTION_CHARACTERS } from '@/lib/number/mixedNumber';
import { parseDecimal } from '@/lib/number/parseDecimal';

import { findCurrencies } from './findCurrencies';
import { findCompoundUnits, findUnits, type UnitMatch } from './findUnits';

/** Everything that one side of a query can name: "pounds" is a weight, a force and a currency. */
export type Operand = { units: UnitMatch[]; currencies: Currency[] };

/** `numberTexts` has one text for each part of the unit, and none when no number was typed. */
export type SourceOperand = Operand & { numberTexts: string[] };

const DIGIT = `[\\d${VULGAR_FRACTION_CHARACTERS}]`;

// Only delimits a number; parseDecimal reads it. An apostrophe is grouping in 1'000 but not in 5'9.
// A leading period is part of the number in $.50 but not in Rs.50.
const NUMBER_PATTERN = new RegExp(
  `((?:^[-+] ?)?(?:\\B[.,])?${DIGIT}(?:[.,]|[ /]*${DIGIT}|'\\d{3})*(?:e[-+]?\\d+)?)`,
  'i',
);

const SINGLE_LETTER_PATTERN = /^ ?[a-z]$/i;

export function isKnownOperand({ units, currencies }: Operand): boolean {
  return units.length > 0 || currencies.length > 0;
}

function findOperand(text: string): Operand {
  // A letter is a currency only before the number: "R5" is 5 rand, but "5K" is not 5 kyat.
  const currencies = SINGLE_LETTER_PATTERN.test(text) ? [] : findCurrencies(text);
  return { units: findUnits(text), currencies };
}

/** Reads the k of "5k usd" and "$5k" as 1,000. In "5k" alone it is the unit. */
function expandThousands(text: string): string {
  const [prefix, numberText = '', ...suffixSegments] = text.split(NUMBER_PATTERN);
  const suffix = suffixSegments.join('');
  const isMultiplier = /^k /i.test(suffix) || (prefix !== '' && /^k$/i.test(suffix));
  const value = isMultiplier ? parseDecimal(numberText, 'dot') : null;
  return value ? `${prefix}${value.times(1000).toString()}${suffix.slice(1)}` : text;
}

export function parseTarget(text: string): Operand {
  const operand = findOperand(text);
  if (isKnownOperand(operand)) return operand;
  return { units: findCompoundUnits(text.split(/ and |[ &+/]+/i)), currencies: [] };
}

/** Parses "km", "12 ft", "5 ft 9 in", "$100" or "$100 CAD". */
export function parseSource(text: string): SourceOperand {
  const [prefix, ...segments] = expandThousands(text).split(NUMBER_PATTERN);
  const bareOperand = findOperand(text);
  if (segments.length === 0 || isKnownOperand(bareOperand)) {
    return { ...bareOperand, numberTexts: [] };
  }

  const [numberText, ...suffixSegments] = segments;
  const suffix = suffixSegments.join('');
  if (prefix !== '') {
    const hasRedundantSymbol = suffix !== '' && removeCurrencySign(prefix) === '';
    const currencies = findCurrencies(hasRedundantSymbol ? suffix : `${prefix} ${suffix}`);
    const sign = prefix.includes('-') ? '-' : '';
    return { units: [], currencies, numberTexts: [sign + numberText] };
  }

  const operand = findOperand(suffix);
  if (isKnownOperand(operand)) return { ...operand, numberTexts: [numberText] };
  return {
    units: findCompoundUnits(segments.filter((_, index) => index % 2 === 1)),
    currencies: [],
    numberTexts: segments.filter((_, index) => index % 2 === 0),
  };
}
