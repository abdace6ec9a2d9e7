import { act, fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { selectionAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import type { Settings } from '@/lib/settings/settings';
import {
  getExpressionField,
  longPressExpression,
  pressKeys,
  tapExpression,
} from '@/tests/calculatorActions';
import { createMemoryStorage } from '@/tests/createMemoryStorage';
import { flushPendingWork, renderApp, restartApp } from '@/tests/renderApp';
import { serializeSlice } from '@/tests/serializeSlice';

import { CalculatorKey } from './CalculatorKey';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));

// Counts the renders of the real component.
jest.mock('./CalculatorKey', () => {
  const actual = jest.requireActual('./CalculatorKey');
  return { ...actual, CalculatorKey: jest.fn(actual.CalculatorKey) };
});

function renderWithSettings(settings: Partial<Settings>) {
  return renderApp({
    storage: createMemoryStorage({ 'persist:settings': serializeSlice(settings) }),
  });
}

function getResultLine() {
  return screen.getByTestId('calculator-result-line');
}

function moveCursorLeft() {
  fireEvent(getExpressionField(), 'accessibilityAction', {
    nativeEvent: { actionName: 'cursor-left' },
  });
}

async function chooseClipboardAction(label: 'Copy' | 'Paste') {
  await longPressExpression();
  pressKeys(label);
  await flushPendingWork();
}

beforeEach(() => jest.clearAllMocks());

it('re-renders the display and no key on a key press', async () => {
  await renderApp();
  expect(CalculatorKey).toHaveBeenCalled();
  jest.mocked(CalculatorKey).mockClear();

  pressKeys('7', 'plus', '1', 'equals');

  expect(getExpressionField()).toHaveTextContent('8');
  expect(CalculatorKey).not.toHaveBeenCalled();
});

it('recalculates the preview when the angle unit changes', async () => {
  await renderApp();
  pressKeys('Scientific', 'cosine', 'pi');

  pressKeys('RAD');

  expect(getResultLine()).toHaveTextContent('−1');
});

it('combines the 2nd and hyp keys', async () => {
  await renderApp();

  pressKeys('Scientific', 'second functions', 'hyperbolic functions', 'inverse hyperbolic sine');

  expect(getExpressionField()).toHaveTextContent('asinh(');
});

it('shows the comma format on the display and the separator key', async () => {
  await renderWithSettings({ numberFormat: 'comma' });

  pressKeys('1', '2', '3', '4', 'decimal separator', '5');

  expect(getExpressionField()).toHaveTextContent('1.234,5');
  expect(screen.getByRole('button', { name: 'decimal separator' })).toHaveTextContent(',');
});

it('shows a result as a simple fraction', async () => {
  await renderApp();

  pressKeys('1', 'divide', '3', 'plus', '1', 'divide', '4', 'equals');

  expect(getResultLine()).toHaveTextContent('7/12');
});

it('shows all 34 digits when the result is tapped', async () => {
  await renderApp();
  pressKeys('2', 'divide', '3', 'equals');

  await tapExpression(50);

  expect(getResultLine()).toHaveTextContent('0.6666666666666666666666666666666667');
});

it('copies a result without grouping', async () => {
  await renderApp();
  pressKeys('1', 'minus', '2', '0', '0', '0', 'equals');

  await chooseClipboardAction('Copy');

  expect(await getStringAsync()).toBe('-1999');
});

it('pastes into an empty display', async () => {
  await renderApp();
  await setStringAsync('3 x 4');

  await chooseClipboardAction('Paste');

  expect(getExpressionField()).toHaveTextContent('3×4');
});

it('reports a clipboard that cannot be read', async () => {
  await renderApp();
  jest.mocked(getStringAsync).mockRejectedValueOnce(new Error('Permission denied'));

  await chooseClipboardAction('Paste');

  expect(screen.getByText("Couldn't read the clipboard")).toBeOnTheScreen();
});

it('subtracts from the memory', async () => {
  await renderApp();

  pressKeys('5', 'memory add', '3', 'memory subtract', 'memory recall');

  expect(getExpressionField()).toHaveTextContent('2');
});

it('removes the memory indicator on MC', async () => {
  await renderApp();
  pressKeys('5', 'memory add');
  const memoryIndicator = screen.getByText('M');

  pressKeys('memory clear');

  expect(memoryIndicator).not.toBeOnTheScreen();
});

it('restores the expression and the cursor after a restart', async () => {
  const { storage } = await renderApp();
  pressKeys('1', '2');
  moveCursorLeft();

  await restartApp({ storage });
  pressKeys('0');

  expect(getExpressionField()).toHaveTextContent('102');
});

it.each([
  [true, 1],
  [false, 0],
])('with haptics set to %p, vibrates %d times on a key press', async (haptics, expected) => {
  await renderWithSettings({ haptics });

  pressKeys('7');

  expect(selectionAsync).toHaveBeenCalledTimes(expected);
});

it('announces a result', async () => {
  await renderApp();

  pressKeys('6', 'multiply', '7', 'equals');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('equals 42');
});
