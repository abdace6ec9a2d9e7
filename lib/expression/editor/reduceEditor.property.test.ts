import fc from 'fast-check';

import { catchInputError } from '@/lib/InputError';
import { NUMBER_FORMATS } from '@/lib/number/numberFormat';
import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import { calculateExpression } from '../calculateExpression';
import { normalizePastedText } from '../normalizePastedText';
import { parsePastedText } from '../paste/parsePastedText';
import { tokenizeExpression } from '../tokenizeExpression';
import { describeValue } from './describeValue';
import { DIGITS, INPUT_KEYS, OPERATORS, type EditorKey } from './editorKey';
import { createEditorState, type EditorState } from './editorState';
import { formatClipboardText } from './formatClipboardText';
import { createDisplaySegments } from './formatExpression';
import { reduceEditor, type EditorAction } from './reduceEditor';

const PARAMETERS = { seed: 20270108, numRuns: 1000 };
const OPTIONS = { angleUnit: 'deg', decimals: 4, numberFormat: 'dot' } as const;

function createKeyArbitrary(keys: readonly EditorKey[]): fc.Arbitrary<EditorAction> {
  return fc.constantFrom(...keys).map((key) => ({ type: 'press-key', key }));
}

const pastedTextArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: fc.constantFrom(...'0123456789.,+-*/^()eE%² ', 'sqrt', 'pi') }),
);

const fragmentArbitrary = fc.oneof(
  pastedTextArbitrary.map((text) => normalizePastedText(text, 'dot') ?? ''),
  fc.constantFrom('[7]', '[-3]', '[1.234]', '[-1.5E-30]', `[0.${'3'.repeat(50)}]`),
);

const actionsArbitrary = fc.array(
  fc.oneof(
    { weight: 5, arbitrary: createKeyArbitrary([...DIGITS, '.']) },
    { weight: 3, arbitrary: createKeyArbitrary(INPUT_KEYS) },
    { weight: 2, arbitrary: createKeyArbitrary(OPERATORS) },
    createKeyArbitrary(['backspace', 'equals']),
    fragmentArbitrary.map((fragment): EditorAction => ({ type: 'insert', fragment })),
    fc.integer({ min: -1, max: 30 }).map((index): EditorAction => ({ type: 'move-cursor', index })),
  ),
  { maxLength: 30, size: 'max' },
);

function applyActions(actions: EditorAction[]): EditorState {
  return actions.reduce(
    (state, action) => reduceEditor(state, action, OPTIONS).state,
    createEditorState(),
  );
}

const stateArbitrary = actionsArbitrary.map(applyActions);

it('edits and previews any sequence of keys, taps and pasted text without throwing', () => {
  const formatter = createDisplayFormatter(OPTIONS);
  const property = fc.property(actionsArbitrary, (actions) => {
    expect(() => describeValue(applyActions(actions).expression, 'deg', formatter)).not.toThrow();
  });
  fc.assert(property, PARAMETERS);
});

it('keeps the cursor on a token boundary or inside a number', () => {
  const property = fc.property(stateArbitrary, ({ expression, cursor }) => {
    const validCursors = tokenizeExpression(expression).flatMap(({ kind, text, startIndex }) =>
      kind === 'number' || kind === 'value'
        ? [...text].map((_character, offset) => startIndex + offset)
        : startIndex,
    );
    expect([...validCursors, expression.length]).toContain(cursor);
  });
  fc.assert(property, PARAMETERS);
});

it('gives each displayed segment a cursor position of its own', () => {
  const property = fc.property(stateArbitrary, fc.nat(12), ({ expression }, decimals) => {
    const segments = createDisplaySegments(expression, { decimals, numberFormat: 'comma' });
    expect(segments.filter(({ startIndex, endIndex }) => startIndex >= endIndex)).toEqual([]);
  });
  fc.assert(property, PARAMETERS);
});

it.each(NUMBER_FORMATS)(
  'keeps the value through copy and paste in the %s format',
  (numberFormat) => {
    const property = fc.property(stateArbitrary, ({ expression }) => {
      const expected = catchInputError(() =>
        calculateExpression(expression, 'deg').toString(),
      ).value;
      fc.pre(expected !== undefined);

      const pasted = parsePastedText(
        formatClipboardText(expression, numberFormat, 'deg'),
        numberFormat,
      );

      expect(calculateExpression(pasted.expression, 'deg').toString()).toBe(expected);
    });
    fc.assert(property, PARAMETERS);
  },
);
