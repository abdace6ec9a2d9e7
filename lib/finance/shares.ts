import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

/** `personCount` people each pay `amount`. */
export type Share = { amount: Decimal; personCount: number };

/** Splits `total` into shares that differ by at most a cent and sum to it, the larger share first. */
export function splitAmount(total: Decimal, personCount: number): Share[] {
  const totalCents = total.times(100);
  const baseCents = totalCents.dividedToIntegerBy(personCount);
  const remainingCents = totalCents.modulo(personCount).toNumber();
  return [
    { amount: baseCents.plus(1).dividedBy(100), personCount: remainingCents },
    { amount: baseCents.dividedBy(100), personCount: personCount - remainingCents },
  ].filter((share) => share.personCount > 0);
}

/** Returns a result item for each of `shares`. */
export function describeShares(shares: readonly Share[], { formatMoney }: NumberFormatter) {
  return shares.map(({ amount, personCount }) => {
    const value = formatMoney(amount);
    if (shares.length === 1) return { label: 'Each pays', value };
    if (personCount === 1) return { label: '1 person pays', value };
    return { label: `${personCount} people pay`, value, unit: 'each' };
  });
}
