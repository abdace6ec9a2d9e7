import { calculatePercentRatio } from '@/lib/arithmetic/percentage';
import { InputError } from '@/lib/InputError';
import { Decimal } from '@/lib/number/decimal';

import { calculatePercentAmount, reversePercentChange } from '../money';
import { calculateTax } from './tax';

export type Discount = { value: Decimal; unitId: 'percent' | 'amount' };

export type Saving = { saving: Decimal; savingPercent: Decimal };

type DiscountInput = {
  /** Greater than 0. */
  price: Decimal;
  discount: Discount;
  /** Applies to the price after `discount`. */
  secondDiscount: Discount | null;
  /** Applies to the price after both discounts. */
  taxRatePercent: Decimal | null;
};

function subtractDiscount(price: Decimal, { value, unitId }: Discount, fieldName: string): Decimal {
  const amount = unitId === 'percent' ? calculatePercentAmount(price, value) : value;
  if (amount.greaterThan(price)) {
    throw new InputError('The discount is more than the price it comes off', fieldName);
  }
  return price.minus(amount);
}

function calculateSaving(price: Decimal, salePrice: Decimal): Saving {
  const saving = price.minus(salePrice);
  return { saving, savingPercent: calculatePercentRatio(saving, price) };
}

export function applyDiscounts({ price, discount, secondDiscount, taxRatePercent }: DiscountInput) {
  const firstSalePrice = subtractDiscount(price, discount, 'discount');
  const salePrice = secondDiscount
    ? subtractDiscount(firstSalePrice, secondDiscount, 'secondDiscount')
    : firstSalePrice;
  const { tax, gross } = calculateTax(salePrice, taxRatePercent ?? new Decimal(0), 'net');
  return {
    firstSalePrice,
    salePrice,
    tax,
    finalPrice: gross,
    ...calculateSaving(price, salePrice),
  };
}

/** `salePrice` must be greater than 0. */
export function findOriginalPrice(salePrice: Decimal, { value, unitId }: Discount) {
  if (unitId === 'percent' && value.greaterThanOrEqualTo(100)) {
    throw new InputError('At 100% off every price becomes 0. Enter less than 100.', 'discount');
  }
  const price =
    unitId === 'percent' ? reversePercentChange(salePrice, value.negated()) : salePrice.plus(value);
  return { price, ...calculateSaving(price, salePrice) };
}
