import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { canLog } from '../../domain/permissions';
import { getSleepStatus } from '../../domain/status';
import { useEntryLogging } from '../../hooks/useEntryLogging';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useFormat } from '../../hooks/useFormat';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useLocalSave } from '../../hooks/useLocalSave';
import { openEntryDetail } from '../../hooks/useLogSheet';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { createUseStyles, entryIcons } from '../../theme';

function WakeButton({ sleep, isStale, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const save = useLocalSave({ isSingleUse: true });
  const { logSleepEnds } = useEntryLogging();
  const endSleep = () =>
    isStale ? openEntryDetail(sleep, { isEnding: true }) : save(() => logSleepEnds([sleep]));
  return (
    <Touchable onPress={endSleep} style={[styles.button, style]}>
      <Typography variant="control" color="onPrimaryAccent" align="center">
        {isStale ? t('today.status.setEnd') : t('today.status.wokeUp')}
      </Typography>
    </Touchable>
  );
}

export function SleepStatus({ child, latest, now, isLoaded }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const isCompact = useIsCompact();
  const isStacked = useIsLargeText();
  const { isOffline } = useSyncStatus();
  const status = getSleepStatus(latest, now);
  const { openSleep } = latest;

  const title = status.isStale ? t('today.status.stillAsleep') : format.formatSleepStatus(status);
  const pendingDetail = isOffline ? t('rooms.status.notSynced') : t('common.loading');
  const unknownDetail = isLoaded ? t('today.status.noSleep') : pendingDetail;
  return (
    <View style={isStacked ? styles.stack : styles.line}>
      {!isCompact && (
        <View style={styles.icon}>
          <Icon name={openSleep ? entryIcons.sleep : 'sunny-outline'} size="lg" color="onPrimary" />
        </View>
      )}
      <View accessible style={!isStacked && styles.text}>
        <Typography variant="title" color="onPrimary" isTabular>
          {title ?? t('today.status.label')}
        </Typography>
        <Typography variant="secondary" color="onPrimary">
          {title
            ? t('today.status.since', { time: format.formatDayTime(status.since, now) })
            : unknownDetail}
        </Typography>
      </View>
      {openSleep && canLog(child) && (
        <WakeButton
          key={openSleep.clientId}
          sleep={openSleep}
          isStale={status.isStale}
          style={!isStacked && styles.inlineButton}
        />
      )}
    </View>
  );
}

const useStyles = createUseStyles(({ colors, radii, sizes, spacing }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stack: { gap: spacing.md },
  icon: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.onPrimaryTile,
  },
  text: { flex: 1 },
  inlineButton: { maxWidth: '45%' },
  button: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.onPrimary,
  },
}));
