import type { EditorKey } from './editorKey';
import { createEditorState, type EditorState } from './editorState';
import { formatExpression } from './formatExpression';
import { reduceEditor, type EditorAction } from './reduceEditor';

const OPTIONS = { angleUnit: 'deg', decimals: 10, numberFormat: 'dot' } as const;
const EQUALS: EditorAction = { type: 'press-key', key: 'equals' };
const THIRD = `[0.${'3'.repeat(50)}]`;

/** `|` marks the cursor. */
function parseState(markedExpression: string): EditorState {
  return createEditorState(markedExpression.replace('|', ''), markedExpression.indexOf('|'));
}

function markCursor({ expression, cursor }: EditorState): string {
  return `${expression.slice(0, cursor)}|${expression.slice(cursor)}`;
}

function applyAction(state: EditorState, action: EditorAction): EditorState {
  return reduceEditor(state, action, OPTIONS).state;
}

/** `keys` are separated by spaces. */
function pressKeys(keys: string, initialState = createEditorState()): EditorState {
  return (keys.split(' ') as EditorKey[]).reduce(
    (state, key) => applyAction(state, { type: 'press-key', key }),
    initialState,
  );
}

describe.each([
  [
    'numbers',
    [
      ['1|2+5', '0', '10|2+5'],
      ['|', '0 0 7', '7|'],
      ['|5', '0 0', '00|5'],
      ['|', '. 5', '0.5|'],
      ['1.5|', '. 2', '1.52|'],
      ['1|2.5', '.', '1|2.5'],
      ['1|25', '.', '1.|25'],
      ['1.5+2|', '.', '1.5+2.|'],
      ['2|E5', '. 5', '2.5|E5'],
    ],
  ],
  [
    'exponents',
    [
      ['6|', 'E - 3 4', '6E-34|'],
      ['|', 'E 3', '1E3|'],
      ['2E3|', 'E .', '2E3|'],
      ['2|E3', 'E', '2|E3'],
      ['2E-|', '+', '2E|'],
      ['2E|', '× % square', '2E|'],
    ],
  ],
  [
    'operators',
    [
      ['5+|', '×', '5×|'],
      ['5+|', '-', '5-|'],
      ['5×|', '-', '5×-|'],
      ['5÷|', '-', '5÷-|'],
      ['5^|', '- -', '5^-|'],
      ['5×-|', '+', '5+|'],
      ['|', '× % ! square', '|'],
      ['|', '- 5', '-5|'],
      ['sin(|', '×', 'sin(|'],
      ['5|+3', '× 2', '5×2|+3'],
      ['5+|', '%', '5%|'],
    ],
  ],
  [
    'parentheses',
    [
      ['|', 'parentheses parentheses 2 parentheses parentheses', '((2))|'],
      ['2|', 'parentheses', '2(|'],
      ['(2+|', 'parentheses', '(2+(|'],
      ['(2|)', 'parentheses', '(2(|)'],
      ['2|', ')', '2|'],
      ['(|', ')', '(|'],
      ['|', 'sin 3 0 )', 'sin(30)|'],
    ],
  ],
  [
    'powers',
    [
      ['3|', 'square', '3^2|'],
      ['3|4', 'square', '3^2|×4'],
      ['8|', 'nth-root 3', '8^(1÷3|'],
      ['4|', 'reciprocal', '4^(-1)|'],
      ['1+2^3|', 'square', '1+(2^3)^2|'],
      ['sin(30)^-2!|', 'square', '(sin(30)^-2!)^2|'],
      ['2^(3|', 'square', '2^(3^2|'],
      ['2|', 'power-of-ten', '2×10^(|'],
      ['|', 'power-of-e', 'e^(|'],
    ],
  ],
  [
    'deletion',
    [
      ['12|3', 'backspace', '1|3'],
      ['2+asinh(|', 'backspace', '2+|'],
      ['12+|5', 'backspace', '12|5'],
      ['1.5+|2.5', 'backspace -', '1.5-|2.5'],
      ['|12', 'backspace', '|12'],
      ['1|2', 'clear', '|'],
    ],
  ],
  [
    'value tokens',
    [
      [`${THIRD}|`, 'backspace', '0.333333333|'],
      ['2+[7]|', '5', '2+75|'],
      [`${THIRD}|`, '.', `${THIRD}|`],
      ['2[78]|', 'backspace', '2×7|'],
      ['[7]|3', '5', '75|×3'],
      ['[-|35]^2', '0', '(-30|5)^2'],
      [`${THIRD}×|3`, 'backspace +', `${THIRD}+|3`],
      [`|${THIRD}`, '1 +', `1+|${THIRD}`],
    ],
  ],
])('%s', (_topic, cases) => {
  it.each(cases)('turns %s and the keys %s into %s', (initial, keys, expected) => {
    expect(markCursor(pressKeys(keys, parseState(initial)))).toBe(expected);
  });
});

