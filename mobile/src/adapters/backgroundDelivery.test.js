import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createTestAdapters } from '../../test/adapters';
import { createRefusal, createStubServer, ROSA, serveStub } from '../../test/stubServer';
import { useSession } from '../hooks/useSession';
import { getDatabaseName } from '../storage/database';
import { defineBackgroundDelivery } from './backgroundDelivery';

jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-background-task', () => ({ BackgroundTaskResult: { Success: 1, Failed: 2 } }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const NOTIFICATION = { id: '1', childId: 'mila', title: 'Mila', body: 'A feed was logged.' };

let server;
let listener;
let adapters;

function runTask() {
  defineBackgroundDelivery(adapters);
  const [, task] = defineTask.mock.lastCall;
  return task();
}

beforeEach(async () => {
  server = createStubServer();
  server.intercept = ({ method }) => (method === 'get' ? [NOTIFICATION] : {});
  listener = await serveStub(server);
  adapters = createTestAdapters({ apiUrl: listener.url });
  await adapters.tokenStore.setToken('token');
});

afterEach(() => listener.close());

test('the task shows what the server holds, with no app mounted', async () => {
  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(adapters.notifications.showNotification).toHaveBeenCalledWith(NOTIFICATION);
});

test('signed out, the task makes no request', async () => {
  await adapters.tokenStore.deleteToken();

  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(server.requests).toEqual([]);
});

test('the task reports a failure when the server is unreachable', async () => {
  server.isReachable = false;

  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
});

describe('when the session was ended from another device', () => {
  beforeEach(async () => {
    await useSession.getState().restoreSession(adapters);
    await useSession.getState().signIn({ token: 'token', user: ROSA });
    // The system starts the task in a process that has restored no session.
    useSession.setState(useSession.getInitialState());
    server.intercept = () =>
      Promise.reject(createRefusal(401, 'unauthenticated', { syncEpoch: 'first' }));
  });

  test('the task deletes the token', async () => {
    await runTask();

    expect(await adapters.tokenStore.getToken()).toBeNull();
  });

  test('the task deletes the diary before it finishes', async () => {
    const deleteDatabase = jest.spyOn(adapters.databases, 'deleteDatabase');

    await runTask();

    expect(deleteDatabase).toHaveBeenCalledWith(getDatabaseName(ROSA.id));
  });
});
