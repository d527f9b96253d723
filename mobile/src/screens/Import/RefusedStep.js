import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import limits from '../../api/limits.json';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Tag } from '../../components/Tag';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createUseStyles } from '../../theme';
import { ImportFrame } from './ImportFrame';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export function RefusedStep({ child, flow }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { code, details } = flow.refusal;
  const message = t([`imports.refused.${code}`, 'errors.unknown'], {
    ...details,
    maxMegabytes: Math.round(limits.importMaxBytes / BYTES_PER_MEGABYTE),
  });
  useAnnouncement(message);

  const footer = (
    <>
      <ErrorNotice error={flow.error} />
      <Button label={t('imports.chooseAnotherFile')} onPress={flow.pickFile} />
      <Button variant="text" label={t('common.cancel')} onPress={flow.restart} />
    </>
  );
  return (
    <ImportFrame child={child} footer={footer}>
      <EmptyState icon="document-outline" title={t('imports.refusedTitle')} message={message}>
        <View style={styles.file}>
          <Tag icon="document-text-outline" variant="secondary" label={flow.file.name} />
        </View>
      </EmptyState>
    </ImportFrame>
  );
}

const useStyles = createUseStyles(() => ({
  file: { alignItems: 'center' },
}));
