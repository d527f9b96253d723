import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Tag } from '../../components/Tag';
import { Typography } from '../../components/Typography';
import { createUseStyles } from '../../theme';

const TEXT_LINE_COUNT = 4;
const SYNC_MARKS = {
  retrying: { icon: 'refresh', color: 'note', labelKey: 'sync.retrying' },
  rejected: { icon: 'alert-circle-outline', color: 'safety', labelKey: 'sync.rejected' },
};

/** What a timeline row says. A tap opens the record, with its `text` in full. */
export function TimelineCard({ title, subtitle, text, timeText, syncStatus, ...cardProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const syncMark = SYNC_MARKS[syncStatus];
  return (
    <Card isPadded={false} style={styles.card} {...cardProps}>
      <View style={styles.line}>
        <Typography variant="rowTitle">{title}</Typography>
        <Typography variant="secondary" color="textSecondary" isTabular>
          {timeText}
        </Typography>
      </View>
      {!!text && <Typography numberOfLines={TEXT_LINE_COUNT}>{text}</Typography>}
      <View style={styles.line}>
        <Typography variant="secondary" color="textSecondary">
          {subtitle}
        </Typography>
        {syncMark && (
          <Tag icon={syncMark.icon} color={syncMark.color} label={t(syncMark.labelKey)} />
        )}
      </View>
    </Card>
  );
}

const useStyles = createUseStyles(({ radii, sizes, spacing }) => ({
  card: {
    minHeight: sizes.row,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
