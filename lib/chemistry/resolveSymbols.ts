import { InputError } from '@/lib/InputError';
import { truncateText } from '@/lib/text/truncateText';

import { findElement, findElementIgnoringCase } from './elements';

/** The number of readings grows exponentially with the length of a text such as "cococo". */
const MAX_READINGS = 4;

/** Returns up to MAX_READINGS capitalizations of `text` in which all letters form element symbols. */
function listReadings(text: string): string[] {
  const suffixReadings: string[][] = [];
  suffixReadings[text.length] = [''];

  for (let index = text.length - 1; index >= 0; index--) {
    suffixReadings[index] = listLeadingTokens(text.slice(index, index + 2))
      .flatMap((token) => suffixReadings[index + token.length].map((suffix) => token + suffix))
      .slice(0, MAX_READINGS);
  }
  return suffixReadings[0];
}

/** Returns the symbols that `pair` may start with, or its first character if that is no letter. */
function listLeadingTokens(pair: string): string[] {
  if (!/^[a-z]/i.test(pair)) return [pair[0]];
  const candidates = pair.length === 1 ? [pair] : [pair[0], pair];
  return candidates.flatMap((letters) => findElementIgnoringCase(letters)?.symbol ?? []);
}

function createUnknownSymbolError(symbol: string, suggestion?: string): InputError {
  const hint = suggestion ? `. Did you mean ${truncateText(suggestion)}?` : '';
  return new InputError(`“${truncateText(symbol)}” is not an element symbol${hint}`);
}

function capitalizeSymbols(text: string): string {
  const unknownLetters = text.match(/[a-z]+/g)?.find((run) => listReadings(run).length === 0);
  if (unknownLetters) throw createUnknownSymbolError(unknownLetters);

  const readings = listReadings(text);
  if (readings.length === 1) return readings[0];
  const quotedReadings = [...new Set(readings.map(truncateText))];
  throw new InputError(
    `This could be ${quotedReadings.join(' or ')}. Use capital letters to say which.`,
  );
}

/**
 * Returns `text` with all its letters forming element symbols, or throws an InputError.
 * Only text without any capital is capitalized: the mistyped symbol "Cc" must not become "CC".
 */
export function resolveSymbols(text: string): string {
  if (!/[A-Z]/.test(text)) return capitalizeSymbols(text);

  const unknownSymbol = text.match(/[A-Za-z][a-z]*/g)?.find((symbol) => !findElement(symbol));
  if (!unknownSymbol) return text;

  const readings = listReadings(text);
  throw createUnknownSymbolError(unknownSymbol, readings.length === 1 ? readings[0] : undefined);
}
