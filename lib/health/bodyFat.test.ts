import { Decimal } from '@/lib/number/decimal';
import { createDisplayFormatter } from '@/lib/number/numberFormatter';
import { formatMeasurement } from '@/lib/units/formatMeasurement';
import { MASS } from '@/lib/units/quantities/mass';
import { getUnit } from '@/lib/units/unit';

import { calculateBodyFat, splitBodyMass } from './bodyFat';

const formatter = createDisplayFormatter({ decimals: 1, numberFormat: 'dot' });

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

it.each([
  ['50', 'kilogram', '20.1', ['10.1 kg', '39.9 kg']],
  ['150', 'pound', '20.1', ['30.2 lb', '119.8 lb']],
  ['12.5', 'stone-pound', '20.2', ['2 st 7.4 lb', '9 st 13.6 lb']],
])('splits %s %s at %s percent into masses that sum to it', (text, unitId, percent, expected) => {
  const unit = getUnit(MASS, unitId);
  const value = new Decimal(text);
  const weight = { value, unit, baseValue: unit.convertToBase(value) };
  const { fatMass, leanMass } = splitBodyMass(weight, new Decimal(percent));
  const actual = [fatMass, leanMass].map((mass) => formatMeasurement(mass, unit, formatter));
  expect(actual).toEqual(expected);
});
