import type Fraction from 'fraction.js';

import { createMode } from '@/components/form/toolMode';
import type { ResultItem, ToolResult } from '@/components/results/toolResult';
import { formatPolynomial } from '@/lib/algebra/formatPolynomial';
import { formatRadicalRoots } from '@/lib/algebra/formatRadicalRoots';
import { describeRoots, formatReal, formatRoots } from '@/lib/algebra/formatRoots';
import { buildPolynomialSteps } from '@/lib/algebra/polynomialSteps';
import {
  calculateDiscriminant,
  findQuadraticFactor,
  solvePolynomial,
  type PolynomialSolution,
} from '@/lib/algebra/solvePolynomial';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { createCoefficientFields } from './createCoefficientFields';
import { listAlternativeForms } from './listAlternativeForms';
import { PolynomialPlot } from './PolynomialPlot';

const FORMULAS_BY_DEGREE = [
  'An equation without x is always true or always false',
  'ax + b = 0\nx = −b ÷ a',
  'ax² + bx + c = 0\nD = b² − 4ac\nx = (−b ± √D) ÷ (2a)',
  'ax³ + bx² + cx + d = 0\nD = 18abcd − 4b³d + b²c² − 4ac³ − 27a²d²',
];

function describeLowerDegree(degree: number, modeDegree: number): string {
  if (degree === 0) return 'Every coefficient of x is 0, so the equation does not depend on x.';
  const cause = modeDegree - degree === 1 ? 'a is 0' : 'a and b are 0';
  return `Because ${cause}, this is solved as a ${degree === 1 ? 'linear' : 'quadratic'} equation.`;
}

function buildTiles(solution: PolynomialSolution, formatter: NumberFormatter): ResultItem[] {
  const quadratic = findQuadraticFactor(solution);
  const radicalText = quadratic && formatRadicalRoots(quadratic, formatter);
  const discriminant = calculateDiscriminant(solution);
  return [
    ...(radicalText ? [{ label: 'Radical form', value: radicalText }] : []),
    ...(discriminant
      ? [{ label: 'Discriminant', value: formatReal(discriminant, formatter) }]
      : []),
  ];
}

function buildPolynomialResult(
  values: Record<string, Fraction>,
  formatter: NumberFormatter,
): ToolResult {
  const coefficients = Object.values(values);
  const solution = solvePolynomial(coefficients);
  const { polynomial, degree } = solution;
  const modeDegree = coefficients.length - 1;
  const equationText = `${formatPolynomial(polynomial, formatter)} = 0`;
  const method = {
    notes: degree < modeDegree ? [describeLowerDegree(degree, modeDegree)] : [],
    formula: FORMULAS_BY_DEGREE[degree],
    steps: buildPolynomialSteps(solution, formatter),
  };

  if (degree === 0) {
    const value = polynomial[0].equals(0) ? 'Infinitely many solutions' : 'No solution';
    return { ...method, primary: { label: 'Solution', value }, caption: equationText };
  }

  return {
    ...method,
    primary: {
      label: degree === 1 ? 'Solution' : 'Roots',
      value: formatRoots(solution, formatter),
    },
    caption: `${equationText} has ${describeRoots(solution)}`,
    tiles: buildTiles(solution, formatter),
    details: listAlternativeForms((notation) => formatRoots(solution, formatter, notation)),
    content: <PolynomialPlot solution={solution} />,
  };
}

export const polynomialModes = [
  createMode({
    id: 'quadratic',
    label: 'Quadratic',
    heading: 'ax² + bx + c = 0',
    fields: createCoefficientFields('quadratic', 'third', { a: '1', b: '-3', c: '2' }),
    buildResult: buildPolynomialResult,
  }),
  createMode({
    id: 'linear',
    label: 'Linear',
    heading: 'ax + b = 0',
    fields: createCoefficientFields('linear', 'half', { a: '2', b: '-3' }),
    buildResult: buildPolynomialResult,
  }),
  createMode({
    id: 'cubic',
    label: 'Cubic',
    heading: 'ax³ + bx² + cx + d = 0',
    fields: createCoefficientFields('cubic', 'half', { a: '1', b: '0', c: '0', d: '-8' }),
    buildResult: buildPolynomialResult,
  }),
];
