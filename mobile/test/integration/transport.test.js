// The other files control the network step by step. Here the app's HTTP client, socket and timers
// run freely, as on a phone.

import { randomUUID } from 'node:crypto';

import { createApiClient } from '../../src/api/client';
import { createSocket } from '../../src/api/socket';
import { createClock } from '../../src/sync/clock';
import { openDiary } from '../../src/sync/diary';
import { createTestDatabases } from '../databases';
import { createDiaryReader } from '../diaryReader';
import { setUpControlledServer } from './controlledServer';

const getServer = setUpControlledServer();
const openDiaries = [];

afterEach(() => Promise.all(openDiaries.splice(0).map((diary) => diary.close())));

async function waitUntil(isSatisfied) {
  while (!(await isSatisfied())) await new Promise((resolve) => setTimeout(resolve, 20));
}

async function openPhone(email) {
  const baseUrl = getServer().url;
  const { data } = await createApiClient({ baseUrl }).post('/dev/sessions', { email });
  const clock = createClock(Date.now);
  const onUnauthenticated = jest.fn();
  const api = createApiClient({ baseUrl, token: data.token, clock, onUnauthenticated });
  const socket = createSocket({ baseUrl, token: data.token });
  const diary = await openDiary(await createTestDatabases().openDatabase('diary'), {
    userId: data.user.id,
    api,
    socket,
    clock,
    timers: { setTimeout, clearTimeout },
    getRandomFraction: Math.random,
    createId: randomUUID,
    notifyChange() {},
    onOfflineChange() {},
    onUnexpectedError: (error) => Promise.reject(error),
  });
  openDiaries.push(diary);
  await diary.engine.start();
  await waitUntil(() => socket.connected);
  return { ...diary, ...createDiaryReader(diary), api, socket, onUnauthenticated };
}

async function openTwoPhones() {
  const email = `${randomUUID()}@example.com`;
  const writer = await openPhone(email);
  const { data: circle } = await writer.api.post('/circles', { name: 'Home' });
  const child = { circleId: circle.id, name: 'Mila', birthDate: '2026-01-01' };
  const childId = (await writer.api.post('/children', child)).data.id;
  await writer.engine.syncNow();
  const reader = await openPhone(email);
  // Without polls, whatever reaches the reader has come through its socket.
  reader.engine.setForeground(false);
  return { writer, reader, draft: { childId, type: 'mood', data: { level: 3 } } };
}

test('500 queued entries reach another phone live, once each', async () => {
  const { writer, reader, draft } = await openTwoPhones();

  await writer.entryActions.createEntries(Array(500).fill(draft));
  await waitUntil(async () => (await reader.readEntries(draft.childId)).length >= 500);

  expect(await reader.readEntries(draft.childId)).toHaveLength(500);
});

test('the socket reconnects by itself after the server has been killed', async () => {
  const { writer, reader, draft } = await openTwoPhones();
  await getServer().kill();
  await waitUntil(() => !reader.socket.connected);
  await writer.entryActions.createEntries([draft]);

  await getServer().start();
  await waitUntil(async () => (await reader.readEntries(draft.childId)).length > 0);

  expect(reader.socket.connected).toBe(true);
});

test('an idle app learns that its session was ended elsewhere', async () => {
  const phone = await openPhone(`${randomUUID()}@example.com`);

  await phone.api.post('/auth/sign-out');
  await waitUntil(() => phone.onUnauthenticated.mock.calls.length > 0);

  expect(phone.socket.connected).toBe(false);
});
