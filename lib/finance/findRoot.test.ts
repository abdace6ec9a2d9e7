import { dropGuardDigits } from '@/lib/number/decimal';

import { findRoot } from './findRoot';

it('finds a root to all significant digits', () => {
  const root = findRoot((x) => x.times(x).minus(2), 0, 2);
  expect(dropGuardDigits(root).toString()).toBe('1.414213562373095048801688724209698');
});

it.each([
  [3, 5],
  [1, 3],
])('returns the root 3 when it is one of the bounds %d and %d', (lowerBound, upperBound) => {
  expect(findRoot((x) => x.minus(3), lowerBound, upperBound).toString()).toBe('3');
});

it('converges on a steep function with a wide bracket', () => {
  const root = findRoot((x) => x.pow(600).minus(1), 0, 1e12);
  expect(dropGuardDigits(root).toString()).toBe('1');
});

it('needs few evaluations for the rate of an annuity', () => {
  const evaluate = jest.fn((rate) => rate.plus(1).pow(-60).minus(1).dividedBy(rate).plus(50));
  findRoot(evaluate, '1e-9', '0.02');
  expect(evaluate.mock.calls.length).toBeLessThan(20);
});

it('rejects bounds that give the same sign', () => {
  expect(() => findRoot((x) => x, 1, 2)).toThrow('evaluate has the same sign at 1 and 2');
});
