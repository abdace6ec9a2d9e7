import { showWhen, type FieldValues } from '@/components/form/field';
import { createNumberField } from '@/components/form/fields/numberFields';
import { createMode } from '@/components/form/toolMode';
import type { ToolResult } from '@/components/results/toolResult';
import { createStepFormatter } from '@/lib/arithmetic/createStepFormatter';
import { formatEquality } from '@/lib/arithmetic/formatEquality';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { calculateNormalProbability, calculateZScore } from '@/lib/probability/normal';
import { formatProbability, negateProbability } from '@/lib/probability/probability';
import { formatOperand } from '@/lib/text/mathNotation';

import { NormalChart } from './NormalChart';
import { distributionFields, formatEvent, regionField } from './normalEvent';

const normalFields = {
  region: regionField,
  bound: showWhen(
    'region',
    ['below', 'above'],
    createNumberField({ label: 'Value x', initialValue: '1.96' }),
  ),
  lowerBound: showWhen(
    'region',
    ['between'],
    createNumberField({ label: 'From', initialValue: '-1', width: 'half' }),
  ),
  upperBound: showWhen(
    'region',
    ['between'],
    createNumberField({ label: 'To', initialValue: '1', width: 'half' }),
  ),
  ...distributionFields,
};

function buildNormalResult(
  values: FieldValues<typeof normalFields>,
  formatter: NumberFormatter,
): ToolResult {
  const { formatExact, formatList, formatNumber } = formatter;
  const { region, mean, standardDeviation } = values;
  const bounds = [values.bound, values.lowerBound, values.upperBound].filter((x) => x !== null);
  const probability = calculateNormalProbability(values, region, bounds);
  const zScores = bounds.map((x) => calculateZScore(values, x));
  const zTexts = zScores.map((z) => formatNumber(z));
  const eventLabel = formatEvent(region, bounds.map(formatExact));
  const complementLabels = { below: 'Above x', above: 'Below x', between: 'Outside' };

  return {
    primary: { label: eventLabel, value: formatProbability(probability, formatter) },
    tiles: [
      {
        label: complementLabels[region],
        value: formatProbability(negateProbability(probability), formatter),
      },
      { label: 'z-score', value: formatList(zTexts) },
    ],
    content: (
      <NormalChart
        distribution={values}
        region={region}
        zScores={zScores}
        eventLabel={eventLabel}
      />
    ),
    formula:
      'z = (x − μ) ÷ σ\nP(X ≤ x) = Φ(z)\nP(X ≥ x) = Φ(−z)\nP(a ≤ X ≤ b) = P(X ≤ b) − P(X ≤ a)',
    steps: bounds.map(
      (x, index) =>
        `z = (${formatExact(x)} − ${formatOperand(formatExact(mean))}) ÷ ${formatExact(standardDeviation)} ${formatEquality(zScores[index], createStepFormatter(formatter))}`,
    ),
    explanation:
      'Φ(z) is the area under the standard bell curve to the left of z. σ is the standard deviation, not the variance. Keep μ = 0 and σ = 1 to look up a z-score.',
  };
}

export const normalMode = createMode({
  id: 'normal',
  label: 'Normal',
  fields: normalFields,
  buildResult: buildNormalResult,
});
