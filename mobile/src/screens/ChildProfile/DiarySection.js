import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { showErrorToast } from '../../components/Toast';
import { canExport, canLeaveHomeNote, isOwner } from '../../domain/permissions';
import { useExportDiary } from '../../hooks/useExportDiary';
import { useOpenChild } from '../../hooks/useSelectedChild';
import { NewHomeNoteRow } from '../HomeNote/NewHomeNoteRow';
import { TaskRow } from './TaskRow';

export function DiarySection({ child }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openChild = useOpenChild();
  const diaryExport = useExportDiary();
  const { id: childId, circleId, archivedAt } = child;
  const canAddToDiary = isOwner(child) && !archivedAt;
  if (!canExport(child) && !archivedAt) return null;

  return (
    <Section title={t('child.profile.diary')}>
      <RowGroup>
        {archivedAt && (
          <Row
            icon="today-outline"
            title={t('child.profile.openDiary')}
            onPress={() => openChild(childId)}
          />
        )}
        {canAddToDiary && (
          <Row
            icon="person-add-outline"
            title={t('child.profile.invite')}
            onPress={() => navigation.navigate('NewInvite', { circleId, childIds: [childId] })}
          />
        )}
        {canLeaveHomeNote(child) && <NewHomeNoteRow child={child} />}
        {canExport(child) && (
          <Row
            icon="document-text-outline"
            iconColor="feed"
            title={t('report.title')}
            subtitle={t('report.linkSubtitle')}
            onPress={() => navigation.navigate('Report', { childId })}
          />
        )}
        {canAddToDiary && (
          <Row
            icon="download-outline"
            iconColor="diaper"
            title={t('child.profile.import')}
            onPress={() => navigation.navigate('Import', { childId })}
          />
        )}
        {canExport(child) && (
          <TaskRow
            icon="share-outline"
            iconColor="mood"
            title={t('child.profile.export')}
            isPending={diaryExport.isPending}
            onPress={() =>
              diaryExport.mutate(child, { onError: (error) => showErrorToast(t, error) })
            }
          />
        )}
      </RowGroup>
    </Section>
  );
}
