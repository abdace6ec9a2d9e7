import { mapField, type FieldValues } from '@/components/form/field';
import { createChoiceField } from '@/components/form/fields/choiceField';
import { ToolForm } from '@/components/form/ToolForm';
import type { ToolResult } from '@/components/results/toolResult';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { ACTIVITIES, getActivity } from '@/lib/health/activities';
import { calculateCaloriesBurned } from '@/lib/health/calories';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { DAY, HOUR } from '@/lib/units/factors';

import { createWeightField } from './bodyFields';
import { createDurationField } from './durationField';

const JOGGING_CODE = '12020';

const activityCodeField = createChoiceField({
  label: 'Activity',
  control: 'picker',
  options: ACTIVITIES.map(({ code, name, speedText, keywords }) => ({
    value: code,
    label: name,
    description: speedText,
    keywords,
  })),
  initialValue: JOGGING_CODE,
});

const fields = {
  activity: mapField(activityCodeField, getActivity),
  weight: createWeightField({ kilograms: '70', pounds: '155' }),
  duration: createDurationField({
    label: 'Duration',
    initialValue: '60',
    initialUnitId: 'minute',
    greaterThan: 0,
    max: DAY,
  }),
};

function buildCaloriesResult(
  { activity, weight, duration }: FieldValues<typeof fields>,
  { formatFixed, formatNumber }: NumberFormatter,
): ToolResult {
  const durationHours = duration.baseValue.dividedBy(HOUR);
  const { kilocalories, kilocaloriesPerHour } = calculateCaloriesBurned(
    activity.met,
    weight.baseValue,
    durationHours,
  );
  const caloriesText = formatFixed(kilocalories, 0);
  const metText = formatFixed(activity.met, 1);

  return {
    primary: { label: 'Calories burned', value: caloriesText, unit: 'kcal' },
    caption: 'MET method, an estimate for adults',
    tiles: [
      { label: 'Per hour', value: formatFixed(kilocaloriesPerHour, 0), unit: 'kcal' },
      { label: 'Intensity', value: metText, unit: 'MET' },
    ],
    formula: 'Calories = MET × weight in kg × hours',
    steps: [
      `${metText} × ${formatNumber(weight.baseValue, 3)} × ${formatNumber(durationHours, 4)} ≈ ${caloriesText} kcal`,
    ],
    explanation:
      'One MET is the energy you use sitting still, and the total includes it. The values are from the 2024 Adult Compendium of Physical Activities, for ages 19 to 59. What you really burn depends on fitness and effort.',
  };
}

export default function CaloriesBurnedScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} fields={fields} buildResult={buildCaloriesResult} />;
}
