import { Decimal } from '@/lib/number/decimal';
import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import { DIGIT_BANDS, getBand, MULTIPLIER_BANDS } from './resistorBands';
import { calculateResistanceRange, decodeResistance, encodeResistance } from './resistorCode';

const formatter = createDisplayFormatter({ decimals: 10, numberFormat: 'dot' });

describe.each([
  ['4700', 4, ['Yellow', 'Violet'], 'Red'],
  ['0.1', 4, ['Brown', 'Black'], 'Silver'],
  ['5.6', 4, ['Green', 'Blue'], 'Gold'],
  ['99000000000', 4, ['White', 'White'], 'White'],
  ['4700', 5, ['Yellow', 'Violet', 'Black'], 'Brown'],
  ['382', 6, ['Orange', 'Gray', 'Red'], 'Black'],
])('%s Ω on %d bands', (ohms, bandCount, digitColors, multiplierColor) => {
  const bands = {
    digits: digitColors.map((color) => getBand(DIGIT_BANDS, color)),
    multiplier: getBand(MULTIPLIER_BANDS, multiplierColor),
  };

  it('is decoded', () => {
    expect(decodeResistance(bands).toFixed()).toBe(ohms);
  });

  it('is encoded', () => {
    expect(encodeResistance(new Decimal(ohms), bandCount, formatter)).toEqual(bands);
  });
});

it.each([
  ['4750', 4, '4 bands cannot show 4.75 kΩ. Choose 5 bands, or use 4.7 kΩ or 4.8 kΩ.'],
  ['4753', 5, '5 bands cannot show 4.753 kΩ. The nearest are 4.75 kΩ and 4.76 kΩ.'],
  ['0.47', 6, '6 bands cannot show 470 mΩ. They cover 1 Ω to 999 GΩ.'],
  ['1e11', 4, '4 bands cannot show 100 GΩ. They cover 100 mΩ to 99 GΩ.'],
  ['0', 4, 'A 0 Ω resistor has a single black band.'],
])('rejects %s Ω on %d bands', (ohms, bandCount, expected) => {
  expect(() => encodeResistance(new Decimal(ohms), bandCount, formatter)).toThrow(expected);
});

it('calculates the range within the tolerance', () => {
  expect(calculateResistanceRange(new Decimal(4700), 5).map(String)).toEqual(['4465', '4935']);
});
