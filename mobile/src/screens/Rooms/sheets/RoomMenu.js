import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/ActionSheet';
import { ChildPickerSheet } from '../../../components/ChildPickerSheet';
import { askConfirmation } from '../../../components/Confirmation';
import { showErrorToast, showToast } from '../../../components/Toast';
import { getCircleRooms } from '../../../domain/rooms';
import { useCircles } from '../../../hooks/useCircles';
import { useServerMutation } from '../../../hooks/useServer';
import { CHILD_ICON } from '../icons';

export function RoomMenu({ group: { circle, room, children }, openSheet, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rooms = getCircleRooms(useCircles().data.rooms, circle.id);
  const removal = useServerMutation((api) => api.delete(`/rooms/${room.id}`));

  async function removeRoom() {
    const isConfirmed = await askConfirmation({
      icon: 'trash-outline',
      title: t('rooms.room.removeTitle', { name: room.name }),
      message: children.length > 0 ? t('rooms.room.removeMessage') : undefined,
      confirmLabel: t('rooms.room.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removal.mutateAsync().then(
      () => showToast({ message: t('rooms.room.removed', { name: room.name }) }),
      (error) => showErrorToast(t, error),
    );
  }

  const canMoveChild = children.length > 0 && rooms.length > 0;
  const canReorder = room && rooms.length > 1;
  const actions = [
    {
      icon: CHILD_ICON,
      title: t('rooms.room.addChild'),
      onPress: () => navigation.navigate('ChildForm', { circleId: circle.id, roomId: room?.id }),
    },
    canMoveChild && {
      icon: 'arrow-redo-outline',
      iconColor: 'diaper',
      title: t('rooms.room.moveChild'),
      onPress: () =>
        children.length === 1
          ? openSheet('moveTo', { child: children[0] })
          : openSheet('childToMove', { options: children }),
    },
    room && {
      icon: 'create-outline',
      iconColor: 'feed',
      title: t('rooms.room.rename'),
      onPress: () => openSheet('renameRoom', { room }),
    },
    canReorder && {
      icon: 'swap-vertical',
      iconColor: 'note',
      title: t('rooms.room.reorder'),
      onPress: () => openSheet('reorderRooms', { circle }),
    },
    room && {
      icon: 'trash-outline',
      isDestructive: true,
      title: t('rooms.room.remove'),
      onPress: removeRoom,
    },
  ];
  return (
    <ActionSheet
      title={room?.name ?? t('rooms.noRoom')}
      subtitle={t('rooms.childCount', { count: children.length })}
      actions={actions}
      onClose={onClose}
    />
  );
}

export function ChildToMoveSheet({ options, openSheet, onClose }) {
  const { t } = useTranslation();
  return (
    <ChildPickerSheet
      title={t('rooms.move.whichChild')}
      options={options}
      onSelect={(child) => openSheet('moveTo', { child })}
      onClose={onClose}
    />
  );
}
