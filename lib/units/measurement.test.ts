import { Decimal } from '@/lib/number/decimal';
import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import { createMeasurement, parsePartTexts } from './measurement';
import { LENGTH } from './quantities/length';
import { getUnit } from './unit';

const formatter = createDisplayFormatter({ decimals: 0, numberFormat: 'dot' });
const HEIGHT_RANGE = { min: '0.5', max: '2.72' };

describe('createMeasurement', () => {
  it.each([
    ['centimeter', 'Enter a value between 50 cm and 272 cm'],
    ['meter', 'Enter a value between 0.5 m and 2.72 m'],
    ['inch', 'Enter a value between 19.69 in and 107 in'],
    ['foot-inch', 'Enter a value between 1 ft 7.69 in and 8 ft 11 in'],
  ])('states the limits in %s', (unitId, expected) => {
    expect(() =>
      createMeasurement(new Decimal(999), getUnit(LENGTH, unitId), HEIGHT_RANGE, formatter),
    ).toThrow(expected);
  });

  it('accepts a value on the limit', () => {
    const { baseValue } = createMeasurement(
      new Decimal(272),
      getUnit(LENGTH, 'centimeter'),
      HEIGHT_RANGE,
      formatter,
    );
    expect(baseValue.toString()).toBe('2.72');
  });
});

describe('parsePartTexts', () => {
  const footInch = getUnit(LENGTH, 'foot-inch');

  it('reads an empty part as 0', () => {
    expect(parsePartTexts(['', '18'], footInch).toString()).toBe('1.5');
  });

  it('rejects a measurement whose parts are all empty', () => {
    expect(() => parsePartTexts(['', ' '], footInch)).toThrow('Enter a number');
  });

  it('rejects a minus on a later part', () => {
    expect(() => parsePartTexts(['5', '-1'], footInch)).toThrow(
      'Put the minus sign on the first number',
    );
  });
});
