import fc from 'fast-check';

import { formatInRadix, parseRadixInteger } from './radix';

describe('parseRadixInteger', () => {
  it.each([
    ['fF', 16, 255n],
    ['0xFF', 16, 255n],
    ['-0XFF', 10, -255n],
    ['0b1010_1010', 10, 170n],
    ['0o17', 2, 15n],
    ['0b1', 16, 177n],
    ['0x', 36, 33n],
    ['1111 0000', 2, 240n],
    ['−１２', 10, -12n],
    ['+1,000,000', 10, 1000000n],
  ])('reads %s in base %i as %s', (text, radix, expected) => {
    expect(parseRadixInteger(text, radix, 'dot').value).toBe(expected);
  });

  it('accepts the grouping of the comma format', () => {
    expect(parseRadixInteger('65.535', 10, 'comma').value).toBe(65535n);
  });

  it.each([
    ['102', 2, '“2” is not a digit in base 2. Use 0 and 1.'],
    ['18', 8, '“8” is not a digit in base 8. Use 0 to 7.'],
    ['0xFG', 10, '“G” is not a digit in base 16. Use 0 to 9 and A to F.'],
    ['65.535', 10, 'Enter a whole number, without “.”'],
    ['0x', 16, 'Enter at least one digit'],
    ['-', 10, 'Enter at least one digit'],
  ])('rejects %s in base %i', (text, radix, expected) => {
    expect(() => parseRadixInteger(text, radix, 'dot')).toThrow(expected);
  });

  it('rejects 257 digits', () => {
    expect(() => parseRadixInteger('1'.repeat(257), 10, 'dot')).toThrow('Use at most 256 digits');
  });

  it('round-trips the output of formatInRadix', () => {
    fc.assert(
      fc.property(fc.bigInt(), fc.integer({ min: 2, max: 36 }), (value, radix) => {
        expect(parseRadixInteger(formatInRadix(value, radix), radix, 'dot').value).toBe(value);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
