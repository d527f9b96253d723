import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAdapters } from '../adapters/AdaptersContext';
import { acquireDatabaseLock } from '../storage/databaseLock';
import { openAppDiary } from './openAppDiary';
import { useApi } from './useApi';
import { DiaryContext } from './useDiary';
import { useSession } from './useSession';

/**
 * Provides the signed-in user's database, query cache and sync engine. Shows `fallback` while the
 * database opens, and throws to the nearest error boundary if it cannot.
 */
export function DiaryProvider({ fallback = null, children }) {
  const adapters = useAdapters();
  const api = useApi();
  const token = useSession((session) => session.token);
  const userId = useSession((session) => session.userId);
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (!token) return undefined;
    let isCurrent = true;
    const locking = acquireDatabaseLock();
    const opening = locking.then(() => openAppDiary({ adapters, api, token, userId }));
    opening.then(
      (diary) => isCurrent && setResult({ api, diary }),
      (error) => isCurrent && setResult({ api, error }),
    );

    return () => {
      isCurrent = false;
      opening
        .then((diary) => diary.close())
        .catch((error) => console.error('The diary did not open or close cleanly.', error))
        .then(() => locking.then((releaseLock) => releaseLock()));
    };
  }, [adapters, api, token, userId]);

  // Each session has its own `api`, so another account's diary is never shown.
  if (result?.api !== api) return fallback;
  if (result.error) throw result.error;

  return (
    <QueryClientProvider client={result.diary.queryClient}>
      <DiaryContext value={result.diary}>{children}</DiaryContext>
    </QueryClientProvider>
  );
}
