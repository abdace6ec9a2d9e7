import { Decimal } from '@/lib/number/decimal';

import { calculateBodyFat } from './bodyFat';

function createMeasurements(height: number, waist: number, neck: number, hip?: number) {
  return {
    height: new Decimal(height),
    waist: new Decimal(waist),
    neck: new Decimal(neck),
    hip: hip === undefined ? null : new Decimal(hip),
  };
}

it.each([
  ['20.1', 'male', createMeasurements(178, 90, 38)],
  ['17.3', 'male', createMeasurements(182, 88, 39)],
  ['28.4', 'female', createMeasurements(165, 75, 33, 98)],
] as const)('returns %s percent for a %s body', (expected, sex, measurements) => {
  expect(calculateBodyFat(sex, measurements).fatPercent.toString()).toBe(expected);
});

it.each([
  ['male', createMeasurements(178, 38, 38)],
  ['female', createMeasurements(165, 30, 33, 140)],
] as const)('rejects a %s waist that is not above the neck', (sex, measurements) => {
  expect(() => calculateBodyFat(sex, measurements)).toThrow(
    'The waist must be larger than the neck',
  );
});

it.each([
  ['low', createMeasurements(178, 50, 38)],
  ['high', createMeasurements(150, 300, 30)],
])('rejects an impossibly %s percentage', (direction, measurements) => {
  expect(() => calculateBodyFat('male', measurements)).toThrow(`impossibly ${direction}`);
});
