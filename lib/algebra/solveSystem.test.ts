import fc from 'fast-check';
import Fraction from 'fraction.js';

import { createDisplayFormatter } from '@/lib/number/numberFormatter';
import { parseFieldFraction } from '@/lib/rational/fraction';

import { formatUnknowns } from './formatSystem';
import { sampleLines } from './plotSamples';
import { solveSystem } from './solveSystem';
import { buildSystemSteps } from './systemSteps';

const formatter = createDisplayFormatter({ decimals: 10, numberFormat: 'dot' });
const parseEquations = (text: string) =>
  text.split('; ').map((row) => row.split(' ').map(parseFieldFraction));

describe('solveSystem', () => {
  it.each([
    ['2 3 2; 4 -3 1', 'x = 1/2\ny = 1/3'],
    ['0 1 2; 1 0 3', 'x = 3\ny = 2'],
    ['2 1 -1 8; -3 -1 2 -11; -2 1 2 -3', 'x = 2\ny = 3\nz = −1'],
    ['0.1 0.3 1; 0.3 0.9 3', 'x = 10 − 3y\ny = any number'],
    ['0 2 1 4; 0 4 2 8; 0 0 0 0', 'x = any number\ny = 2 − (1/2)z\nz = any number'],
  ])('solves %s', (equations, expected) => {
    expect(formatUnknowns(solveSystem(parseEquations(equations)), formatter)).toBe(expected);
  });

  it.each([
    ['1 1 1; 1 1 1', 'infinite'],
    ['1 1 1; 1 1 1.000000000000000000000000000001', 'none'],
    ['1 1 1; 1 1.000000000000000000000000000001 1', 'unique'],
  ])('classifies %s as %s without a tolerance', (equations, expected) => {
    expect(solveSystem(parseEquations(equations)).kind).toBe(expected);
  });

  it('returns values that satisfy every equation', () => {
    const coefficient = fc.integer({ min: -2, max: 2 }).map((value) => new Fraction(value));
    const equation = fc.array(coefficient, { minLength: 4, maxLength: 4 });
    fc.assert(
      fc.property(fc.tuple(equation, equation, equation), (equations) => {
        const { kind, expressions } = solveSystem(equations);
        fc.pre(kind !== 'none');
        const [[x], [y], [z]] = expressions;
        for (const [a, b, c, d] of equations) {
          expect(a.mul(x).add(b.mul(y)).add(c.mul(z)).toFraction()).toBe(d.toFraction());
        }
      }),
      { seed: 1 },
    );
  });
});

describe('buildSystemSteps', () => {
  it('writes a divisor as the equation does', () => {
    const equations = parseEquations('0.4 0 2; 0 1 1');
    expect(buildSystemSteps(equations, solveSystem(equations).operations, formatter)).toEqual([
      'Divide row 1 by 0.4:\nx = 5',
    ]);
  });

  it('stops at the first contradiction', () => {
    const equations = parseEquations('2 4 6; 3 6 1');
    expect(buildSystemSteps(equations, solveSystem(equations).operations, formatter)).toEqual([
      'Divide row 1 by 2:\nx + 2y = 3',
      'Subtract 3 × row 1 from row 2:\n0 = −8',
      '0 = −8 is false, so there is no solution',
    ]);
  });
});

describe('sampleLines', () => {
  it('samples a vertical line along y', () => {
    const [{ points }] = sampleLines(parseEquations('2 0 6; 0 1 1'), []);
    expect(points).toEqual(
      expect.arrayContaining([
        { x: 3, y: 0 },
        { x: 3, y: 1 },
      ]),
    );
  });

  it('omits an equation without x and y', () => {
    expect(sampleLines(parseEquations('0 0 1; 1 1 1'), [])).toHaveLength(1);
  });
});
