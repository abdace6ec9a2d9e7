import type { FieldValues } from '@/components/form/field';
import { createFractionField } from '@/components/form/fields/fractionField';
import { createMode } from '@/components/form/toolMode';
import type { ToolResult } from '@/components/results/toolResult';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatDecimalOrFraction } from '@/lib/rational/formatFraction';
import { convertToDecimal } from '@/lib/rational/fraction';
import {
  calculateGeometricSum,
  calculateGeometricTerm,
  calculateInfiniteSum,
  hasUnitRatio,
} from '@/lib/sequences/progressions';
import { formatOperand, formatSuperscript } from '@/lib/text/mathNotation';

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
    formatOperand(formatDecimalOrFraction(value, formatter)),
  );
  const countText = formatter.formatInteger(termCount);
  const termText = formatter.formatNumber(calculateGeometricTerm(sequence, termCount));
  const sumText = formatter.formatNumber(calculateGeometricSum(sequence, termCount));
  const infiniteSum = calculateInfiniteSum(sequence);
  const infiniteSumText = infiniteSum && formatter.formatNumber(infiniteSum);

  const steps = [
    termCount === 1
      ? `Term 1 = ${termText}`
      : `Term ${countText} = ${firstText} × ${ratioText}${formatSuperscript(termCount - 1)} = ${termText}`,
    hasUnitRatio(sequence)
      ? `Sum = ${countText} × ${firstText} = ${sumText}`
      : `Sum = ${firstText} × (1 − ${ratioText}${formatSuperscript(termCount)}) ÷ (1 − ${ratioText}) = ${sumText}`,
  ];
  if (infiniteSum && !infiniteSum.isZero()) {
    steps.push(`Infinite sum = ${firstText} ÷ (1 − ${ratioText}) = ${infiniteSumText}`);
  }

  return {
    primary: { label: `Term ${countText}`, value: termText },
    tiles: [
      { label: 'Sum', value: sumText },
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
      'Term n = a × r^(n − 1)\nSum = a × (1 − r^n) ÷ (1 − r)\nInfinite sum = a ÷ (1 − r), if |r| < 1',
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
