import { createRange } from '@/lib/createRange';
import { InputError } from '@/lib/InputError';
import { dropGuardDigits, type Decimal } from '@/lib/number/decimal';

/** Even, so that the middle sample is the break-even point. */
const SAMPLE_INTERVAL_COUNT = 40;
const MIN_SAMPLED_UNITS = 10;

/** `cost` and `price` are for one unit. */
export type BreakEvenInput = { fixedCosts: Decimal; cost: Decimal; price: Decimal };

function calculateSales({ fixedCosts, cost, price }: BreakEvenInput, unitCount: number) {
  const revenue = price.times(unitCount);
  const totalCosts = fixedCosts.plus(cost.times(unitCount));
  return { unitCount, revenue, totalCosts, profit: revenue.minus(totalCosts) };
}

/** Returns the sales at the smallest whole number of units that makes no loss. */
export function calculateBreakEven(input: BreakEvenInput) {
  const unitProfit = input.price.minus(input.cost);
  if (unitProfit.lessThanOrEqualTo(0)) {
    throw new InputError('To break even, the price must be above the cost', 'price');
  }
  const unitCount = dropGuardDigits(input.fixedCosts.dividedBy(unitProfit)).ceil().toNumber();
  return { ...calculateSales(input, unitCount), unitProfit };
}

/** Returns the sales at whole unit counts from 0 to twice `breakEvenCount`. */
export function sampleSales(input: BreakEvenInput, breakEvenCount: number) {
  const step = Math.max(2 * breakEvenCount, MIN_SAMPLED_UNITS) / SAMPLE_INTERVAL_COUNT;
  const unitCounts = createRange(SAMPLE_INTERVAL_COUNT + 1).map((index) =>
    Math.round(index * step),
  );
  return [...new Set(unitCounts)].map((unitCount) => calculateSales(input, unitCount));
}
