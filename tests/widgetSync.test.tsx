// Imported first, because expo-router's testing library mocks expo-linking when it loads.
import 'expo-router/testing-library';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import { AppState, NativeModules } from 'react-native';

import { addWidgets } from './homeScreen';
import { flushPendingWork, renderApp } from './renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(isRunningInExpoGo).mockReturnValue(false);
});

async function returnToForeground() {
  await act(async () => {
    for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (eventName === 'change') listener('active');
    }
  });
  await flushPendingWork();
}

async function readStoredHistory(storage) {
  return JSON.parse(await storage.getItem('persist:history')).entries;
}

it("imports the widget's calculation when the app starts", async () => {
  const { pressKeys, storage } = await addWidgets();
  await pressKeys('6×7=');

  await renderApp({ storage });

  expect(await readStoredHistory(storage)).toMatchObject([
    { expression: '6×7', result: '42', mode: 'basic', source: 'widget' },
  ]);
});

it("shows the widget's calculation when the app returns to the foreground", async () => {
  const { pressKeys, storage } = await addWidgets();
  await renderApp({ storage, route: '/history' });
  await pressKeys('6×7=');

  await returnToForeground();

  expect(screen.getByText('6×7')).toBeOnTheScreen();
});

it('keeps a calculation that is completed during the merge', async () => {
  const { pressKeys, storage } = await addWidgets();
  await pressKeys('1+1=2+2');
  const beforeHistoryWrite = jest.fn().mockImplementationOnce(() => pressKeys('='));
  async function setItem(key: string, value: string) {
    if (key === 'persist:history' && value.includes('1+1')) await beforeHistoryWrite();
    await storage.setItem(key, value);
  }
  await renderApp({ storage: { ...storage, setItem } });

  await returnToForeground();

  expect(await readStoredHistory(storage)).toMatchObject([{ result: '4' }, { result: '2' }]);
});

it('redraws the widget when the theme changes', async () => {
  const { views, storage } = await addWidgets();
  await renderApp({ storage, route: '/settings' });

  fireEvent.press(screen.getByLabelText('Dark'));
  await flushPendingWork();

  expect(views[0].light.props.backgroundColor).toBe('#FF0B1120');
});

it.each([
  ['Fewer decimal places', '0.666666667'],
  ['1.234,56', '0,6666666667'],
])('redraws the result when %s is pressed in Settings', async (label, expected) => {
  const { pressKeys, getDisplayLines, storage } = await addWidgets();
  await pressKeys('2÷3=');
  await renderApp({ storage, route: '/settings' });

  fireEvent.press(screen.getByLabelText(label));
  await flushPendingWork();

  expect(getDisplayLines()[1]).toBe(expected);
});

it.each(['/settings', '/tools/bmi'])(
  'opens the Calculator tab from %s when the display is tapped',
  async (route) => {
    const addUrlListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
    const { getButton, storage } = await addWidgets();
    const { getPathname } = await renderApp({ storage, route });
    const url = getButton('0. Open calculator').props.clickActionData.uri;

    await act(async () => addUrlListener.mock.calls.forEach(([, listener]) => listener({ url })));
    await flushPendingWork();

    expect(getPathname()).toBe('/');
  },
);

it('makes no native widget call in Expo Go', async () => {
  jest.mocked(isRunningInExpoGo).mockReturnValue(true);

  await renderApp();

  expect(NativeModules.AndroidWidget.getWidgetInfo).not.toHaveBeenCalled();
});
