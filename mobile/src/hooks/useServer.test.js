import { act, renderHook, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { setUpDiary } from '../../test/renderDiary';
import { useServerMutation } from './useServer';

jest.mock('expo-haptics');
beforeEach(() => Haptics.notificationAsync.mockClear());

async function runMutation(sendRequest, options) {
  const { wrapper } = await setUpDiary();
  const { result } = renderHook(() => useServerMutation(sendRequest, options), { wrapper });
  await waitFor(() => expect(result.current).toBeTruthy());
  act(() => result.current.mutate());
  await waitFor(() => expect(['success', 'error']).toContain(result.current.status));
}

test('a save on the server gives the success haptic', async () => {
  await runMutation(async () => {});
  expect(Haptics.notificationAsync.mock.calls).toEqual([
    [Haptics.NotificationFeedbackType.Success],
  ]);
});

test('a refused save gives no success haptic', async () => {
  await runMutation(() => Promise.reject(new Error('refused')));
  expect(Haptics.notificationAsync).not.toHaveBeenCalled();
});

test('a save with hasHaptics false gives no haptic', async () => {
  await runMutation(async () => {}, { hasHaptics: false });
  expect(Haptics.notificationAsync).not.toHaveBeenCalled();
});
