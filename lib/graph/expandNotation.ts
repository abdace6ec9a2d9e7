// Rewrites the textbook notations that the calculator's grammar lacks.

import { InputError } from '@/lib/InputError';

/** Text between two pairs of bars. Without an operator, as in "|2|x|−1|", the pairs may be nested. */
const PAIR_SEPARATOR_PATTERN = /^ *[-+*/×÷·^²³)]/;

/** Writes "|x|" as "abs(x)". Throws an InputError when the bars do not pair up in only one way. */
export function expandAbsoluteValues(text: string): string {
  const segments = text.split('|');
  const separators = segments.slice(1, -1).filter((_, index) => index % 2 === 1);
  if (segments.length % 2 === 0) throw new InputError('A closing | is missing');
  if (!separators.every((separator) => PAIR_SEPARATOR_PATTERN.test(separator))) {
    throw new InputError('Use abs(x) to show which bars belong together');
  }
  return text.replace(/\|([^|]*)\|/g, 'abs($1)');
}

/** Writes "exp(x)" as "(e^(x))", so that a following exponent applies to all of it. */
export function expandExponentials(text: string): string {
  const closingTexts: string[] = [];
  return text.replace(/exp *\(|[([{]|[)\]}]/gi, (source) => {
    if (')]}'.includes(source)) return closingTexts.pop() ?? source;
    const isExponential = source.length > 1;
    closingTexts.push(isExponential ? '))' : ')');
    return isExponential ? '(e^(' : '(';
  });
}
