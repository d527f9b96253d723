import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { buildBottle, buildDiaper, buildSleep } from '../../../test/diaryRecords';
import { setUpDiary } from '../../../test/renderDiary';
import { buildChild } from '../../../test/stubServer';
import { useChild } from '../../hooks/useCircles';
import { useDiary } from '../../hooks/useDiary';
import { useToday } from '../../hooks/useNow';
import { useChildSync, useLatestEntries } from '../../hooks/useRecords';
import { Timeline } from './Timeline';

const mockRenderedRowIds = new Set();

// Every row has a rail at its root, so this profiler sees a render of any part of the row.
jest.mock('./TimelineRail', () => {
  const { Profiler } = require('react');
  const { TimelineRail } = jest.requireActual('./TimelineRail');
  return {
    TimelineRail: (props) => (
      <Profiler id={props.record.clientId} onRender={(id) => mockRenderedRowIds.add(id)}>
        <TimelineRail {...props} />
      </Profiler>
    ),
  };
});

// Under Jest the library's own gesture callbacks are not all worklets, which it logs as an error.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => require('react-native').View);

const MINUTE_MS = 60_000;
const NOON = new Date(2026, 8, 14, 12).getTime();
const FINISHED_ENTRIES = [
  buildDiaper(NOON - 90 * MINUTE_MS),
  buildBottle(NOON - 60 * MINUTE_MS, 120),
];

beforeEach(() => {
  const doNotFake = ['setTimeout', 'clearTimeout', 'setImmediate', 'nextTick', 'queueMicrotask'];
  jest.useFakeTimers({ now: NOON, advanceTimers: true, doNotFake });
});
afterEach(() => jest.useRealTimers());

/** Shows Mila's timeline and whether Ada has a diaper. Returns a receiver of live entries. */
async function renderTimeline(entries) {
  const children = [buildChild(), buildChild({ id: 'ada' })];
  const { wrapper, server } = await setUpDiary({ circles: { children }, records: { entries } });
  const onDiary = jest.fn();

  function Diaries() {
    onDiary(useDiary());
    const child = useChild('mila');
    const today = useToday();
    const isSynced = useChildSync('mila').data?.hasHistory;
    return (
      <NavigationContainer>
        {child && isSynced && <Timeline child={child} day={today} isToday onOpenDay={() => {}} />}
        {useLatestEntries('ada').data?.lastDiaper && <Text>Ada has a diaper</Text>}
      </NavigationContainer>
    );
  }

  render(<Diaries />, { wrapper });
  await screen.findByText('Wet diaper');
  const [{ engine, socket }] = onDiary.mock.lastCall;
  await act(() => engine.syncNow());
  expect(mockRenderedRowIds.size).toBeGreaterThanOrEqual(entries.length);
  mockRenderedRowIds.clear();

  return function receiveEntry(entry) {
    const [saveEntry] = socket.listeners('entry:created');
    return act(() => saveEntry(server.addRecord('entries', entry)));
  };
}

test('a tick of the clock renders no row', async () => {
  await renderTimeline(FINISHED_ENTRIES);

  await act(() => jest.advanceTimersByTime(5 * MINUTE_MS));

  expect(await screen.findByLabelText(/^Last feed: 1 hour 5 minutes/)).toBeOnTheScreen();
  expect([...mockRenderedRowIds]).toEqual([]);
});

test('a tick reaches the duration of an open sleep, and no other row', async () => {
  const sleep = buildSleep(NOON - 10 * MINUTE_MS, null);
  await renderTimeline([...FINISHED_ENTRIES, sleep]);

  await act(() => jest.advanceTimersByTime(5 * MINUTE_MS));

  expect([...mockRenderedRowIds]).toEqual([sleep.clientId]);
});

test('a live entry for another child renders no row', async () => {
  const receiveEntry = await renderTimeline(FINISHED_ENTRIES);

  await receiveEntry(buildDiaper(NOON, { childId: 'ada' }));

  expect(await screen.findByText('Ada has a diaper')).toBeOnTheScreen();
  expect([...mockRenderedRowIds]).toEqual([]);
});

test('a live entry for this child renders its own row alone', async () => {
  const receiveEntry = await renderTimeline(FINISHED_ENTRIES);
  const bottle = buildBottle(NOON, 90);

  await receiveEntry(bottle);

  expect(await screen.findByText('Bottle · 90 ml')).toBeOnTheScreen();
  expect([...mockRenderedRowIds]).toEqual([bottle.clientId]);
});
