import type { ResultItem } from '@/components/results/toolResult';
import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import type { Unit } from '@/lib/units/unit';

/** A kilometer costs only a few cents, so two decimals would hide the difference between cars. */
const COST_DECIMALS = 3;

export function createCostPerDistanceItem(
  costPerDistance: Decimal,
  distanceUnit: Unit,
  { formatMoney }: NumberFormatter,
): ResultItem {
  return {
    label: `Cost per ${distanceUnit.symbol}`,
    value: formatMoney(costPerDistance, COST_DECIMALS),
  };
}
