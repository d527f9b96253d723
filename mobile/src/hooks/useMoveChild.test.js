import { setTimeout as delay } from 'node:timers/promises';

import { act, renderHook, waitFor } from '@testing-library/react-native';

import { setUpDiary } from '../../test/renderDiary';
import { buildChild } from '../../test/stubServer';
import { useCircles } from './useCircles';
import { useMoveChild } from './useMoveChild';

const NURSERY = { id: 'nursery', name: 'Nursery' };
const PLAYROOM = { id: 'playroom', name: 'Playroom' };
const SLOW_REQUEST_MS = 200;

test('of two quick moves the last one stands, even if the first request is slow', async () => {
  const { wrapper, server } = await setUpDiary();
  const appliedRoomIds = [];
  server.intercept = async ({ method, data }) => {
    if (method !== 'patch') return undefined;
    if (data.roomId === NURSERY.id) await delay(SLOW_REQUEST_MS);
    appliedRoomIds.push(data.roomId);
    return {};
  };
  const { result } = renderHook(() => ({ moveChild: useMoveChild(), circles: useCircles().data }), {
    wrapper,
  });
  await waitFor(() => expect(result.current.circles).toBeDefined());
  const moveTo = (room) => result.current.moveChild(buildChild(), room);

  await act(async () => {
    await Promise.all([moveTo(NURSERY), moveTo(PLAYROOM)]);
    // react-query notifies its observers in a timer.
    await delay(0);
  });

  expect(appliedRoomIds).toEqual([NURSERY.id, PLAYROOM.id]);
});
