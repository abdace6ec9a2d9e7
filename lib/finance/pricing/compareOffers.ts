import { calculatePercentRatio } from '@/lib/arithmetic/percentage';
import { clampNumber } from '@/lib/number/clampNumber';
import { Decimal, dropGuardDigits } from '@/lib/number/decimal';

const MIN_DECIMALS = 2;
const MAX_DECIMALS = 12;
const UNIT_PRICE_DIGITS = 3;

/** `price` and `quantity` are greater than 0. */
export type Offer = { rowNumber: number; price: Decimal; quantity: Decimal };

/**
 * Prices each offer per `referenceQuantity`, which is in the same unit as every `quantity`.
 * `saving` compares the best offers with the next cheapest one, and is null when all offers tie.
 */
export function compareOffers(offers: readonly Offer[], referenceQuantity: Decimal) {
  const unitPrices = offers.map(({ price, quantity }) =>
    dropGuardDigits(price.times(referenceQuantity).dividedBy(quantity)),
  );
  const bestUnitPrice = Decimal.min(...unitPrices);
  const pricedOffers = unitPrices.map((unitPrice, index) => ({
    rowNumber: offers[index].rowNumber,
    unitPrice,
    isBest: unitPrice.equals(bestUnitPrice),
    excessPercent: calculatePercentRatio(unitPrice.minus(bestUnitPrice), bestUnitPrice),
  }));
  const [nextOffer] = pricedOffers
    .filter(({ isBest }) => !isBest)
    .sort((left, right) => left.unitPrice.comparedTo(right.unitPrice));
  if (!nextOffer) return { pricedOffers, bestUnitPrice, saving: null };

  const amount = nextOffer.unitPrice.minus(bestUnitPrice);
  const percent = calculatePercentRatio(amount, nextOffer.unitPrice);
  return { pricedOffers, bestUnitPrice, saving: { amount, percent, nextOffer } };
}

/**
 * Returns the fewest decimals that show UNIT_PRICE_DIGITS significant digits of each of
 * `unitPrices` and the first digit of each difference between them.
 */
export function getUnitPriceDecimals(unitPrices: readonly Decimal[]): number {
  const leadingDigits = unitPrices.flatMap((price) => [
    price.toSignificantDigits(UNIT_PRICE_DIGITS),
    ...unitPrices.map((other) => price.minus(other).toSignificantDigits(1, Decimal.ROUND_DOWN)),
  ]);
  const decimals = Math.max(...leadingDigits.map((value) => value.decimalPlaces()));
  return clampNumber(decimals, MIN_DECIMALS, MAX_DECIMALS);
}
