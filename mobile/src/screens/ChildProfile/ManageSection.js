import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MoveToSheet } from '../../components/MoveToSheet';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useArchiveChild } from '../../hooks/useArchiveChild';
import { useCircles } from '../../hooks/useCircles';
import { TaskRow } from './TaskRow';

/** The owner's actions on a child. */
export function ManageSection({ child, room, onErase }) {
  const { t } = useTranslation();
  const hasRooms = useCircles().data.rooms.some(({ circleId }) => circleId === child.circleId);
  const { archiveChild, restoreChild, isPending } = useArchiveChild(child);
  const [isMoving, setIsMoving] = useState(false);

  return (
    <Section title={t('child.profile.manage')}>
      <RowGroup>
        {hasRooms && !child.archivedAt && (
          <Row
            icon="arrow-redo-outline"
            iconColor="diaper"
            title={t('rooms.move.action')}
            value={room?.name ?? t('rooms.noRoom')}
            onPress={() => setIsMoving(true)}
          />
        )}
        <TaskRow
          icon={child.archivedAt ? 'arrow-undo-outline' : 'archive-outline'}
          iconColor="note"
          title={child.archivedAt ? t('child.archive.restore') : t('child.archive.action')}
          isPending={isPending}
          onPress={child.archivedAt ? restoreChild : archiveChild}
        />
        <Row
          icon="trash-outline"
          isDestructive
          title={t('child.erase.action')}
          trailing={null}
          onPress={onErase}
        />
      </RowGroup>
      {isMoving && <MoveToSheet child={child} onClose={() => setIsMoving(false)} />}
    </Section>
  );
}