describe('equals', () => {
  it.each([
    ['2 + 3 × 4 equals', '14'],
    ['1 ÷ 3 equals × 3 - 1 equals', '0'],
    ['2 - 5 equals square equals', '9'],
    ['2 + 3 equals 7', '7'],
    ['2 + 3 equals .', '0.'],
    ['2 + 3 equals sin', 'sin('],
    ['2 + 3 equals )', '5'],
    ['2 + 3 equals ! equals', '120'],
    ['2 + 3 equals equals', '8'],
    ['2 + 3 equals equals equals', '11'],
    ['5 × - 2 equals equals', '20'],
    ['2 × ( 1 + 2 equals equals', '18'],
    ['2 0 0 + 1 0 % equals equals', '242'],
    ['sin 3 0 equals equals', '0.5'],
    ['2 + 3 × equals', '5'],
    ['4 reciprocal reciprocal equals', '4'],
    ['3 square square square equals', '6,561'],
    ['equals', ''],
  ])('shows the keys %s as %p', (keys, expected) => {
    expect(formatExpression(pressKeys(keys).expression, OPTIONS)).toBe(expected);
  });

  it('reports the calculation with its parentheses closed', () => {
    const { calculation } = reduceEditor(createEditorState('2×(3+4+'), EQUALS, OPTIONS);

    expect(calculation).toEqual({ expression: '2×(3+4)', result: '14' });
  });

  it.each(['7 equals', 'sin 3 0 equals', '2 + 3 equals +', 'clear'])(
    'reports no calculation after the keys %s',
    (keys) => {
      expect(reduceEditor(pressKeys(keys), EQUALS, OPTIONS).calculation).toBeUndefined();
    },
  );

  it.each([
    ['5÷|0', 'Cannot divide by zero'],
    ['√(-1|', 'Invalid input'],
    ['171!|', 'Overflow'],
  ])('leaves %s editable and reports %p', (initial, errorMessage) => {
    expect(pressKeys('equals', parseState(initial))).toEqual({
      ...parseState(initial),
      errorMessage,
    });
  });

  it('refuses two decimal numbers that a deletion has joined', () => {
    expect(pressKeys('backspace equals', parseState('1.5+|2.5')).errorMessage).toBe(
      'Invalid input',
    );
  });

  it('keeps the result when its repetition overflows', () => {
    expect(pressKeys('1 × 1 E 2 0 0 equals equals')).toMatchObject({
      expression: '[1E200]',
      errorMessage: 'Overflow',
    });
  });

  it('clears the error on the next edit', () => {
    expect(pressKeys('5 ÷ 0 equals backspace').errorMessage).toBeNull();
  });
});

describe('move-cursor', () => {
  it.each([
    [1, '1|2+sin(30)'],
    [4, '12+|sin(30)'],
    [6, '12+sin(|30)'],
    [-1, '|12+sin(30)'],
    [99, '12+sin(30)|'],
  ])('snaps index %d to %s', (index, expected) => {
    const state = applyAction(createEditorState('12+sin(30)'), { type: 'move-cursor', index });

    expect(markCursor(state)).toBe(expected);
  });

  it('makes the next digit edit a result', () => {
    const state = applyAction(pressKeys('7 × 2 equals'), { type: 'move-cursor', index: 1 });

    expect(markCursor(pressKeys('0', state))).toBe('10|4');
  });
});

describe('insert', () => {
  it.each([
    ['2+|', '3×4', '2+3×4|'],
    ['1|2', '34', '1×34|×2'],
    ['2|', '[7]', '2[7]|'],
  ])('turns %s and the fragment %s into %s', (initial, fragment, expected) => {
    expect(markCursor(applyAction(parseState(initial), { type: 'insert', fragment }))).toBe(
      expected,
    );
  });

  it('replaces a result', () => {
    const state = applyAction(pressKeys('2 + 3 equals'), { type: 'insert', fragment: '[7]' });

    expect(markCursor(state)).toBe('[7]|');
  });
});

it.each([
  ['1', 1000, 'A calculation can have at most 1000 characters'],
  ['(', 100, 'A calculation can have at most 100 levels of parentheses'],
])('refuses the key %s after %d presses', (key, pressCount, errorMessage) => {
  const fullState = createEditorState(key.repeat(pressCount));

  expect(pressKeys(key, fullState)).toEqual({ ...fullState, errorMessage });
});
