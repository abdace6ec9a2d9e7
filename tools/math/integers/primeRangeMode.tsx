import { createIntegerField } from '@/components/form/fields/numberFields';
import { createMode } from '@/components/form/toolMode';
import { TableCard } from '@/components/table/TableCard';
import { InputError } from '@/lib/InputError';
import { MAX_PRIME_INPUT } from '@/lib/integers/primality';
import {
  getMaxRangeWidth,
  listPrimes,
  MAX_SIEVED_RANGE_WIDTH,
  MAX_SIEVED_VALUE,
  MAX_TESTED_RANGE_WIDTH,
} from '@/lib/integers/primeRange';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

const BOUND_OPTIONS = { min: 0, max: MAX_PRIME_INPUT, width: 'half' } as const;

function describeWidthLimit({ formatInteger }: NumberFormatter): string {
  return `The ends can be up to ${formatInteger(MAX_SIEVED_RANGE_WIDTH)} apart, or ${formatInteger(MAX_TESTED_RANGE_WIDTH)} apart above ${formatInteger(MAX_SIEVED_VALUE)}.`;
}

export const primeRangeMode = createMode({
  id: 'range',
  label: 'Primes in a range',
  fields: {
    start: createIntegerField({ ...BOUND_OPTIONS, label: 'From', initialValue: '1' }),
    end: createIntegerField({ ...BOUND_OPTIONS, label: 'To', initialValue: '100' }),
  },
  buildResult({ start, end }, formatter) {
    const { formatInteger } = formatter;
    const widthLimitText = describeWidthLimit(formatter);
    if (end < start) {
      throw new InputError(`Enter at least ${formatInteger(start)}, where the range starts`, 'end');
    }
    if (end - start > getMaxRangeWidth(end)) throw new InputError(widthLimitText, 'end');

    const primes = listPrimes(start, end);
    const summary = {
      primary: { label: 'Primes found', value: formatInteger(primes.length) },
      formula: 'Cross out the multiples of 2, 3, 5, 7, … and the primes remain',
      explanation: `Both ends of the range count. ${widthLimitText}`,
    };
    if (primes.length === 0) return { ...summary, caption: 'There is no prime in this range' };
    return {
      ...summary,
      tiles: [
        { label: 'Smallest', value: formatInteger(primes[0]) },
        { label: 'Largest', value: formatInteger(primes[primes.length - 1]) },
      ],
      content: (
        <TableCard
          title="Primes"
          columns={['No.', 'Prime']}
          rowCount={primes.length}
          formatRow={(index, rowFormatter) =>
            [index + 1, primes[index]].map(rowFormatter.formatInteger)
          }
        />
      ),
    };
  },
});
