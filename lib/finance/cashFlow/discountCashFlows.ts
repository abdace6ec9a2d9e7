import { addWithoutResidue, Decimal } from '@/lib/number/decimal';

export type DiscountedCashFlows = {
  netPresentValue: Decimal;
  /** The time from which the running total stays at or above 0. Null when it ends below 0. */
  paybackPeriods: Decimal | null;
  getRow: (period: number) => { presentValue: Decimal; runningTotal: Decimal };
};

function findPaybackPeriods(
  flows: readonly Decimal[],
  balances: readonly Decimal[],
): Decimal | null {
  const lastDeficitPeriod = balances.map((balance) => balance.isNegative()).lastIndexOf(true);
  if (lastDeficitPeriod === -1) return new Decimal(0);

  const recoveryPeriod = lastDeficitPeriod + 1;
  if (recoveryPeriod === flows.length) return null;
  const surplusFraction = balances[recoveryPeriod].dividedBy(flows[recoveryPeriod]);
  return Decimal.sub(recoveryPeriod, surplusFraction);
}

/** Discounts `flows`, which are one period apart and start at time 0. */
export function discountCashFlows(
  flows: readonly Decimal[],
  ratePercent: Decimal,
): DiscountedCashFlows {
  const growthFactor = ratePercent.dividedBy(100).plus(1);
  // A compounded balance has the sign of the discounted total, and needs no division per flow.
  const balances = [flows[0]];
  for (let period = 1; period < flows.length; period++) {
    balances.push(addWithoutResidue(balances[period - 1].times(growthFactor), flows[period]));
  }

  function getRow(period: number) {
    const divisor = growthFactor.pow(period);
    return {
      presentValue: flows[period].dividedBy(divisor),
      runningTotal: balances[period].dividedBy(divisor),
    };
  }

  return {
    netPresentValue: getRow(flows.length - 1).runningTotal,
    paybackPeriods: findPaybackPeriods(flows, balances),
    getRow,
  };
}
