import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { configureApiClient } from '@/api/client';
import { persistOptions, queryClient } from '@/api/queryClient';
import { AppRoot } from '@/navigation/AppRoot';
import { CrashScreen } from '@/screens/CrashScreen';
import { registerServices, type Services } from '@/services/registry';
import { storeSession, useSessionStore } from '@/stores/session';
import { ThemeProvider } from '@/styles/ThemeProvider';

function subscribeToForeground(listener: (isForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

/** Returns the root component. Its children render above the screens, inside every provider. */
export function createApp(services: Services): ComponentType<PropsWithChildren> {
  registerServices(services);
  configureApiClient({
    baseUrl: services.apiBaseUrl,
    getToken: () => useSessionStore.getState().session?.token,
    onTokenRejected: () => void storeSession(null),
  });
  onlineManager.setEventListener(services.connectivity.subscribe);
  focusManager.setEventListener(subscribeToForeground);
  void preventAutoHideAsync();

  return function App({ children }) {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
                  <AppRoot>{children}</AppRoot>
                </PersistQueryClientProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
