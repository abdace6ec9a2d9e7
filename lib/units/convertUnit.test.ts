import fc from 'fast-check';

import { InputError } from '@/lib/InputError';
import { Decimal, dropGuardDigits } from '@/lib/number/decimal';

import { ALL_QUANTITIES } from './allQuantities';
import { convertUnit } from './convertUnit';
import { ANGLE } from './quantities/angle';
import { AREA } from './quantities/area';
import { DATA_STORAGE } from './quantities/dataStorage';
import { FUEL_ECONOMY } from './quantities/fuelEconomy';
import { LENGTH } from './quantities/length';
import { MASS } from './quantities/mass';
import { POWER } from './quantities/power';
import { PRESSURE } from './quantities/pressure';
import { SPEED } from './quantities/speed';
import { TEMPERATURE } from './quantities/temperature';
import { VOLUME } from './quantities/volume';
import { getUnit, type Quantity } from './unit';

function convertById(quantity: Quantity, value: string, fromUnitId: string, toUnitId: string) {
  return convertUnit(
    new Decimal(value),
    getUnit(quantity, fromUnitId),
    getUnit(quantity, toUnitId),
  );
}

it.each([
  ['1', 'mile', '5280', 'foot', LENGTH],
  ['1', 'mile', '1.609344', 'kilometer', LENGTH],
  ['1', 'pica', '12', 'point', LENGTH],
  ['3937', 'us-survey-foot', '1200', 'meter', LENGTH],
  ['1', 'pound', '7000', 'grain', MASS],
  ['1', 'square-mile', '640', 'acre', AREA],
  ['1', 'us-gallon', '768', 'us-teaspoon', VOLUME],
  ['1', 'knot', '1.852', 'kilometer-per-hour', SPEED],
  ['1', 'atmosphere', '760', 'torr', PRESSURE],
  ['1', 'pound-per-square-inch', '144', 'pound-per-square-foot', PRESSURE],
  ['1', 'ton-of-refrigeration', '12000', 'btu-per-hour', POWER],
  ['1', 'exbibyte', '9223372036854775808', 'bit', DATA_STORAGE],
  ['1', 'arcminute', '60', 'arcsecond', ANGLE],
  ['32', 'fahrenheit', '0', 'celsius', TEMPERATURE],
  ['-40', 'celsius', '-40', 'fahrenheit', TEMPERATURE],
  ['37', 'celsius', '98.6', 'fahrenheit', TEMPERATURE],
  ['-459.67', 'fahrenheit', '0', 'kelvin', TEMPERATURE],
  ['459.67', 'rankine', '0', 'fahrenheit', TEMPERATURE],
  ['5', 'liter-per-100-kilometers', '20', 'kilometer-per-liter', FUEL_ECONOMY],
  ['25', 'mile-per-us-gallon', '4', 'us-gallon-per-100-miles', FUEL_ECONOMY],
])('converts %s %s to exactly %s %s', (value, fromUnitId, expected, toUnitId, quantity) => {
  expect(convertById(quantity, value, fromUnitId, toUnitId).toFixed()).toBe(expected);
});

// The expected values are from mpmath.
it.each([
  ['1', 'parsec', '30856775814913672.78913937957796472', 'meter', LENGTH],
  ['1', 'radian', '57.29577951308232087679815481410517', 'degree', ANGLE],
  ['1', 'us-survey-foot', '0.3048006096012192024384048768097536', 'meter', LENGTH],
  ['1', 'pound-per-square-inch', '6894.757293168361336722673445346891', 'pascal', PRESSURE],
  [
    '30',
    'mile-per-us-gallon',
    '7.840486111111111111111111111111111',
    'liter-per-100-kilometers',
    FUEL_ECONOMY,
  ],
])(
  'converts %s %s to %s %s in all 34 digits',
  (value, fromUnitId, expected, toUnitId, quantity) => {
    const actual = dropGuardDigits(convertById(quantity, value, fromUnitId, toUnitId));
    expect(actual.toFixed()).toBe(expected);
  },
);

it.each([
  ['-300', 'celsius'],
  ['-273.150001', 'celsius'],
  ['-459.68', 'fahrenheit'],
  ['-1e-40', 'kelvin'],
  ['-1', 'rankine'],
])('rejects %s %s as below absolute zero', (value, unitId) => {
  const convertValue = () => getUnit(TEMPERATURE, unitId).convertToBase(new Decimal(value));
  expect(convertValue).toThrow(new InputError('That is below absolute zero'));
});

describe.each(FUEL_ECONOMY.units)('$id', (unit) => {
  it.each([0, -5])('rejects a fuel economy of %d', (value) => {
    expect(() => unit.convertToBase(new Decimal(value))).toThrow(InputError);
  });
});

it.each(ALL_QUANTITIES)(
  'returns the input after a round trip between units of $id',
  ({ units }) => {
    const unitArbitrary = fc.constantFrom(...units);
    const valueArbitrary = fc
      .tuple(fc.bigInt({ min: 1n, max: 10n ** 20n }), fc.integer({ min: -12, max: 12 }))
      .map(([mantissa, exponent]) => new Decimal(`${mantissa}e${exponent}`));

    fc.assert(
      fc.property(valueArbitrary, unitArbitrary, unitArbitrary, (value, fromUnit, toUnit) => {
        const actual = convertUnit(convertUnit(value, fromUnit, toUnit), toUnit, fromUnit);
        expect(actual.toString()).toBe(value.toString());
      }),
      { seed: 1959, numRuns: 300 },
    );
  },
);
