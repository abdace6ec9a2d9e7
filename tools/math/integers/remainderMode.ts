import { createNumberField } from '@/components/form/fields/numberFields';
import { createMode } from '@/components/form/toolMode';
import { InputError } from '@/lib/InputError';
import { divideWithRemainder } from '@/lib/integers/modular';
import type { Decimal } from '@/lib/number/decimal';
import { formatOperand } from '@/lib/text/mathNotation';

export const remainderMode = createMode({
  id: 'remainder',
  label: 'Remainder',
  fields: {
    dividend: createNumberField({ label: 'Dividend', initialValue: '17' }),
    divisor: createNumberField({ label: 'Divisor', initialValue: '5' }),
  },
  buildResult({ dividend, divisor }, { formatExact, formatInteger }) {
    if (divisor.isZero()) throw new InputError('Cannot divide by zero', 'divisor');

    const formatValue = (value: Decimal) =>
      value.isInteger() ? formatInteger(value) : formatExact(value);
    const { quotient, remainder, truncatedRemainder } = divideWithRemainder(dividend, divisor);
    const dividendText = formatValue(dividend);
    const divisorText = formatOperand(formatValue(divisor));
    const quotientText = formatInteger(quotient);
    const truncationNote = `The % operator of C, Java and JavaScript rounds the quotient toward 0, and gives ${formatValue(truncatedRemainder)}.`;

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
