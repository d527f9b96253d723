import { onlineManager } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { buildDiaper, buildHomeNote } from '../../test/diaryRecords';
import { setUpDiary } from '../../test/renderDiary';
import { buildChild } from '../../test/stubServer';
import { useEntryActions } from './useEntryActions';
import { useChildSync, useEntry, useLatestEntries, usePinnedNotes, useRecords } from './useRecords';

const ALL_TIME = { start: 0, end: Number.MAX_SAFE_INTEGER };
const MOOD = { childId: 'mila', type: 'mood', data: { level: 3 } };

afterEach(() => onlineManager.setOnline(true));

/** Renders `useData` once the first sync has finished. `result.current.data` is its result. */
async function renderSynced(useData, options) {
  const setup = await setUpDiary(options);
  const { result } = renderHook(
    () => ({
      ...useEntryActions(),
      data: useData(),
      hasHistory: useChildSync('mila').data?.hasHistory,
    }),
    setup,
  );
  await waitFor(() => expect(result.current?.hasHistory).toBe(true));
  return { ...setup, result };
}

test('an entry logged offline appears, although react-query believes it is offline', async () => {
  const { result, server } = await renderSynced(() => useRecords('mila', ALL_TIME).data);
  server.isReachable = false;
  onlineManager.setOnline(false);

  await act(() => result.current.createEntries([MOOD]));

  await waitFor(() =>
    expect(result.current.data.entries).toMatchObject([{ ...MOOD, syncStatus: 'pending' }]),
  );
});

test('unchanged entries keep their identity when a new one arrives above them', async () => {
  const { result } = await renderSynced(() => useRecords('mila', ALL_TIME).data, {
    records: { entries: [buildDiaper(Date.now() - 60_000)] },
  });
  await waitFor(() => expect(result.current.data.entries).toHaveLength(1));
  const [diaper] = result.current.data.entries;

  await act(() => result.current.createEntries([MOOD]));

  await waitFor(() => expect(result.current.data.entries).toHaveLength(2));
  expect(result.current.data.entries[1]).toBe(diaper);
});

test("a write for one child does not read another child's records again", async () => {
  const useTwins = () => ({ mila: useLatestEntries('mila').data, ada: useLatestEntries('ada') });
  const diaper = buildDiaper(Date.now(), { childId: 'ada' });
  const { result } = await renderSynced(useTwins, {
    circles: { children: [buildChild(), buildChild({ id: 'ada' })] },
    records: { entries: [diaper] },
  });
  await waitFor(() => expect(result.current.data.ada.data.lastDiaper).not.toBeNull());
  const { dataUpdatedAt } = result.current.data.ada;

  await act(() => result.current.createEntries([MOOD]));

  await waitFor(() => expect(result.current.data.mila.lastMood.syncStatus).toBe('synced'));
  expect(result.current.data.ada.dataUpdatedAt).toBe(dataUpdatedAt);
});

test('useEntry gives null once the entry is deleted', async () => {
  const diaper = buildDiaper(Date.now());
  const { result } = await renderSynced(() => useEntry(diaper.clientId).data, {
    records: { entries: [diaper] },
  });
  await waitFor(() => expect(result.current.data.type).toBe('diaper'));

  await act(() => result.current.deleteEntries([diaper]));

  await waitFor(() => expect(result.current.data).toBeNull());
});

describe('usePinnedNotes', () => {
  const buildHandoff = (clientId, overrides) => ({
    clientId,
    childId: 'mila',
    fromUserId: 'dana',
    note: 'Bottle in fridge',
    summary: { startedAt: 1_000, endedAt: 2_000 },
    acknowledgedAt: null,
    ...overrides,
  });
  const records = {
    handoffs: [
      buildHandoff('pinned'),
      buildHandoff('own', { fromUserId: 'rosa' }),
      buildHandoff('acknowledged', { acknowledgedAt: 3_000 }),
      buildHandoff('without-note', { note: null }),
    ],
    homeNotes: [buildHomeNote(1_000, { clientId: 'from-home' })],
  };

  async function readPinnedIds(role) {
    const useNotes = () => [usePinnedNotes('mila').data, useRecords('mila', ALL_TIME).data];
    const circles = { children: [buildChild({ role })] };
    const { result } = await renderSynced(useNotes, { circles, records });
    await waitFor(() => expect(result.current.data[1].handoffs).toHaveLength(4));
    const [{ handoffs, homeNotes }] = result.current.data;
    return [...handoffs, ...homeNotes].map((note) => note.clientId);
  }

  test('pins the unacknowledged notes of others for a caregiver', async () => {
    expect(await readPinnedIds('helper')).toEqual(['pinned', 'from-home']);
  });

  test('pins nothing for a parent', async () => {
    expect(await readPinnedIds('parent')).toEqual([]);
  });
});
