import Fraction from 'fraction.js';

import { createStepFormatter } from '@/lib/arithmetic/createStepFormatter';
import { Decimal } from '@/lib/number/decimal';
import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import { buildQuotientSteps } from './arithmeticSteps';
import { createComplex, divideComplex } from './complex';
import { convertFromPolar, convertToPolar } from './polar';
import {
  buildPolarFormSteps,
  buildPolarOperationSteps,
  buildPowerSteps,
  describeRectangularForm,
} from './polarSteps';
import { raiseComplex } from './powers';

const formatter = createStepFormatter(createDisplayFormatter({ decimals: 2, numberFormat: 'dot' }));

function createPolar(modulus: number, angleDegrees: number) {
  return { modulus: new Decimal(modulus), angleDegrees: new Decimal(angleDegrees) };
}

it('marks a rounded quotient as approximate', () => {
  const [left, right] = [createComplex(3, 4), createComplex(3, -2)];
  const result = divideComplex(left, right);
  expect(buildQuotientSteps({ left, right, result }, formatter)).toEqual([
    'Multiply z by the conjugate of w:\n(3 + 4i)(3 + 2i) = 1 + 18i',
    'Multiply w by its conjugate:\n(3 − 2i)(3 + 2i) = 13',
    'Divide:\n(1 + 18i) ÷ 13 ≈ 0.076923 + 1.384615i',
  ]);
});

it.each([
  ['×', 'deg', ['Multiply the moduli:\n2 × 3 = 6', 'Add the angles:\n60° + (−30°) = 30°']],
  [
    '÷',
    'pi',
    ['Divide the moduli:\n2 ÷ 3 ≈ 0.666667', 'Subtract the angles:\n(1/3)π − (−(1/6)π) = (1/2)π'],
  ],
] as const)('applies %s to polar operands in %s', (operator, unit, expected) => {
  const operation = { left: createPolar(2, 60), operator, right: createPolar(3, -30) };
  expect(buildPolarOperationSteps(operation, unit, formatter)).toEqual(expected);
});

it.each([
  [3, 4, ['Modulus:\n√(3² + 4²) = 5', 'Argument:\natan(4 ÷ 3) ≈ 53.130102°']],
  [-1, -1, ['Modulus:\n√((−1)² + (−1)²) ≈ 1.414214', 'Argument:\natan(−1 ÷ (−1)) − 180° = −135°']],
  [0, -2, ['Modulus:\n√(0² + (−2)²) = 2', 'z lies on an axis, at −90°']],
])('converts (%d, %d) to polar form', (real, imaginary, expected) => {
  const value = createComplex(real, imaginary);
  expect(buildPolarFormSteps({ value, polar: convertToPolar(value) }, 'deg', formatter)).toEqual(
    expected,
  );
});

it('converts 2 ∠ 60° to rectangular form', () => {
  const polar = createPolar(2, 60);
  expect(
    describeRectangularForm('w', { value: convertFromPolar(polar), polar }, 'deg', formatter),
  ).toBe('Real and imaginary part of w:\n2 × cos(60°) = 1\n2 × sin(60°) ≈ 1.732051');
});

it('raises a number in polar form', () => {
  const power = raiseComplex(createComplex(1, 1), new Decimal(4));
  expect(buildPowerSteps(power, new Fraction(4), 'deg', formatter)).toEqual([
    'Write z in polar form:\n1.414214 ∠ 45°',
    'Raise the modulus:\n1.414214⁴ ≈ 4',
    'Multiply the angle:\n45° × 4 = 180°',
  ]);
});
