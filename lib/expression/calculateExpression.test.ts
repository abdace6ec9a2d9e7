import fc from 'fast-check';

import { ANGLE_UNITS } from './angleUnit';
import { calculateExpression, calculateWithGuardDigits } from './calculateExpression';
import { ALL_CASES } from './fixtures/allCases';
import { calculateValueOrErrorCode } from './fixtures/expressionCase';
import { FUNCTION_NAMES } from './tokenizeExpression';

const OPERANDS = ['0', '1', '3', '.5', '90', '170', 'π', 'e', '[-2]', '1E17', '1E308', '1E-9999'];

const { expression: validExpression } = fc.letrec<{ expression: string }>((tie) => ({
  expression: fc.oneof(
    { maxDepth: 4 },
    fc.constantFrom(...OPERANDS),
    fc
      .tuple(
        tie('expression'),
        fc.constantFrom('+', '-', '×', '÷', '^', '!+', '%-'),
        tie('expression'),
      )
      .map((parts) => parts.join('')),
    fc
      .tuple(fc.constantFrom(...FUNCTION_NAMES), tie('expression'))
      .map(([name, argument]) => `${name}(${argument})`),
  ),
}));

describe('calculateExpression', () => {
  describe.each(Object.entries(ALL_CASES))('%s', (_groupName, cases) => {
    it.each(cases)('%s in %s gives %s', (expression, angleUnit, expected) => {
      expect(calculateValueOrErrorCode(expression, angleUnit)).toBe(expected);
    });
  });

  it('does not reuse a cached result for the other angle unit', () => {
    calculateExpression('acos(-1)', 'deg');

    expect(calculateExpression('acos(-1)', 'rad').toFixed(5)).toBe('3.14159');
  });

  it('names the cause when an angle is too large to be exact', () => {
    expect(() => calculateExpression('sin(2^200)', 'deg')).toThrow(
      'The angle is too large for an accurate result',
    );
  });

  it('gives a finite value or a CalculationError for any valid expression', () => {
    fc.assert(
      fc.property(validExpression, fc.constantFrom(...ANGLE_UNITS), (expression, angleUnit) => {
        expect(calculateValueOrErrorCode(expression, angleUnit)).not.toMatch(/NaN|Infinity|^-0$/);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('calculateWithGuardDigits', () => {
  it('keeps 50 digits', () => {
    expect(calculateWithGuardDigits('1÷3', 'deg').toString()).toBe(`0.${'3'.repeat(50)}`);
  });
});
