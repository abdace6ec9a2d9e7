import { combineReducers } from '@reduxjs/toolkit';

import type { NumberFormat } from '@/lib/number/numberFormat';
import { createSettingsSchema } from '@/lib/settings/settings';
import type { StorageContext } from '@/lib/storage/sliceStorage';

import { calculatorSchema, calculatorSlice } from './calculatorSlice';
import { favoritesSchema, favoritesSlice } from './favoritesSlice';
import { historySchema, historySlice } from './historySlice';
import { memorySchema, memorySlice } from './memorySlice';
import { messageSlice } from './messageSlice';
import { persistSlice } from './persistSlice';
import { ratesSchema, ratesSlice } from './ratesSlice';
import { settingsSlice } from './settingsSlice';
import { toolInputsSchema, toolInputsSlice } from './toolInputsSlice';

export function createRootReducer(context: StorageContext, deviceNumberFormat: NumberFormat) {
  const settingsSchema = createSettingsSchema(deviceNumberFormat);

  return combineReducers({
    calculator: persistSlice(calculatorSlice, { schema: calculatorSchema, version: 1 }, context),
    favorites: persistSlice(favoritesSlice, { schema: favoritesSchema, version: 1 }, context),
    history: persistSlice(historySlice, { schema: historySchema, version: 1 }, context),
    memory: persistSlice(memorySlice, { schema: memorySchema, version: 1 }, context),
    rates: persistSlice(ratesSlice, { schema: ratesSchema, version: 1 }, context),
    settings: persistSlice(settingsSlice, { schema: settingsSchema, version: 1 }, context),
    toolInputs: persistSlice(toolInputsSlice, { schema: toolInputsSchema, version: 1 }, context),
    message: messageSlice.reducer,
  });
}
