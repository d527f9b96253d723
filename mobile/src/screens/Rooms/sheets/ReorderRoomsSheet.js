import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Heading } from '../../../components/Heading';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { getCircleRooms } from '../../../domain/rooms';
import { announceDone } from '../../../hooks/useAnnouncement';
import { useCircles } from '../../../hooks/useCircles';
import { useServerMutation } from '../../../hooks/useServer';

export function ReorderRoomsSheet({ circle, onClose }) {
  const { t } = useTranslation();
  const savedRooms = getCircleRooms(useCircles().data.rooms, circle.id);
  const [orderedIds, setOrderedIds] = useState([]);
  const mutation = useServerMutation((api, roomIds) =>
    api.put(`/circles/${circle.id}/room-order`, { roomIds }),
  );

  // A room that a co-owner adds meanwhile goes last.
  const getRank = ({ id }) =>
    orderedIds.includes(id) ? orderedIds.indexOf(id) : orderedIds.length;
  const rooms = [...savedRooms].sort((first, second) => getRank(first) - getRank(second));
  const roomIds = rooms.map((room) => room.id);

  function swapRooms(index, otherIndex) {
    const ids = [...roomIds];
    [ids[index], ids[otherIndex]] = [ids[otherIndex], ids[index]];
    setOrderedIds(ids);
  }

  function closeSavedSheet() {
    onClose();
    announceDone(t);
  }

  const renderArrows = ({ name }, index) => (
    <>
      <IconButton
        icon="arrow-up"
        label={t('rooms.room.moveUp', { name })}
        disabled={index === 0}
        onPress={() => swapRooms(index, index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('rooms.room.moveDown', { name })}
        disabled={index === rooms.length - 1}
        onPress={() => swapRooms(index, index + 1)}
      />
    </>
  );

  return (
    <Sheet
      label={t('rooms.room.reorder')}
      isDirty={rooms.some((room, index) => room !== savedRooms[index])}
      onClose={onClose}
    >
      <Heading variant="sheetTitle" title={t('rooms.room.reorder')} subtitle={circle.name} />
      <RowGroup>
        {rooms.map((room, index) => (
          <Row key={room.id} title={room.name} trailing={renderArrows(room, index)} />
        ))}
      </RowGroup>
      <ErrorNotice error={mutation.error} />
      <Button
        label={t('common.save')}
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate(roomIds, { onSuccess: closeSavedSheet })}
      />
    </Sheet>
  );
}
