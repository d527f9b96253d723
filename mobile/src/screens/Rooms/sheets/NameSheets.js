import { useTranslation } from 'react-i18next';

import limits from '../../../api/limits.json';
import { NameSheet } from './NameSheet';

const getRoomField = (t) => ({
  label: t('rooms.room.name'),
  placeholder: t('rooms.room.placeholder'),
  maxLength: limits.roomNameMaxLength,
});

const getCircleField = (t) => ({
  label: t('rooms.circle.name'),
  placeholder: t('rooms.circle.placeholder'),
  maxLength: limits.circleNameMaxLength,
});

export function AddRoomSheet({ circle, onClose }) {
  const { t } = useTranslation();
  return (
    <NameSheet
      title={t('rooms.addRoom')}
      subtitle={circle.name}
      field={getRoomField(t)}
      submitLabel={t('rooms.room.addAction')}
      sendName={(api, { name }) => api.post('/rooms', { circleId: circle.id, name })}
      getSuccessMessage={({ name }) => t('rooms.room.added', { name })}
      onClose={onClose}
    />
  );
}

export function RenameRoomSheet({ room, onClose }) {
  const { t } = useTranslation();
  return (
    <NameSheet
      title={t('rooms.room.rename')}
      field={getRoomField(t)}
      initialName={room.name}
      sendName={(api, body) => api.patch(`/rooms/${room.id}`, body)}
      onClose={onClose}
    />
  );
}

export function NewCircleSheet({ onClose }) {
  const { t } = useTranslation();
  return (
    <NameSheet
      title={t('rooms.circle.new')}
      subtitle={t('rooms.circle.newHint')}
      field={getCircleField(t)}
      submitLabel={t('rooms.circle.create')}
      sendName={(api, body) => api.post('/circles', body)}
      getSuccessMessage={({ name }) => t('rooms.circle.created', { name })}
      onClose={onClose}
    />
  );
}

export function RenameCircleSheet({ circle, onClose }) {
  const { t } = useTranslation();
  return (
    <NameSheet
      title={t('rooms.circle.rename')}
      field={getCircleField(t)}
      initialName={circle.name}
      sendName={(api, body) => api.patch(`/circles/${circle.id}`, body)}
      onClose={onClose}
    />
  );
}
