import {
  registerWidgetTaskHandler,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';
import * as v from 'valibot';

import { BASIC_KEY_ROWS } from '@/constants/keyDefinitions';
import { createSettingsSchema, type Settings } from '@/lib/settings/settings';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import { readSliceProperties } from '@/lib/storage/sliceStorage';
import { getDeviceNumberFormat } from '@/services/deviceNumberFormat';

import { drawWidgets } from './drawWidgets';
import { applyWidgetKey } from './widgetState';
import { runWidgetTransaction } from './widgetStorage';

async function readSettings(storage: KeyValueStorage): Promise<Settings> {
  const properties = await readSliceProperties(storage, 'settings');
  return v.parse(createSettingsSchema(getDeviceNumberFormat()), properties);
}

/** The `clickAction` of a key is its EditorKey. Any other task, such as a resize, only redraws. */
function handleWidgetTask(
  storage: KeyValueStorage,
  { clickAction }: WidgetTaskHandlerProps,
): Promise<void> {
  const pressedKey = BASIC_KEY_ROWS.flat().find((key) => key === clickAction);

  return runWidgetTransaction(storage, async ({ getSnapshot, saveState }) => {
    const settings = await readSettings(storage);
    if (pressedKey) await saveState(applyWidgetKey(getSnapshot().state, pressedKey, settings));
    await drawWidgets(getSnapshot(), settings);
  });
}

export function registerWidget(storage: KeyValueStorage): void {
  registerWidgetTaskHandler((task) => handleWidgetTask(storage, task));
}
