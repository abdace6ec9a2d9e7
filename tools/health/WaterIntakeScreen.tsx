import { makeOptional, type FieldValues } from '@/components/form/field';
import { ToolForm } from '@/components/form/ToolForm';
import type { ToolResult } from '@/components/results/toolResult';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { calculateWaterIntake, EFSA_LITERS } from '@/lib/health/waterIntake';
import { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { HOUR, LITER, MINUTE } from '@/lib/units/factors';
import { VOLUME } from '@/lib/units/quantities/volume';
import { getUnit } from '@/lib/units/unit';

import { createWeightField } from './bodyFields';
import { createDurationField } from './durationField';

const HIGH_INTAKE_LITERS = 5;
const HIGH_INTAKE_NOTE =
  'The rule can give too much at a high weight or with long exercise. Too much water is harmful, so ask a doctor before drinking this much.';

const fields = {
  weight: createWeightField({ kilograms: '70', pounds: '155' }),
  exercise: makeOptional(
    createDurationField({
      label: 'Exercise',
      initialValue: '30',
      initialUnitId: 'minute',
      min: 0,
      max: HOUR.times(12),
    }),
  ),
};

function convertLiters(liters: Decimal, unitId: string): Decimal {
  return getUnit(VOLUME, unitId).convertFromBase(liters.times(LITER));
}

function buildWaterResult(
  { weight, exercise }: FieldValues<typeof fields>,
  { formatFixed, formatNumber }: NumberFormatter,
): ToolResult {
  const exerciseMinutes = exercise?.baseValue.dividedBy(MINUTE) ?? new Decimal(0);
  const { baseLiters, exerciseLiters, totalLiters } = calculateWaterIntake(
    weight.baseValue,
    exerciseMinutes,
  );
  const litersText = formatFixed(totalLiters, 1);
  const baseText = `${formatNumber(baseLiters, 3)} L`;
  const exerciseText = `${formatNumber(exerciseLiters, 3)} L`;

  return {
    primary: { label: 'Water per day', value: litersText, unit: 'L' },
    caption: 'Rule of thumb, an estimate for adults',
    tiles: [
      { label: 'US cups', value: formatFixed(convertLiters(totalLiters, 'us-cup'), 0) },
      {
        label: 'US fluid ounces',
        value: formatFixed(convertLiters(totalLiters, 'us-fluid-ounce'), 0),
      },
    ],
    notes: totalLiters.greaterThan(HIGH_INTAKE_LITERS) ? [HIGH_INTAKE_NOTE] : [],
    details: [
      {
        label: 'EFSA for women, food included',
        value: formatFixed(EFSA_LITERS.female, 1),
        unit: 'L',
      },
      { label: 'EFSA for men, food included', value: formatFixed(EFSA_LITERS.male, 1), unit: 'L' },
    ],
    formula: 'Water = 35 mL per kg + 350 mL per 30 minutes of exercise',
    steps: [
      `${formatNumber(weight.baseValue, 2)} × 35 mL ≈ ${baseText}`,
      `${formatNumber(exerciseMinutes, 2)} ÷ 30 × 350 mL ≈ ${exerciseText}`,
      `${baseText} + ${exerciseText} ≈ ${litersText} L`,
    ],
    explanation:
      'This rule is not an official recommendation. The values of the European Food Safety Authority (EFSA) are for moderate heat and activity, and about a fifth comes from food. If a doctor has limited your fluids, follow that advice.',
  };
}

export default function WaterIntakeScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} fields={fields} buildResult={buildWaterResult} />;
}
