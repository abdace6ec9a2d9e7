import { createMemoryStorage } from '@/tests/createMemoryStorage';
import { loadStore } from '@/tests/loadStore';
import { serializeSlice } from '@/tests/serializeSlice';

import {
  loadHistoryEntry,
  selectAngleUnit,
  selectEditorState,
  setAngleUnit,
} from './calculatorSlice';
import { updateSettings } from './settingsSlice';

async function loadEditorState(storedFields: object) {
  const editor = { evaluatedExpression: null, ...storedFields };
  const storage = createMemoryStorage({ 'persist:calculator': serializeSlice({ editor }) });
  const { store } = await loadStore({ storage });
  return selectEditorState(store.getState());
}

it('restores the expression, mode and angle unit of a history entry', async () => {
  const { store } = await loadStore();

  store.dispatch(loadHistoryEntry({ expression: 'sin(1)', mode: 'scientific', angleUnit: 'rad' }));

  expect(store.getState().calculator).toMatchObject({
    editor: { expression: 'sin(1)', cursor: 6 },
    mode: 'scientific',
    angleUnit: 'rad',
  });
});

it('follows a change of the default angle unit', async () => {
  const { store } = await loadStore();
  store.dispatch(setAngleUnit('deg'));

  store.dispatch(updateSettings({ defaultAngle: 'rad' }));

  expect(selectAngleUnit(store.getState())).toBe('rad');
});

it('keeps its angle unit when another setting changes', async () => {
  const { store } = await loadStore();
  store.dispatch(setAngleUnit('rad'));

  store.dispatch(updateSettings({ decimals: 2 }));

  expect(selectAngleUnit(store.getState())).toBe('rad');
});

it('moves a stored cursor out of a function name', async () => {
  expect(await loadEditorState({ expression: 'sin(30', cursor: 3 })).toMatchObject({ cursor: 4 });
});

it.each([42, '[1E99999999999999999]'])(
  'starts empty when the stored expression is %p',
  async (expression) => {
    expect(await loadEditorState({ expression, cursor: 0 })).toMatchObject({ expression: '' });
  },
);
