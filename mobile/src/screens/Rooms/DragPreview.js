import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Typography } from '../../components/Typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createUseStyles } from '../../theme';
import { ChildCard } from './ChildCard';

function describeTarget(t, { room }) {
  return room ? t('rooms.move.target', { room: room.name }) : t('rooms.move.targetNoRoom');
}

/** The lifted card that follows the finger. It names the room, whose heading may be off screen. */
export function DragPreview({ drag, offsetY, targetGroup }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const label = targetGroup && describeTarget(t, targetGroup);
  useAnnouncement(label);

  return (
    <Animated.View aria-hidden style={[styles.preview, { top: drag.cardY }, positionStyle]}>
      <ChildCard child={drag.child} style={styles.card} />
      {label && (
        <View style={styles.label}>
          <Typography variant="secondaryStrong" color="onPrimary">
            {label}
          </Typography>
        </View>
      )}
    </Animated.View>
  );
}

const useStyles = createUseStyles(({ colors, radii, shadows, spacing }) => ({
  preview: { position: 'absolute', left: spacing.xl, right: spacing.sm, pointerEvents: 'none' },
  card: { borderColor: colors.accent, ...shadows.floating },
  label: {
    position: 'absolute',
    top: -spacing.md,
    right: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
}));
