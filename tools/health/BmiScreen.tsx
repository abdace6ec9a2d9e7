import { BandScale } from '@/components/charts/BandScale';
import type { FieldValues } from '@/components/form/field';
import { ToolForm } from '@/components/form/ToolForm';
import type { ToolResult } from '@/components/results/toolResult';
import type { AccentName, ToolScreenProps } from '@/lib/catalog/tool';
import { BMI_BANDS, calculateBmi, calculateHealthyWeightRange } from '@/lib/health/bmi';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatMeasurement } from '@/lib/units/formatMeasurement';

import { createHeightField, createWeightField } from './bodyFields';

const BAND_ACCENTS: AccentName[] = ['blue', 'green', 'amber', 'rose', 'fuchsia', 'violet'];
const SCALE_BANDS = BMI_BANDS.map(({ name }, index) => ({
  label: name,
  accent: BAND_ACCENTS[index],
}));
const SCALE_BOUNDARIES = [12, ...BMI_BANDS.slice(1).map(({ min }) => min), 50];

const fields = {
  height: createHeightField({ centimeters: '175', feet: '5', inches: '9' }),
  weight: createWeightField({ kilograms: '70', pounds: '155' }),
};

function buildBmiResult(
  { height, weight }: FieldValues<typeof fields>,
  formatter: NumberFormatter,
): ToolResult {
  const { formatFixed, formatNumber } = formatter;
  const { bmi, band } = calculateBmi(height.baseValue, weight.baseValue);
  const bmiText = formatFixed(bmi, 1);
  const healthyRangeText = calculateHealthyWeightRange(height.baseValue, weight.unit)
    .map((limit) => formatMeasurement(limit, weight.unit, formatter, 1))
    .join(' – ');

  return {
    primary: { label: 'BMI', value: bmiText },
    caption: band.name,
    tiles: [{ label: 'Healthy weight for this height', value: healthyRangeText }],
    content: (
      <BandScale
        title="BMI scale"
        summary={`A BMI of ${bmiText} is in the band ${band.name}`}
        bands={SCALE_BANDS}
        boundaries={SCALE_BOUNDARIES}
        value={bmi.toNumber()}
      />
    ),
    formula: 'BMI = weight in kg ÷ (height in m)²',
    steps: [
      `${formatNumber(weight.baseValue, 3)} ÷ ${formatNumber(height.baseValue, 4)}² ≈ ${bmiText}`,
    ],
    explanation:
      'The bands are those of the World Health Organization. The rounded BMI decides the band and the healthy weight. It is an estimate for adults: it does not tell muscle from fat, and does not apply to children or during pregnancy.',
  };
}

export default function BmiScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} fields={fields} buildResult={buildBmiResult} />;
}
