import { Decimal } from '@/lib/number/decimal';

import { calculatePercentAmount } from './money';
import { splitAmount } from './shares';

type TipInput = {
  billAmount: Decimal;
  tipPercent: Decimal;
  personCount: number;
  /** Rounds each share up to a whole amount, and adds the difference to the tip. */
  isRoundedUp: boolean;
};

export function calculateTip({ billAmount, tipPercent, personCount, isRoundedUp }: TipInput) {
  const exactTotal = billAmount.plus(calculatePercentAmount(billAmount, tipPercent));
  const total = isRoundedUp ? exactTotal.toNearest(personCount, Decimal.ROUND_UP) : exactTotal;
  return { total, tipAmount: total.minus(billAmount), shares: splitAmount(total, personCount) };
}
