import type { FieldValues } from '@/components/form/field';
import { createFractionField } from '@/components/form/fields/fractionField';
import { createMode } from '@/components/form/toolMode';
import type { ToolResult } from '@/components/results/toolResult';
import { formatPowerBase } from '@/lib/arithmetic/exponentNotation';
import { formatEquality } from '@/lib/arithmetic/formatEquality';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatDecimalOrFraction, formatFractionOperand } from '@/lib/rational/formatFraction';
import { convertToDecimal } from '@/lib/rational/fraction';
import {
  calculateGeometricSum,
  calculateGeometricTerm,
  calculateInfiniteSum,
  hasUnitRatio,
} from '@/lib/sequences/progressions';
import { formatSuperscript } from '@/lib/text/mathNotation';

import { createTermCountField, firstTermField } from './sequenceFields';
import { TermTable } from './TermTable';

const fields = {
  firstTerm: firstTermField,
  ratio: createFractionField({ label: 'Ratio', initialValue: '2', width: 'half' }),
  termCount: createTermCountField(),
};

function buildResult(
  { firstTerm, ratio, termCount }: FieldValues<typeof fields>,
  formatter: NumberFormatter,
): ToolResult {
  const sequence = { firstTerm: convertToDecimal(firstTerm), ratio: convertToDecimal(ratio) };
  const [firstText, ratioText] = [firstTerm, ratio].map((value) =>
    formatFractionOperand(value, formatter),
  );
  const baseText = formatPowerBase(formatDecimalOrFraction(ratio, formatter));
  const countText = formatter.formatInteger(termCount);
  const lastTerm = calculateGeometricTerm(sequence, termCount);
  const sum = calculateGeometricSum(sequence, termCount);
  const infiniteSum = calculateInfiniteSum(sequence);
  const infiniteSumText = infiniteSum && formatter.formatNumber(infiniteSum);

  const steps = [
    termCount === 1
      ? `Term 1 ${formatEquality(lastTerm, formatter)}`
      : `Term ${countText} = ${firstText} × ${baseText}${formatSuperscript(termCount - 1)} ${formatEquality(lastTerm, formatter)}`,
    hasUnitRatio(sequence)
      ? `Sum = ${countText} × ${firstText} ${formatEquality(sum, formatter)}`
      : `Sum = ${firstText} × (1 − ${baseText}${formatSuperscript(termCount)}) ÷ (1 − ${ratioText}) ${formatEquality(sum, formatter)}`,
  ];
  if (infiniteSum && !infiniteSum.isZero()) {
    steps.push(
      `Infinite sum = ${firstText} ÷ (1 − ${ratioText}) ${formatEquality(infiniteSum, formatter)}`,
    );
  }

  return {
    primary: { label: `Term ${countText}`, value: formatter.formatNumber(lastTerm) },
    tiles: [
      { label: 'Sum', value: formatter.formatNumber(sum) },
      { label: 'Infinite sum', value: infiniteSumText ?? 'Diverges' },
    ],
    content: (
      <TermTable
        termCount={termCount}
        formatTerm={(termNumber, { formatNumber }) =>
          formatNumber(calculateGeometricTerm(sequence, termNumber))
        }
      />
    ),
    formula:
      'Term n = a × r^(n − 1)\nSum = a × (1 − rⁿ) ÷ (1 − r)\nInfinite sum = a ÷ (1 − r), if |r| < 1',
    steps,
    explanation:
      'a is the first term, r the ratio and n the number of terms. If r is 1, the sum is n × a.',
  };
}

export const geometricMode = createMode({
  id: 'geometric',
  label: 'Geometric',
  fields,
  buildResult,
});
