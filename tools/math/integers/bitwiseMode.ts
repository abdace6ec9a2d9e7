import { showWhen } from '@/components/form/field';
import { createChoiceField } from '@/components/form/fields/choiceField';
import { createIntegerField } from '@/components/form/fields/numberFields';
import { createMode } from '@/components/form/toolMode';
import { applyBitwiseOperation, type BitwiseOperation } from '@/lib/integers/bitwise';

import { createRadixField } from './radixField';
import { buildWordResult, createBitsItem, parseWordField, wordFields } from './wordForm';

const FORMULAS: Record<BitwiseOperation, string> = {
  and: 'A AND B: 1 where both bits are 1',
  or: 'A OR B: 1 where either bit is 1',
  xor: 'A XOR B: 1 where the bits differ',
  not: 'NOT A: every bit is flipped',
  'shift-left': 'A << n: the bits move left, and zeros fill in',
  'arithmetic-shift-right': 'A >> n: the bits move right, and the sign bit fills in',
  'logical-shift-right': 'A >>> n: the bits move right, and zeros fill in',
};

export const bitwiseMode = createMode({
  id: 'bitwise',
  label: 'Bitwise',
  fields: {
    operation: createChoiceField<BitwiseOperation>({
      label: 'Operation',
      control: 'picker',
      options: [
        { value: 'and', label: 'AND' },
        { value: 'or', label: 'OR' },
        { value: 'xor', label: 'XOR' },
        { value: 'not', label: 'NOT' },
        { value: 'shift-left', label: 'Shift left' },
        { value: 'logical-shift-right', label: 'Shift right, filling with zeros' },
        { value: 'arithmetic-shift-right', label: 'Shift right, keeping the sign' },
      ],
    }),
    leftText: createRadixField('A', '12'),
    rightText: showWhen('operation', ['and', 'or', 'xor'], createRadixField('B', '10')),
    shiftCount: showWhen(
      'operation',
      ['shift-left', 'logical-shift-right', 'arithmetic-shift-right'],
      createIntegerField({ label: 'Shift by', initialValue: '2', min: 0, max: 64, suffix: 'bits' }),
    ),
    ...wordFields,
  },
  buildResult(values, formatter) {
    const { operation, leftText, rightText, shiftCount, bitCount } = values;
    const left = parseWordField('leftText', leftText, values, formatter);
    const right =
      rightText === null
        ? BigInt(shiftCount ?? 0)
        : parseWordField('rightText', rightText, values, formatter);
    const word = applyBitwiseOperation(operation, left, right, bitCount);
    const formatBits = (value: bigint) => createBitsItem(value, bitCount, formatter).value;

    return {
      ...buildWordResult(word, bitCount, formatter),
      formula: FORMULAS[operation],
      steps: [
        `A in bits:\n${formatBits(left)}`,
        ...(rightText === null ? [] : [`B in bits:\n${formatBits(right)}`]),
        `Result:\n${formatBits(word)}`,
      ],
      explanation: "Negative numbers use two's complement. Bits that do not fit are dropped.",
    };
  },
});
