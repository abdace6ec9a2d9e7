import { act, screen } from '@testing-library/react-native';

import { createMemoryStorage } from './createMemoryStorage';
import { delayReads } from './delayReads';
import { flushPendingWork, renderApp, restartApp } from './renderApp';
import { serializeSlice } from './serializeSlice';
import { selectOption } from './toolScreen';

const route = '/settings';
const rejectAccess = () => Promise.reject(new Error('I/O error'));

function createDarkThemeStorage() {
  return createMemoryStorage({ 'persist:settings': serializeSlice({ theme: 'dark' }) });
}

async function chooseLightTheme() {
  selectOption('Light');
  await flushPendingWork();
}

it('starts with the stored data after a slow read', async () => {
  const storage = delayReads(createDarkThemeStorage(), 20_000);
  await renderApp({ route, storage });

  await act(() => jest.advanceTimersByTimeAsync(20_000));

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

it('starts with a message after a rejected read', async () => {
  await renderApp({ route, storage: { ...createDarkThemeStorage(), getItem: rejectAccess } });

  expect(screen.getByText(/^Couldn't load some saved data/)).toBeOnTheScreen();
});

it('has the stored data again at the launch after a rejected read', async () => {
  const storage = createDarkThemeStorage();
  await renderApp({ route, storage: { ...storage, getItem: rejectAccess } });
  await chooseLightTheme();

  await restartApp({ route, storage });

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

it('starts with a message when the stored JSON is corrupt', async () => {
  await renderApp({ route, storage: createMemoryStorage({ 'persist:settings': '{"theme":' }) });

  expect(screen.getByText('Some saved data was damaged and has been reset.')).toBeOnTheScreen();
});

it('shows a message when a change cannot be written', async () => {
  const { storage } = await renderApp({ route });
  jest.spyOn(storage, 'setItem').mockImplementation(rejectAccess);

  await chooseLightTheme();

  expect(screen.getByText(/^Couldn't save your changes/)).toBeOnTheScreen();
});
