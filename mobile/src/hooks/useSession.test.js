import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createTestAdapters } from '../../test/adapters';
import { buildDiaper } from '../../test/diaryRecords';
import { setUpDiary } from '../../test/renderDiary';
import { createOfflineError, createRefusal, ROSA } from '../../test/stubServer';
import { getDatabaseName } from '../storage/database';
import { waitForDatabaseRelease } from '../storage/databaseLock';
import { useEntryActions } from './useEntryActions';
import { useChildSync } from './useRecords';
import { useSession } from './useSession';
import { useSyncStatus, useUnsentWrites } from './useSyncStatus';

const getSession = useSession.getState;

beforeEach(() => AsyncStorage.clear());

describe('restoring', () => {
  test('a stored session is restored without the network', async () => {
    const adapters = createTestAdapters();
    await getSession().restoreSession(adapters);
    await getSession().signIn({ token: 'token', user: ROSA });

    await getSession().restoreSession(adapters);

    expect(getSession()).toMatchObject({ status: 'signedIn', userId: 'rosa', token: 'token' });
  });

  test('a token left over from an earlier install is deleted', async () => {
    const adapters = createTestAdapters();
    await adapters.tokenStore.setToken('leftover');

    await getSession().restoreSession(adapters);

    expect(getSession().status).toBe('signedOut');
    expect(await adapters.tokenStore.getToken()).toBeNull();
  });

  test('a late refusal of an earlier token does not end the session', async () => {
    await getSession().restoreSession(createTestAdapters());
    await getSession().signIn({ token: 'current', user: ROSA });

    await getSession().expireSession('earlier');

    expect(getSession().status).toBe('signedIn');
  });
});

describe('ending', () => {
  async function renderSyncedDiary() {
    const setup = await setUpDiary({ records: { entries: [buildDiaper(Date.now())] } });
    const { result } = renderHook(
      () => ({
        ...useEntryActions(),
        ...useSyncStatus(),
        ...useUnsentWrites(),
        hasHistory: useChildSync('mila').data?.hasHistory,
      }),
      setup,
    );
    await waitFor(() => expect(result.current?.hasHistory).toBe(true));
    return { ...setup, result };
  }

  async function renderDiaryWithUnsentEntry() {
    const setup = await renderSyncedDiary();
    setup.server.isReachable = false;
    const draft = { childId: 'mila', type: 'note', data: { text: 'Unsent' } };
    await act(() => setup.result.current.createEntries([draft]));
    await waitFor(() => expect(setup.result.current.isOffline).toBe(true));
    return setup;
  }

  async function endSession(runAction) {
    await act(runAction);
    await act(waitForDatabaseRelease);
  }

  const signOut = () => endSession(() => getSession().signOut());

  async function countRows({ databases }, table) {
    const connection = await databases.openDatabase(getDatabaseName('rosa'));
    return (await connection.getAllAsync(`SELECT 1 FROM ${table}`)).length;
  }

  test('signing out ends the session on the server and deletes the token', async () => {
    const { adapters, server } = await renderSyncedDiary();

    await signOut();

    await waitFor(() => expect(server.requests.at(-1).url).toBe('/auth/sign-out'));
    expect(await adapters.tokenStore.getToken()).toBeNull();
  });

  test('signing out deletes a database that has nothing unsent', async () => {
    const { adapters } = await renderSyncedDiary();

    await signOut();

    expect(await countRows(adapters, 'sqlite_schema')).toBe(0);
  });

  test("signing out removes the server's rows and keeps unsent entries", async () => {
    const { adapters } = await renderDiaryWithUnsentEntry();

    await signOut();

    expect(await countRows(adapters, 'server_records')).toBe(0);
    expect(await countRows(adapters, 'pending_writes')).toBe(1);
  });

  test('deleting the account deletes unsent entries too', async () => {
    const { adapters } = await renderDiaryWithUnsentEntry();

    await endSession(() => getSession().endDeletedSession());

    expect(await countRows(adapters, 'sqlite_schema')).toBe(0);
  });

  async function expireSession({ server, result }, details = { syncEpoch: 'first' }) {
    server.isReachable = true;
    server.intercept = () => Promise.reject(createRefusal(401, 'unauthenticated', details));
    await endSession(() => result.current.syncNow());
    Object.assign(server, { intercept: () => undefined, requests: [] });
  }

  test('a session ended from another device leaves only the unsent entries', async () => {
    const setup = await renderDiaryWithUnsentEntry();

    await expireSession(setup);

    expect(await countRows(setup.adapters, 'server_records')).toBe(0);
    expect(await countRows(setup.adapters, 'state_values')).toBe(0);
    expect(await countRows(setup.adapters, 'pending_writes')).toBe(1);
  });

  test('an account deleted on another device leaves nothing', async () => {
    const setup = await renderDiaryWithUnsentEntry();

    await expireSession(setup, { syncEpoch: 'first', isAccountDeleted: true });

    expect(await countRows(setup.adapters, 'sqlite_schema')).toBe(0);
  });

  test('a session ended by a restored backup keeps the rows that the server may lack', async () => {
    const setup = await renderSyncedDiary();

    await expireSession(setup, { syncEpoch: 'restored' });

    expect(await countRows(setup.adapters, 'server_records')).toBe(1);
  });

  test('a session that ends during a recovery keeps the rows that the server may lack', async () => {
    const setup = await renderSyncedDiary();
    setup.server.state.syncEpoch = 'restored';
    setup.server.intercept = ({ url }) =>
      url === '/circles' ? undefined : Promise.reject(createOfflineError());
    await act(() => setup.result.current.syncNow());

    await expireSession(setup, { syncEpoch: 'restored' });

    expect(await countRows(setup.adapters, 'server_records')).toBe(1);
  });

  test('a refused token signs the user out as expired', async () => {
    await expireSession(await renderSyncedDiary());

    expect(getSession()).toMatchObject({ status: 'signedOut', isExpired: true });
  });

  test("an expired session's queue is sent at the same user's next sign-in", async () => {
    const setup = await renderDiaryWithUnsentEntry();
    await expireSession(setup);

    await act(() => getSession().signIn({ token: 'new', user: ROSA }));

    const findSentEntry = () => setup.server.requests.find(({ url }) => url === '/entries');
    await waitFor(() => expect(findSentEntry().data.data.text).toBe('Unsent'));
  });

  test("another user on the phone neither sees nor sends the first user's queue", async () => {
    const setup = await renderDiaryWithUnsentEntry();
    await expireSession(setup);

    await act(() => getSession().signIn({ token: 'new', user: { ...ROSA, id: 'dana' } }));

    await waitFor(() => expect(setup.server.requests.at(-1).url).toBe('/children/mila/entries'));
    expect(setup.result.current.writes).toEqual([]);
    expect(setup.server.requests.filter(({ method }) => method === 'post')).toEqual([]);
  });
});
