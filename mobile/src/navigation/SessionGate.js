import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { ErrorState } from '../components/ErrorState';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/Screen';
import { DiaryProvider } from '../hooks/DiaryProvider';
import { useCircles } from '../hooks/useCircles';
import { useSession } from '../hooks/useSession';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { DisplayNameScreen } from '../screens/DisplayName/DisplayNameScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { AccountListeners } from './AccountListeners';
import { DiaryStack } from './DiaryStack';
import { LogSheetHost } from './LogSheetHost';
import { NavigationRoot } from './NavigationRoot';

const signedOutQueryClient = new QueryClient({
  defaultOptions: { mutations: { networkMode: 'always', gcTime: 0 } },
});

function OpeningScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <LoadingState message={t('common.loadingDiary')} />
    </Screen>
  );
}

/** Screens below this point can rely on `useCircles().data`. */
function Diary() {
  const { data } = useCircles();
  const { isOffline, syncNow } = useSyncStatus();

  if (!data && isOffline) {
    return (
      <Screen>
        <ErrorState error={{ code: 'offline' }} onRetry={syncNow} />
      </Screen>
    );
  }
  if (!data) return <OpeningScreen />;
  if (!data.user.displayName) return <DisplayNameScreen />;
  return (
    <NavigationRoot>
      <DiaryStack />
      <LogSheetHost />
      <AccountListeners />
    </NavigationRoot>
  );
}

export function SessionGate() {
  const status = useSession((state) => state.status);
  const userId = useSession((state) => state.userId);

  if (status !== 'signedIn') {
    return (
      <QueryClientProvider client={signedOutQueryClient}>
        <SignInScreen />
      </QueryClientProvider>
    );
  }
  return (
    <DiaryProvider key={userId} fallback={<OpeningScreen />}>
      {/* Inside the provider, so that the queue keeps sending while the recovery screen shows. */}
      <ErrorBoundary>
        <Diary />
      </ErrorBoundary>
    </DiaryProvider>
  );
}
