import { Decimal } from '@/lib/number/decimal';

import { findKitchenFraction, toggleFraction } from './kitchenFraction';

describe('findKitchenFraction', () => {
  it.each([
    [4, 3, '1⅓', true],
    [1, 8, '⅛', true],
    [32, 3, '10⅔', true],
    [4, 5, '¾', false],
    [133, 100, '1⅓', false],
    [199, 100, '2', false],
  ])('writes %i/%i as %s, exact: %s', (numerator, denominator, text, isExact) => {
    expect(findKitchenFraction(Decimal.div(numerator, denominator))).toEqual({ text, isExact });
  });

  it.each(['0', '3', '0.01', '0.18', '100.5'])('finds no fraction for %s', (value) => {
    expect(findKitchenFraction(new Decimal(value))).toBeNull();
  });
});

describe('toggleFraction', () => {
  it.each([
    ['1', '1½'],
    ['', '½'],
    ['0', '½'],
    ['2.75', '2½'],
    ['1 1/3', '1½'],
    ['1⅓', '1½'],
    ['1½', '1'],
    ['abc', '½'],
  ])('turns "%s" with ½ into "%s"', (text, expected) => {
    expect(toggleFraction(text, '½')).toBe(expected);
  });
});
