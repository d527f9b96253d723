import { memo, useEffect, useEffectEvent, useId, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { createUseStyles } from '../../theme';
import { ChildCard } from './ChildCard';

const LONG_PRESS_MS = 350;
// A Pressable with a long-press handler doesn't report the end of a drag as a tap.
const ignoreLongPress = () => {};

/** A ChildCard that a long press picks up. `controller` comes from useChildDrag. */
export const DraggableChildCard = memo(function DraggableChildCard({
  child,
  index,
  isDragged,
  controller,
  onPress,
  onMoveRequest,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const gestureId = useId();
  const gesture = useMemo(() => {
    const { originY, offsetY, startDrag, endDrag } = controller;
    return Gesture.Pan()
      .activateAfterLongPress(LONG_PRESS_MS)
      .maxPointers(1)
      .onStart((event) => {
        originY.set(event.absoluteY);
        offsetY.set(0);
        scheduleOnRN(startDrag, gestureId, index, event.y);
      })
      .onUpdate((event) => offsetY.set(event.absoluteY - originY.get()))
      .onEnd((_event, isReleased) => scheduleOnRN(endDrag, gestureId, isReleased));
  }, [controller, gestureId, index]);

  // A gesture reports no end when a change from another phone removes its card.
  const cancelDrag = useEffectEvent(() => controller.endDrag(gestureId, false));
  useEffect(() => () => cancelDrag(), []);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={isDragged && styles.dragged}>
        <ChildCard
          child={child}
          onPress={onPress}
          delayLongPress={LONG_PRESS_MS}
          onLongPress={ignoreLongPress}
          accessibilityActions={[{ name: 'move', label: t('rooms.move.action') }]}
          onAccessibilityAction={() => onMoveRequest(child)}
        />
      </View>
    </GestureDetector>
  );
});

const useStyles = createUseStyles(({ opacities }) => ({
  dragged: { opacity: opacities.disabled },
}));
