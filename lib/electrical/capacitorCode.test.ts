import fc from 'fast-check';

import { Decimal } from '@/lib/number/decimal';
import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import { calculateCapacitanceRange } from './capacitorRatings';
import { decodeCapacitor } from './decodeCapacitor';
import { encodeCapacitor, formatLetterCode } from './encodeCapacitor';
import { formatTolerance } from './formatCapacitance';

const formatter = createDisplayFormatter({ decimals: 10, numberFormat: 'dot' });

describe('decodeCapacitor', () => {
  it.each([
    ['104k', '100000'],
    [' 104 K ', '100000'],
    ['１０４', '100000'],
    ['2A104J', '100000'],
    ['104m', '100000'],
    ['104M100', '100000'],
    ['100n63', '100000'],
    ['4n75', '4750'],
    ['1µ63', '1000000'],
    ['4n7 63', '4700'],
    ['2A 104 J', '100000'],
    ['1 0 4', '100000'],
    ['107', '100000000'],
    ['478', '0.47'],
    ['479', '4.7'],
    ['470', '47'],
    ['050', '5'],
    ['47', '47'],
    ['47M', '47'],
    ['4R7', '4.7'],
    ['R47', '0.47'],
    ['4n7', '4700'],
    ['n47', '470'],
    ['47n', '47000'],
    ['100p', '100'],
    ['4u7', '4700000'],
    ['4µ7', '4700000'],
    ['4\u03bc7', '4700000'],
    ['0.1 uF', '100000'],
    ['0,1uF', '100000'],
    ['.047u', '47000'],
  ])('reads %j as %s pF', (code, expected) => {
    expect(decodeCapacitor(code, 'dot').picofarads.toFixed()).toBe(expected);
  });

  it.each([
    ['104k', '±10%'],
    ['4n7J', '±5%'],
    ['104Z', '+80% −20%'],
    ['4R7C', '±0.25 pF'],
    ['100D', '±0.5 pF'],
    ['101D', '±0.5%'],
  ])('reads the tolerance of %s as %s', (code, expected) => {
    expect(formatTolerance(decodeCapacitor(code, 'dot').tolerance, formatter)).toBe(expected);
  });

  it('reads the F of 100nF as the unit', () => {
    expect(decodeCapacitor('100nF', 'dot').tolerance).toBeNull();
  });

  it.each([
    ['2a104j', 100],
    ['2G473', 400],
    ['104M100', 100],
    ['104J 630V', 630],
    ['4n7J63', 63],
    ['47n63', 63],
    ['22u25V', 25],
    ['1uF 50V', 50],
    ['1u 50V', 50],
    ['4u7 50V', 50],
    ['1µ63', 63],
    ['1n100', 100],
    ['4n75', null],
    ['104K', null],
  ])('reads the rated voltage of %s as %s', (code, expected) => {
    expect(decodeCapacitor(code, 'dot').ratedVoltage).toBe(expected);
  });

  it('returns the literal reading of a code that ends in 0', () => {
    expect(decodeCapacitor('470', 'dot').literalPicofarads.toFixed()).toBe('470');
  });

  it.each([
    ['1044', 'Enter a code such as'],
    ['4.7', 'with its unit'],
    ['047', 'with its unit'],
    ['000', '0 pF'],
    ['104X', 'Unknown tolerance letter X'],
    ['9A104', 'Unknown voltage code 9A'],
    ['103P', 'Enter 103 for the code, or 103pF for the value'],
    ['10MFD', 'Enter the value in uF'],
  ])('rejects %s', (code, expected) => {
    expect(() => decodeCapacitor(code, 'dot')).toThrow(expected);
  });
});

it.each([
  ['104Z', ['80000', '180000']],
  ['4R7C', ['4.45', '4.95']],
  ['1R0G', ['0', '3']],
])('calculates the range of %s', (code, expected) => {
  const { picofarads, tolerance } = decodeCapacitor(code, 'dot');
  expect(calculateCapacitanceRange(picofarads, tolerance).map(String)).toEqual(expected);
});

describe('encodeCapacitor', () => {
  it.each([
    ['0.1', '108'],
    ['4.7', '479'],
    ['47', '470'],
    ['1e5', '104'],
    ['99e7', '997'],
  ])('writes %s pF as %s', (picofarads, expected) => {
    expect(encodeCapacitor(new Decimal(picofarads), formatter)).toBe(expected);
  });

  it.each([
    ['4750', '4.75 nF has no three-digit code. The nearest are 4.7 nF (472) and 4.8 nF (482).'],
    ['0.05', '0.05 pF has no three-digit code. Codes cover 0.1 pF to 990 µF.'],
    ['1e9', '1 mF has no three-digit code. Codes cover 0.1 pF to 990 µF.'],
  ])('rejects %s pF', (picofarads, expected) => {
    expect(() => encodeCapacitor(new Decimal(picofarads), formatter)).toThrow(expected);
  });

  it('inverts decodeCapacitor', () => {
    fc.assert(
      fc.property(fc.integer({ min: 100, max: 999 }).map(String), (code) => {
        expect(encodeCapacitor(decodeCapacitor(code, 'dot').picofarads, formatter)).toBe(code);
      }),
      { seed: 1 },
    );
  });
});

it.each([
  ['0.47', 'p47'],
  ['4700', '4n7'],
  ['1e5', '100n'],
  ['47e5', '4µ7'],
])('formats %s pF as the letter code %s', (picofarads, expected) => {
  expect(formatLetterCode(new Decimal(picofarads))).toBe(expected);
});
