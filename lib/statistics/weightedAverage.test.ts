import { Decimal } from '@/lib/number/decimal';

import { calculateRequiredScore, calculateWeightedAverage } from './weightedAverage';

function createRow(value: number, weight: number) {
  return { value: new Decimal(value), weight: new Decimal(weight) };
}

it('accepts weights that do not add up to 100', () => {
  expect(calculateWeightedAverage([createRow(4, 3), createRow(3.3, 2)]).average.toString()).toBe(
    '3.72',
  );
});

it('refuses a total weight of 0', () => {
  expect(() => calculateWeightedAverage([createRow(4, 0)])).toThrow('more than 0');
});

describe('calculateRequiredScore', () => {
  const input = {
    scores: [createRow(80, 60)],
    targetGrade: new Decimal(85),
    remainingWeight: null,
  };

  it.each([
    [40, '-20', 'secured'],
    [48, '0', 'secured'],
    [85, '92.5', 'reachable'],
    [88, '100', 'reachable'],
    [89, '102.5', 'unreachable'],
  ])('for a target of %d returns %s, which is %s', (target, expectedScore, expectedStatus) => {
    const { requiredScore, status } = calculateRequiredScore({
      ...input,
      targetGrade: new Decimal(target),
    });
    expect([requiredScore.toString(), status]).toEqual([expectedScore, expectedStatus]);
  });

  it('uses a given remaining weight', () => {
    const { requiredScore } = calculateRequiredScore({
      ...input,
      remainingWeight: new Decimal(60),
    });
    expect(requiredScore.toString()).toBe('90');
  });

  it('finds no weight left after three weights of 33⅓', () => {
    const score = { value: new Decimal(80), weight: Decimal.div(100, 3) };
    expect(() => calculateRequiredScore({ ...input, scores: [score, score, score] })).toThrow(
      'already reach 100',
    );
  });

  it('requires the remaining weight when the weights reach 100', () => {
    expect(() => calculateRequiredScore({ ...input, scores: [createRow(80, 100)] })).toThrow(
      'already reach 100',
    );
  });
});
