import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Typography } from '../../components/Typography';
import { isOwner } from '../../domain/permissions';
import { createUseStyles } from '../../theme';

function SelectAllButton({ name, childIds, selection }) {
  const { t } = useTranslation();
  const isAllSelected = childIds.every((id) => selection.selectedIds.includes(id));
  return (
    <Button
      variant="text"
      isCompact
      label={isAllSelected ? t('rooms.several.clear') : t('rooms.several.selectAll')}
      aria-label={
        isAllSelected
          ? t('rooms.several.clearIn', { name })
          : t('rooms.several.selectAllIn', { name })
      }
      onPress={() => selection.toggleChildren(childIds)}
    />
  );
}

export function RoomHeading({ group, selection, openSheet }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = group.room?.name ?? t('rooms.noRoom');
  const childIds = group.children.map((child) => child.id);
  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        <Typography variant="label" color="textSecondary" role="heading">
          {name}
        </Typography>
        <Typography
          variant="secondary"
          color="textSecondary"
          aria-label={t('rooms.childCount', { count: childIds.length })}
          style={styles.count}
        >
          {childIds.length}
        </Typography>
      </View>
      {selection.isActive && (
        <SelectAllButton name={name} childIds={childIds} selection={selection} />
      )}
      {!selection.isActive && isOwner(group.circle) && (
        <IconButton
          isPlain
          icon="ellipsis-horizontal"
          color="textSecondary"
          label={t('rooms.optionsFor', { name })}
          onPress={() => openSheet('roomMenu', { group })}
        />
      )}
    </View>
  );
}

const useStyles = createUseStyles(({ sizes, spacing }) => ({
  heading: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
  },
  titles: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  count: { flexShrink: 0 },
}));
