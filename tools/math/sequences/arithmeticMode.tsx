import type { FieldValues } from '@/components/form/field';
import { createFractionField } from '@/components/form/fields/fractionField';
import { createMode } from '@/components/form/toolMode';
import type { ToolResult } from '@/components/results/toolResult';
import { createStepFormatter } from '@/lib/arithmetic/createStepFormatter';
import { formatEquality } from '@/lib/arithmetic/formatEquality';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatDecimalOrFraction, formatFractionOperand } from '@/lib/rational/formatFraction';
import { convertToDecimal } from '@/lib/rational/fraction';
import { calculateArithmeticSum, calculateArithmeticTerm } from '@/lib/sequences/progressions';
import { formatOperand } from '@/lib/text/mathNotation';

import { createTermCountField, firstTermField } from './sequenceFields';
import { TermTable } from './TermTable';

const fields = {
  firstTerm: firstTermField,
  difference: createFractionField({ label: 'Difference', initialValue: '4', width: 'half' }),
  termCount: createTermCountField(),
};

function buildResult(
  { firstTerm, difference, termCount }: FieldValues<typeof fields>,
  formatter: NumberFormatter,
): ToolResult {
  const sequence = {
    firstTerm: convertToDecimal(firstTerm),
    difference: convertToDecimal(difference),
  };
  const firstText = formatDecimalOrFraction(firstTerm, formatter);
  const differenceText = formatFractionOperand(difference, formatter);
  const countText = formatter.formatInteger(termCount);
  const lastTerm = calculateArithmeticTerm(sequence, termCount);
  const sum = calculateArithmeticSum(sequence, termCount);
  const lastTermText = formatOperand(createStepFormatter(formatter).formatNumber(lastTerm));
  return {
    primary: { label: `Term ${countText}`, value: formatter.formatNumber(lastTerm) },
    tiles: [{ label: 'Sum', value: formatter.formatNumber(sum) }],
    content: (
      <TermTable
        termCount={termCount}
        formatTerm={(termNumber, { formatNumber }) =>
          formatNumber(calculateArithmeticTerm(sequence, termNumber))
        }
      />
    ),
    formula: 'Term n = a + (n − 1) × d\nSum = n × (a + term n) ÷ 2',
    steps: [
      `Term ${countText} = ${firstText} + (${countText} − 1) × ${differenceText} ${formatEquality(lastTerm, formatter)}`,
      `Sum = ${countText} × (${firstText} + ${lastTermText}) ÷ 2 ${formatEquality(sum, formatter, [lastTerm])}`,
    ],
    explanation: 'a is the first term, d the difference and n the number of terms.',
  };
}

export const arithmeticMode = createMode({
  id: 'arithmetic',
  label: 'Arithmetic',
  fields,
  buildResult,
});
