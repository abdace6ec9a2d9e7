import { loadStore } from '@/tests/loadStore';

import { selectEditorState, setAngleUnit, setCalculatorMode } from './calculatorSlice';
import { accumulateMemory, editExpression, pasteText, recallMemory } from './calculatorThunks';
import type { AppStore } from './createStore';
import { selectHistoryEntries } from './historySlice';
import { selectMemoryValue, setMemoryValue } from './memorySlice';
import { selectMessage } from './messageSlice';
import { updateSettings } from './settingsSlice';

let store: AppStore;

beforeEach(async () => {
  ({ store } = await loadStore());
});

function enterExpression(fragment: string): void {
  store.dispatch(editExpression({ type: 'insert', fragment }));
}

function pressEquals(): void {
  store.dispatch(editExpression({ type: 'press-key', key: 'equals' }));
}

function getEditorState() {
  return selectEditorState(store.getState());
}

it('saves a calculation with the mode and the angle unit', () => {
  store.dispatch(setCalculatorMode('scientific'));
  store.dispatch(setAngleUnit('rad'));
  enterExpression('cos(π');

  pressEquals();

  expect(selectHistoryEntries(store.getState())).toMatchObject([
    { expression: 'cos(π)', result: '-1', mode: 'scientific', angleUnit: 'rad', source: 'app' },
  ]);
});

describe('pasteText', () => {
  it('reads numbers in the number format of the settings', () => {
    store.dispatch(updateSettings({ numberFormat: 'comma' }));

    store.dispatch(pasteText('1,234 * 2'));

    expect(getEditorState().expression).toBe('1.234×2');
  });

  it('names the words that it omits', () => {
    store.dispatch(pasteText('3 million'));

    expect(selectMessage(store.getState())?.text).toBe('Left out: million');
  });

  it('shows a message and changes nothing when the text has no calculation', () => {
    enterExpression('2+');

    store.dispatch(pasteText('cot(30)'));

    expect(getEditorState().expression).toBe('2+');
    expect(selectMessage(store.getState())?.text).toContain('cot');
  });
});

describe('accumulateMemory', () => {
  it.each([
    ['+', '16'],
    ['-', '4'],
  ] as const)('applies %s to the memory and the current value', (operator, expected) => {
    store.dispatch(setMemoryValue('10'));
    enterExpression('2×3');

    store.dispatch(accumulateMemory(operator));

    expect(selectMemoryValue(store.getState())).toBe(expected);
  });

  it('does not repeat the last operation of a result', () => {
    enterExpression('2+3');
    pressEquals();

    store.dispatch(accumulateMemory('+'));
    store.dispatch(accumulateMemory('+'));

    expect(selectMemoryValue(store.getState())).toBe('10');
  });

  it.each([
    ['', null],
    ['5÷0', 'Cannot divide by zero'],
    ['9E307', 'Overflow'],
  ])('keeps the memory for the expression %p and reports %p', (expression, errorMessage) => {
    store.dispatch(setMemoryValue('9e+307'));
    enterExpression(expression);

    store.dispatch(accumulateMemory('+'));

    expect(selectMemoryValue(store.getState())).toBe('9e+307');
    expect(getEditorState().errorMessage).toBe(errorMessage);
  });
});

describe('recallMemory', () => {
  it('multiplies a preceding number by the value', () => {
    store.dispatch(setMemoryValue('-7'));
    enterExpression('2');

    store.dispatch(recallMemory());
    pressEquals();

    expect(getEditorState().expression).toBe('[-14]');
  });

  it('keeps the guard digits', () => {
    enterExpression('1÷3');
    store.dispatch(accumulateMemory('+'));

    store.dispatch(recallMemory());
    enterExpression('×3-1');
    pressEquals();

    expect(getEditorState().expression).toBe('[0]');
  });
});
