import { applyBitwiseOperation, getWordRange } from './bitwise';

it.each([
  ['and', 12n, 10n, 8, 8n],
  ['or', 12n, 10n, 8, 14n],
  ['xor', -1n, 10n, 8, 245n],
  ['not', 0n, 0n, 64, 18446744073709551615n],
  ['shift-left', 0xc1n, 1n, 8, 0x82n],
  ['shift-left', 1n, 64n, 64, 0n],
  ['arithmetic-shift-right', 0x80n, 2n, 8, 0xe0n],
  ['arithmetic-shift-right', 0x80n, 2n, 16, 0x20n],
  ['logical-shift-right', -128n, 2n, 8, 0x20n],
] as const)('%s of %s and %s at %i bits is %s', (operation, left, right, bitCount, expected) => {
  expect(applyBitwiseOperation(operation, left, right, bitCount)).toBe(expected);
});

it('gives a word the range of its signed and unsigned values', () => {
  expect(getWordRange(16)).toEqual({ min: -32768n, max: 65535n });
});
