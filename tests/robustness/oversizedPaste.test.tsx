import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { TextInput } from 'react-native';

import { dismissMessage, selectMessage } from '@/store/messageSlice';
import { saveToolValues, selectToolValues } from '@/store/toolInputsSlice';
import { longPressExpression, pressKeys } from '@/tests/calculatorActions';
import { flushPendingWork, renderApp } from '@/tests/renderApp';
import { fillFields, pressButton, renderTool } from '@/tests/toolScreen';
import { TOOLS } from '@/tools/registry';

import { renderToolScreen } from './renderToolScreen';
import { listModes } from './screenElements';

const MEGABYTE_TEXT = '1'.repeat(1_000_000);

async function pressPaste(): Promise<void> {
  await setStringAsync(MEGABYTE_TEXT);
  pressButton('Paste');
  await flushPendingWork();
}

describe('1 MB of pasted text', () => {
  it('is refused by the calculator', async () => {
    const { storage } = await renderApp();
    pressKeys('7');
    await longPressExpression();
    const expectedItem = await storage.getItem('persist:calculator');

    await pressPaste();

    expect(screen.getByText(/too long/)).toBeOnTheScreen();
    expect(await storage.getItem('persist:calculator')).toBe(expectedItem);
  });

  it('is refused by the Paste button of a matrix', async () => {
    const { storage } = await renderTool('matrix');
    const expectedItem = await storage.getItem('persist:toolInputs');

    await pressPaste();

    expect(screen.getByText(/^That is too long for a matrix/)).toBeOnTheScreen();
    expect(await storage.getItem('persist:toolInputs')).toBe(expectedItem);
  });

  it('is refused by the catalog search', async () => {
    await renderApp({ route: '/tools' });

    fillFields({ 'Search tools': MEGABYTE_TEXT });

    expect(screen.getByText('That is too long. The limit is 100 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Search tools')).toHaveDisplayValue('');
  });

  it.each(TOOLS)('is refused by every text box of $id', async (tool) => {
    const store = await renderToolScreen(tool);
    const modeIds = listModes().map(({ id }) => id);

    for (const modeId of modeIds.length > 0 ? modeIds : ['default']) {
      act(() => void store.dispatch(saveToolValues({ toolId: tool.id, values: { modeId } })));
      for (const textInput of screen.UNSAFE_queryAllByType(TextInput)) {
        store.dispatch(dismissMessage());
        fireEvent.changeText(textInput, MEGABYTE_TEXT);
        expect(selectMessage(store.getState())?.text).toMatch(/^That is too long/);
      }
      expect(selectToolValues(store.getState(), tool.id)).toEqual({ modeId });
    }
  });
});
