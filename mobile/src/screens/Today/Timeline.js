import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DiaryNotices } from '../../components/DiaryNotices';
import { ErrorState } from '../../components/ErrorState';
import { HistoryPending } from '../../components/HistoryPending';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { buildTimeline } from '../../domain/timeline';
import { useChildSync, useRecords } from '../../hooks/useRecords';
import { useBottomClearance } from '../../navigation/useBottomClearance';
import { getNow } from '../../sync/clock';
import { createUseStyles } from '../../theme';
import { DayBar } from './DayBar';
import { EmptyDay } from './EmptyDay';
import { EntryRow } from './EntryRow';
import { HandoffRow, HomeNoteRow } from './NoteRows';
import { PinnedNotes } from './PinnedNotes';
import { RoleShortcut } from './RoleShortcut';
import { StatusCard } from './StatusCard';

const ROWS = { entry: EntryRow, handoff: HandoffRow, homeNote: HomeNoteRow };
// A new entry belongs in view at the top, not scrolled away to hold the older rows still.
const SCROLL_ANCHORING = { disabled: true };

export function Timeline({ child, day, isToday, onOpenDay }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useBottomClearance();
  const { data: records, error, refetch } = useRecords(child.id, day);
  const childSync = useChildSync(child.id).data;
  const isComplete = Boolean(isToday ? childSync?.hasRecent : childSync?.hasHistory);
  // Today shows what was logged on this phone even before its first sync.
  const visibleRecords = isToday || isComplete ? records : undefined;
  const items = useMemo(
    () => (visibleRecords ? buildTimeline(visibleRecords, day, getNow()) : []),
    [visibleRecords, day],
  );

  const renderItem = ({ item, index }) => {
    const RowComponent = ROWS[item.kind];
    return (
      <RowComponent
        child={child}
        record={item.record}
        isFromEarlierDay={item.time < day.start}
        isLast={index === items.length - 1}
      />
    );
  };
  const renderEmptyState = () => {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (!records || !childSync) return null;
    if (isComplete) return <EmptyDay child={child} isToday={isToday} />;
    if (!isToday) return <HistoryPending />;
    return (
      <HistoryPending loadingMessage={t('today.loading')} offlineTitle={t('today.offlineTitle')} />
    );
  };

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={renderItem}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={{ paddingBottom }}
      ListEmptyComponent={renderEmptyState()}
      ListHeaderComponent={
        <View style={styles.header}>
          <DiaryNotices />
          <PinnedNotes child={child} />
          <StatusCard child={child} isLoaded={childSync?.hasRecent} />
          <RoleShortcut child={child} />
          <DayBar
            child={child}
            day={day}
            isToday={isToday}
            records={visibleRecords}
            onOpenDay={onOpenDay}
          />
        </View>
      }
    />
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
}));
