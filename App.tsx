import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ToastHost from './src/components/Common/ToastHost';
import { paperTheme } from './src/config/libraryThemes';
import { useAppStartup } from './src/hooks/Common/useAppStartup';
import { ServicesContext } from './src/hooks/Common/useServices';
import RootNavigator from './src/navigation/RootNavigator';
import type { Services } from './src/services/services';
import CrashScreen from './src/views/Common/CrashScreen';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
}

export default function App({ services }: AppProps): ReactNode {
  const isStarted = useAppStartup(services);

  function handleError(error: unknown): void {
    SplashScreen.hide();
    services.crashReporter.reportError(error);
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <PaperProvider theme={paperTheme}>
              <ErrorBoundary FallbackComponent={CrashScreen} onError={handleError}>
                {isStarted && <RootNavigator onReady={SplashScreen.hide} />}
              </ErrorBoundary>
            </PaperProvider>
          </ServicesContext>
          <ToastHost />
          <StatusBar style="light" />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
