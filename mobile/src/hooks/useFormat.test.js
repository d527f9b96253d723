import { renderHook, waitFor } from '@testing-library/react-native';

import { setUpDiary } from '../../test/renderDiary';
import { ROSA } from '../../test/stubServer';
import { useFormat } from './useFormat';

jest.mock('expo-localization', () => ({
  useLocales: () => [{ languageCode: 'ja', regionCode: 'GB' }],
  useCalendars: () => [{ uses24hourClock: true, timeZone: 'Europe/London' }],
}));

const TIME = new Date(2026, 0, 8, 13, 5);

async function renderFormat(useValue = useFormat) {
  const diary = await setUpDiary({ circles: { user: { ...ROSA, unit: 'oz' } } });
  const { result } = renderHook(useValue, diary);
  await waitFor(() => expect(result.current).toBeTruthy());
  return result;
}

test('dates are in the app’s language and the order of the phone’s region', async () => {
  expect((await renderFormat()).current.formatDate(TIME)).toBe('8 Jan 2026');
});

test('amounts are in the user’s unit', async () => {
  const result = await renderFormat();
  await waitFor(() => expect(result.current.formatAmount(120)).toBe('4 oz'));
});

test('every caller gets the same object', async () => {
  const result = await renderFormat(function useTwoFormats() {
    return [useFormat(), useFormat()];
  });
  expect(result.current[0]).toBe(result.current[1]);
});
