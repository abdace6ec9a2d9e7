// Expected values are from mpmath.

import { Decimal } from '@/lib/number/decimal';
import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import { createBinomial, createPoisson } from './discreteDistributions';
import { calculateComparisons, calculateDiscreteBetween } from './discreteProbability';
import { formatProbability } from './probability';

const formatter = createDisplayFormatter({ decimals: 12, numberFormat: 'dot' });

it.each([
  [10, '0.5', 'exactly', 3, '0.1171875'],
  [10, '0.5', 'atMost', 3, '0.171875'],
  [10, '0.5', 'fewerThan', 3, '0.0546875'],
  [10, '0.5', 'atLeast', 3, '0.9453125'],
  [10, '0.5', 'moreThan', 3, '0.828125'],
  [10, '0.5', 'atMost', 10, '1'],
  [10, '0.5', 'fewerThan', 0, '0'],
  [13, '0.5', 'fewerThan', 5, '0.133422851563'],
  [10, '0', 'exactly', 0, '1'],
  [10, '0', 'atLeast', 1, '0'],
  [10, '1', 'exactly', 10, '1'],
  [10, '1', 'atMost', 9, '0'],
  [10, '1e-100', 'moreThan', 0, '1E−99'],
  [1000, '0.5', 'atLeast', 900, '6.701717790006E−162'],
  [1000, '0.5', 'atMost', 900, 'almost 1'],
  [100_000, '0.3', 'atMost', 29_000, '2.27297410961E−12'],
  [1_000_000, '0.5', 'exactly', 500_000, '0.000797884361'],
  [1_000_000, '0.5', 'exactly', 0, 'less than 1E−1000'],
] as const)(
  'gives Binomial(%d, %s) %s %d as %s',
  (trialCount, probability, comparison, count, expected) => {
    const actual = calculateComparisons(
      createBinomial(trialCount, new Decimal(probability)),
      count,
    );
    expect(formatProbability(actual[comparison], formatter)).toBe(expected);
  },
);

it.each([
  [4, 'exactly', 3, '0.195366814813'],
  [4, 'atLeast', 100, '3.283673449773E−100'],
  [4, 'atLeast', 10_000_000, 'less than 1E−1000'],
  [1000, 'atMost', 0, '5.075958897549E−435'],
  [10_000, 'atMost', 10_000, '0.502659581219'],
] as const)('gives Poisson(%d) %s %d as %s', (rate, comparison, count, expected) => {
  const actual = calculateComparisons(createPoisson(new Decimal(rate)), count);
  expect(formatProbability(actual[comparison], formatter)).toBe(expected);
});

it('accepts a Poisson rate with 400 digits', () => {
  const actual = calculateComparisons(createPoisson(new Decimal(`2.${'3'.repeat(399)}`)), 3);
  expect(formatProbability(actual.atMost, formatter)).toBe('0.792536329954');
});

it.each([
  [10, 3, 6, '0.7734375'],
  [10, 3, 3, '0.1171875'],
  [10, 0, 10, '1'],
  [1000, 900, 901, '6.620305123577E−162'],
  [1000, 99, 100, '6.620305123577E−162'],
])(
  'gives Binomial(%d, 0.5) from %d to %d as %s',
  (trialCount, lowerCount, upperCount, expected) => {
    const actual = calculateDiscreteBetween(
      createBinomial(trialCount, new Decimal(0.5)),
      lowerCount,
      upperCount,
    );
    expect(formatProbability(actual, formatter)).toBe(expected);
  },
);

it('refuses a reversed interval', () => {
  expect(() => calculateDiscreteBetween(createPoisson(new Decimal(4)), 2, 1)).toThrow(
    'must not be less',
  );
});
