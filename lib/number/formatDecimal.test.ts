import { Decimal } from './decimal';
import { formatDecimal } from './formatDecimal';
import type { NumberFormat } from './numberFormat';

function formatWithDot(value: string, decimals: number): string {
  return formatDecimal(new Decimal(value), { decimals, numberFormat: 'dot' });
}

describe('formatDecimal', () => {
  it.each<[string, number, NumberFormat, string]>([
    ['1234567.891', 10, 'dot', '1,234,567.891'],
    ['1234567.891', 2, 'comma', '1.234.567,89'],
    ['0.66666666666666', 10, 'dot', '0.6666666667'],
    ['2.5', 0, 'dot', '3'],
    ['999999998000000001', 10, 'dot', '999,999,998,000,000,001'],
    ['1e21', 10, 'dot', '1E21'],
    ['6.626e-34', 10, 'dot', '6.626E−34'],
    ['0.003463', 2, 'dot', '3.46E−3'],
    ['-0', 10, 'dot', '0'],
    ['-12.5', 10, 'comma', '−12,5'],
    ['-1.5e-30', 10, 'comma', '−1,5E−30'],
  ])(
    'shows %s with %i decimals in the %s format as %s',
    (value, decimals, numberFormat, expected) => {
      expect(formatDecimal(new Decimal(value), { decimals, numberFormat })).toBe(expected);
    },
  );

  it.each([
    ['1.005', 2, '1.01'],
    ['-2.5', 0, '−3'],
    ['999.995', 2, '1,000'],
    ['0.005', 2, '0.01'],
  ])('rounds the tie %s at %i decimals away from zero', (value, decimals, expected) => {
    expect(formatWithDot(value, decimals)).toBe(expected);
  });

  it('drops the guard digits before it rounds', () => {
    expect(formatWithDot(`0.4${'9'.repeat(49)}`, 0)).toBe('1');
  });

  it('does not round up a value that is below a tie in its 34th digit', () => {
    expect(formatWithDot(`1.4${'9'.repeat(32)}`, 0)).toBe('1');
  });

  it.each([
    ['999999999999999999999', 0, '999,999,999,999,999,999,999'],
    ['999999999999999999999.5', 0, '1E21'],
    ['0.000001', 10, '0.000001'],
    ['0.00000099', 10, '9.9E−7'],
    ['-0.004', 2, '−4E−3'],
    ['0.4', 0, '4E−1'],
  ])('chooses the notation of %s at %i decimals', (value, decimals, expected) => {
    expect(formatWithDot(value, decimals)).toBe(expected);
  });

  it('carries a mantissa that rounds to 10 into the exponent', () => {
    expect(formatWithDot('9.996e30', 2)).toBe('1E31');
  });

  it.each([
    ['1.5e1000000000000', '1.5E1000000000000'],
    ['1.5e-1000000000000', '1.5E−1000000000000'],
  ])('does not expand or group the exponent of %s', (value, expected) => {
    expect(formatWithDot(value, 10)).toBe(expected);
  });
});
