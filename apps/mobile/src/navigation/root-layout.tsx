import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { COLLECTIONS } from '../collections.ts';
import { AccountProvider } from '../features/account/index.ts';
import { StoreProvider } from '../store/index.ts';
import { SheetProvider, ToastProvider, useAppFonts } from '../ui/index.ts';
import { RootStack } from './root-stack.tsx';

export function RootLayout(): ReactElement | null {
  const areFontsReady = useAppFonts();
  useEffect(() => {
    if (areFontsReady) hideSplashScreen();
  }, [areFontsReady]);

  if (!areFontsReady) return null;
  return (
    <GestureHandlerRootView>
      <StoreProvider collections={COLLECTIONS}>
        <ToastProvider>
          <AccountProvider collections={COLLECTIONS}>
            <SheetProvider>
              <StatusBar style="auto" />
              <RootStack />
            </SheetProvider>
          </AccountProvider>
        </ToastProvider>
      </StoreProvider>
    </GestureHandlerRootView>
  );
}
