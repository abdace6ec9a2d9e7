import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import { factorizeInteger } from './factorization';
import { buildFactorizationSteps } from './factorizationSteps';
import { buildModularInverseSteps, buildModularPowerSteps } from './modularSteps';
import { buildRadixSteps } from './radixSteps';

const formatter = createDisplayFormatter({ decimals: 10, numberFormat: 'dot' });

describe('buildFactorizationSteps', () => {
  it.each([
    [12, ['Divide by 2:\n12 ÷ 2 = 6\n6 ÷ 2 = 3', 'Divide by 3:\n3 ÷ 3 = 1']],
    [97, ['No prime up to its square root divides 97, so it is prime']],
  ])('describes %i', (value, expected) => {
    expect(buildFactorizationSteps(value, factorizeInteger(value), formatter)).toEqual(expected);
  });
});

describe('buildRadixSteps', () => {
  it('converts by way of base 10', () => {
    expect(buildRadixSteps({ value: -42n, radix: 8 }, 16, formatter)).toEqual([
      'Add the place values of 52:\n5 × 8¹ + 2 × 8⁰ = 42',
      'Divide by 16 until 0 is left:\n42 ÷ 16 = 2 remainder 10 (A)\n2 ÷ 16 = 0 remainder 2',
      'Read the remainders upward:\n2A',
      'Keep the minus sign',
    ]);
  });

  it('returns no steps for a result of 17 digits', () => {
    expect(buildRadixSteps({ value: 65536n, radix: 10 }, 2, formatter)).toEqual([]);
  });
});

describe('buildModularPowerSteps', () => {
  it('squares and multiplies', () => {
    const power = { base: 4n, exponent: 13n, modulus: 497n, power: 445n };
    expect(buildModularPowerSteps(power, formatter)).toEqual([
      'Square each remainder in turn:\n4¹ mod 497 = 4\n4² mod 497 = 16\n4⁴ mod 497 = 256\n4⁸ mod 497 = 429',
      'Split the exponent:\n13 = 1 + 4 + 8',
      'Multiply those remainders:\n(4 × 256 × 429) mod 497 = 445',
    ]);
  });

  it('only states the result for an exponent above 1,000,000', () => {
    const power = { base: -1n, exponent: 1_000_001n, modulus: 5n, power: 4n };
    expect(buildModularPowerSteps(power, formatter)).toEqual(['(−1)¹⁰⁰⁰⁰⁰¹ mod 5 = 4']);
  });
});

describe('buildModularInverseSteps', () => {
  it('follows the extended Euclidean algorithm', () => {
    expect(
      buildModularInverseSteps({ value: 17n, modulus: 3120n, inverse: 2753n }, formatter),
    ).toEqual([
      'Divide until the remainder is 1:\n3,120 = 183 × 17 + 9\n17 = 1 × 9 + 8\n9 = 1 × 8 + 1',
      'Work back through the lines:\n1 = (−367) × 17 + 2 × 3,120',
      'Take the multiplier of 17:\n−367 mod 3,120 = 2,753',
      'Check:\n(17 × 2,753) mod 3,120 = 1',
    ]);
  });

  it('reduces a negative value first', () => {
    const [firstStep] = buildModularInverseSteps(
      { value: -3n, modulus: 7n, inverse: 2n },
      formatter,
    );
    expect(firstStep).toBe('−3 mod 7 = 4');
  });
});
