import { Decimal } from '@/lib/number/decimal';

import { calculateWaterIntake } from './waterIntake';

it.each([
  [70, 30, '2.8'],
  [70, 0, '2.45'],
  [60, 45, '2.625'],
])('gives %s kg with %s minutes of exercise %s L', (kilograms, minutes, expected) => {
  const { totalLiters } = calculateWaterIntake(new Decimal(kilograms), new Decimal(minutes));
  expect(totalLiters.toString()).toBe(expected);
});
