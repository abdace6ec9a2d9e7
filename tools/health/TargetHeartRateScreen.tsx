import { makeOptional, type FieldValues } from '@/components/form/field';
import { createIntegerField } from '@/components/form/fields/numberFields';
import { ToolForm } from '@/components/form/ToolForm';
import type { ToolResult } from '@/components/results/toolResult';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { calculateHeartRateZones } from '@/lib/health/heartRate';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { ZoneList } from './heart/ZoneList';

const KARVONEN_METHOD = {
  name: 'Karvonen method',
  formula: 'Target = resting + intensity × (maximum − resting)',
};
const PERCENT_METHOD = { name: '220 − age method', formula: 'Target = intensity × maximum' };

const fields = {
  ageYears: createIntegerField({
    label: 'Age',
    initialValue: '40',
    min: 18,
    max: 120,
    width: 'third',
  }),
  restingBpm: makeOptional(
    createIntegerField({
      label: 'Resting heart rate',
      initialValue: '60',
      suffix: 'bpm',
      min: 25,
      max: 220,
      width: 'half',
    }),
  ),
};

function buildHeartRateResult(
  { ageYears, restingBpm }: FieldValues<typeof fields>,
  { formatInteger, formatPercent }: NumberFormatter,
): ToolResult {
  const { maxBpm, zones } = calculateHeartRateZones(ageYears, restingBpm);
  const method = restingBpm === null ? PERCENT_METHOD : KARVONEN_METHOD;
  const [firstZone] = zones;
  const maxText = formatInteger(maxBpm);
  const intensityText = formatPercent(firstZone.minPercent);
  const targetExpression =
    restingBpm === null
      ? `${intensityText} × ${maxText}`
      : `${formatInteger(restingBpm)} + ${intensityText} × (${maxText} − ${formatInteger(restingBpm)})`;

  return {
    primary: { label: 'Maximum heart rate', value: maxText, unit: 'bpm' },
    caption: `${method.name}, an estimate for adults`,
    content: <ZoneList zones={zones} />,
    formula: `Maximum = 220 − age\n${method.formula}`,
    steps: [
      `220 − ${formatInteger(ageYears)} = ${maxText} bpm`,
      `Zone 1 starts at ${targetExpression} ≈ ${formatInteger(firstZone.minBpm)} bpm`,
    ],
    explanation:
      'Your own maximum can differ from this estimate by 10 beats or more. If you have a heart condition or take medicine that affects your pulse, ask a doctor for your zones.',
  };
}

export default function TargetHeartRateScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} fields={fields} buildResult={buildHeartRateResult} />;
}
