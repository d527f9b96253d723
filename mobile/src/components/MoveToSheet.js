import { useTranslation } from 'react-i18next';

import { getCircleRooms } from '../domain/rooms';
import { useCircles } from '../hooks/useCircles';
import { useMoveChild } from '../hooks/useMoveChild';
import { useShortName } from '../hooks/useShortName';
import { ChildAvatar } from './ChildAvatar';
import { ChoiceRow } from './ChoiceRow';
import { Heading } from './Heading';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

/** Moves `child` to another room of its circle with one tap. */
export function MoveToSheet({ child, onClose }) {
  const { t } = useTranslation();
  const rooms = getCircleRooms(useCircles().data.rooms, child.circleId);
  const moveChild = useMoveChild();
  const title = t('rooms.move.title', { name: useShortName()(child) });

  const renderOption = (room) => {
    const isCurrent = (room?.id ?? null) === child.roomId;
    return (
      <ChoiceRow
        key={room?.id ?? 'none'}
        title={room?.name ?? t('rooms.noRoom')}
        isSelected={isCurrent}
        onPress={() => {
          onClose();
          if (!isCurrent) moveChild(child, room);
        }}
      />
    );
  };

  return (
    <Sheet label={title} onClose={onClose}>
      <Heading variant="sheetTitle" title={title} leading={<ChildAvatar child={child} />} />
      <RowGroup role="radiogroup" aria-label={title}>
        {[...rooms, null].map(renderOption)}
      </RowGroup>
    </Sheet>
  );
}
