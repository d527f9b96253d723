import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { showErrorToast, showToast } from '../components/Toast';
import { useCircles } from './useCircles';
import { useServerMutation } from './useServer';
import { useShortName } from './useShortName';

/** The moves that await the server's reply, oldest first, as `{ childId, roomId }`. */
const usePendingMoves = create(() => ({ moves: [] }));

/** Returns every child, in the room that a pending move is taking it to. */
export function useChildrenWithPendingMoves() {
  const { children } = useCircles().data;
  const moves = usePendingMoves((state) => state.moves);
  return useMemo(() => {
    const roomIdsByChildId = new Map(moves.map(({ childId, roomId }) => [childId, roomId]));
    return children.map((child) =>
      roomIdsByChildId.has(child.id) ? { ...child, roomId: roomIdsByChildId.get(child.id) } : child,
    );
  }, [children, moves]);
}

/**
 * Returns `moveChild(child, room)`, where a null `room` is "No room". The move shows at once and
 * is taken back, with the reason, if the request fails.
 */
export function useMoveChild() {
  const { t } = useTranslation();
  const getShortName = useShortName();
  const { mutateAsync: sendMove } = useServerMutation(
    (api, { childId, roomId }) => api.patch(`/children/${childId}`, { roomId }),
    // Concurrent requests can arrive out of order, which would leave a child in the earlier room.
    { scope: { id: 'moveChild' } },
  );

  return useCallback(
    async (child, room) => {
      const move = { childId: child.id, roomId: room?.id ?? null };
      usePendingMoves.setState(({ moves }) => ({ moves: [...moves, move] }));
      try {
        await sendMove(move);
        const name = getShortName(child);
        showToast({
          message: room
            ? t('rooms.move.done', { name, room: room.name })
            : t('rooms.move.doneNoRoom', { name }),
        });
      } catch (error) {
        showErrorToast(t, error);
      } finally {
        usePendingMoves.setState(({ moves }) => ({ moves: moves.filter((item) => item !== move) }));
      }
    },
    [getShortName, sendMove, t],
  );
}
