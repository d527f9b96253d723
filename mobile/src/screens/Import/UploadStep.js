import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GradientFill } from '../../components/GradientFill';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createUseStyles, useTheme } from '../../theme';
import { ImportFrame } from './ImportFrame';

export function UploadStep({ child, flow }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { isDryRun, progress } = flow.upload;
  const percent = Math.round(progress * 100);
  const isSent = progress === 1;
  const serverPhase = isDryRun ? 'reading' : 'importing';
  const title = t(`imports.progress.${isSent ? serverPhase : 'sending'}`);
  useAnnouncement(title);

  // Once the server has the file, closing the request would not stop a real import.
  const footer = isDryRun && (
    <Button variant="secondary" label={t('common.cancel')} onPress={flow.cancelPreview} />
  );
  return (
    <ImportFrame child={child} footer={footer}>
      <EmptyState
        icon="cloud-upload-outline"
        title={title}
        message={t(isDryRun ? 'imports.progress.previewNote' : 'imports.progress.importNote')}
      >
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${percent}%` }]}>
            <GradientFill radius="round" />
          </View>
        </View>
        <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />
      </EmptyState>
    </ImportFrame>
  );
}

const useStyles = createUseStyles(({ colors, radii, spacing }) => ({
  track: { height: spacing.sm, borderRadius: radii.round, backgroundColor: colors.track },
  bar: { flex: 1 },
  spinner: { marginTop: spacing.md },
}));
