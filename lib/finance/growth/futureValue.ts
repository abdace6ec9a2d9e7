import { Decimal, type DecimalValue } from '@/lib/number/decimal';

/** A smaller rate changes no deposit by a cent, and `growthFactor − 1` would lose its digits. */
const NEGLIGIBLE_RATE = new Decimal('1e-25');

export type PaymentTiming = 'end' | 'start';

type FutureValueInput = {
  presentValue?: DecimalValue;
  /** Added once per period. A withdrawal is negative. */
  payment?: DecimalValue;
  paymentTiming?: PaymentTiming;
  /** A fraction above −1, such as 0.005 for 0.5% per period. */
  periodicRate: Decimal;
  periodCount: DecimalValue;
};

/** Returns the unrounded balance after `periodCount` periods. */
export function calculateFutureValue({
  presentValue = 0,
  payment = 0,
  paymentTiming = 'end',
  periodicRate,
  periodCount,
}: FutureValueInput): Decimal {
  const periodFactor = periodicRate.plus(1);
  const growthFactor = periodFactor.pow(periodCount);
  const annuityFactor = periodicRate.abs().lessThan(NEGLIGIBLE_RATE)
    ? new Decimal(periodCount)
    : growthFactor.minus(1).dividedBy(periodicRate);
  const paymentAtPeriodEnd = paymentTiming === 'start' ? periodFactor.times(payment) : payment;
  return growthFactor.times(presentValue).plus(annuityFactor.times(paymentAtPeriodEnd));
}
