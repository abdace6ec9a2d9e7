import { Decimal } from '@/lib/number/decimal';

import { calculatePercentAmount } from './money';

/** `personCount` people each pay `amount`. */
export type Share = { amount: Decimal; personCount: number };

type TipInput = {
  billAmount: Decimal;
  tipPercent: Decimal;
  personCount: number;
  /** Rounds each share up to a whole amount, and adds the difference to the tip. */
  isRoundedUp: boolean;
};

/** Splits `total` into shares that differ by at most a cent and sum to it, the larger share first. */
function splitAmount(total: Decimal, personCount: number): Share[] {
  const totalCents = total.times(100);
  const baseCents = totalCents.dividedToIntegerBy(personCount);
  const remainingCents = totalCents.modulo(personCount).toNumber();
  return [
    { amount: baseCents.plus(1).dividedBy(100), personCount: remainingCents },
    { amount: baseCents.dividedBy(100), personCount: personCount - remainingCents },
  ].filter((share) => share.personCount > 0);
}

export function calculateTip({ billAmount, tipPercent, personCount, isRoundedUp }: TipInput) {
  const exactTotal = billAmount.plus(calculatePercentAmount(billAmount, tipPercent));
  const total = isRoundedUp ? exactTotal.toNearest(personCount, Decimal.ROUND_UP) : exactTotal;
  return { total, tipAmount: total.minus(billAmount), shares: splitAmount(total, personCount) };
}
