import { NativeModules } from 'react-native';

import { createRange } from '@/lib/createRange';
import { createHistoryEntry } from '@/tests/createHistoryEntry';
import { createMemoryStorage } from '@/tests/createMemoryStorage';
import { delayReads } from '@/tests/delayReads';
import { addWidgets, listNodes } from '@/tests/homeScreen';
import { serializeSlice } from '@/tests/serializeSlice';

import storedItem from './fixtures/widget.v1.json';
import { readPendingEntries } from './pendingEntries';
import { runWidgetTransaction } from './widgetStorage';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: jest.requireActual('@/app.json').expo },
}));

const SMALLEST_SIZE = { width: 200, height: 210 };

function addWidgetWithSettings(settings: object) {
  return addWidgets({
    storage: createMemoryStorage({ 'persist:settings': serializeSlice(settings) }),
  });
}

function addWidgetWithItem(json: string) {
  return addWidgets({ storage: createMemoryStorage({ 'persist:widget': json }) });
}

describe('keys', () => {
  it.each([
    ['', ['', '0']],
    ['2+3×4', ['= 14', '2+3×4']],
    ['2+3×4=', ['2+3×4 =', '14']],
    ['.1+.2=', ['0.1+0.2 =', '0.3']],
    ['2+3==', ['5+3 =', '8']],
    ['2+3=78', ['Last: 5', '78']],
    ['2+3=C', ['', '0']],
    ['12⌫', ['', '1']],
    ['5÷0=', ['Cannot divide by zero', '5÷0']],
  ])('"%s" shows %j', async (keys, expected) => {
    const { pressKeys, getDisplayLines } = await addWidgets();

    await pressKeys(keys);

    expect(getDisplayLines()).toEqual(expected);
  });

  it('applies overlapping tasks in order', async () => {
    const { pressKeys, getDisplayLines } = await addWidgets({
      storage: delayReads(createMemoryStorage(), 5),
    });

    await pressKeys('123');

    expect(getDisplayLines()).toEqual(['', '123']);
  });

  it('runs the next task after one has rejected', async () => {
    const { pressKeys, getDisplayLines } = await addWidgets();
    NativeModules.AndroidWidget.getWidgetInfo.mockRejectedValueOnce(new Error('call failed'));
    await expect(pressKeys('1')).rejects.toThrow('call failed');

    await pressKeys('2');

    expect(getDisplayLines()).toEqual(['', '12']);
  });

  it('redraws every instance', async () => {
    const { pressKeys, getDisplayLines } = await addWidgets({
      sizes: [SMALLEST_SIZE, SMALLEST_SIZE],
    });

    await pressKeys('7');

    expect(getDisplayLines(1)).toEqual(['', '7']);
  });
});

describe('view', () => {
  it('links the display to the root route of the app', async () => {
    const { pressKeys, getButton } = await addWidgets();

    await pressKeys('2+3=');

    expect(getButton('2+3 = 5. Open calculator').props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'allonecalculator:///' },
    });
  });

  it.each([
    [{ width: 276, height: 336 }, [4, 4, 4, 4, 4]],
    [{ width: 380, height: 220 }, [5, 5, 5, 5]],
  ])('lays out the keys at %j in rows of %j', async (size, expected) => {
    const { resizeWidget, views } = await addWidgets();

    await resizeWidget(size);

    const [, ...rows] = views[0].light.children;
    expect(rows.map(({ children }) => children.length)).toEqual(expected);
  });

  it('has the same labeled keys in both layouts', async () => {
    const { listButtons } = await addWidgets({
      sizes: [{ width: 276, height: 336 }, SMALLEST_SIZE],
    });
    const listLabels = (widgetId: number) =>
      listButtons(widgetId)
        .map(({ props }) => props.accessibilityLabel)
        .sort();

    expect(listLabels(1)).toEqual(listLabels(0));
  });

  it.each([
    ['2000000000÷3=', '≈666,666,666.6667'],
    ['100000000000000000000÷3=', '≈3.3333333333E19'],
    ['1111111111+2222222222', '…11+2,222,222,222'],
  ])('fits "%s" into the smallest size as %s', async (keys, expected) => {
    const { pressKeys, getDisplayLines } = await addWidgets({ sizes: [SMALLEST_SIZE] });

    await pressKeys(keys);

    expect(getDisplayLines()[1]).toBe(expected);
  });
});

