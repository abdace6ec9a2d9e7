import { createURL } from 'expo-linking';
import { requestWidgetUpdate, type WidgetInfo } from 'react-native-android-widget';

import type { ColorScheme } from '@/constants/theme';
import type { Settings } from '@/lib/settings/settings';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';

import { CalculatorWidget } from './CalculatorWidget';
import { WIDGET_NAME } from './widgetName';
import { runWidgetTransaction, type WidgetSnapshot } from './widgetStorage';

type ViewSettings = Pick<Settings, 'theme' | 'decimals' | 'numberFormat'>;

/** Draws every instance on the home screen, because they all show the same state. */
export function drawWidgets(
  snapshot: WidgetSnapshot,
  { theme, decimals, numberFormat }: ViewSettings,
): Promise<void> {
  const renderView = (size: WidgetInfo, colorScheme: ColorScheme) => (
    <CalculatorWidget
      snapshot={snapshot}
      size={size}
      colorScheme={colorScheme}
      displayOptions={{ decimals, numberFormat }}
      calculatorUrl={createURL('/')}
    />
  );

  return requestWidgetUpdate({
    widgetName: WIDGET_NAME,
    renderWidget: (size) =>
      theme === 'system'
        ? { light: renderView(size, 'light'), dark: renderView(size, 'dark') }
        : renderView(size, theme),
  });
}

/** Draws the stored state with new settings. */
export function redrawWidgets(storage: KeyValueStorage, settings: ViewSettings): Promise<void> {
  return runWidgetTransaction(storage, ({ getSnapshot }) => drawWidgets(getSnapshot(), settings));
}
