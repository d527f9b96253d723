import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tag } from '../../components/Tag';
import { Typography } from '../../components/Typography';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useChildSync, useLatestEntries, useLoggedDayCount } from '../../hooks/useRecords';
import { createUseStyles } from '../../theme';
import { describeStatus } from './describeStatus';

function EmptyStatus({ childId }) {
  const { t } = useTranslation();
  const sync = useChildSync(childId).data;
  const loggedDayCount = useLoggedDayCount(childId).data;
  if (!sync || loggedDayCount === undefined) return null;

  const emptyText =
    loggedDayCount > 0 ? t('rooms.status.noFeedOrSleep') : t('rooms.status.nothingLogged');
  return (
    <Typography variant="secondary" color="textSecondary">
      {sync.hasRecent ? emptyText : t('rooms.status.notSynced')}
    </Typography>
  );
}

/** The only part of a card that re-renders on a clock tick or a new entry. */
export function StatusChips({ childId }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const now = useNow();
  const latestEntries = useLatestEntries(childId).data;
  const chips = latestEntries ? describeStatus({ t, format, latestEntries, now }) : [];

  return (
    <View style={styles.chips}>
      {chips.map(({ key, spokenLabel, ...tagProps }) => (
        <View key={key} aria-label={spokenLabel} style={styles.chip}>
          <Tag {...tagProps} />
        </View>
      ))}
      {latestEntries && chips.length === 0 && <EmptyStatus childId={childId} />}
    </View>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  chips: {
    // One line is reserved, so that the card keeps its height while the status loads.
    minHeight: spacing.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  chip: { maxWidth: '100%' },
}));
