import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradientFill } from '../../components/GradientFill';
import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormat } from '../../hooks/useFormat';
import { createUseStyles } from '../../theme';
import { formatDateRange } from './formatDateRange';

export function SummaryCard({ fileName, summary }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const hasEntries = summary.entryCount > 0;
  const skippedCount = summary.skippedRows.length;
  const title = hasEntries
    ? t('imports.preview.entryCount', { count: summary.entryCount })
    : t('imports.preview.nothingNew');
  useAnnouncement(title);

  return (
    <View style={styles.card}>
      <GradientFill gradient="status" radius="tile" />
      <Typography variant="label" color="onPrimary">
        {t('imports.preview.from', { source: t(`imports.source.${summary.source}`) })}
      </Typography>
      <Typography variant="title" color="onPrimary" role="heading">
        {title}
      </Typography>
      {hasEntries && (
        <Typography color="onPrimary">{formatDateRange(t, format, summary)}</Typography>
      )}
      <View style={styles.details}>
        <Detail icon="document-text-outline" text={fileName} />
        {skippedCount > 0 && (
          <Detail
            icon="information-circle-outline"
            text={t('imports.preview.skipped', { count: skippedCount })}
          />
        )}
      </View>
    </View>
  );
}

function Detail({ icon, text }) {
  const styles = useStyles();
  return (
    <View style={styles.detail}>
      <Icon name={icon} size="sm" color="onPrimary" />
      <Typography variant="secondary" color="onPrimary">
        {text}
      </Typography>
    </View>
  );
}

const useStyles = createUseStyles(({ colors, radii, spacing }) => ({
  card: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.tile,
    backgroundColor: colors.primary,
  },
  details: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  detail: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.onPrimaryInset,
  },
}));
