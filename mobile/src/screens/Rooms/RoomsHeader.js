import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { DiaryNotices } from '../../components/DiaryNotices';
import { Heading } from '../../components/Heading';
import { IconButton } from '../../components/IconButton';
import { OfflineChip } from '../../components/OfflineChip';
import { canLog } from '../../domain/permissions';
import { useCircles } from '../../hooks/useCircles';
import { useFormat } from '../../hooks/useFormat';
import { useActiveChildren } from '../../hooks/useSelectedChild';
import { createUseStyles } from '../../theme';
import { CircleHeading } from './CircleHeading';
import { ShiftButton } from './ShiftButton';

export function RoomsHeader({ onAdd, onLogForSeveral }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { joinDetails } = useFormat();
  const { circles } = useCircles().data;
  const children = useActiveChildren();
  const loggableCount = children.filter(canLog).length;
  const addButton = <IconButton icon="add" label={t('rooms.add')} onPress={onAdd} />;

  return (
    <View style={styles.header}>
      {circles.length === 1 ? (
        <CircleHeading circle={circles[0]} membersLabel={t('rooms.members')} action={addButton} />
      ) : (
        <Heading
          title={t('common.tabs.rooms')}
          subtitle={joinDetails([
            t('rooms.circleCount', { count: circles.length }),
            t('rooms.childCount', { count: children.length }),
          ])}
          trailing={addButton}
        />
      )}
      <OfflineChip style={styles.offlineChip} />
      <DiaryNotices />
      {loggableCount > 0 && (
        <View style={styles.actions}>
          {loggableCount > 1 && (
            <Button
              variant="secondary"
              isCompact
              icon="checkmark-done"
              label={t('rooms.several.action')}
              onPress={onLogForSeveral}
              style={styles.action}
            />
          )}
          <ShiftButton style={styles.action} />
        </View>
      )}
    </View>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  offlineChip: { alignSelf: 'flex-start' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.sm },
}));
