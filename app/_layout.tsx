import { Stack } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppThemeProvider } from '@/components/app/AppThemeProvider';
import { SplashGate } from '@/components/app/SplashGate';
import { StoreProvider } from '@/components/app/StoreProvider';
import { MessageBar } from '@/components/MessageBar';

export default function RootLayout() {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StoreProvider>
          <AppThemeProvider>
            <SplashGate>
              <Stack screenOptions={{ headerShown: false }} />
              <MessageBar />
            </SplashGate>
          </AppThemeProvider>
        </StoreProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
