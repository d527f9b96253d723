import { useLayoutEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { IconTile } from '../../components/IconTile';
import { getNow } from '../../sync/clock';
import { createUseStyles, useTheme } from '../../theme';
import { diarySizes } from '../../theme/diarySizes';

const NEW_RECORD_MAX_AGE_MS = 5000;

/** Rows are recycled, so an entering animation on mount would miss most new records. */
function useEaseInStyle({ clientId, loggedAt, createdAt }) {
  const { motion, spacing } = useTheme();
  const progress = useSharedValue(1);
  const savedAt = loggedAt ?? createdAt;
  const isNew = getNow() - savedAt < NEW_RECORD_MAX_AGE_MS;

  useLayoutEffect(() => {
    progress.set(isNew ? 0 : 1);
    if (isNew) progress.set(withTiming(1, { duration: motion.slowMs }));
  }, [clientId, isNew, motion, progress]);

  return useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * spacing.md }],
  }));
}

/** A timeline row: the icon of `record` on the rail, with its card as `children`. */
export function TimelineRail({ record, icon, color, isLast, children }) {
  const styles = useStyles();
  return (
    <Animated.View style={[styles.row, useEaseInStyle(record)]}>
      <View style={styles.rail}>
        <IconTile icon={icon} color={color} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={styles.content}>{children}</View>
    </Animated.View>
  );
}

const useStyles = createUseStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.gutter },
  rail: { alignItems: 'center', paddingTop: spacing.sm },
  connector: {
    flex: 1,
    width: diarySizes.railWidth,
    marginBottom: -spacing.sm,
    backgroundColor: colors.border,
  },
  content: { flex: 1, paddingBottom: spacing.sm },
}));
