import * as v from 'valibot';

import { createField, makeOptional } from '@/components/form/field';
import { createChoiceField } from '@/components/form/fields/choiceField';
import { createNumberField } from '@/components/form/fields/numberFields';
import { parseFunctionText } from '@/lib/graph/parseFunctionText';

import { FunctionControl } from './FunctionControl';

export const FUNCTION_FIELD_NAMES = ['f', 'g', 'h'] as const;
export const FUNCTION_ACCENTS = { f: 'blue', g: 'orange', h: 'green' } as const;

const EXAMPLES = ['x²−2', 'sin(x)', '1/x', '√x', 'e^x'];
const MAX_TABLE_INPUT = 1e12;

/** The first of `examples` is the initial input. */
function createFunctionField(
  name: keyof typeof FUNCTION_ACCENTS,
  examples: readonly string[] = [],
) {
  return createField({
    label: `${name}(x)`,
    inputSchema: v.string(),
    getInitialInput: () => examples[0] ?? '',
    parseInput: parseFunctionText,
    renderControl: (props) => (
      <FunctionControl {...props} accent={FUNCTION_ACCENTS[name]} examples={examples} />
    ),
  });
}

export const GRAPH_FIELDS = {
  f: createFunctionField('f', EXAMPLES),
  g: makeOptional(createFunctionField('g')),
  h: makeOptional(createFunctionField('h')),
  angleUnit: createChoiceField({
    label: 'Angle unit',
    options: [
      { value: 'rad', label: 'Radians' },
      { value: 'deg', label: 'Degrees' },
    ],
  }),
};

export const TABLE_FIELDS = {
  tableStart: createNumberField({
    label: 'Start',
    initialValue: '-5',
    min: -MAX_TABLE_INPUT,
    max: MAX_TABLE_INPUT,
    width: 'half',
  }),
  tableStep: createNumberField({
    label: 'Step',
    initialValue: '1',
    greaterThan: 0,
    max: MAX_TABLE_INPUT,
    width: 'half',
  }),
};
