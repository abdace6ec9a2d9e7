import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { makeOptional, showWhen, type FieldValues } from '@/components/form/field';
import { ToolForm } from '@/components/form/ToolForm';
import type { ResultItem, ToolResult } from '@/components/results/toolResult';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { calculateBodyFat, DENSITY_COEFFICIENTS, splitBodyMass } from '@/lib/health/bodyFat';
import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatMeasurement } from '@/lib/units/formatMeasurement';
import type { Measurement } from '@/lib/units/measurement';

import { createGirthField, createHeightField, createWeightField, sexField } from './bodyFields';

const GIRTH_FORMULAS = { male: 'waist − neck', female: 'waist + hip − neck' };

const MEASURING_INSTRUCTIONS = {
  male: 'Measure the waist at the navel, and the neck just below the voice box.',
  female:
    'Measure the waist at its narrowest, the hips at their widest, and the neck just below the voice box.',
};

const fields = {
  sex: sexField,
  height: createHeightField({ centimeters: '178', feet: '5', inches: '10' }),
  waist: createGirthField('Waist', { centimeters: '90', inches: '35.5' }),
  neck: createGirthField('Neck', { centimeters: '38', inches: '15' }),
  hip: showWhen('sex', ['female'], createGirthField('Hip', { centimeters: '100', inches: '39.5' })),
  weight: makeOptional(createWeightField()),
};

function getCentimeters(length: Measurement): Decimal {
  return length.baseValue.times(100);
}

function buildMassItems(
  weight: Measurement,
  fatPercent: Decimal,
  formatter: NumberFormatter,
): ResultItem[] {
  const { fatMass, leanMass } = splitBodyMass(weight, fatPercent);
  return [
    { label: 'Fat mass', value: formatMeasurement(fatMass, weight.unit, formatter, 1) },
    { label: 'Lean mass', value: formatMeasurement(leanMass, weight.unit, formatter, 1) },
  ];
}

function buildBodyFatResult(
  { sex, height, waist, neck, hip, weight }: FieldValues<typeof fields>,
  formatter: NumberFormatter,
): ToolResult {
  const { formatExact, formatFixed, formatNumber } = formatter;
  const { girth, density, fatPercent } = calculateBodyFat(sex, {
    height: getCentimeters(height),
    waist: getCentimeters(waist),
    neck: getCentimeters(neck),
    hip: hip && getCentimeters(hip),
  });
  const { intercept, girthFactor, heightFactor } = DENSITY_COEFFICIENTS[sex];
  const percentText = `${formatFixed(fatPercent, 1)}%`;
  const densityText = formatFixed(density, 5);

  return {
    primary: { label: 'Body fat', value: percentText },
    caption: 'US Navy method, an estimate for adults',
    notes: weight ? [] : ['Add your weight for fat and lean mass.'],
    details: weight ? buildMassItems(weight, fatPercent, formatter) : [],
    content: (
      <Card title="How to measure">
        <AppText>{MEASURING_INSTRUCTIONS[sex]}</AppText>
      </Card>
    ),
    formula: [
      `Girth = ${GIRTH_FORMULAS[sex]}`,
      `Density = ${formatExact(intercept)} − ${formatExact(girthFactor)} × log(girth) + ${formatExact(heightFactor)} × log(height)`,
      'Body fat % = 495 ÷ density − 450',
    ].join('\n'),
    steps: [
      `A girth of ${formatNumber(girth, 2)} cm and a height of ${formatNumber(getCentimeters(height), 2)} cm give a density of ${densityText}`,
      `495 ÷ ${densityText} − 450 ≈ ${percentText}`,
    ],
    explanation:
      'The equations are those of Hodgdon and Beckett (1984), with lengths in centimeters and logarithms to base 10. The result can be several percentage points off, and does not apply to children or during pregnancy.',
  };
}

export default function BodyFatScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} fields={fields} buildResult={buildBodyFatResult} />;
}
