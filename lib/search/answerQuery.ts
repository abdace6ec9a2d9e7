import type { Ingredient } from '@/lib/cooking/ingredients';
import { catchInputError, InputError } from '@/lib/InputError';
import { normalizeCharacters } from '@/lib/number/normalizeCharacters';
import { convertSeparators } from '@/lib/number/numberFormat';

import { buildCurrencyAnswer } from './currencyAnswer';
import { extractIngredient } from './extractIngredient';
import {
  isKnownOperand,
  parseSource,
  parseTarget,
  type Operand,
  type SourceOperand,
} from './parseOperand';
import type { AnswerOptions, ConversionAnswer, SearchAnswer } from './searchAnswer';
import { selectUnitPair } from './selectUnitPair';
import { splitQuery, type QuerySplit } from './splitQuery';
import { buildCookingAnswer, buildUnitAnswer } from './unitAnswer';

type ParsedSplit = { source: SourceOperand; target: Operand; hasConnector: boolean };

/** True when `target` is the last word of one amount, as in "100k miles" and "1 h 30 s". */
function isSingleAmount(sourceText: string, source: SourceOperand, target: Operand): boolean {
  const laterParts = source.units.flatMap(
    ({ unit }) => unit.parts?.slice(source.numberTexts.length) ?? [],
  );
  return (
    /^[\d.,]+k$/i.test(sourceText) || target.units.some(({ unit }) => laterParts.includes(unit))
  );
}

/** Requires a number or a connector, because two bare words such as "week day" are a tool search. */
function parseSplit({ sourceText, targetText, hasConnector }: QuerySplit): ParsedSplit | undefined {
  const source = parseSource(sourceText);
  if (!isKnownOperand(source)) return undefined;
  const target = parseTarget(targetText);
  if (!isKnownOperand(target)) return undefined;
  if (!hasConnector && isSingleAmount(sourceText, source, target)) return undefined;

  if (source.numberTexts.length > 0) return { source, target, hasConnector };
  if (!hasConnector) return undefined;
  return { source: { ...source, numberTexts: ['1'] }, target, hasConnector };
}

/** Returns text such as "weight (kg)". */
function describeOperand({ units, currencies }: Operand): string {
  if (units.length === 0) return `money (${currencies[0].code})`;
  const { quantity, unit } = units.find(({ isExactCase }) => isExactCase) ?? units[0];
  return `${quantity.name.toLowerCase()} (${unit.symbol})`;
}

/** `dotQuery` has its numbers in the dot format. Throws an InputError for an impossible conversion. */
function buildAnswer(
  dotQuery: string,
  options: AnswerOptions,
  ingredient?: Ingredient,
): ConversionAnswer | undefined {
  const splits = splitQuery(dotQuery).flatMap((split) => parseSplit(split) ?? []);

  for (const { source, target } of splits) {
    const pair = selectUnitPair(source.units, target.units, ingredient !== undefined);
    if (pair) {
      return pair.from.quantity === pair.to.quantity
        ? buildUnitAnswer(source.numberTexts, pair, options.formatter)
        : buildCookingAnswer(source.numberTexts, pair, ingredient, options.formatter);
    }
    if (!ingredient && source.currencies.length > 0 && target.currencies.length > 0) {
      return buildCurrencyAnswer(source, target, options);
    }
  }

  // Without a connector the query may be incomplete, as "70 f in" is.
  const mismatch = splits.find(({ hasConnector }) => hasConnector);
  if (!mismatch) return undefined;
  throw new InputError(
    `Can't convert ${describeOperand(mismatch.source)} to ${describeOperand(mismatch.target)}`,
  );
}

function buildIngredientAnswer(dotQuery: string, options: AnswerOptions) {
  const match = extractIngredient(dotQuery);
  return match && buildAnswer(match.remainder, options, match.ingredient);
}

/** Returns the answer to a conversion such as "12 ft to m", or undefined for any other search. */
export function answerQuery(query: string, options: AnswerOptions): SearchAnswer | undefined {
  const dotQuery = normalizeCharacters(convertSeparators(query, options.formatter.numberFormat));
  // The whole query goes first, because "inch of water" is a unit and has no ingredient.
  const { value, error } = catchInputError(
    () => buildAnswer(dotQuery, options) ?? buildIngredientAnswer(dotQuery, options),
  );
  return error ? { kind: 'error', message: error.message } : value;
}
