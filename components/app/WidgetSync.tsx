import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Persistor } from 'redux-persist';

import { useServices } from '@/context/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { importWidgetEntries } from '@/store/importWidgetEntries';
import { selectSettings } from '@/store/settingsSlice';
import { redrawWidgets } from '@/widget/drawWidgets';

/** Imports the widget's calculations into History, and redraws the widget when a setting changes. */
export function WidgetSync({ persistor }: { persistor: Persistor }) {
  const { storage } = useServices();
  const dispatch = useAppDispatch();
  const { theme, decimals, numberFormat } = useAppSelector(selectSettings);

  useEffect(() => {
    const importEntries = () => importWidgetEntries({ storage, dispatch, persistor });
    void importEntries();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void importEntries();
    });
    return () => subscription.remove();
  }, [storage, dispatch, persistor]);

  useEffect(() => {
    void redrawWidgets(storage, { theme, decimals, numberFormat });
  }, [storage, theme, decimals, numberFormat]);

  return null;
}
