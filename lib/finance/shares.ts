import type { Decimal } from '@/lib/number/decimal';
import { formatCount } from '@/lib/text/formatCount';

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

export function getShareLabel(share: Share, personCount: number): string {
  return share.personCount === personCount
    ? 'Each pays'
    : formatCount(share.personCount, 'person', 'people');
}
