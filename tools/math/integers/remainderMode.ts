import type Fraction from 'fraction.js';

import { createNotationField } from '@/components/form/fields/notationField';
import { createMode } from '@/components/form/toolMode';
import { InputError } from '@/lib/InputError';
import { divideWithRemainder } from '@/lib/integers/modular';
import { formatInFull } from '@/lib/rational/formatFraction';
import { parseUnboundedFraction } from '@/lib/rational/fraction';
import { formatOperand } from '@/lib/text/mathNotation';

export const remainderMode = createMode({
  id: 'remainder',
  label: 'Remainder',
  fields: {
    dividend: createNotationField({
      label: 'Dividend',
      initialValue: '17',
      width: 'half',
      parseInput: parseUnboundedFraction,
    }),
    divisor: createNotationField({
      label: 'Divisor',
      initialValue: '5',
      width: 'half',
      parseInput: parseUnboundedFraction,
    }),
  },
  buildResult({ dividend, divisor }, formatter) {
    if (divisor.equals(0)) throw new InputError('Cannot divide by zero', 'divisor');

    const formatValue = (value: Fraction) => formatInFull(value, formatter);
    const { quotient, remainder, truncatedRemainder } = divideWithRemainder(dividend, divisor);
    const dividendText = formatValue(dividend);
    const divisorText = formatOperand(formatValue(divisor));
    const quotientText = formatValue(quotient);
    const truncationNote = `C, Java and JavaScript round the quotient toward 0, which leaves the remainder ${formatValue(truncatedRemainder)}.`;

    return {
      primary: { label: 'Remainder', value: formatValue(remainder) },
      tiles: [{ label: 'Quotient', value: quotientText }],
      notes: remainder.equals(truncatedRemainder) ? [] : [truncationNote],
      formula: 'Remainder = dividend − divisor × quotient',
      steps: [
        `${dividendText} ÷ ${divisorText}, rounded down, is ${quotientText}`,
        `${dividendText} − ${divisorText} × ${formatOperand(quotientText)} = ${formatValue(remainder)}`,
      ],
      explanation: 'The remainder has the sign of the divisor, as in spreadsheets and Python.',
    };
  },
});
