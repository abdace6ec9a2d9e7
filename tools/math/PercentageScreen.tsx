import { createNumberField, createPercentField } from '@/components/form/fields/numberFields';
import { ToolForm } from '@/components/form/ToolForm';
import { createMode } from '@/components/form/toolMode';
import { createStepFormatter } from '@/lib/arithmetic/createStepFormatter';
import { formatEquality } from '@/lib/arithmetic/formatEquality';
import { calculatePartPercent, calculatePercentOf } from '@/lib/arithmetic/percentage';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { subtractWithoutResidue } from '@/lib/number/decimal';
import { formatOperand } from '@/lib/text/mathNotation';

import { applyChangeMode, changeMode, reverseChangeMode } from './arithmetic/percentChangeModes';

const percentOfMode = createMode({
  id: 'percent-of',
  label: 'X% of Y',
  fields: {
    percent: createPercentField({
      label: 'Percent',
      initialValue: '15',
      presets: ['5', '10', '15', '20', '25'],
      min: undefined,
      max: undefined,
    }),
    value: createNumberField({ label: 'Value', initialValue: '80' }),
  },
  buildResult({ percent, value }, formatter) {
    const { formatNumber } = formatter;
    const stepFormatter = createStepFormatter(formatter);
    const formatStepValue = stepFormatter.formatNumber;
    const amount = calculatePercentOf(percent, value);
    const rate = percent.dividedBy(100);
    return {
      primary: { label: 'Result', value: formatNumber(amount) },
      caption: `${formatStepValue(percent)}% of ${formatStepValue(value)}`,
      formula: 'Result = percent ÷ 100 × value',
      details: [
        { label: 'Value plus result', value: formatNumber(value.plus(amount)) },
        { label: 'Value minus result', value: formatNumber(subtractWithoutResidue(value, amount)) },
      ],
      steps: [
        `Write the percent as a decimal:\n${formatStepValue(percent)} ÷ 100 ${formatEquality(rate, stepFormatter)}`,
        `Multiply by the value:\n${formatStepValue(rate)} × ${formatOperand(formatStepValue(value))} ${formatEquality(amount, formatter, [rate, value])}`,
      ],
    };
  },
});

const partMode = createMode({
  id: 'part',
  label: 'X as % of Y',
  fields: {
    part: createNumberField({ label: 'Part', initialValue: '12', width: 'half' }),
    whole: createNumberField({ label: 'Whole', initialValue: '80', width: 'half' }),
  },
  buildResult({ part, whole }, formatter) {
    const { formatExact, formatPercent } = formatter;
    const percent = calculatePartPercent(part, whole);
    return {
      primary: { label: 'Percentage', value: formatPercent(percent) },
      caption: `${formatExact(part)} out of ${formatExact(whole)}`,
      formula: 'Percentage = part ÷ whole × 100',
      steps: [
        `Compare the part with the whole:\n${formatExact(part)} ÷ ${formatOperand(formatExact(whole))} × 100 ${formatEquality(percent, formatter)}%`,
      ],
    };
  },
});

const modes = [percentOfMode, partMode, changeMode, applyChangeMode, reverseChangeMode];

export default function PercentageScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
