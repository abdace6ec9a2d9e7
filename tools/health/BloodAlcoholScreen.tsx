import type { FieldValues } from '@/components/form/field';
import { createRowsField } from '@/components/form/fields/rowsField';
import { ToolForm } from '@/components/form/ToolForm';
import type { ToolResult } from '@/components/results/toolResult';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import {
  calculateBloodAlcohol,
  ELIMINATION_PERCENT_PER_HOUR,
  ETHANOL_GRAMS_PER_MILLILITER,
  WIDMARK_FACTORS,
} from '@/lib/health/bloodAlcohol';
import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { HOUR } from '@/lib/units/factors';

import { drinkField } from './alcohol/drinkField';
import { createWeightField, sexField } from './bodyFields';
import { createDurationField } from './durationField';

const DISCLAIMER = 'An estimate, not a fitness-to-drive test. Never drink and drive.';
const LIFE_THREATENING_PERCENT = '0.3';

const fields = {
  sex: sexField,
  weight: createWeightField({ kilograms: '80', pounds: '176' }),
  elapsedTime: createDurationField({
    label: 'Time since first drink',
    initialValue: '2',
    initialUnitId: 'hour',
    min: 0,
    max: HOUR.times(48),
  }),
  drinkRows: createRowsField({
    rowName: 'drink',
    fields: { drink: drinkField },
    initialRows: [{ drink: { type: 'beer', overrides: { count: '3' } } }],
    minRowCount: 1,
    maxRowCount: 10,
  }),
};

function getCaption(percent: Decimal): string {
  if (percent.isZero()) return 'Alcohol may still be in your blood';
  if (percent.greaterThanOrEqualTo(LIFE_THREATENING_PERCENT)) {
    return 'Danger to life. Get emergency help.';
  }
  return 'Widmark formula, an estimate for adults';
}

function buildBloodAlcoholResult(
  { sex, weight, elapsedTime, drinkRows }: FieldValues<typeof fields>,
  { formatExact, formatFixed, formatNumber }: NumberFormatter,
): ToolResult {
  const elapsedHours = elapsedTime.baseValue.dividedBy(HOUR);
  const { alcoholGrams, absorbedPercent, percent, permille } = calculateBloodAlcohol({
    sex,
    weightKilograms: weight.baseValue,
    drinks: drinkRows.map(({ drink }) => drink),
    elapsedHours,
  });
  const percentText = `${formatFixed(percent, 3)}%`;
  const absorbedText = `${formatFixed(absorbedPercent, 4)}%`;
  const rateText = formatExact(ELIMINATION_PERCENT_PER_HOUR);

  return {
    primary: { label: 'Estimated blood alcohol', value: percentText },
    caption: getCaption(percent),
    tiles: [
      { label: 'Per mille', value: `${formatFixed(permille, 2)}‰` },
      { label: 'Pure alcohol', value: formatFixed(alcoholGrams, 0), unit: 'g' },
    ],
    formula: [
      `Alcohol in g = count × mL × strength × ${formatExact(ETHANOL_GRAMS_PER_MILLILITER)}`,
      `Blood alcohol % = alcohol ÷ (r × kg × 10) − ${rateText} × hours`,
      `r = ${formatExact(WIDMARK_FACTORS.male)} for men and ${formatExact(WIDMARK_FACTORS.female)} for women`,
    ].join('\n'),
    steps: [
      `${formatFixed(alcoholGrams, 2)} ÷ (${formatExact(WIDMARK_FACTORS[sex])} × ${formatNumber(weight.baseValue, 2)} × 10) ≈ ${absorbedText}`,
      `${absorbedText} − ${rateText}% × ${formatNumber(elapsedHours, 2)} leaves ${percentText}`,
    ],
    explanation:
      'The Widmark formula gives an estimate for an average adult. Your real level can be much higher: it depends on your body, food, medicine and when you had each drink. Any amount of alcohol can impair you.',
  };
}

export default function BloodAlcoholScreen({ tool }: ToolScreenProps) {
  return (
    <ToolForm
      tool={tool}
      fields={fields}
      buildResult={buildBloodAlcoholResult}
      disclaimer={DISCLAIMER}
    />
  );
}
