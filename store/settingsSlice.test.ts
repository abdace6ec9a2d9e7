import { createMemoryStorage } from '@/tests/createMemoryStorage';
import { loadStore } from '@/tests/loadStore';
import { serializeSlice } from '@/tests/serializeSlice';

import {
  selectDisplayOptions,
  selectNumberFormat,
  selectSettings,
  updateSettings,
} from './settingsSlice';

function createSettingsStorage(settings: object) {
  return createMemoryStorage({ 'persist:settings': serializeSlice(settings) });
}

it('starts with the default settings', async () => {
  const { store } = await loadStore();

  expect(selectSettings(store.getState())).toMatchObject({
    theme: 'system',
    decimals: 10,
    defaultAngle: 'deg',
    haptics: true,
  });
});

it('takes the default number format from the device', async () => {
  const { store } = await loadStore({ deviceNumberFormat: 'comma' });

  expect(selectNumberFormat(store.getState())).toBe('comma');
});

it("prefers a stored number format to the device's", async () => {
  const storage = createSettingsStorage({ numberFormat: 'dot' });

  const { store } = await loadStore({ storage, deviceNumberFormat: 'comma' });

  expect(selectNumberFormat(store.getState())).toBe('dot');
});

it.each([
  ['theme', 'sepia', 'system'],
  ['decimals', 13, 10],
  ['decimals', -1, 10],
  ['decimals', 2.5, 10],
  ['defaultAngle', 'grad', 'deg'],
  ['haptics', 'no', true],
  ['numberFormat', null, 'comma'],
])('resets only %s when its stored value is %p', async (name, storedValue, expected) => {
  const validSettings = {
    theme: 'dark',
    decimals: 2,
    defaultAngle: 'rad',
    haptics: false,
    numberFormat: 'dot',
  };
  const storage = createSettingsStorage({ ...validSettings, [name]: storedValue });

  const { store } = await loadStore({ storage, deviceNumberFormat: 'comma' });

  expect(selectSettings(store.getState())).toMatchObject({ ...validSettings, [name]: expected });
});

it('keeps the other settings when one is updated', async () => {
  const { store } = await loadStore({ deviceNumberFormat: 'comma' });

  store.dispatch(updateSettings({ decimals: 2 }));

  expect(selectDisplayOptions(store.getState())).toEqual({ decimals: 2, numberFormat: 'comma' });
});

it('returns the same display options object after an unrelated setting changes', async () => {
  const { store } = await loadStore();
  const expected = selectDisplayOptions(store.getState());

  store.dispatch(updateSettings({ theme: 'dark' }));

  expect(selectDisplayOptions(store.getState())).toBe(expected);
});
