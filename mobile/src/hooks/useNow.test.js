import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useNow, useToday } from './useNow';

const START_TIME = new Date(2026, 7, 16, 23, 0).getTime();

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
afterEach(() => jest.useRealTimers());

test('useNow ticks', () => {
  const { result } = renderHook(() => useNow());

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toBe(START_TIME + 60_000);
});

test('useNow is current at once after 12 minutes in the background', () => {
  const { result } = renderHook(() => useNow());
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
  jest.setSystemTime(START_TIME + 12 * 60_000);

  act(() => onAppStateChange('active'));

  expect(result.current).toBe(START_TIME + 12 * 60_000);
});

test('useToday re-renders only when the day changes', () => {
  const dayStarts = [];
  renderHook(() => dayStarts.push(useToday().start));

  act(() => jest.advanceTimersByTime(30 * 60_000));
  act(() => jest.advanceTimersByTime(60 * 60_000));

  expect(dayStarts).toEqual([new Date(2026, 7, 16).getTime(), new Date(2026, 7, 17).getTime()]);
});
