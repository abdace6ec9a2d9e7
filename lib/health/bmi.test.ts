import { Decimal } from '@/lib/number/decimal';

import { calculateBmi } from './bmi';

it.each([
  ['73.79', '18.4', 'Underweight'],
  ['73.8', '18.5', 'Normal weight'],
  ['99.79', '24.9', 'Normal weight'],
  ['99.8', '25', 'Overweight'],
  ['120', '30', 'Obesity class I'],
  ['140', '35', 'Obesity class II'],
  ['160', '40', 'Obesity class III'],
])('classifies %s kg at 2 m by its rounded BMI %s as %s', (weight, expectedBmi, expectedBand) => {
  const { bmi, band } = calculateBmi(new Decimal(2), new Decimal(weight));
  expect([bmi.toString(), band.name]).toEqual([expectedBmi, expectedBand]);
});
