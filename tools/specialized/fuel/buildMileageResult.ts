import type { ResultItem, ToolResult } from '@/components/results/toolResult';
import {
  calculateKilometersPerLiter,
  calculateUsageCost,
  type FuelUsage,
} from '@/lib/fuel/mileage';
import { selectEconomyUnit } from '@/lib/fuel/resultUnits';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatMeasurement } from '@/lib/units/formatMeasurement';
import type { Measurement } from '@/lib/units/measurement';
import { FUEL_ECONOMY } from '@/lib/units/quantities/fuelEconomy';
import { getUnit, type Unit } from '@/lib/units/unit';

import { createCostPerDistanceItem } from './createCostPerDistanceItem';

const ECONOMY_DECIMALS = 2;
const METRIC_UNIT = getUnit(FUEL_ECONOMY, 'liter-per-100-kilometers');
const US_UNIT = getUnit(FUEL_ECONOMY, 'mile-per-us-gallon');

function buildCostTiles(
  usage: FuelUsage,
  price: Measurement,
  formatter: NumberFormatter,
): ResultItem[] {
  const { cost, costPerDistance } = calculateUsageCost(usage, price);
  return [
    { label: 'Total cost', value: formatter.formatMoney(cost) },
    createCostPerDistanceItem(costPerDistance, usage.distance.unit, formatter),
  ];
}

export function buildMileageResult(
  { price, ...usage }: FuelUsage & { price: Measurement | null },
  formatter: NumberFormatter,
): ToolResult {
  const { distance, fuel } = usage;
  const kilometersPerLiter = calculateKilometersPerLiter(usage);
  const formatEconomy = (unit: Unit) =>
    formatMeasurement(unit.convertFromBase(kilometersPerLiter), unit, formatter, ECONOMY_DECIMALS);
  const primaryUnit = selectEconomyUnit(distance.unit, fuel.unit);

  return {
    primary: { label: 'Fuel economy', value: formatEconomy(primaryUnit) },
    caption: formatEconomy(primaryUnit === METRIC_UNIT ? US_UNIT : METRIC_UNIT),
    tiles: [
      { label: 'Driven', value: formatMeasurement(distance.value, distance.unit, formatter, 3) },
      ...(price ? buildCostTiles(usage, price, formatter) : []),
    ],
    details: FUEL_ECONOMY.units.map((unit) => ({
      label: unit.name,
      value: formatter.formatNumber(unit.convertFromBase(kilometersPerLiter), ECONOMY_DECIMALS),
    })),
    formula:
      'mpg = miles ÷ gallons\nL/100 km = 100 × liters ÷ kilometers\nCost per distance = fuel × price ÷ distance',
    explanation:
      'Fill the tank, drive, then fill it again: the second fill is the fuel used. A UK gallon is about a fifth larger than a US gallon, so the same car has a higher UK mpg.',
  };
}
