import { getLocales } from 'expo-localization';
import { useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { useServices } from '@/context/ServicesContext';
import { createStore } from '@/store/createStore';

/** Creates the store, and renders its children when the stored data has loaded. */
export function StoreProvider({ children }: { children: ReactNode }) {
  const { storage } = useServices();
  const [{ store, persistor }] = useState(() =>
    createStore({
      storage,
      deviceNumberFormat: getLocales()[0].decimalSeparator === ',' ? 'comma' : 'dot',
    }),
  );
  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>{children}</PersistGate>
    </Provider>
  );
}
