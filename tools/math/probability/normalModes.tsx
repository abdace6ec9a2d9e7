import { showWhen, type FieldValues } from '@/components/form/field';
import { createChoiceField } from '@/components/form/fields/choiceField';
import { createNumberField } from '@/components/form/fields/numberFields';
import { createMode } from '@/components/form/toolMode';
import type { ToolResult } from '@/components/results/toolResult';
import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import {
  calculateNormalBelow,
  calculateNormalBetween,
  calculateZScore,
  findNormalBounds,
  type NormalDistribution,
  type NormalRegion,
} from '@/lib/probability/normal';
import {
  formatProbability,
  negateProbability,
  type Probability,
} from '@/lib/probability/probability';
import { formatOperand } from '@/lib/text/mathNotation';

import { NormalChart } from './NormalChart';

const regionField = createChoiceField({
  label: 'Area',
  options: [
    { value: 'below', label: 'Below' },
    { value: 'above', label: 'Above' },
    { value: 'between', label: 'Between' },
  ],
});

const distributionFields = {
  mean: createNumberField({ label: 'Mean μ', initialValue: '0', width: 'half' }),
  standardDeviation: createNumberField({
    label: 'Std deviation σ',
    initialValue: '1',
    greaterThan: 0,
    width: 'half',
  }),
};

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

const inverseFields = {
  region: regionField,
  probability: createNumberField({
    label: 'Probability',
    initialValue: '0.95',
    greaterThan: 0,
    lessThan: 1,
    presets: ['0.9', '0.95', '0.975', '0.99'],
  }),
  ...distributionFields,
};

function formatEvent(region: NormalRegion, [bound, upperBound]: string[]): string {
  if (region === 'between') return `P(${bound} ≤ X ≤ ${upperBound})`;
  return `P(X ${region === 'below' ? '≤' : '≥'} ${bound})`;
}

function calculateArea(
  distribution: NormalDistribution,
  region: NormalRegion,
  [bound, upperBound]: Decimal[],
): Probability {
  if (region === 'below') return calculateNormalBelow(distribution, bound);
  if (region === 'above') return negateProbability(calculateNormalBelow(distribution, bound));
  return calculateNormalBetween(distribution, bound, upperBound);
}

function buildNormalResult(
  values: FieldValues<typeof normalFields>,
  formatter: NumberFormatter,
): ToolResult {
  const { formatExact, formatList, formatNumber } = formatter;
  const { region, mean, standardDeviation } = values;
  const bounds = [values.bound, values.lowerBound, values.upperBound].filter((x) => x !== null);
  const probability = calculateArea(values, region, bounds);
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
        `z = (${formatExact(x)} − ${formatOperand(formatExact(mean))}) ÷ ${formatExact(standardDeviation)} = ${zTexts[index]}`,
    ),
    explanation:
      'Φ(z) is the area under the standard bell curve to the left of z. σ is the standard deviation, not the variance. Keep μ = 0 and σ = 1 to look up a z-score.',
  };
}

function buildInverseResult(
  values: FieldValues<typeof inverseFields>,
  { formatExact, formatList, formatNumber }: NumberFormatter,
): ToolResult {
  const { region, probability, mean, standardDeviation } = values;
  const bounds = findNormalBounds(values, region, probability);
  const zScores = bounds.map(({ z }) => z);
  const boundTexts = bounds.map(({ x }) => formatNumber(x));
  const eventLabel = formatEvent(region, boundTexts);

  return {
    primary: {
      label: region === 'between' ? 'Middle range' : 'Cutoff x',
      value: boundTexts.join(' to '),
    },
    caption: `${formatExact(probability.times(100))}% of values lie ${region === 'between' ? 'inside' : region} it`,
    tiles: [{ label: 'z-score', value: formatList(zScores.map((z) => formatNumber(z))) }],
    content: (
      <NormalChart
        distribution={values}
        region={region}
        zScores={zScores}
        eventLabel={eventLabel}
      />
    ),
    formula: 'x = μ + z × σ',
    steps: zScores.map(
      (z, index) =>
        `x = ${formatExact(mean)} + ${formatOperand(formatNumber(z))} × ${formatExact(standardDeviation)} = ${boundTexts[index]}`,
    ),
    explanation:
      'z cuts off the given area under the standard bell curve, and σ is the standard deviation. “Between” is centered on the mean, with equal tails on both sides.',
  };
}

export const normalMode = createMode({
  id: 'normal',
  label: 'Normal',
  fields: normalFields,
  buildResult: buildNormalResult,
});

export const inverseNormalMode = createMode({
  id: 'inverse-normal',
  label: 'Inverse normal',
  fields: inverseFields,
  buildResult: buildInverseResult,
});
