import { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { createStore } from 'zustand';

import { createSocket } from '../api/socket';
import { readCircles } from '../storage/circles';
import { getDatabaseName } from '../storage/database';
import { appClock } from '../sync/clock';
import { openDiary } from '../sync/diary';
import { createQueryInvalidator } from './queryInvalidator';

const TIMERS = {
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: (timer) => clearTimeout(timer),
};

function createQueryClient() {
  // Local queries need no network, and a request must fail and say so instead of pausing.
  const options = { networkMode: 'always', retry: false };
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

/** Opens the user's diary on this phone's database, clock and network, and starts to sync. */
export async function openAppDiary({ adapters, api, token, userId }) {
  const { databases, apiUrl } = adapters;
  const queryClient = createQueryClient();
  const invalidator = createQueryInvalidator(queryClient);
  const statusStore = createStore(() => ({ isOffline: false }));
  const socket = createSocket({ baseUrl: apiUrl, token });

  const diary = await openDiary(await databases.openDatabase(getDatabaseName(userId)), {
    userId,
    api,
    socket,
    clock: appClock,
    timers: TIMERS,
    getRandomFraction: Math.random,
    createId: randomUUID,
    notifyChange: invalidator.notifyChange,
    onOfflineChange: (isOffline) => statusStore.setState({ isOffline }),
    onUnexpectedError: (error) => console.error('Sync failed and will be retried.', error),
  });

  // With the circles in the cache, the first frame has the children and their allergies.
  const circles = await diary.database.read((connection) => readCircles(connection, userId));
  if (circles) queryClient.setQueryData(['circles'], circles);

  const { engine } = diary;
  const subscriptions = [
    AppState.addEventListener('change', (state) => engine.setForeground(state === 'active')),
    addNetworkStateListener(() => engine.retryNow()),
  ];
  // A new connection follows a gap in which a query may have failed or missed a change.
  for (const eventName of ['circles:changed', 'connect']) {
    socket.on(eventName, () => queryClient.invalidateQueries({ queryKey: ['server'] }));
  }
  engine.start();

  async function close() {
    subscriptions.forEach((subscription) => subscription.remove());
    queryClient.clear();
    await diary.close().finally(invalidator.stop);
  }

  return { ...diary, queryClient, socket, statusStore, close };
}
