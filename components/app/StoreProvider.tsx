import { isRunningInExpoGo } from 'expo';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { useServices } from '@/context/ServicesContext';
import { getDeviceNumberFormat } from '@/services/deviceNumberFormat';
import { createStore } from '@/store/createStore';

import { WidgetSync } from './WidgetSync';

/** Creates the store, and renders its children when the stored data has loaded. */
export function StoreProvider({ children }: { children: ReactNode }) {
  const { storage } = useServices();
  const [{ store, persistor }] = useState(() =>
    createStore({ storage, deviceNumberFormat: getDeviceNumberFormat() }),
  );
  const hasWidget = Platform.OS === 'android' && !isRunningInExpoGo();

  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>
        {children}
        {hasWidget && <WidgetSync persistor={persistor} />}
      </PersistGate>
    </Provider>
  );
}
