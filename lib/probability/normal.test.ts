// Expected values are from mpmath.

import { Decimal } from '@/lib/number/decimal';
import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import { calculateNormalBelow, calculateNormalBetween, findNormalBounds } from './normal';
import { formatProbability, negateProbability } from './probability';

const formatter = createDisplayFormatter({ decimals: 12, numberFormat: 'dot' });
const STANDARD = { mean: new Decimal(0), standardDeviation: new Decimal(1) };

it.each([
  ['0', '0.5'],
  ['1.96', '0.975002104852'],
  ['-6.999', '1.288979309016E−12'],
  ['-7', '1.279812543886E−12'],
  ['-40', '3.655893540915E−350'],
  ['-1e100', 'less than 1E−1000'],
  ['10', 'almost 1'],
])('gives P(Z ≤ %s) as %s', (z, expected) => {
  expect(formatProbability(calculateNormalBelow(STANDARD, new Decimal(z)), formatter)).toBe(
    expected,
  );
});

it('shows 4 decimals when the decimals option is 0', () => {
  const integerFormatter = createDisplayFormatter({ decimals: 0, numberFormat: 'dot' });
  const probability = calculateNormalBelow(STANDARD, new Decimal('0.1'));
  expect(formatProbability(probability, integerFormatter)).toBe('0.5398');
});

it('keeps the digits of a small upper tail', () => {
  const upperTail = negateProbability(calculateNormalBelow(STANDARD, new Decimal(40)));
  expect(formatProbability(upperTail, formatter)).toBe('3.655893540915E−350');
});

it.each([
  ['-1', '1', '0.682689492137'],
  ['10', '11', '7.619661958203E−24'],
  ['-11', '-10', '7.619661958203E−24'],
  ['1', '1.000000000000000000000000000001', '2.419707245191E−31'],
  ['0', '1e100', '0.5'],
  ['-1e100', '1e100', 'almost 1'],
  ['1000', '2000', 'less than 1E−1000'],
  ['1e80', `1${'0'.repeat(79)}1`, 'less than 1E−1000'],
  ['2', '2', '0'],
])('gives P(%s ≤ Z ≤ %s) as %s', (lower, upper, expected) => {
  const actual = calculateNormalBetween(STANDARD, new Decimal(lower), new Decimal(upper));
  expect(formatProbability(actual, formatter)).toBe(expected);
});

it('refuses a reversed interval', () => {
  expect(() => calculateNormalBetween(STANDARD, new Decimal(2), new Decimal(1))).toThrow(
    'must not be less',
  );
});

it.each([
  ['below', '0.5', ['0']],
  ['below', '0.95', ['1.644853626951']],
  ['above', '0.95', ['−1.644853626951']],
  ['below', '1e-100', ['−21.273453560965']],
  ['above', '1e-100', ['21.273453560965']],
  ['below', '0.500000000000000000001', ['2.506628274631E−21']],
  ['between', '0.95', ['−1.95996398454', '1.95996398454']],
] as const)(
  'finds the bounds of the region %s with probability %s',
  (region, probability, expected) => {
    const bounds = findNormalBounds(STANDARD, region, new Decimal(probability));
    expect(bounds.map(({ x }) => formatter.formatNumber(x))).toEqual(expected);
  },
);

it('limits a bound to its accurate digits', () => {
  const distribution = { mean: new Decimal(1), standardDeviation: new Decimal(1e9) };
  const [{ x }] = findNormalBounds(distribution, 'below', new Decimal(0.975));
  expect(x.toString()).toBe('1959963985.5400542355');
});
