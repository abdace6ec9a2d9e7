import type { FieldValues } from '@/components/form/field';
import { createNumberField } from '@/components/form/fields/numberFields';
import { createMode } from '@/components/form/toolMode';
import type { ToolResult } from '@/components/results/toolResult';
import { createStepFormatter } from '@/lib/arithmetic/createStepFormatter';
import { formatEquality } from '@/lib/arithmetic/formatEquality';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { findNormalBounds } from '@/lib/probability/normal';
import { formatOperand } from '@/lib/text/mathNotation';

import { NormalChart } from './NormalChart';
import { distributionFields, formatEvent, regionField } from './normalEvent';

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

function buildInverseResult(
  values: FieldValues<typeof inverseFields>,
  formatter: NumberFormatter,
): ToolResult {
  const { formatExact, formatList, formatNumber } = formatter;
  const formatStepValue = createStepFormatter(formatter).formatNumber;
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
    steps: bounds.map(
      ({ x, z }) =>
        `x = ${formatExact(mean)} + ${formatOperand(formatStepValue(z))} × ${formatExact(standardDeviation)} ${formatEquality(x, formatter)}`,
    ),
    explanation:
      'z cuts off the given area under the standard bell curve, and σ is the standard deviation. “Between” is centered on the mean, with equal tails on both sides.',
  };
}

export const inverseNormalMode = createMode({
  id: 'inverse-normal',
  label: 'Inverse normal',
  fields: inverseFields,
  buildResult: buildInverseResult,
});
