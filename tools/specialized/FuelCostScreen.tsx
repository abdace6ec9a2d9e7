import type { FieldValues } from '@/components/form/field';
import { createIntegerField } from '@/components/form/fields/numberFields';
import { createQuantityField } from '@/components/form/fields/quantityField';
import { createSwitchField } from '@/components/form/fields/switchField';
import { ToolForm } from '@/components/form/ToolForm';
import type { ToolResult } from '@/components/results/toolResult';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { describeShares } from '@/lib/finance/shares';
import { calculateFuelCost } from '@/lib/fuel/fuelCost';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatMeasurement } from '@/lib/units/formatMeasurement';
import type { Measurement } from '@/lib/units/measurement';
import { FUEL_ECONOMY } from '@/lib/units/quantities/fuelEconomy';

import { createCostPerDistanceItem } from './fuel/createCostPerDistanceItem';
import { createDistanceField, createFuelPriceField } from './fuel/fuelFields';

const fields = {
  distance: createDistanceField({
    initialValue: '450',
    initialUnitId: 'kilometer',
    usInitialInput: { texts: ['300'], unitId: 'mile' },
    width: 'half',
  }),
  personCount: createIntegerField({
    label: 'People',
    initialValue: '1',
    min: 1,
    max: 100,
    width: 'half',
  }),
  economy: createQuantityField({
    label: 'Fuel economy',
    quantity: FUEL_ECONOMY,
    initialValue: '6.5',
    initialUnitId: 'liter-per-100-kilometers',
    usInitialInput: { texts: ['30'], unitId: 'mile-per-us-gallon' },
    min: '0.1',
    max: 1000,
  }),
  price: createFuelPriceField({
    initialValue: '1.80',
    initialUnitId: 'per-liter',
    usInitialInput: { texts: ['3.50'], unitId: 'per-us-gallon' },
  }),
  isRoundTrip: createSwitchField({ label: 'Round trip', description: 'Counts the distance twice' }),
};

function buildFuelCostResult(
  values: FieldValues<typeof fields>,
  formatter: NumberFormatter,
): ToolResult {
  const { formatExact, formatMoney } = formatter;
  const { economy, price, isRoundTrip, personCount } = values;
  const { distance, fuel, cost, costPerDistance, shares } = calculateFuelCost(values);
  const formatInput = ({ value, unit }: Measurement) => `${formatExact(value)} ${unit.symbol}`;
  const formatFuel = (maxDecimals: number) =>
    formatMeasurement(fuel.value, fuel.unit, formatter, maxDecimals);

  const isSplit = personCount > 1;
  const costPerDistanceItem = createCostPerDistanceItem(costPerDistance, distance.unit, formatter);

  return {
    primary: { label: isRoundTrip ? 'Round trip cost' : 'Trip cost', value: formatMoney(cost) },
    tiles: [
      { label: 'Fuel needed', value: formatFuel(2) },
      ...(isSplit ? describeShares(shares, formatter) : [costPerDistanceItem]),
    ],
    details: isSplit ? [costPerDistanceItem] : [],
    formula: 'Liters = kilometers × L/100 km ÷ 100\nGallons = miles ÷ mpg\nCost = fuel × price',
    steps: [
      `${formatInput(distance)} at ${formatInput(economy)} uses ${formatFuel(4)}`,
      `At ${formatInput(price)}, that costs ${formatMoney(cost)}`,
    ],
    explanation:
      'The cost is rounded to the nearest cent. When it does not divide evenly, some people pay one cent more, so the shares add up exactly.',
  };
}

export default function FuelCostScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} fields={fields} buildResult={buildFuelCostResult} />;
}
