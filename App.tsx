import { useCallback } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppRegistry } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { name as appName } from './app.json';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { TapShieldProvider } from './src/components/overlays/TapShieldProvider';
import { ToastProvider } from './src/components/overlays/ToastProvider';
import { QueryContent } from './src/components/QueryContent';
import { ThemeProvider } from './src/components/ThemeProvider';
import { DeviceContext } from './src/data/contexts';
import { openDevice } from './src/data/device';
import { useAsyncValue } from './src/data/useAsyncValue';
import { i18n } from './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { PlatformContext } from './src/platform/PlatformContext';
import type { PlatformServices } from './src/platform/platformServices';

interface Props {
  platformServices: PlatformServices;
}

export default function App({ platformServices }: Props) {
  const device = useAsyncValue(
    useCallback(() => openDevice(platformServices), [platformServices]),
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <PlatformContext value={platformServices}>
            <DeviceContext value={device.data ?? null}>
              <ThemeProvider>
                <TapShieldProvider>
                  <ToastProvider>
                    <ErrorBoundary>
                      <QueryContent query={device}>
                        {() => <RootNavigator />}
                      </QueryContent>
                    </ErrorBoundary>
                  </ToastProvider>
                </TapShieldProvider>
              </ThemeProvider>
            </DeviceContext>
          </PlatformContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Registers the app with the native host. The phone entries call it. */
export function registerApp(platformServices: PlatformServices): void {
  AppRegistry.registerComponent(appName, () => () => (
    <App platformServices={platformServices} />
  ));
}
