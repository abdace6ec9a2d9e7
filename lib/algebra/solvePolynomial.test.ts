import fc from 'fast-check';
import Fraction from 'fraction.js';

import { addComplex, createComplex, multiplyComplex } from '@/lib/complex/complex';
import { createDisplayFormatter } from '@/lib/number/numberFormatter';
import { parseFieldFraction } from '@/lib/rational/fraction';

import { formatPolynomial } from './formatPolynomial';
import { formatRadicalRoots } from './formatRadicalRoots';
import { describeRoots, formatRoots } from './formatRoots';
import { samplePolynomial } from './plotSamples';
import { buildPolynomialSteps } from './polynomialSteps';
import { approximateReal } from './realNumber';
import { solvePolynomial } from './solvePolynomial';

const formatter = createDisplayFormatter({ decimals: 10, numberFormat: 'dot' });
const parseCoefficients = (text: string) => text.split(' ').map(parseFieldFraction);
const solveText = (text: string) => solvePolynomial(parseCoefficients(text));

describe('solvePolynomial', () => {
  it.each([
    ['2 -1', '1/2'],
    ['1 -3 2', '1, 2'],
    ['-6 5 -1', '1/3, 1/2'],
    ['1 -0.2 0.01', '1/10 (twice)'],
    ['1 0 1', '±i'],
    ['2 2 5', '−1/2 ± (3/2)i'],
    ['1 -1 -1', '−0.6180339887, 1.6180339887'],
    ['1 1e20 1', '−100,000,000,000,000,000,000, −1E−20'],
    ['0 2 -1', '1/2'],
    ['1 0 0 -8', '2, −1 ± 1.7320508076i'],
    ['1 -3 3 -1', '1 (three times)'],
    ['1 0 -3 2', '−2, 1 (twice)'],
    ['1 0 -2 0', '−1.4142135624, 0, 1.4142135624'],
    ['1 0 -3 1', '−1.8793852416, 0.3472963553, 1.5320888862'],
    ['1 0 0 -2', '1.2599210499, −0.6299605249 ± 1.091123636i'],
    ['1 1e30 0 1', '−1E30, 5E−61 ± 1E−15i'],
  ])('solves coefficients %s as %s', (coefficients, expected) => {
    expect(formatRoots(solveText(coefficients), formatter)).toBe(expected);
  });

  it('finds a rational root whose terms are large primes', () => {
    const solution = solveText('999999999999989 -32010157 999999999999989 -32010157');
    expect(formatRoots(solution, formatter, 'fraction')).toBe('32,010,157/999,999,999,999,989, ±i');
  });

  it.each([
    ['1 -2 0.999999999999999999999999999999999999', 'two real roots'],
    ['1 -2 1', 'a double root'],
    ['1 -2 1.000000000000000000000000000000000001', 'two complex roots'],
  ])('classifies %s as %s without a tolerance', (coefficients, expected) => {
    expect(describeRoots(solveText(coefficients))).toBe(expected);
  });

  it('returns roots that satisfy the equation', () => {
    const fraction = fc
      .tuple(fc.integer({ min: -50, max: 50 }), fc.integer({ min: 1, max: 9 }))
      .map(([numerator, denominator]) => new Fraction(numerator, denominator));

    fc.assert(
      fc.property(fc.array(fraction, { minLength: 2, maxLength: 4 }), (coefficients) => {
        const { realRoots, complexPair } = solvePolynomial(coefficients);
        const roots = realRoots.map((root) => createComplex(approximateReal(root), 0));
        if (complexPair) {
          roots.push(
            createComplex(
              approximateReal(complexPair.real),
              approximateReal(complexPair.imaginary),
            ),
          );
        }
        for (const root of roots) {
          const { real, imaginary } = coefficients
            .map((coefficient) => createComplex(approximateReal(coefficient), 0))
            .reduce((value, coefficient) => addComplex(multiplyComplex(value, root), coefficient));
          expect(real.abs().plus(imaginary.abs()).toNumber()).toBeLessThan(1e-35);
        }
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('formatRadicalRoots', () => {
  it.each([
    ['1 -1 -1', '(1 ± √5)/2'],
    ['1 2 4', '−1 ± i√3'],
    ['1 0 -8', '±2√2'],
    ['3 0 -1', '±√3/3'],
    ['-1 2 -1/2', '(2 ± √2)/2'],
    ['1 -3 2', null],
    ['1 1e20 1', null],
  ])('writes the roots of %s as %s', (coefficients, expected) => {
    expect(formatRadicalRoots(parseCoefficients(coefficients), formatter)).toBe(expected);
  });
});

describe('formatPolynomial', () => {
  it.each([
    ['-1 0 1/3 -0.5', '−x³ + (1/3)x − 0.5'],
    ['0 0', '0'],
  ])('writes %s as %s', (coefficients, expected) => {
    expect(formatPolynomial(parseCoefficients(coefficients), formatter)).toBe(expected);
  });
});

describe('formatRoots', () => {
  it('separates roots by semicolons in the comma format', () => {
    const commaFormatter = createDisplayFormatter({ decimals: 2, numberFormat: 'comma' });
    expect(formatRoots(solveText('1 0 0 -8'), commaFormatter)).toBe('2; −1 ± 1,73i');
  });
});

describe('buildPolynomialSteps', () => {
  it.each([
    ['-2 3', 'Divide both sides by −2:\nx = −3 ÷ (−2) = 3/2'],
    ['1 -3 2', 'D = (−3)² − 4 × 1 × 2 = 1'],
    ['1 0 -2', 'x ≈ −1.4142135624, 1.4142135624'],
    ['1 2 5', 'x = (−2 ± 4i) ÷ 2'],
    ['1 0 0 -8', 'x = 2 is a root. Divide by x − 2 and solve what is left:\nx² + 2x + 4 = 0'],
    ['1 0 0 -8', 'D₂ = 2² − 4 × 1 × 4 = −12'],
    ['1 1e-7 0', 'D = (1E−7)² − 4 × 1 × 0 = 1E−14'],
    ['3 -1e10', 'Divide both sides by 3:\nx = 10,000,000,000 ÷ 3 = 10,000,000,000/3'],
    ['1 0 1e7 1', 'D ≈ −4E21'],
    ['0 5', '5 = 0 is false for every x'],
  ])('substitutes the coefficients %s', (coefficients, expected) => {
    expect(buildPolynomialSteps(solveText(coefficients), formatter)).toContain(expected);
  });

  it('omits a division by 1', () => {
    expect(buildPolynomialSteps(solveText('1 -3'), formatter)).toEqual([
      'Move the constant to the right:\nx = 3',
    ]);
  });

  it('omits a radical form that repeats the previous step', () => {
    expect(buildPolynomialSteps(solveText('1 -1 -1'), formatter).slice(2)).toEqual([
      'x = (1 ± √5) ÷ 2',
      'x ≈ −0.6180339887, 1.6180339887',
    ]);
  });
});

describe('samplePolynomial', () => {
  it('includes the vertex of a parabola without real roots', () => {
    expect(samplePolynomial(solveText('2 4 10'))).toContainEqual({ x: -1, y: 8 });
  });
});
