import { InputError } from '@/lib/InputError';
import { CURRENCY_SYMBOL_PATTERN } from '@/lib/number/currencySign';
import { splitMixedNumber, VULGAR_FRACTION_CHARACTERS } from '@/lib/number/mixedNumber';
import { normalizeNumberLiteral } from '@/lib/number/numberLiteral';

import { FUNCTION_NAMES, type FunctionName } from '../tokenizeExpression';
import type { PastedToken } from './pastedToken';
import type { SyntaxMessages } from './pasteMessages';

export type TokenRule = {
  kind: PastedToken['kind'];
  pattern: RegExp;
  /** Returns the match in the syntax of a stored expression, or null to try the next rule. */
  convertSource: (source: string, messages: SyntaxMessages) => string | null;
};

const FUNCTION_ALIASES = new Map<string, FunctionName>([
  ['sqrt', '√'],
  ['cbrt', '∛'],
  ['arcsin', 'asin'],
  ['arccos', 'acos'],
  ['arctan', 'atan'],
]);

// Longest first, so that "sinh" is not matched as "sin".
const FUNCTION_NAME = [...FUNCTION_NAMES, ...FUNCTION_ALIASES.keys()]
  .sort((left, right) => right.length - left.length)
  .join('|');

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const SUPERSCRIPT = `[⁺⁻]?[${SUPERSCRIPT_DIGITS}]+`;

// These patterns only find where a number ends. The number parser decides whether it is valid.
const SEPARATED_DIGITS = String.raw`\d(?:[.,']?\d| \d{3}(?!\d))*`;
const NUMBER = String.raw`(?:\d+\.(?![\d\s.])|[.,]?${SEPARATED_DIGITS})(?: ?e[+-]?\d+)?`;
const MIXED_NUMBER = String.raw`${SEPARATED_DIGITS} +\d+/\d+(?![.,]?\d|e[+-]?\d)`;
const VULGAR_FRACTION = `(?:${SEPARATED_DIGITS} ?)?[${VULGAR_FRACTION_CHARACTERS}]`;

/** Letters of every script, and emoji. The gaps are ×, ÷ and the punctuation and symbol blocks. */
const LETTER = '[a-z°µ\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u1fff\\u3040-\\uffdf]';
const WORD_JOINER = "[-/·'.,]";

/** Names that are written without a space between them: "πe", "esin", "xpi". */
const NAME_SEQUENCE = `(?:x?(?:(?:pi|π)x?|[eπ]+(?:${FUNCTION_NAME})?|${FUNCTION_NAME})|x)`;
/** Matches the start of "e-3" and "e-sin(3)", but not of "e-mail" or "pizza". */
const MATH_NAMES = `${NAME_SEQUENCE}(?:(?!${WORD_JOINER}?${LETTER})|${WORD_JOINER}${NAME_SEQUENCE}(?!${LETTER}))`;
/** Includes compounds ("km/h"), a unit's exponent ("m^2") and an abbreviation's period ("Rs."). */
const WORD = String.raw`(?!${MATH_NAMES})${LETTER}(?:${WORD_JOINER}?${LETTER}|[₀-₉]|${SUPERSCRIPT}|\^-?\d+)*(?:[.,](?=\d))?`;

function convertNumber(source: string, messages: SyntaxMessages): string {
  const plainText = normalizeNumberLiteral(source.replace(/ e/i, 'e'));
  if (plainText === null) throw new InputError(messages.invalidNumber);
  return plainText;
}

function convertMixedNumber(source: string): string | null {
  const mixedNumber = splitMixedNumber(source);
  if (!mixedNumber) return null;
  const { whole, numerator, denominator } = mixedNumber;
  return whole === '0' ? `(${numerator}÷${denominator})` : `(${whole}+${numerator}÷${denominator})`;
}

function convertSuperscript(source: string): string {
  const digits = [...source.replace(/[⁺⁻]/, '')].map((digit) => SUPERSCRIPT_DIGITS.indexOf(digit));
  return `^${source.startsWith('⁻') ? '-' : ''}${digits.join('')}`;
}

function convertFunctionName(source: string): string {
  const name = source.toLowerCase();
  return FUNCTION_ALIASES.get(name) ?? name;
}

function convertInverseFunction(source: string): string {
  return `a${source.toLowerCase().replace(/[^a-z]/g, '')}`;
}

function rejectFunction(source: string, messages: SyntaxMessages): never {
  throw new InputError(messages.describeUnknownFunction(source));
}

function rejectSymbol(source: string, messages: SyntaxMessages): never {
  throw new InputError(messages.describeUnexpectedText(source));
}

function createRule(
  kind: TokenRule['kind'],
  patternSource: string,
  convertSource: TokenRule['convertSource'] = (source) => source,
): TokenRule {
  return { kind, pattern: new RegExp(`^(?:${patternSource})`, 'i'), convertSource };
}

/** The first rule that matches applies. */
export const TOKEN_RULES: readonly TokenRule[] = [
  createRule('number', `${MIXED_NUMBER}|${VULGAR_FRACTION}`, convertMixedNumber),
  createRule('number', NUMBER, convertNumber),
  createRule('function', '(?:sin|cos|tan)h?(?:⁻¹|\\^-1(?!\\d))', convertInverseFunction),
  createRule('function', 'log(?:_?10(?= ?\\()|₁₀)', () => 'log'),
  createRule('function', '(?:log_?\\d+|atan2)(?= ?\\()', rejectFunction),
  createRule('ignored', `${CURRENCY_SYMBOL_PATTERN.source}|['"“”„«»\`]`),
  createRule('word', WORD),
  createRule('function', FUNCTION_NAME, convertFunctionName),
  createRule('constant', 'pi|π', () => 'π'),
  createRule('constant', 'e', () => 'e'),
  createRule('operator', '\\*\\*|\\^', () => '^'),
  createRule('operator', '[x*×·⋅∙∗✕✖⨯]', () => '×'),
  createRule('operator', '[/÷➗]', () => '÷'),
  createRule('operator', '[+➕]', () => '+'),
  createRule('operator', '-'),
  createRule('postfix', SUPERSCRIPT, convertSuperscript),
  createRule('postfix', '[!%]'),
  createRule('open-parenthesis', '[([{]', () => '('),
  createRule('close-parenthesis', '[)\\]}]', () => ')'),
  createRule('equals', '[=≈]'),
  createRule('delimiter', '[.,]+|[:;?…•。、\\s]'),
  // Leaving one of these out would change the value.
  createRule('operator', '[|±∓∞∜⌊⌋⌈⌉₀-₉⁺⁻⁽⁾ⁿ]', rejectSymbol),
];

/**
 * The rules for a function of x. The variable stands wherever a constant can, and a word is a run
 * of letters that does not split into known names, as "xsinx" does.
 */
export const VARIABLE_TOKEN_RULES: readonly TokenRule[] = [
  createRule('word', `(?!(?:${FUNCTION_NAME}|pi|[πex])+(?!${LETTER}))${LETTER}+`),
  createRule('constant', 'x', () => 'x'),
  ...TOKEN_RULES.filter(({ kind }) => kind !== 'word'),
];
