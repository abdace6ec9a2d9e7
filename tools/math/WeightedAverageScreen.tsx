import { makeOptional, type FieldValues } from '@/components/form/field';
import { createNumberField } from '@/components/form/fields/numberFields';
import { createRowsField } from '@/components/form/fields/rowsField';
import { ToolForm } from '@/components/form/ToolForm';
import { createMode } from '@/components/form/toolMode';
import type { ToolResult } from '@/components/results/toolResult';
import { formatEquality } from '@/lib/arithmetic/formatEquality';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { sumDecimals } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import {
  calculateRequiredScore,
  calculateWeightedAverage,
  type WeightedValue,
} from '@/lib/statistics/weightedAverage';
import { formatOperand } from '@/lib/text/mathNotation';

function createWeightedRowsField(
  valueLabel: string,
  initialRows: { value: string; weight: string }[],
) {
  return createRowsField({
    rowName: 'row',
    fields: {
      value: createNumberField({ label: valueLabel, width: 'half' }),
      weight: createNumberField({ label: 'Weight', min: 0, width: 'half' }),
    },
    initialRows,
    minRowCount: 1,
    maxRowCount: 30,
  });
}

const averageFields = {
  rows: createWeightedRowsField('Value', [
    { value: '90', weight: '30' },
    { value: '80', weight: '70' },
  ]),
};

const targetFields = {
  targetGrade: createNumberField({
    label: 'Target grade',
    initialValue: '85',
    min: 0,
    width: 'half',
  }),
  remainingWeight: makeOptional(
    createNumberField({ label: 'Weight left', greaterThan: 0, width: 'half' }),
  ),
  scores: createWeightedRowsField('Score', [
    { value: '88', weight: '30' },
    { value: '76', weight: '30' },
  ]),
};

function formatProducts(rows: readonly WeightedValue[], { formatExact }: NumberFormatter): string {
  return rows
    .map(({ value, weight }) => `${formatOperand(formatExact(value))} × ${formatExact(weight)}`)
    .join(' + ');
}

function buildAverageResult(
  { rows }: FieldValues<typeof averageFields>,
  formatter: NumberFormatter,
): ToolResult {
  const { formatNumber, formatExact } = formatter;
  const { average, weightedSum, totalWeight } = calculateWeightedAverage(rows);
  const unweightedAverage = sumDecimals(rows.map(({ value }) => value)).dividedBy(rows.length);
  return {
    primary: { label: 'Weighted average', value: formatNumber(average) },
    tiles: [
      { label: 'Total weight', value: formatExact(totalWeight) },
      { label: 'Without weights', value: formatNumber(unweightedAverage) },
    ],
    formula: 'Average = Σ(value × weight) ÷ Σ weight',
    steps: [
      `${formatProducts(rows, formatter)} = ${formatExact(weightedSum)}`,
      `${formatExact(weightedSum)} ÷ ${formatExact(totalWeight)} ${formatEquality(average, formatter)}`,
    ],
    explanation: 'Weights can be percentages, credits or counts. They need not add up to 100.',
  };
}

function buildTargetResult(
  values: FieldValues<typeof targetFields>,
  formatter: NumberFormatter,
): ToolResult {
  const { formatNumber, formatExact, formatPercent } = formatter;
  const result = calculateRequiredScore(values);
  const { requiredScore, status, remainingWeight, courseWeight, weightedSum } = result;
  const remainingPercent = remainingWeight.dividedBy(courseWeight).times(100);
  const captions = {
    secured: `Already secured: even with 0 you finish at ${formatNumber(result.minGrade)}`,
    reachable: `On the remaining ${formatPercent(remainingPercent, 2)} of the grade`,
    unreachable: 'Above 100: out of reach without extra credit',
  };
  return {
    primary: {
      label: 'Score needed',
      value: formatNumber(status === 'secured' ? 0 : requiredScore),
    },
    caption: captions[status],
    tiles: [
      { label: 'Average so far', value: formatNumber(result.currentAverage) },
      { label: 'Grade if you score 100', value: formatNumber(result.maxGrade) },
    ],
    formula:
      'Points = Σ(score × weight)\nScore needed = (target × total weight − points) ÷ weight left',
    steps: [
      `${formatProducts(values.scores, formatter)} = ${formatExact(weightedSum)}`,
      `(${formatExact(values.targetGrade)} × ${formatExact(courseWeight)} − ${formatOperand(formatExact(weightedSum))}) ÷ ${formatExact(remainingWeight)} ${formatEquality(requiredScore, formatter)}`,
    ],
    explanation:
      'Scores are out of 100. When “Weight left” is empty, the weights are percentages and the rest of 100 is left.',
  };
}

const modes = [
  createMode({
    id: 'average',
    label: 'Average',
    fields: averageFields,
    buildResult: buildAverageResult,
  }),
  createMode({
    id: 'target',
    label: 'Score needed',
    fields: targetFields,
    buildResult: buildTargetResult,
  }),
];

export default function WeightedAverageScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
