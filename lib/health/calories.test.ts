import { Decimal } from '@/lib/number/decimal';

import { calculateCaloriesBurned } from './calories';

it.each([
  [7.5, '70', '1', '525'],
  [2.3, '61.5', '0.5', '70.725'],
])('multiplies %s MET by %s kg and %s hours', (met, kilograms, hours, expected) => {
  const { kilocalories } = calculateCaloriesBurned(met, new Decimal(kilograms), new Decimal(hours));
  expect(kilocalories.toString()).toBe(expected);
});
