import { lruMemoize } from '@reduxjs/toolkit';

import { makeOptional, type FieldValues } from '@/components/form/field';
import { createListField } from '@/components/form/fields/listField';
import { createNumberField } from '@/components/form/fields/numberFields';
import { ToolForm } from '@/components/form/ToolForm';
import type { ToolResult } from '@/components/results/toolResult';
import { createStepFormatter } from '@/lib/arithmetic/createStepFormatter';
import { formatEquality } from '@/lib/arithmetic/formatEquality';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatLineEquation } from '@/lib/statistics/formatLineEquation';
import { assertPaired, fitLine, predictY, type Regression } from '@/lib/statistics/regression';
import { formatOperand } from '@/lib/text/mathNotation';

import { ScatterPlot } from './statistics/ScatterPlot';

const fields = {
  xValues: createListField({ label: 'x values', initialValue: '1, 2, 3, 4, 5' }),
  yValues: createListField({ label: 'y values', initialValue: '2, 4, 5, 4, 5' }),
  predictionX: makeOptional(createNumberField({ label: 'Predict y at x' })),
};

/** With fewer decimals, a moderate correlation would round to a perfect one. */
const MIN_CORRELATION_DECIMALS = 4;

// Typing in the prediction field leaves the lists, and so the line, unchanged.
const fitCachedLine = lruMemoize(fitLine);

function buildSteps(regression: Regression, formatter: NumberFormatter): string[] {
  const { formatNumber } = formatter;
  const { slope, intercept, meanX, meanY, covariation, variationX } = regression;
  const product = [slope, meanX].map((factor) => formatOperand(formatNumber(factor))).join(' × ');
  return [
    `Mean x ${formatEquality(meanX, formatter)} and mean y ${formatEquality(meanY, formatter)}`,
    `Slope = ${formatNumber(covariation)} ÷ ${formatNumber(variationX)} ${formatEquality(slope, formatter)}`,
    `Intercept = ${formatNumber(meanY)} − ${product} ${formatEquality(intercept, formatter)}`,
  ];
}

function buildRegressionResult(
  { xValues, yValues, predictionX }: FieldValues<typeof fields>,
  formatter: NumberFormatter,
): ToolResult {
  const { formatNumber, formatExact } = formatter;
  assertPaired(xValues.length, yValues.length, formatter);
  const regression = fitCachedLine(xValues, yValues);
  const { slope, intercept, correlation } = regression;
  const equation = formatLineEquation(regression, formatter);
  const formatCorrelation = (value: Decimal | null) =>
    value ? formatNumber(value, Math.max(formatter.decimals, MIN_CORRELATION_DECIMALS)) : 'None';
  const predictionTiles = predictionX
    ? [
        {
          label: `y at x = ${formatExact(predictionX)}`,
          value: formatNumber(predictY(regression, predictionX)),
        },
      ]
    : [];

  return {
    primary: { label: 'Best-fit line', value: equation },
    tiles: [
      { label: 'Correlation r', value: formatCorrelation(correlation) },
      { label: 'r²', value: formatCorrelation(correlation && correlation.pow(2)) },
      ...predictionTiles,
    ],
    notes: correlation
      ? []
      : ['All y values are equal, so the line is horizontal and r has no value.'],
    details: [
      { label: 'Slope', value: formatNumber(slope) },
      { label: 'Intercept', value: formatNumber(intercept) },
    ],
    content: (
      <ScatterPlot
        xValues={xValues}
        yValues={yValues}
        regression={regression}
        equation={equation}
      />
    ),
    formula: 'Slope = Sxy ÷ Sxx\nIntercept = mean y − slope × mean x\nr = Sxy ÷ √(Sxx × Syy)',
    steps: buildSteps(regression, createStepFormatter(formatter)),
    explanation:
      'Sxy is the sum of (x − mean x) × (y − mean y), and Sxx and Syy follow the same pattern. The line has the least sum of squared vertical distances to the points. r² is the share of the variation in y that it explains.',
  };
}

export default function RegressionScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} fields={fields} buildResult={buildRegressionResult} />;
}