describe('settings', () => {
  it.each([
    ['system', '#FFF0F4F8', '#FF0B1120'],
    ['light', '#FFF0F4F8', undefined],
    ['dark', '#FF0B1120', undefined],
  ])('follows the %s theme', async (theme, expectedDefault, expectedInNightMode) => {
    const { views } = await addWidgetWithSettings({ theme });

    expect(views[0].light.props.backgroundColor).toBe(expectedDefault);
    expect(views[0].dark?.props.backgroundColor).toBe(expectedInNightMode);
  });

  it('follows the decimals and the number format', async () => {
    const { pressKeys, getDisplayLines } = await addWidgetWithSettings({
      decimals: 2,
      numberFormat: 'comma',
    });

    await pressKeys('5000÷3=');

    expect(getDisplayLines()).toEqual(['5.000÷3 =', '1.666,67']);
  });

  it("uses the device's decimal separator before the app's first start", async () => {
    const { getButton } = await addWidgets({ decimalSeparator: ',' });

    expect(listNodes(getButton('decimal separator')).pop().props.text).toBe(',');
  });
});

describe('storage', () => {
  it('continues from the stored item alone, as after process death', async () => {
    const firstProcess = await addWidgets();
    await firstProcess.pressKeys('1÷3=');
    const secondProcess = await addWidgetWithItem(
      await firstProcess.storage.getItem('persist:widget'),
    );

    await secondProcess.pressKeys('×3-1=');

    expect(secondProcess.getDisplayLines()[1]).toBe('0');
  });

  it('loads the version 1 fixture', async () => {
    const { storage } = await addWidgetWithItem(JSON.stringify(storedItem));

    const snapshot = await runWidgetTransaction(storage, ({ getSnapshot }) => getSnapshot());

    expect(snapshot).toEqual({ state: storedItem, failure: null });
  });

  it('saves no entry for an error', async () => {
    const { pressKeys, storage } = await addWidgets();

    await pressKeys('5÷0=');

    expect(await readPendingEntries(storage)).toEqual([]);
  });

  it('drops the oldest of more than 500 pending entries', async () => {
    const pendingEntries = createRange(500).map((index) => createHistoryEntry({ id: `${index}` }));
    const { pressKeys, storage } = await addWidgetWithItem(serializeSlice({ pendingEntries }));

    await pressKeys('6×7=');

    const actual = await readPendingEntries(storage);
    expect([actual.length, actual[0].id, actual[499].result]).toEqual([500, '1', '42']);
  });

  it('does not overwrite the item after a rejected read', async () => {
    const json = JSON.stringify(storedItem);
    const { pressKeys, getDisplayLines, storage } = await addWidgetWithItem(json);
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('read failed'));

    await pressKeys('7');

    expect(getDisplayLines()[0]).toBe("Couldn't load. Try again");
    expect(await storage.getItem('persist:widget')).toBe(json);
  });

  it('does not overwrite an item of a newer version', async () => {
    const json = serializeSlice({}, 2);
    const { pressKeys, storage } = await addWidgetWithItem(json);

    await pressKeys('7');

    expect(await storage.getItem('persist:widget')).toBe(json);
  });

  it('backs up a corrupt item and starts again', async () => {
    const { pressKeys, getDisplayLines, storage } = await addWidgetWithItem('{"editor');

    await pressKeys('7');

    expect(getDisplayLines()).toEqual(['Damaged data was reset', '7']);
    expect(await storage.getItem('backup:widget')).toBe('{"editor');
  });

  it('shows a rejected write and keeps the expression', async () => {
    const { pressKeys, getDisplayLines, storage } = await addWidgets();
    await pressKeys('2+3');
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

    await pressKeys('=');

    expect(getDisplayLines()).toEqual(["Couldn't save. Try again", '2+3']);
  });
});
