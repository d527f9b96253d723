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
      <View style={styles.file}>
        <Icon name="document-text-outline" size="sm" color="onPrimary" />
        <Typography variant="secondary" color="onPrimary">
          {fileName}
        </Typography>
      </View>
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
  file: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.onPrimaryInset,
  },
}));
