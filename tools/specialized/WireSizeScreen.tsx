import type { FieldValues } from '@/components/form/field';
import { createChoiceField } from '@/components/form/fields/choiceField';
import { createPercentField } from '@/components/form/fields/numberFields';
import { createQuantityField } from '@/components/form/fields/quantityField';
import { createSwitchField } from '@/components/form/fields/switchField';
import { ToolForm } from '@/components/form/ToolForm';
import type { ToolResult } from '@/components/results/toolResult';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { CURRENT } from '@/lib/units/quantities/current';
import { LENGTH } from '@/lib/units/quantities/length';
import { VOLTAGE } from '@/lib/units/quantities/voltage';

import { buildWireResult } from './electrical/buildWireResult';

const METRIC_LENGTH_UNIT_IDS = ['meter', 'kilometer'];

const fields = {
  supply: createChoiceField({
    label: 'Supply',
    initialValue: 'single-phase',
    options: [
      { value: 'dc', label: 'DC' },
      { value: 'single-phase', label: '1-phase' },
      { value: 'three-phase', label: '3-phase' },
    ],
  }),
  voltage: createQuantityField({
    label: 'Voltage',
    quantity: VOLTAGE,
    unitIds: ['volt', 'kilovolt'],
    initialValue: '120',
    initialUnitId: 'volt',
    greaterThan: 0,
    // The ampacity table covers conductors rated up to 2,000 V.
    max: 2000,
    width: 'half',
  }),
  current: createQuantityField({
    label: 'Current',
    quantity: CURRENT,
    unitIds: ['milliampere', 'ampere'],
    initialValue: '20',
    initialUnitId: 'ampere',
    greaterThan: 0,
    max: 100_000,
    width: 'half',
  }),
  length: createQuantityField({
    label: 'One-way length',
    quantity: LENGTH,
    unitIds: ['foot', 'yard', 'mile', ...METRIC_LENGTH_UNIT_IDS],
    initialValue: '100',
    initialUnitId: 'foot',
    greaterThan: 0,
    max: 100_000,
    width: 'half',
  }),
  maxDropPercent: createPercentField({
    label: 'Drop limit',
    initialValue: '3',
    greaterThan: 0,
    lessThan: 100,
    width: 'half',
  }),
  material: createChoiceField({
    label: 'Conductor',
    options: [
      { value: 'copper', label: 'Copper' },
      { value: 'aluminum', label: 'Aluminum' },
    ],
  }),
  temperatureRating: createChoiceField({
    label: 'Temperature rating',
    options: [
      { value: '60', label: '60 °C' },
      { value: '75', label: '75 °C' },
      { value: '90', label: '90 °C' },
    ],
  }),
  isContinuous: createSwitchField({
    label: 'Continuous load',
    description: '3 hours or more: needs 125% ampacity',
  }),
};

function buildResult(
  { voltage, current, length, ...options }: FieldValues<typeof fields>,
  formatter: NumberFormatter,
): ToolResult {
  const run = {
    ...options,
    voltage: voltage.baseValue,
    current: current.baseValue,
    lengthMeters: length.baseValue,
    isMetric: METRIC_LENGTH_UNIT_IDS.includes(length.unit.id),
  };
  return buildWireResult(run, formatter);
}

export default function WireSizeScreen({ tool }: ToolScreenProps) {
  return (
    <ToolForm
      tool={tool}
      fields={fields}
      buildResult={buildResult}
      disclaimer="A guide only. Your local code decides."
    />
  );
}
