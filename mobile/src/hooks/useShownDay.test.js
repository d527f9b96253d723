import { act, renderHook } from '@testing-library/react-native';

import { getDayRange, shiftDay } from '../domain/days';
import { usePreferences } from './usePreferences';
import { revealSavedRecord, showDay, useShownDay } from './useShownDay';

const YESTERDAY = shiftDay(Date.now(), -1);
const LAST_WEEK = shiftDay(Date.now(), -7);

function renderShownDay(time) {
  showDay(time);
  return renderHook(useShownDay).result;
}

test('switching child returns to today', () => {
  const result = renderShownDay(YESTERDAY);

  act(() => {
    usePreferences.getState().selectChild('leo');
  });

  expect(result.current.isToday).toBe(true);
});

test('a record saved from an earlier day shows its own day', () => {
  const result = renderShownDay(LAST_WEEK);

  act(() => revealSavedRecord(YESTERDAY));

  expect(result.current).toEqual({ day: getDayRange(YESTERDAY), isToday: false });
});

test('a record backdated past midnight leaves today on screen', () => {
  const result = renderShownDay(Date.now());

  act(() => revealSavedRecord(YESTERDAY));

  expect(result.current.isToday).toBe(true);
});
