import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { Tag } from '../../components/Tag';
import { Typography } from '../../components/Typography';
import { useShortName } from '../../hooks/useShortName';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { createUseStyles } from '../../theme';
import { ImportFrame } from './ImportFrame';
import { PastImports } from './PastImports';

const SOURCES = ['huckleberry', 'nara', 'babyBuddy', 'babyConnect', 'bassinote'];

export function StartStep({ child, flow }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getShortName = useShortName();
  const { isOffline } = useSyncStatus();

  const footer = (
    <>
      {isOffline && !flow.error && (
        <Notice icon="cloud-offline-outline" message={t('imports.offline')} />
      )}
      <ErrorNotice error={flow.error} />
      <Button
        icon="document-attach-outline"
        label={t('imports.chooseFile')}
        onPress={flow.pickFile}
      />
    </>
  );
  return (
    <ImportFrame child={child} footer={footer}>
      <PastImports childId={child.id} isOffline={isOffline} />
      <EmptyState
        icon="download-outline"
        title={t('imports.introTitle', { name: getShortName(child) })}
        message={t('imports.introMessage')}
      >
        <Typography variant="label" color="textSecondary" align="center" style={styles.label}>
          {t('imports.worksWith')}
        </Typography>
        <View style={styles.sources}>
          {SOURCES.map((source) => (
            <Tag key={source} variant="secondaryStrong" label={t(`imports.source.${source}`)} />
          ))}
        </View>
      </EmptyState>
    </ImportFrame>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  label: { marginTop: spacing.sm },
  sources: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
}));
