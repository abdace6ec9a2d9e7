import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { createSettingsSchema, type Settings } from '@/lib/settings/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  // createStore replaces 'dot' with the device's number format.
  initialState: v.parse(createSettingsSchema('dot'), {}),
  reducers: {
    updateSettings: (settings, action: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...action.payload,
    }),
  },
  selectors: {
    selectSettings: (settings) => settings,
    selectNumberFormat: (settings) => settings.numberFormat,
    selectThemeSetting: (settings) => settings.theme,
    selectDisplayOptions: createSelector(
      [(settings: Settings) => settings.decimals, (settings: Settings) => settings.numberFormat],
      (decimals, numberFormat) => ({ decimals, numberFormat }),
    ),
  },
});

export const { updateSettings } = settingsSlice.actions;
export const { selectSettings, selectNumberFormat, selectThemeSetting, selectDisplayOptions } =
  settingsSlice.selectors;
