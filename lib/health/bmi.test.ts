import { createRange } from '@/lib/createRange';
import { Decimal } from '@/lib/number/decimal';
import { MASS } from '@/lib/units/quantities/mass';
import { getUnit } from '@/lib/units/unit';

import { calculateBmi, calculateHealthyWeightRange } from './bmi';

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

it('ends the healthy range below a weight that lies exactly on the threshold', () => {
  const actual = calculateHealthyWeightRange(new Decimal(2), getUnit(MASS, 'kilogram'));
  expect(actual.map(String)).toEqual(['73.8', '99.7']);
});

describe.each([
  ['kilogram', '0.1'],
  ['pound', '0.045359237'],
  ['stone-pound', '0.045359237'],
])('healthy range in the unit %s for 50 to 272 cm', (unitId, stepKilograms) => {
  const unit = getUnit(MASS, unitId);
  const heights = createRange(223).map((index) => new Decimal(50 + index).dividedBy(100));

  it.each([
    ['one step below the minimum', 'Underweight', 0, -1],
    ['the minimum', 'Normal weight', 0, 0],
    ['the maximum', 'Normal weight', 1, 0],
    ['one step above the maximum', 'Overweight', 1, 1],
  ])('classifies %s as %s', (_description, expectedBand, limitIndex, stepCount) => {
    const bandNames = heights.map((height) => {
      const limit = calculateHealthyWeightRange(height, unit)[limitIndex];
      const kilograms = unit.convertToBase(limit).plus(Decimal.mul(stepKilograms, stepCount));
      return calculateBmi(height, kilograms).band.name;
    });
    expect(new Set(bandNames)).toEqual(new Set([expectedBand]));
  });
});
