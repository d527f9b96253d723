import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useShortName } from '../../hooks/useShortName';
import { ImportFrame } from './ImportFrame';
import { useConfirmedUndo } from './useConfirmedUndo';

export function ResultStep({ child, flow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useShortName()(child);
  const { requestUndo, isUndoing } = useConfirmedUndo();
  const { summary } = flow;
  // A retry after a lost reply finds that everything is already there.
  const hasEntries = summary.entryCount > 0;
  const title = hasEntries
    ? t('imports.result.title', { count: summary.entryCount })
    : t('imports.result.alreadyTitle');
  useAnnouncement(title);

  const undoImport = async () => {
    if (await requestUndo(summary)) flow.restart();
  };
  const footer = (
    <>
      <ErrorNotice error={flow.error} />
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      <Button
        variant="secondary"
        label={t('imports.result.importAnother')}
        onPress={flow.pickFile}
      />
    </>
  );
  return (
    <ImportFrame child={child} footer={footer}>
      <EmptyState
        icon="checkmark"
        color="diaper"
        title={title}
        message={t(hasEntries ? 'imports.result.message' : 'imports.result.alreadyMessage', {
          name,
        })}
      >
        {hasEntries && (
          <Button
            variant="text"
            icon="arrow-undo-outline"
            label={t('imports.undo.action')}
            isLoading={isUndoing}
            onPress={undoImport}
          />
        )}
      </EmptyState>
    </ImportFrame>
  );
}
