import Fraction from 'fraction.js';

import { formatPowerBase, formatRadical } from '@/lib/arithmetic/exponentNotation';
import { formatEquality } from '@/lib/arithmetic/formatEquality';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatDecimalOrFraction, formatFractionOperand } from '@/lib/rational/formatFraction';
import { convertToDecimal } from '@/lib/rational/fraction';
import { formatOperand } from '@/lib/text/mathNotation';

import { formatPolynomial } from './formatPolynomial';
import { formatRadicalRoots } from './formatRadicalRoots';
import { describeRoots, formatReal, formatRoots } from './formatRoots';
import { formatTerm } from './formatTerms';
import { deflatePolynomial } from './polynomial';
import { calculateSquareRoot, isRational } from './realNumber';
import { calculateCubicDiscriminant } from './solveCubic';
import { solvePolynomial, type PolynomialSolution } from './solvePolynomial';
import { calculateQuadraticDiscriminant } from './solveQuadratic';

function describeDiscriminant(
  symbol: string,
  discriminant: Fraction,
  solution: PolynomialSolution,
): string {
  const signName = ['negative', 'zero', 'positive'][discriminant.compare(0) + 1];
  return `${symbol} is ${signName}, so the equation has ${describeRoots(solution)}`;
}

function formatRootsStep(solution: PolynomialSolution, formatter: NumberFormatter): string {
  const parts = [...solution.realRoots, ...Object.values(solution.complexPair ?? {})];
  return `x ${parts.every(isRational) ? '=' : '≈'} ${formatRoots(solution, formatter, 'fraction')}`;
}

function buildConstantSteps(
  { polynomial }: PolynomialSolution,
  formatter: NumberFormatter,
): string[] {
  const truthValue = polynomial[0].equals(0) ? 'true' : 'false';
  return [`${formatPolynomial(polynomial, formatter)} = 0 is ${truthValue} for every x`];
}

function buildLinearSteps(solution: PolynomialSolution, formatter: NumberFormatter): string[] {
  const [a, b] = solution.polynomial;
  const [divisor, rightSide] = [a, b.neg()].map((value) =>
    formatDecimalOrFraction(value, formatter),
  );
  const moveStep = `Move the constant to the right:\n${formatPolynomial([a, new Fraction(0)], formatter)} = ${rightSide}`;
  const divideStep = `Divide both sides by ${divisor}:\nx = ${rightSide} ÷ ${formatOperand(divisor)} = ${formatRoots(solution, formatter, 'fraction')}`;
  return [...(b.equals(0) ? [] : [moveStep]), ...(a.equals(1) ? [] : [divideStep])];
}

function buildQuadraticSteps(
  solution: PolynomialSolution,
  formatter: NumberFormatter,
  discriminantSymbol = 'D',
): string[] {
  const formatValue = (value: Fraction) => formatDecimalOrFraction(value, formatter);
  const formatFactor = (value: Fraction) => formatFractionOperand(value, formatter);
  const [a, b, c] = solution.polynomial;
  const formatQuotient = (term: string) =>
    `(${formatValue(b.neg())} ± ${term}) ÷ ${formatFactor(a.mul(2))}`;

  const discriminant = calculateQuadraticDiscriminant(solution.polynomial);
  const squareRoot = calculateSquareRoot(discriminant.abs());
  const simplifiedText = isRational(squareRoot)
    ? formatQuotient(formatTerm(formatValue(squareRoot), solution.complexPair ? 'i' : ''))
    : formatRadicalRoots(solution.polynomial, formatter);
  const substitutedText = formatQuotient(formatRadical(formatValue(discriminant)));
  const isSimplified =
    simplifiedText !== null && simplifiedText !== substitutedText.replace(' ÷ ', '/');

  return [
    `${discriminantSymbol} = ${formatPowerBase(formatValue(b))}² − 4 × ${formatFactor(a)} × ${formatFactor(c)} = ${formatValue(discriminant)}`,
    describeDiscriminant(discriminantSymbol, discriminant, solution),
    `x = ${substitutedText}`,
    ...(isSimplified ? [`x = ${simplifiedText}`] : []),
    formatRootsStep(solution, formatter),
  ];
}

function buildCubicSteps(solution: PolynomialSolution, formatter: NumberFormatter): string[] {
  const discriminant = calculateCubicDiscriminant(solution.polynomial);
  const discriminantSteps = [
    `D ${formatEquality(convertToDecimal(discriminant), formatter)}`,
    describeDiscriminant('D', discriminant, solution),
  ];

  const rationalRoot = solution.realRoots.find(isRational);
  if (!rationalRoot) {
    return [
      ...discriminantSteps,
      'No root is rational. Find each real root by repeatedly halving an interval in which the sign changes',
      ...(solution.complexPair
        ? ['The complex roots follow from D and from the sum of all three roots, −b ÷ a']
        : []),
      formatRootsStep(solution, formatter),
    ];
  }

  const divisor = formatPolynomial([new Fraction(1), rationalRoot.neg()], formatter);
  const quadratic = deflatePolynomial(solution.polynomial, rationalRoot);
  return [
    ...discriminantSteps,
    `x = ${formatReal(rationalRoot, formatter, 'fraction')} is a root. Divide by ${divisor} and solve what is left:\n${formatPolynomial(quadratic, formatter)} = 0`,
    ...buildQuadraticSteps(solvePolynomial(quadratic), formatter, 'D₂'),
    `All roots: ${formatRoots(solution, formatter)}`,
  ];
}

const STEP_BUILDERS_BY_DEGREE = [
  buildConstantSteps,
  buildLinearSteps,
  buildQuadraticSteps,
  buildCubicSteps,
];

export function buildPolynomialSteps(
  solution: PolynomialSolution,
  formatter: NumberFormatter,
): string[] {
  return STEP_BUILDERS_BY_DEGREE[solution.degree](solution, formatter);
}
