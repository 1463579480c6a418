import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ThemeProvider } from 'styled-components/native';

import { ToastProvider } from './components/layout/ToastProvider.js';
import { SheetProvider } from './components/sheets/SheetProvider.js';
import { ErrorBoundary } from './components/states/ErrorBoundary.js';
import { DeviceContext } from './hooks/useDevice.js';
import { RuntimeContext } from './hooks/useRuntime.js';
import { RootNavigator } from './navigation/RootNavigator.js';
import { createRuntime } from './sync/createRuntime.js';
import { FONT_ASSETS } from './theme/fonts.js';
import { DARK_THEME, LIGHT_THEME } from './theme/themes.js';

function DataProviders({ device, apiUrl, children }) {
  const [runtime] = useState(() => createRuntime({ device, apiUrl }));

  useEffect(() => {
    runtime.start();
    return () => {
      runtime.stop();
    };
  }, [runtime]);

  return (
    <DeviceContext value={device}>
      <RuntimeContext value={runtime}>
        <StoreProvider store={runtime.store}>{children}</StoreProvider>
      </RuntimeContext>
    </DeviceContext>
  );
}

function InterfaceProviders({ children }) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.header }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider theme={theme}>
            <StatusBar style="light" />
            <ToastProvider>{children}</ToastProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** `device` holds one adapter per native capability, and `apiUrl` is the server's address. */
export function App({ device, apiUrl }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  return (
    <DataProviders device={device} apiUrl={apiUrl}>
      <InterfaceProviders>
        <ErrorBoundary onError={device.splash.hide}>
          <SheetProvider>{(areFontsLoaded || fontError) && <RootNavigator />}</SheetProvider>
        </ErrorBoundary>
      </InterfaceProviders>
    </DataProviders>
  );
}
