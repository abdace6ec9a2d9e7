import { InputError } from '@/lib/InputError';
import { Decimal } from '@/lib/number/decimal';
import { parseFieldNumber } from '@/lib/number/parseFieldNumber';

/** 1½, 1/2, 0.125, 1,5 or 5. It excludes "1,000", which may be 1 or 1000. */
const COEFFICIENT_PATTERN = /^(?:\d*[¼-¾⅐-⅞]|\d\/[1-9]\d*|0[.,]\d+|\d+[.,]\d\d?(?!\d)|\d+)/;
/**
 * A period between a count and a digit is taken for a decimal point after 0 or 1 (Cu1.8S), and
 * when neither water nor ammonia follows (Fe2.5O4).
 */
const DECIMAL_COUNT_PATTERN = /[A-Za-z)\]}](?:[01]\.\d|\d+\.\d(?!.*(?:H2O|NH3)))/;

/** The text between hydrate dots: "5H2O" has the coefficient 5 and the text "H2O". */
export type FormulaPart = { coefficient: Decimal; text: string };

function parseCoefficient(text: string): Decimal {
  if (text === '') return new Decimal(1);
  const coefficient = parseFieldNumber(text.replace(',', '.'));
  if (coefficient.isZero()) throw new InputError('The number before a formula must be more than 0');
  return coefficient;
}

function parseParts(formula: string): FormulaPart[] {
  const coefficientText = COEFFICIENT_PATTERN.exec(formula)?.[0] ?? '';
  const [text] = formula.slice(coefficientText.length).split(/[·.]/, 1);
  if (text === '') throw new InputError('Put a formula on both sides of the dot');
  if (text === 'H20') throw new InputError('H20 ends in a zero. For oxygen, type the letter O.');

  const part = { coefficient: parseCoefficient(coefficientText), text };
  const dotIndex = coefficientText.length + text.length;
  return dotIndex === formula.length ? [part] : [part, ...parseParts(formula.slice(dotIndex + 1))];
}

/** Splits at hydrate dots. A period is a decimal point only in a coefficient: CaSO4.0.5H2O. */
export function splitFormula(formula: string): FormulaPart[] {
  if (DECIMAL_COUNT_PATTERN.test(formula)) {
    throw new InputError('A count must be a whole number. For a dot between two formulas, type *.');
  }
  const parts = parseParts(formula);
  if (parts.length === 1 && !parts[0].coefficient.equals(1)) {
    throw new InputError('Leave out the number before the formula: a molar mass is for one mole');
  }
  return parts;
}
