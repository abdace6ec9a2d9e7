import * as v from 'valibot';

import { createField } from '@/components/form/field';
import { createSwitchField } from '@/components/form/fields/switchField';
import { parseNumberOfKind } from '@/components/form/numberKind';
import { LOOK_ALIKE_CHARACTERS } from '@/lib/password/characterSets';

import { LengthControl } from './LengthControl';

const LENGTH_RANGE = { min: 4, max: 128 };

function createCharacterSetField(label: string, description: string) {
  return createSwitchField({ label, description, initialValue: true });
}

export const passwordFields = {
  passwordLength: createField({
    label: 'Length',
    inputSchema: v.string(),
    getInitialInput: () => '16',
    parseInput: (text, formatter) =>
      parseNumberOfKind(text, 'integer', LENGTH_RANGE, formatter).toNumber(),
    renderControl: (props) => <LengthControl {...props} {...LENGTH_RANGE} />,
  }),
  hasUppercase: createCharacterSetField('Uppercase', 'A to Z'),
  hasLowercase: createCharacterSetField('Lowercase', 'a to z'),
  hasDigits: createCharacterSetField('Digits', '0 to 9'),
  hasSymbols: createCharacterSetField('Symbols', '! # $ % & * ? @ and more'),
  excludesLookAlikes: createSwitchField({
    label: 'No look-alikes',
    description: `Leaves out ${LOOK_ALIKE_CHARACTERS.join(' ')}`,
  }),
};
