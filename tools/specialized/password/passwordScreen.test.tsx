import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Provider } from 'react-redux';

import { flushPendingWork, restartApp } from '@/tests/renderApp';
import {
  copyToClipboard,
  fillFields,
  getFieldError,
  getResultText,
  pressButton,
  renderTool,
  toggleSwitch,
} from '@/tests/toolScreen';

const TOOL_ID = 'password-generator';

function getPassword() {
  return getResultText('Password');
}

function fireSliderEvent(eventName: string, value: number) {
  fireEvent(screen.getByLabelText('Length slider'), eventName, value);
}

it('opens with 16 characters from all four sets', async () => {
  await renderTool(TOOL_ID);
  expect(getPassword()).toMatch(/^(?=.*[A-Z])(?=.*[a-z])(?=.*\d)(?=.*[^A-Za-z\d]).{16}$/);
});

it('shows the strength in bits', async () => {
  await renderTool(TOOL_ID);
  expect(screen.getByText('Very strong, 103.6 bits')).toBeOnTheScreen();
});

it('copies the password that is shown', async () => {
  await renderTool(TOOL_ID);
  const copiedText = await copyToClipboard();
  expect(screen.getByTestId('primary-result')).toHaveTextContent(copiedText);
});

it('replaces the password on Regenerate', async () => {
  await renderTool(TOOL_ID);
  const previousPassword = getPassword();
  pressButton('Regenerate');
  expect(getPassword()).not.toBe(previousPassword);
});

it.each([4, 128])('accepts the typed length %i', async (length) => {
  await renderTool(TOOL_ID);
  fillFields({ Length: String(length) });
  expect(getPassword()).toHaveLength(length);
});

it.each(['3', '129'])('rejects the typed length %s', async (text) => {
  await renderTool(TOOL_ID);
  fillFields({ Length: text });
  expect(getFieldError('passwordLength')).toBe('Enter a value between 4 and 128');
});

it('previews the length during a drag without changing the password', async () => {
  await renderTool(TOOL_ID);
  fireSliderEvent('slidingStart', 16);
  fireSliderEvent('valueChange', 40);
  expect(screen.getByLabelText('Length')).toHaveDisplayValue('40');
  expect(getPassword()).toHaveLength(16);
});

it.each([
  ['the end of a drag', 'slidingComplete'],
  ['a screen reader adjustment', 'valueChange'],
])('applies the slider length on %s', async (_, eventName) => {
  await renderTool(TOOL_ID);
  fireSliderEvent(eventName, 40);
  expect(getPassword()).toHaveLength(40);
});

it('excludes look-alike characters on request', async () => {
  await renderTool(TOOL_ID);
  fillFields({ Length: '128' });
  ['Uppercase', 'Lowercase', 'Symbols', 'No look-alikes'].forEach(toggleSwitch);
  expect(getPassword()).toMatch(/^[2-9]{128}$/);
});

it('shows a message and no password when no set is selected', async () => {
  await renderTool(TOOL_ID);
  ['Uppercase', 'Lowercase', 'Digits', 'Symbols'].forEach(toggleSwitch);
  expect(screen.getByText('Choose at least one character set')).toBeOnTheScreen();
  expect(screen.queryByTestId('primary-result')).toBeNull();
});

it('announces the strength instead of the password', async () => {
  await renderTool(TOOL_ID);
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  fillFields({ Length: '4' });
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(announce.mock.calls).toEqual([['Weak, 22.1 bits']]);
});

it('restores the options after a restart', async () => {
  const { storage } = await renderTool(TOOL_ID);
  fillFields({ Length: '40' });
  toggleSwitch('Symbols');
  await restartApp({ route: `/tools/${TOOL_ID}`, storage });
  await flushPendingWork();
  expect(getPassword()).toMatch(/^[A-Za-z\d]{40}$/);
});

it('keeps a generated and copied password out of the store and AsyncStorage', async () => {
  await renderTool(TOOL_ID, { storage: AsyncStorage });
  fillFields({ Length: '20' });
  pressButton('Regenerate');
  const password = await copyToClipboard();

  const storeState = screen.UNSAFE_getByType(Provider).props.store.getState();
  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(password).toHaveLength(20);
  // JSON escapes no password character, and the saved option proves that each dump is current.
  for (const dump of [JSON.stringify(storeState), JSON.stringify(storedItems)]) {
    expect(dump).toContain('passwordLength');
    expect(dump).not.toContain(password);
  }
});
