import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChildAvatar } from '../../components/ChildAvatar';
import { ChildPickerSheet } from '../../components/ChildPickerSheet';
import { Icon } from '../../components/Icon';
import { OfflineChip } from '../../components/OfflineChip';
import { PillGroup } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useIsCompact } from '../../hooks/useIsCompact';
import { usePreferences } from '../../hooks/usePreferences';
import { useActiveChildren } from '../../hooks/useSelectedChild';
import { useShortName } from '../../hooks/useShortName';
import { createUseStyles } from '../../theme';
import { DAY_COUNTS } from './usePeriod';

function ChildTitle({ child }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = useShortName()(child);
  const children = useActiveChildren();
  const selectChild = usePreferences((state) => state.selectChild);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const canSwitch = children.some(({ id }) => id !== child.id);

  const title = (
    <>
      <ChildAvatar child={child} />
      <View style={styles.titles}>
        <Typography variant="title" role="heading">
          {t('patterns.title')}
        </Typography>
        <View style={styles.name}>
          <Typography variant="secondary" color="textSecondary" numberOfLines={1}>
            {name}
          </Typography>
          {canSwitch && <Icon name="chevron-down" size="xs" color="textSecondary" />}
        </View>
      </View>
    </>
  );
  if (!canSwitch) return <View style={styles.child}>{title}</View>;

  return (
    <>
      <Touchable
        accessibilityHint={t('today.switchChild')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.child}
      >
        {title}
      </Touchable>
      {isPickerOpen && (
        <ChildPickerSheet
          title={t('patterns.chooseChild')}
          options={children}
          selectedChildId={child.id}
          onSelect={({ id }) => selectChild(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function PatternsHeader({ child, hasCharts, dayCount, onChangeDayCount }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const options = DAY_COUNTS.map((count) => ({
    value: count,
    label: t('patterns.dayCount', { count }),
  }));

  return (
    <>
      <View style={styles.row}>
        <ChildTitle child={child} />
        {hasCharts && (
          <PillGroup
            label={t('patterns.rangeLabel')}
            options={options}
            value={dayCount}
            onChange={onChangeDayCount}
            isStretched={isCompact}
            style={isCompact && styles.pills}
          />
        )}
      </View>
      <OfflineChip style={styles.offlineChip} />
    </>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  child: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  pills: { flexGrow: 1 },
  titles: { flexShrink: 1 },
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  offlineChip: { alignSelf: 'center' },
}));
