import { Decimal } from '@/lib/number/decimal';

import { applyDiscounts, findOriginalPrice, type Discount } from './discount';

const createPercentOff = (value: number): Discount => ({
  value: new Decimal(value),
  unitId: 'percent',
});
const createAmountOff = (value: number): Discount => ({
  value: new Decimal(value),
  unitId: 'amount',
});

const INPUT = {
  price: new Decimal(80),
  discount: createPercentOff(25),
  secondDiscount: null,
  taxRatePercent: null,
};

describe('applyDiscounts', () => {
  it.each([
    ['a percent off', {}, '60'],
    ['no discount', { discount: createPercentOff(0) }, '80'],
    ['an amount off', { discount: createAmountOff(12.5) }, '67.5'],
    ['the whole price off', { discount: createAmountOff(80) }, '0'],
    ['a second percent off', { secondDiscount: createPercentOff(10) }, '54'],
    [
      'tax after an amount off',
      { discount: createAmountOff(30), taxRatePercent: new Decimal(8) },
      '54',
    ],
    [
      'a discount that ends in half a cent',
      { price: new Decimal('19.99'), discount: createPercentOff(50) },
      '9.99',
    ],
  ])('applies %s', (_, overrides, expected) => {
    expect(applyDiscounts({ ...INPUT, ...overrides }).finalPrice.toString()).toBe(expected);
  });

  it('combines 25% and 10% off into 32.5%', () => {
    const { savingPercent } = applyDiscounts({ ...INPUT, secondDiscount: createPercentOff(10) });
    expect(savingPercent.toString()).toBe('32.5');
  });

  it.each([
    ['discount', 80.01],
    ['secondDiscount', 60.01],
  ])('rejects a %s of %d, above the remaining price', (fieldName, amount) => {
    expect(() => applyDiscounts({ ...INPUT, [fieldName]: createAmountOff(amount) })).toThrow(
      expect.objectContaining({ fieldName }),
    );
  });
});

describe('findOriginalPrice', () => {
  it.each([
    ['80', createPercentOff(25)],
    ['85.71', createPercentOff(30)],
    ['160', createAmountOff(100)],
  ])('finds %s from a sale price of 60', (expected, discount) => {
    expect(findOriginalPrice(new Decimal(60), discount).price.toString()).toBe(expected);
  });

  it('rejects 100% off', () => {
    expect(() => findOriginalPrice(new Decimal(60), createPercentOff(100))).toThrow('At 100% off');
  });
});
