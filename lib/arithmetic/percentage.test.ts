import { Decimal } from '@/lib/number/decimal';

import {
  calculateMultiplier,
  calculateOriginalValue,
  calculatePercentChange,
  calculatePercentOf,
} from './percentage';

it('calculates a percentage without binary rounding errors', () => {
  expect(calculatePercentOf(new Decimal(7), new Decimal('1.1')).toString()).toBe('0.077');
});

it.each([
  [80, 92, '15'],
  [80, 60, '-25'],
  [-100, -50, '50'],
  [-50, -100, '-100'],
  [-50, 50, '200'],
  [5, 5, '0'],
])('calculates the change from %d to %d as %s percent', (oldValue, newValue, expected) => {
  const { percent } = calculatePercentChange(new Decimal(oldValue), new Decimal(newValue));
  expect(percent.toString()).toBe(expected);
});

it.each([
  [92, 'increase'],
  [68, 'decrease'],
] as const)('finds 80 from %d after a 15 percent %s', (finalValue, direction) => {
  const multiplier = calculateMultiplier(new Decimal(15), direction);
  expect(calculateOriginalValue(new Decimal(finalValue), multiplier).toString()).toBe('80');
});
