import { createMode } from '@/components/form/toolMode';

import { createRadixField } from './radixField';
import { buildWordResult, createBitsItem, parseWordField, wordFields } from './wordForm';

export const twosComplementMode = createMode({
  id: 'twos-complement',
  label: "Two's complement",
  fields: { wordText: createRadixField('Number', '-42'), ...wordFields },
  buildResult(values, formatter) {
    const { wordText, bitCount } = values;
    const value = parseWordField('wordText', wordText, values, formatter);
    const signedValue = BigInt.asIntN(bitCount, value);
    const magnitude = -signedValue;
    const formatBits = (word: bigint) => createBitsItem(word, bitCount, formatter).value;

    return {
      ...buildWordResult(value, bitCount, formatter),
      formula: '−x = (NOT x) + 1',
      steps:
        signedValue < 0n
          ? [
              `Write ${formatter.formatInteger(magnitude)} in bits:\n${formatBits(magnitude)}`,
              `Flip every bit:\n${formatBits(~magnitude)}`,
              `Add 1:\n${formatBits(signedValue)}`,
            ]
          : [],
      explanation:
        'A signed number is negative when its first bit is 1. To read a bit pattern, enter it in binary or hexadecimal.',
    };
  },
});
