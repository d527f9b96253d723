import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { createApiClient } from '../api/client';
import { clearUserData } from '../storage/clearUserData';

const USER_ID_KEY = 'bassinote.userId';

const SIGNED_OUT = { status: 'signedOut', userId: null, token: null, signInUser: null };

async function readStoredSession(tokenStore) {
  const [token, userId] = await Promise.all([
    tokenStore.getToken(),
    AsyncStorage.getItem(USER_ID_KEY),
  ]);
  if (token && userId) return { token, userId };
  // The iOS keychain outlives a reinstall and AsyncStorage does not: this token is a leftover.
  if (token) await tokenStore.deleteToken();
  return null;
}

/** The user id goes first and comes last, so a crash never pairs it with another user's token. */
async function storeSession(tokenStore, session) {
  await AsyncStorage.removeItem(USER_ID_KEY);
  if (!session) return tokenStore.deleteToken();
  await tokenStore.setToken(session.token);
  await AsyncStorage.setItem(USER_ID_KEY, session.userId);
}

/** Who is signed in. `isExpired` means that the server, not the user, ended the last session. */
export const useSession = create((set, get) => {
  /** @param {import('../storage/clearUserData').SessionEnd} sessionEnd */
  async function endSession(sessionEnd) {
    const { adapters, userId } = get();
    if (!userId) return;
    set({ ...SIGNED_OUT, isExpired: sessionEnd.reason === 'expired' });
    // Not awaited: the database is free only once the DiaryProvider has unmounted.
    Promise.all([
      clearUserData(adapters.databases, userId, sessionEnd),
      adapters.notifications.dismissNotifications([]),
      adapters.notifications.stopDelivery(),
    ]).catch((error) => console.error("The ended session's data was not cleared.", error));
    await storeSession(adapters.tokenStore, null);
  }

  return {
    ...SIGNED_OUT,
    status: 'loading',
    isExpired: false,
    adapters: null,

    async restoreSession(adapters) {
      // A keychain that cannot be read leaves the sign-in screen as the way forward.
      const session = await readStoredSession(adapters.tokenStore).catch(() => null);
      const state = session ? { ...session, status: 'signedIn' } : {};
      set({ ...SIGNED_OUT, ...state, adapters, isExpired: false });
    },

    async signIn({ token, user }) {
      const session = { token, userId: user.id };
      await storeSession(get().adapters.tokenStore, session);
      set({ ...session, status: 'signedIn', signInUser: user, isExpired: false });
    },

    async signOut() {
      const { adapters, token } = get();
      if (token) {
        // Offline, the session stays in the list of devices, but its token is gone from the phone.
        const api = createApiClient({ baseUrl: adapters.apiUrl, token });
        api.post('/auth/sign-out').catch(() => {});
      }
      await endSession({ reason: 'signedOut' });
    },

    endDeletedSession: () => endSession({ reason: 'accountDeleted' }),

    /**
     * Handles the server's refusal of `token`. A late one for an earlier session changes nothing.
     *
     * @param {{syncEpoch?: string, isAccountDeleted?: boolean}} [details] Those of the 401 reply.
     */
    async expireSession(token, { syncEpoch, isAccountDeleted } = {}) {
      if (token !== get().token) return;
      await endSession({ reason: isAccountDeleted ? 'accountDeleted' : 'expired', syncEpoch });
    },
  };
});
