import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradientFill } from '../../components/GradientFill';
import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useLastDoses, useLatestEntries } from '../../hooks/useRecords';
import { createUseStyles, entryIcons } from '../../theme';
import { diarySizes } from '../../theme/diarySizes';
import { ShiftLine } from './ShiftLine';
import { SleepStatus } from './SleepStatus';

function LastTime({ type, time, now, isLoaded }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const missingText = isLoaded ? t('today.status.notYet') : '–';
  const spokenTime = time ? format.formatSpokenAgo(time, now) : missingText;
  return (
    <View
      accessible
      role="group"
      aria-label={t(`today.status.spoken.${type}`, { time: spokenTime })}
      style={styles.lastTime}
    >
      <View style={styles.lastTimeLabel}>
        <Icon name={entryIcons[type]} size="xs" color="onPrimary" />
        <Typography variant="caption" color="onPrimary">
          {t(`today.status.last.${type}`)}
        </Typography>
      </View>
      <Typography variant="control" color="onPrimary" isTabular>
        {time ? format.formatAgo(time, now) : missingText}
      </Typography>
    </View>
  );
}

/** "Right now". Until `isLoaded`, a missing value is unknown and not "Not yet". */
export const StatusCard = memo(function StatusCard({ child, isLoaded }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const latest = useLatestEntries(child.id).data;
  const lastDoses = useLastDoses(child.id).data;
  const sharedProps = { now, isLoaded: Boolean(isLoaded && latest && lastDoses) };
  return (
    <View role="region" aria-label={t('today.status.label')} style={styles.card}>
      <GradientFill gradient="status" radius="tile" />
      <View style={styles.decoration} />
      <SleepStatus child={child} latest={latest ?? {}} {...sharedProps} />
      <View style={styles.lastTimes}>
        <LastTime type="feed" time={latest?.lastFeed?.occurredAt} {...sharedProps} />
        <LastTime type="diaper" time={latest?.lastDiaper?.occurredAt} {...sharedProps} />
        <LastTime type="med" time={lastDoses?.[0]?.givenAt} {...sharedProps} />
      </View>
      <ShiftLine child={child} now={now} />
    </View>
  );
});

const useStyles = createUseStyles(({ colors, radii, spacing }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.tile,
    backgroundColor: colors.primary,
    overflow: 'hidden',
  },
  decoration: {
    position: 'absolute',
    top: -diarySizes.statusDecoration / 2,
    right: -diarySizes.statusDecoration / 3,
    width: diarySizes.statusDecoration,
    height: diarySizes.statusDecoration,
    borderRadius: radii.round,
    backgroundColor: colors.onPrimaryDecoration,
  },
  lastTimes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  lastTime: {
    flexGrow: 1,
    gap: spacing.xxs,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.onPrimaryInset,
  },
  lastTimeLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
