import { makeOptional, type FieldValues } from '@/components/form/field';
import { createNumberField } from '@/components/form/fields/numberFields';
import { createRowsField } from '@/components/form/fields/rowsField';
import { ToolForm } from '@/components/form/ToolForm';
import { createMode } from '@/components/form/toolMode';
import type { ToolResult } from '@/components/results/toolResult';
import { createStepFormatter } from '@/lib/arithmetic/createStepFormatter';
import { formatEquality } from '@/lib/arithmetic/formatEquality';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import type { Decimal } from '@/lib/number/decimal';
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

function formatSumStep(
  rows: readonly WeightedValue[],
  weightedSum: Decimal,
  formatter: NumberFormatter,
): string {
  const { formatNumber } = formatter;
  const products = rows.map(
    ({ value, weight }) => `${formatOperand(formatNumber(value))} × ${formatNumber(weight)}`,
  );
  return `${products.join(' + ')} ${formatEquality(weightedSum, formatter)}`;
}

function buildAverageResult(
  { rows }: FieldValues<typeof averageFields>,
  formatter: NumberFormatter,
): ToolResult {
  const { formatNumber } = formatter;
  const stepFormatter = createStepFormatter(formatter);
  const formatStepValue = stepFormatter.formatNumber;
  const { average, unweightedAverage, weightedSum, totalWeight } = calculateWeightedAverage(rows);
  return {
    primary: { label: 'Weighted average', value: formatNumber(average) },
    tiles: [
      { label: 'Total weight', value: formatStepValue(totalWeight) },
      { label: 'Without weights', value: formatNumber(unweightedAverage) },
    ],
    formula: 'Average = Σ(value × weight) ÷ Σ weight',
    steps: [
      formatSumStep(rows, weightedSum, stepFormatter),
      `${formatStepValue(weightedSum)} ÷ ${formatStepValue(totalWeight)} ${formatEquality(average, stepFormatter)}`,
    ],
    explanation: 'Weights can be percentages, credits or counts. They need not add up to 100.',
  };
}

function buildTargetResult(
  values: FieldValues<typeof targetFields>,
  formatter: NumberFormatter,
): ToolResult {
  const { formatNumber, formatPercent } = formatter;
  const stepFormatter = createStepFormatter(formatter);
  const formatStepValue = stepFormatter.formatNumber;
  const result = calculateRequiredScore(values);
  const { requiredScore, status, remainingWeight, courseWeight, weightedSum } = result;
  const captions = {
    secured: `Already secured: even with 0 you finish at ${formatStepValue(result.minGrade)}`,
    reachable: `On the remaining ${formatPercent(result.remainingPercent, 2)} of the grade`,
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
      formatSumStep(values.scores, weightedSum, stepFormatter),
      `(${formatStepValue(values.targetGrade)} × ${formatStepValue(courseWeight)} − ${formatOperand(formatStepValue(weightedSum))}) ÷ ${formatStepValue(remainingWeight)} ${formatEquality(requiredScore, stepFormatter)}`,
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
