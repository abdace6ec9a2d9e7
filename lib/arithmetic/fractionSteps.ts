import { InputError } from '@/lib/InputError';
import { calculateLcm } from '@/lib/integers/gcd';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatDecimalOrFraction, formatFraction } from '@/lib/rational/formatFraction';

import {
  formatMixedNumber,
  formatUnreducedFraction,
  reduceFraction,
  simplifyFraction,
  type FractionInput,
  type UnreducedFraction,
} from './unreducedFraction';

export type FractionOperator = '+' | '−' | '×' | '÷';

/** A result before simplification, with the steps that lead to it. */
export type FractionSolution = { result: UnreducedFraction; steps: string[] };

type Operation<Operand = UnreducedFraction> = {
  left: Operand;
  operator: FractionOperator;
  right: Operand;
};

function formatOperation({ left, operator, right }: Operation, formatter: NumberFormatter): string {
  const rightText = formatUnreducedFraction(right, formatter);
  const rightOperand = right.numerator < 0n ? `(${rightText})` : rightText;
  return `${formatUnreducedFraction(left, formatter)} ${operator} ${rightOperand}`;
}

function solveSum(
  { left, operator, right }: Operation,
  formatter: NumberFormatter,
): FractionSolution {
  const { formatInteger, formatList } = formatter;
  const denominator = calculateLcm(left.denominator, right.denominator);
  const expandFraction = (fraction: UnreducedFraction) => ({
    numerator: fraction.numerator * (denominator / fraction.denominator),
    denominator,
  });
  const describeExpansion = (fraction: UnreducedFraction) =>
    `Multiply top and bottom by ${formatInteger(denominator / fraction.denominator)}:\n` +
    `${formatUnreducedFraction(fraction, formatter)} = ${formatUnreducedFraction(expandFraction(fraction), formatter)}`;

  const expanded = { left: expandFraction(left), operator, right: expandFraction(right) };
  const addend = operator === '+' ? expanded.right.numerator : -expanded.right.numerator;
  const result = { numerator: expanded.left.numerator + addend, denominator };

  const denominatorList = formatList([left.denominator, right.denominator].map(formatInteger));
  const denominatorSteps = [
    `Find the least common denominator:\nLCM(${denominatorList}) = ${formatInteger(denominator)}`,
    ...[left, right]
      .filter((operand) => operand.denominator !== denominator)
      .map(describeExpansion),
  ];
  const sumStep =
    `${operator === '+' ? 'Add' : 'Subtract'} the numerators:\n` +
    `${formatOperation(expanded, formatter)} = ${formatUnreducedFraction(result, formatter)}`;
  return {
    result,
    steps: left.denominator === right.denominator ? [sumStep] : [...denominatorSteps, sumStep],
  };
}

function solveProduct(operation: Operation, formatter: NumberFormatter): FractionSolution {
  const { left, right } = operation;
  const result = {
    numerator: left.numerator * right.numerator,
    denominator: left.denominator * right.denominator,
  };
  const equation = `${formatOperation(operation, formatter)} = ${formatUnreducedFraction(result, formatter)}`;
  return { result, steps: [`Multiply the numerators, and the denominators:\n${equation}`] };
}

function solveQuotient(operation: Operation, formatter: NumberFormatter): FractionSolution {
  const { left, right } = operation;
  if (right.numerator === 0n) throw new InputError('Cannot divide by zero', 'right');
  const sign = right.numerator < 0n ? -1n : 1n;
  const reciprocal = { numerator: sign * right.denominator, denominator: sign * right.numerator };
  const product: Operation = { left, operator: '×', right: reciprocal };
  const { result, steps } = solveProduct(product, formatter);
  const equation = `${formatOperation(operation, formatter)} = ${formatOperation(product, formatter)}`;
  return { result, steps: [`Multiply by the reciprocal:\n${equation}`, ...steps] };
}

const SOLVERS = { '+': solveSum, '−': solveSum, '×': solveProduct, '÷': solveQuotient };

/** Returns the step that turns a mixed number or a decimal into a fraction, if `input` needs one. */
export function describeInputSteps(input: FractionInput, formatter: NumberFormatter): string[] {
  if (input.notation === 'fraction') return [];
  const inputText =
    input.notation === 'mixed'
      ? formatMixedNumber(input, formatter)
      : formatDecimalOrFraction(reduceFraction(input), formatter);
  return [`Write as a fraction:\n${inputText} = ${formatUnreducedFraction(input, formatter)}`];
}

export function solveFractionOperation(
  operation: Operation<FractionInput>,
  formatter: NumberFormatter,
): FractionSolution {
  const { left, operator, right } = operation;
  const inputSteps = [left, right].flatMap((input) => describeInputSteps(input, formatter));
  const { result, steps } = SOLVERS[operator](operation, formatter);
  return { result, steps: [...inputSteps, ...steps] };
}

/** Returns the steps from `fraction` to its lowest terms and its mixed number. */
export function describeSimplificationSteps(
  fraction: UnreducedFraction,
  formatter: NumberFormatter,
): string[] {
  if (fraction.denominator === 1n) return [];
  const { commonDivisor, lowestTerms } = simplifyFraction(fraction);
  const reducedText = formatFraction(reduceFraction(fraction), formatter);
  const reductionStep =
    commonDivisor === 1n
      ? `The greatest common divisor is 1, so ${reducedText} is in lowest terms`
      : `Divide top and bottom by their greatest common divisor, ${formatter.formatInteger(commonDivisor)}:\n` +
        `${formatUnreducedFraction(fraction, formatter)} = ${reducedText}`;
  const mixedText = formatMixedNumber(lowestTerms, formatter);
  return mixedText === null
    ? [reductionStep]
    : [reductionStep, `Write as a mixed number:\n${reducedText} = ${mixedText}`];
}
