import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatWithSiPrefix } from '@/lib/units/formatWithSiPrefix';

import type { CapacitorTolerance } from './capacitorRatings';

/** Parts below 1 pF are still sold in picofarads. */
export function formatCapacitance(picofarads: Decimal, { formatExact }: NumberFormatter): string {
  return picofarads.lessThan(1)
    ? `${formatExact(picofarads)} pF`
    : formatWithSiPrefix(picofarads.times('1e-12'), 'F', formatExact);
}

export function formatTolerance(
  { plus, minus, unit }: CapacitorTolerance,
  { formatExact }: NumberFormatter,
): string {
  const [upper, lower] = [plus, minus].map(
    (deviation) => formatExact(deviation) + (unit === '%' ? '%' : ' pF'),
  );
  return plus === minus ? `±${upper}` : `+${upper} −${lower}`;
}
