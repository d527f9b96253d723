import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AdaptersProvider } from './adapters/AdaptersContext';
import { ConfirmationHost } from './components/Confirmation';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/Toast';
import { useAppliedLanguage } from './hooks/useAppliedLanguage';
import { useArePreferencesLoaded, usePreferences } from './hooks/usePreferences';
import { useSession } from './hooks/useSession';
import { useInviteLinkListener } from './navigation/inviteLink';
import { SessionGate } from './navigation/SessionGate';
import { ThemeProvider, useTheme } from './theme';
import { fontAssets } from './theme/fontAssets';

SplashScreen.preventAutoHideAsync();

function ThemedStatusBar() {
  return <StatusBar style={useTheme().isDark ? 'light' : 'dark'} />;
}

/** Loads what the first screen needs, behind the splash screen. */
function useIsReady(adapters) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const arePreferencesLoaded = useArePreferencesLoaded();
  const isSessionLoaded = useSession((state) => state.status !== 'loading');
  const isReady = (areFontsLoaded || !!fontError) && arePreferencesLoaded && isSessionLoaded;

  useEffect(() => {
    useSession.getState().restoreSession(adapters);
  }, [adapters]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  return isReady;
}

/** @param {{ adapters: import('./adapters/AdaptersContext').Adapters }} props */
export function App({ adapters }) {
  const appearance = usePreferences((state) => state.appearance);
  useAppliedLanguage();
  useInviteLinkListener();
  if (!useIsReady(adapters)) return null;

  return (
    <AdaptersProvider adapters={adapters}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemeProvider appearance={appearance}>
              <ThemedStatusBar />
              <ErrorBoundary>
                <SessionGate />
              </ErrorBoundary>
              <ToastHost />
              <ConfirmationHost />
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AdaptersProvider>
  );
}
