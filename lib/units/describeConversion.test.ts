import { Decimal } from '@/lib/number/decimal';
import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import { ALL_QUANTITIES } from './allQuantities';
import { formatEquation, formatFormula, formatSteps } from './describeConversion';
import { ANGLE } from './quantities/angle';
import { FUEL_ECONOMY } from './quantities/fuelEconomy';
import { LENGTH } from './quantities/length';
import { TEMPERATURE } from './quantities/temperature';
import { getUnit } from './unit';

const formatter = createDisplayFormatter({ decimals: 2, numberFormat: 'dot' });
const centimeter = getUnit(LENGTH, 'centimeter');
const footInch = getUnit(LENGTH, 'foot-inch');

describe('formatFormula', () => {
  it.each([
    ['mile', 'kilometer', 'km = mi × 1.609344', LENGTH],
    ['kilometer', 'mile', 'mi = km ÷ 1.609344', LENGTH],
    ['meter', 'foot', 'ft = m ÷ 0.3048', LENGTH],
    ['meter', 'kilometer', 'km = m ÷ 1,000', LENGTH],
    ['radian', 'degree', 'degrees ≈ rad × 57.2957795131', ANGLE],
    ['celsius', 'fahrenheit', '°F = °C × 1.8 + 32', TEMPERATURE],
    ['fahrenheit', 'celsius', '°C = (°F − 32) ÷ 1.8', TEMPERATURE],
    ['fahrenheit', 'kelvin', 'K = (°F + 459.67) ÷ 1.8', TEMPERATURE],
    ['fahrenheit', 'rankine', '°R = °F + 459.67', TEMPERATURE],
    ['kelvin', 'celsius', '°C = K − 273.15', TEMPERATURE],
    ['kilometer-per-liter', 'liter-per-100-kilometers', 'L/100 km = 100 ÷ km/L', FUEL_ECONOMY],
    [
      'mile-per-us-gallon',
      'liter-per-100-kilometers',
      'L/100 km ≈ 235.214583333 ÷ US mpg',
      FUEL_ECONOMY,
    ],
  ])('describes %s to %s as %s', (fromUnitId, toUnitId, expected, quantity) => {
    expect(
      formatFormula(getUnit(quantity, fromUnitId), getUnit(quantity, toUnitId), formatter),
    ).toBe(expected);
  });

  it.each(ALL_QUANTITIES.filter((quantity) => quantity !== TEMPERATURE))(
    'shows no rounding residue as an offset in $id',
    ({ units }) => {
      const formulas = units.flatMap((fromUnit) =>
        units.map((toUnit) => formatFormula(fromUnit, toUnit, formatter)),
      );
      expect(formulas.filter((formula) => / [+−] /.test(formula))).toEqual([]);
    },
  );
});

describe('formatEquation', () => {
  it('rounds the result to the decimals setting, but not the input', () => {
    const actual = formatEquation(
      new Decimal('12.345'),
      centimeter,
      getUnit(LENGTH, 'inch'),
      formatter,
    );
    expect(actual).toBe('12.345 cm = 4.86 in');
  });
});

describe('formatSteps', () => {
  it('joins the parts of a compound input first', () => {
    const actual = formatSteps(new Decimal('5.75'), footInch, centimeter, formatter);
    expect(actual).toEqual(['5 ft 9 in = 5.75 ft', '5.75 × 30.48 = 175.26 cm']);
  });

  it('splits a compound result last', () => {
    const actual = formatSteps(new Decimal('175.26'), centimeter, footInch, formatter);
    expect(actual).toEqual(['175.26 ÷ 30.48 = 5.75 ft', '5.75 ft = 5 ft 9 in']);
  });

  it.each([
    ['5.75', ['5 ft 9 in = 5.75 ft', '5.75 × 30.48 = 175 cm'], footInch, centimeter],
    ['175.26', ['175.26 ÷ 30.48 = 5.75 ft', '5.75 ft = 5 ft 9 in'], centimeter, footInch],
  ])('keeps the intermediate value for %s at 0 decimals', (value, expected, fromUnit, toUnit) => {
    const integerFormatter = createDisplayFormatter({ decimals: 0, numberFormat: 'dot' });
    expect(formatSteps(new Decimal(value), fromUnit, toUnit, integerFormatter)).toEqual(expected);
  });

  it('marks a step with a rounded factor as approximate', () => {
    const [radian, degree] = [getUnit(ANGLE, 'radian'), getUnit(ANGLE, 'degree')];
    expect(formatSteps(new Decimal('1e10'), radian, degree, formatter)).toEqual([
      '10,000,000,000 × 57.2957795131 ≈ 572,957,795,130.82°',
    ]);
  });
});
