import type { FieldValues } from '@/components/form/field';
import { createListField } from '@/components/form/fields/listField';
import { ToolForm } from '@/components/form/ToolForm';
import type { ResultItem, ToolResult } from '@/components/results/toolResult';
import { createStepFormatter } from '@/lib/arithmetic/createStepFormatter';
import { formatEquality } from '@/lib/arithmetic/formatEquality';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { summarizeValues, type Summary } from '@/lib/statistics/summarizeValues';

import { Histogram } from './statistics/Histogram';

const MAX_LISTED_MODES = 10;

const fields = {
  values: createListField({ label: 'Values', initialValue: '2, 4, 4, 4, 5, 5, 7, 9' }),
};

function buildModeItem(
  { modes, modeFrequency }: Summary,
  { formatNumber, formatInteger, formatList }: NumberFormatter,
): ResultItem {
  if (modes.length === 0) return { label: 'Mode', value: 'None, no value repeats' };

  const listText = formatList(modes.slice(0, MAX_LISTED_MODES).map((mode) => formatNumber(mode)));
  const omittedCount = modes.length - MAX_LISTED_MODES;
  const frequencyText = modeFrequency === 1 ? 'once' : `${formatInteger(modeFrequency)} times`;
  if (modes.length === 1) return { label: 'Mode', value: listText, unit: `(${frequencyText})` };
  return {
    label: 'Modes',
    value: omittedCount > 0 ? `${listText} and ${formatInteger(omittedCount)} more` : listText,
    unit: `(${frequencyText} each)`,
  };
}

function buildSteps(summary: Summary, formatter: NumberFormatter): string[] {
  const { formatNumber, formatInteger } = formatter;
  const { count, sum, mean, squaredDeviationSum, population, sample } = summary;
  const formatDeviation = (divisor: number, deviation: Decimal) =>
    `√(${formatNumber(squaredDeviationSum)} ÷ ${formatInteger(divisor)}) ${formatEquality(deviation, formatter)}`;
  return [
    `Mean = ${formatNumber(sum)} ÷ ${formatInteger(count)} ${formatEquality(mean, formatter)}`,
    `Σ(x − mean)² ${formatEquality(squaredDeviationSum, formatter)}`,
    `σ = ${formatDeviation(count, population.standardDeviation)}`,
    ...(sample ? [`s = ${formatDeviation(count - 1, sample.standardDeviation)}`] : []),
  ];
}

function buildStatisticsResult(
  { values }: FieldValues<typeof fields>,
  formatter: NumberFormatter,
): ToolResult {
  const { formatNumber, formatInteger } = formatter;
  // Results that are as short as the values, such as the median, are not rounded.
  const stepFormatter = createStepFormatter(formatter);
  const formatDataValue = stepFormatter.formatNumber;
  const summary = summarizeValues(values);
  const { population, sample } = summary;
  const formatSampleValue = (value?: Decimal) => (value ? formatNumber(value) : 'Needs 2 values');

  return {
    primary: { label: 'Mean', value: formatNumber(summary.mean) },
    tiles: [
      { label: 'Median', value: formatDataValue(summary.median) },
      { label: 'Count', value: formatInteger(summary.count) },
      { label: 'Sum', value: formatDataValue(summary.sum) },
    ],
    details: [
      { label: 'Sample std. dev. s', value: formatSampleValue(sample?.standardDeviation) },
      { label: 'Population std. dev. σ', value: formatNumber(population.standardDeviation) },
      { label: 'Sample variance s²', value: formatSampleValue(sample?.variance) },
      { label: 'Population variance σ²', value: formatNumber(population.variance) },
      buildModeItem(summary, stepFormatter),
      { label: 'Minimum', value: formatDataValue(summary.min) },
      { label: 'Maximum', value: formatDataValue(summary.max) },
      { label: 'Range', value: formatDataValue(summary.range) },
      { label: 'First quartile Q1', value: formatDataValue(summary.firstQuartile) },
      { label: 'Third quartile Q3', value: formatDataValue(summary.thirdQuartile) },
      { label: 'Interquartile range', value: formatDataValue(summary.interquartileRange) },
    ],
    content: <Histogram bins={summary.bins} />,
    formula: 'Mean = Σx ÷ n\nσ = √(Σ(x − mean)² ÷ n)\ns = √(Σ(x − mean)² ÷ (n − 1))',
    steps: buildSteps(summary, stepFormatter),
    explanation:
      'Use the standard deviation s when the values are a sample of a larger group, and σ when they are the whole group. Quartiles are inclusive, like QUARTILE.INC in a spreadsheet; some textbooks use another rule.',
  };
}

export default function StatisticsScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} fields={fields} buildResult={buildStatisticsResult} />;
}
