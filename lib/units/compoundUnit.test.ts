import { Decimal } from '@/lib/number/decimal';

import { joinParts, splitIntoParts } from './compoundUnit';
import { ANGLE } from './quantities/angle';
import { LENGTH } from './quantities/length';
import { MASS } from './quantities/mass';
import { getUnit } from './unit';

const meter = getUnit(LENGTH, 'meter');
const footInch = getUnit(LENGTH, 'foot-inch');
const poundOunce = getUnit(MASS, 'pound-ounce');
const stonePound = getUnit(MASS, 'stone-pound');
const degreeMinuteSecond = getUnit(ANGLE, 'degree-minute-second');

describe('joinParts', () => {
  it.each([
    [['1.75'], '1.75', meter],
    [['-2'], '-2', meter],
    [['5', '9'], '5.75', footInch],
    [['0', '30'], '2.5', footInch],
    [['-5', '9'], '-5.75', footInch],
    [['7', '8'], '7.5', poundOunce],
    [['11', '7'], '11.5', stonePound],
    [['12', '20', '42'], '12.345', degreeMinuteSecond],
    [['-0', '30', '0'], '-0.5', degreeMinuteSecond],
  ])('joins %j into %s', (parts, expected, unit) => {
    const partValues = parts.map((part) => new Decimal(part));
    expect(joinParts(partValues, unit).toString()).toBe(expected);
  });
});

describe('splitIntoParts', () => {
  it.each([
    ['1.755', 2, ['1.76'], meter],
    ['5.75', 2, ['5', '9'], footInch],
    ['5.999', 1, ['6', '0'], footInch],
    ['5.999', 3, ['5', '11.988'], footInch],
    ['-5.75', 0, ['-5', '9'], footInch],
    ['-0.001', 0, ['0', '0'], footInch],
    ['7.99', 0, ['8', '0'], poundOunce],
    ['11.5', 0, ['11', '7'], stonePound],
    ['12.345', 10, ['12', '20', '42'], degreeMinuteSecond],
    ['29.99999', 0, ['30', '0', '0'], degreeMinuteSecond],
    ['-0.5', 0, ['-0', '30', '0'], degreeMinuteSecond],
  ])('splits %s at %d decimals into %j', (value, decimals, expected, unit) => {
    const actual = splitIntoParts(new Decimal(value), unit, decimals);
    // Unlike toString, valueOf keeps the sign of −0.
    expect(actual.map((partValue) => partValue.valueOf())).toEqual(expected);
  });
});
