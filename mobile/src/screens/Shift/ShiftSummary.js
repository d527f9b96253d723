import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { ChildAvatar } from '../../components/ChildAvatar';
import { Heading } from '../../components/Heading';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { Typography } from '../../components/Typography';
import { calculateTotals, selectEntries } from '../../domain/totals';
import { useAuthorName } from '../../hooks/useCircles';
import { useFormat } from '../../hooks/useFormat';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useShortName } from '../../hooks/useShortName';
import { createUseStyles, entryIcons, getEntryIcon } from '../../theme';

// More than a long day has: the limit matters only for a shift that was left running.
const MAX_DOSE_COUNT = 8;

function listCountItems(totals, { t, format }) {
  return [
    totals.feedCount > 0 && {
      type: 'feed',
      title: t('format.count.feeds', { count: totals.feedCount }),
      subtitle: totals.bottleMl > 0 && format.formatAmount(totals.bottleMl),
    },
    totals.sleepCount > 0 && {
      type: 'sleep',
      title: t('format.count.sleeps', { count: totals.sleepCount }),
      subtitle: totals.sleepMs > 0 && format.formatDuration(totals.sleepMs),
    },
    totals.diaperCount > 0 && {
      type: 'diaper',
      title: t('format.count.diapers', { count: totals.diaperCount }),
      subtitle: format.formatDiaperCounts(totals),
    },
  ].filter(Boolean);
}

/** The totals of `entries` in a shift's `range`, the last mood, the doses, and any open sleep. */
export function ShiftSummary({ child, entries, range, now, openSleepText }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const isCompact = useIsCompact();
  const getAuthorName = useAuthorName();
  const totals = calculateTotals(entries, range, now);
  const shiftEntries = selectEntries(entries, range, now);

  const createEntryItem = (entry) => ({
    key: entry.clientId,
    type: entry.type,
    icon: getEntryIcon(entry),
    title: format.describeEntry(entry, now).title,
    subtitle: format.joinDetails([
      format.formatDayTime(entry.occurredAt, now),
      entry.type === 'med' && getAuthorName(entry),
    ]),
  });
  const lastMoods = shiftEntries.filter(({ type }) => type === 'mood').slice(0, 1);
  const doses = shiftEntries.filter(({ type }) => type === 'med');
  const items = [
    ...listCountItems(totals, { t, format }),
    ...[...lastMoods, ...doses.slice(0, MAX_DOSE_COUNT)].map(createEntryItem),
  ];

  return (
    <Card>
      <Heading
        variant="cardTitle"
        title={useShortName()(child)}
        subtitle={t('format.count.entries', { count: totals.entryCount })}
        leading={<ChildAvatar child={child} size="sm" />}
      />
      {items.length > 0 && (
        <View style={styles.items}>
          {items.map(({ key, type, icon = entryIcons[type], title, subtitle }) => (
            <View key={key ?? type} style={isCompact || type === 'med' ? styles.full : styles.half}>
              <Heading
                variant="rowTitle"
                role="none"
                title={title}
                subtitle={subtitle}
                leading={<IconTile icon={icon} color={type} size="sm" />}
              />
            </View>
          ))}
        </View>
      )}
      {doses.length > MAX_DOSE_COUNT && (
        <Typography variant="secondary" color="textSecondary">
          {t('care.summary.earlierDoses', { count: doses.length - MAX_DOSE_COUNT })}
        </Typography>
      )}
      {openSleepText && <Notice icon={entryIcons.sleep} color="sleep" message={openSleepText} />}
    </Card>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  items: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  half: { width: '50%' },
  full: { width: '100%' },
}));
