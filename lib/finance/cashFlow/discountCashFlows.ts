import { calculatePowerOfTen, unscaleInteger } from '@/lib/integers/decimalScale';
import { getAbsoluteValue } from '@/lib/integers/gcd';
import { Decimal, SIGNIFICANT_DIGITS } from '@/lib/number/decimal';

import { createMultiplier, type FixedPointList } from './fixedPoint';

/** Flows of up to 1e12 change no digit of a balance above 10^MAX_BALANCE_EXPONENT. */
const MAX_BALANCE_EXPONENT = 70;

/** A balance is rounding residue when the flow that left it is this many times as large. */
const RESIDUE_RATIO = calculatePowerOfTen(SIGNIFICANT_DIGITS);

type DiscountedCashFlows = {
  netPresentValue: Decimal;
  /** The time from which the running total stays at or above 0. Null when it ends below 0. */
  paybackPeriods: Decimal | null;
  getRow: (period: number) => { presentValue: Decimal; runningTotal: Decimal };
};

/** The value at the time `period` of the flows until then. */
type Balance = { amount: bigint; period: number };

/**
 * Returns, for each period, the balance after the latest flow that changed it. A balance has the
 * sign of the discounted total, and is exact where that total would be a repeating decimal.
 */
function compoundFlows({ integers, scale }: FixedPointList, growthFactor: Decimal): Balance[] {
  const addInterest = createMultiplier(growthFactor);
  const maxAmount = calculatePowerOfTen(scale + MAX_BALANCE_EXPONENT);
  let amount = 0n;
  let balance: Balance = { amount, period: 0 };
  return integers.map((flow, period) => {
    if (getAbsoluteValue(amount) > maxAmount) return balance;
    amount = addInterest(amount) + flow;
    if (getAbsoluteValue(amount) * RESIDUE_RATIO < getAbsoluteValue(flow)) amount = 0n;
    if (flow !== 0n) balance = { amount, period };
    return balance;
  });
}

function findPaybackPeriods(
  flows: readonly bigint[],
  balances: readonly Balance[],
): Decimal | null {
  const lastDeficitPeriod = balances.map(({ amount }) => amount < 0n).lastIndexOf(true);
  if (lastDeficitPeriod === -1) return new Decimal(0);

  const recoveryPeriod = lastDeficitPeriod + 1;
  if (recoveryPeriod === flows.length) return null;
  const surplus = balances[recoveryPeriod].amount;
  return Decimal.sub(recoveryPeriod, Decimal.div(String(surplus), String(flows[recoveryPeriod])));
}

/** A copied table needs every power, which then takes one multiplication each. */
function createPowerCache(base: Decimal) {
  const powers = new Map([
    [0, new Decimal(1)],
    [1, base],
  ]);
  return function getPower(exponent: number): Decimal {
    const half = Math.floor(exponent / 2);
    const power = powers.get(exponent) ?? getPower(half).times(getPower(exponent - half));
    powers.set(exponent, power);
    return power;
  };
}

/** Discounts `flows`, which are one period apart and start at time 0. */
export function discountCashFlows(
  flows: FixedPointList,
  ratePercent: Decimal,
): DiscountedCashFlows {
  const { integers, scale } = flows;
  const growthFactor = ratePercent.dividedBy(100).plus(1);
  const balances = compoundFlows(flows, growthFactor);
  const getGrowth = createPowerCache(growthFactor);

  function getRow(period: number) {
    const balance = balances[period];
    return {
      presentValue: unscaleInteger(integers[period], scale).dividedBy(getGrowth(period)),
      runningTotal: unscaleInteger(balance.amount, scale).dividedBy(getGrowth(balance.period)),
    };
  }

  return {
    netPresentValue: getRow(integers.length - 1).runningTotal,
    paybackPeriods: findPaybackPeriods(integers, balances),
    getRow,
  };
}
