import {
  calculateExchange,
  changeSideCurrency,
  createCurrencyInputs,
  parseCurrencyInputs,
  setTargetCurrency,
  type CurrencyConversion,
} from './currencyInput';
import type { RateSet } from './rateSet';

const RATE_SET: RateSet = {
  base: 'USD',
  capturedAt: '2026-09-29',
  origin: 'bundled',
  rates: { USD: 1, EUR: 0.8, JPY: 150 },
};
const EUR_TO_JPY: CurrencyConversion = {
  codes: { from: 'EUR', to: 'JPY' },
  sourceSide: 'from',
  amountText: '30',
};

describe('calculateExchange', () => {
  it.each([
    ['from', '30', '5625'],
    ['from', '€1,000.10', '187518.75'],
    ['from', '-0', '0'],
    ['to', '30', '0.16'],
  ] as const)('converts the %s amount %s to %s', (sourceSide, amountText, expected) => {
    const { result } = calculateExchange({ ...EUR_TO_JPY, sourceSide, amountText }, RATE_SET);

    expect(result.toString()).toBe(expected);
  });

  it.each([
    ['', 'Enter a number'],
    ['ten', 'This is not a number'],
    ['-1', 'Enter an amount of 0 or more'],
    ['1e101', 'This number is too large'],
  ])('rejects the amount %p', (amountText, expected) => {
    expect(() => calculateExchange({ ...EUR_TO_JPY, amountText }, RATE_SET)).toThrow(expected);
  });
});

describe('parseCurrencyInputs', () => {
  it('resets a conversion that has an unknown code', () => {
    const conversion = { ...EUR_TO_JPY, codes: { from: 'DEM', to: 'JPY' } };

    expect(parseCurrencyInputs({ conversion }).conversion.codes).toEqual({
      from: 'USD',
      to: 'EUR',
    });
  });

  it('drops unknown codes from the saved list', () => {
    expect(parseCurrencyInputs({ savedCodes: ['DEM', 'CHF', 7] }).savedCodes).toEqual(['CHF']);
  });
});

it('creates inputs that hold only the conversion', () => {
  const actual = createCurrencyInputs({ amountText: '30', fromCode: 'EUR', toCode: 'JPY' });

  expect(actual).toEqual({ conversion: EUR_TO_JPY });
});

it('swaps the currencies when a side takes the code of the other', () => {
  expect(changeSideCurrency(EUR_TO_JPY, 'to', 'EUR').codes).toEqual({ from: 'JPY', to: 'EUR' });
});

it('keeps the currency of an amount typed on the to side when the target changes', () => {
  const actual = setTargetCurrency({ ...EUR_TO_JPY, sourceSide: 'to' }, 'USD');

  expect(actual).toEqual({
    codes: { from: 'JPY', to: 'USD' },
    sourceSide: 'from',
    amountText: '30',
  });
});
