import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { createApiClient } from '../api/client';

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

/**
 * Who is signed in. `endReason` tells the DiaryProvider what to keep of the last session's data.
 */
export const useSession = create((set, get) => {
  let isDeletingAccount = false;

  async function endSession(endReason) {
    set({ ...SIGNED_OUT, endReason, isExpired: endReason === 'expired' });
    await storeSession(get().adapters.tokenStore, null);
  }

  return {
    ...SIGNED_OUT,
    status: 'loading',
    isExpired: false,
    /** @type {'expired' | 'signedOut' | 'accountDeleted' | null} */
    endReason: null,
    adapters: null,

    async restoreSession(adapters) {
      // A keychain that cannot be read leaves the sign-in screen as the way forward.
      const session = await readStoredSession(adapters.tokenStore).catch(() => null);
      const state = session ? { ...session, status: 'signedIn' } : {};
      set({ ...SIGNED_OUT, ...state, adapters, isExpired: false, endReason: null });
    },

    async signIn({ token, user }) {
      const session = { token, userId: user.id };
      await storeSession(get().adapters.tokenStore, session);
      set({ ...session, status: 'signedIn', signInUser: user, isExpired: false, endReason: null });
    },

    async signOut() {
      const { adapters, token } = get();
      if (token) {
        // Offline, the session stays in the list of devices, but its token is gone from the phone.
        const api = createApiClient({ baseUrl: adapters.apiUrl, token });
        api.post('/auth/sign-out').catch(() => {});
      }
      await endSession('signedOut');
    },

    /**
     * Runs the request that deletes the account, then signs out. A concurrent request can be
     * refused before it returns, and must not end the session as expired, which keeps its data.
     */
    async deleteAccount(sendRequest) {
      isDeletingAccount = true;
      try {
        await sendRequest();
        await endSession('accountDeleted');
      } finally {
        isDeletingAccount = false;
      }
    },

    /** A late refusal of an earlier session's `token` changes nothing. */
    async expireSession(token) {
      if (token === get().token && !isDeletingAccount) await endSession('expired');
    },
  };
});
