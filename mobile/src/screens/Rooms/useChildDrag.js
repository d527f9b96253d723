import * as Haptics from 'expo-haptics';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { findDropGroup, getScrollVelocity } from './dragGeometry';

const MIN_DRAG_DISTANCE = 12;
// Caps the scroll step of a slow frame, so that the list never jumps past a room.
const MAX_FRAME_MS = 50;

/**
 * Tracks a child's card as it is dragged over a FlashList. Drop targets come from the list's own
 * layouts, which also cover the rows that virtualisation has not mounted.
 *
 * `onDrop(child, group)` runs for a drop on another room, and `onHold(child)` for a long press
 * that ends without a drag.
 */
export function useChildDrag({ listRef, bottomClearance, onDrop, onHold }) {
  const [drag, setDrag] = useState(null);
  const [targetGroup, setTargetGroup] = useState(null);
  const dragRef = useRef(null);
  const originY = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const findTarget = useCallback(
    ({ child, startY }) => {
      const list = listRef.current;
      const scrollOffset = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
      const group = findDropGroup({
        items: list.props.data,
        getLayout: list.getLayout,
        contentY: startY + offsetY.get() + scrollOffset,
        circleId: child.circleId,
      });
      return group && !group.children.some(({ id }) => id === child.id) ? group : null;
    },
    [listRef, offsetY],
  );

  useEffect(() => {
    if (!drag) return undefined;
    const list = listRef.current;
    let previousTime = null;
    let frameId = requestAnimationFrame(function updateFrame(time) {
      const velocity = getScrollVelocity({
        pointerY: drag.startY + offsetY.get(),
        startY: drag.startY,
        viewportHeight: list.getWindowSize().height - bottomClearance,
      });
      if (velocity !== 0 && Math.abs(offsetY.get()) >= MIN_DRAG_DISTANCE) {
        const distance = velocity * Math.min(time - (previousTime ?? time), MAX_FRAME_MS);
        const offset = Math.max(0, list.getAbsoluteLastScrollOffset() + distance);
        // An animated scroll, the default, would restart on every frame and barely move.
        list.scrollToOffset({ offset, animated: false });
      }
      setTargetGroup(findTarget(drag));
      previousTime = time;
      frameId = requestAnimationFrame(updateFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [bottomClearance, drag, findTarget, listRef, offsetY]);

  const controller = useMemo(
    () => ({
      originY,
      offsetY,
      /** `grabY` is the pointer's position within the card at `index`. */
      startDrag(gestureId, index, grabY) {
        if (dragRef.current) return;
        const list = listRef.current;
        const cardY =
          list.getLayout(index).y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
        dragRef.current = {
          gestureId,
          child: list.props.data[index].child,
          cardY,
          startY: cardY + grabY,
        };
        setDrag(dragRef.current);
        Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
      },
      endDrag(gestureId, isReleased) {
        const endedDrag = dragRef.current;
        if (endedDrag?.gestureId !== gestureId) return;
        dragRef.current = null;
        setDrag(null);
        setTargetGroup(null);
        if (!isReleased) return;

        const group = findTarget(endedDrag);
        if (group) onDrop(endedDrag.child, group);
        else if (Math.abs(offsetY.get()) < MIN_DRAG_DISTANCE) onHold(endedDrag.child);
      },
    }),
    [findTarget, listRef, offsetY, onDrop, onHold, originY],
  );

  return { drag, targetGroup, controller };
}
