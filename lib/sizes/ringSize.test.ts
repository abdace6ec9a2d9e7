import { Decimal } from '@/lib/number/decimal';

import {
  convertCircumference,
  convertJapanSize,
  convertUkSize,
  convertUsSize,
  UK_RING_SIZES,
} from './ringSize';

it.each([
  [7, ['17.32', 'N½', '54', '14']],
  [10, ['19.76', 'T½', '62', '21']],
])('converts US %d to the diameter, UK, ISO and Japan sizes %j', (usSize, expected) => {
  const { diameter, uk, iso, japan } = convertUsSize(new Decimal(usSize));
  expect([diameter.toFixed(2), uk, iso, japan].map(String)).toEqual(expected);
});

it('rounds a US size to a quarter', () => {
  expect(convertCircumference(new Decimal(54)).us.toNumber()).toBe(6.75);
});

it('gives Japan 13 a diameter of 17 mm', () => {
  expect(convertJapanSize(new Decimal(13)).diameter.toNumber()).toBe(17);
});

it('gives UK C a circumference of 40 mm', () => {
  expect(convertUkSize('C').circumference.toNumber()).toBe(40);
});

it('returns every UK size unchanged', () => {
  expect(UK_RING_SIZES.map((size) => convertUkSize(size).uk)).toEqual(UK_RING_SIZES);
});

it.each([
  ['uk', 0],
  ['uk', 14],
  ['japan', 1],
  ['japan', 15],
] as const)('has no %s size for US %d', (system, usSize) => {
  expect(convertUsSize(new Decimal(usSize))[system]).toBeNull();
});
