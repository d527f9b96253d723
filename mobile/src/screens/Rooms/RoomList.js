import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useRef } from 'react';
import { View } from 'react-native';

import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { canLog } from '../../domain/permissions';
import { useCircles } from '../../hooks/useCircles';
import { useChildrenWithPendingMoves, useMoveChild } from '../../hooks/useMoveChild';
import { useOpenChild } from '../../hooks/useSelectedChild';
import { useBottomClearance } from '../../navigation/useBottomClearance';
import { applyOpacity, createUseStyles } from '../../theme';
import { ChildCard } from './ChildCard';
import { CIRCLE_ROWS } from './CircleRows';
import { DraggableChildCard } from './DraggableChildCard';
import { DragPreview } from './DragPreview';
import { EmptyRoom } from './EmptyRoom';
import { buildListItems } from './listItems';
import { RoomHeading } from './RoomHeading';
import { useChildDrag } from './useChildDrag';

const getItemKey = (item) => item.key;
const getItemType = (item) => item.type;
// Otherwise the list scrolls after its first visible card when that child changes room.
const NO_SCROLL_ANCHORING = { disabled: true };
// Each mounted card reads its child's status, so the buffer beyond the screen stays small.
const DRAW_DISTANCE = 120;

export function RoomList({ header, selection, openSheet }) {
  const styles = useStyles();
  const listRef = useRef(null);
  const bottomClearance = useBottomClearance();
  const { circles, rooms } = useCircles().data;
  const children = useChildrenWithPendingMoves();
  const openChild = useOpenChild();
  const moveChild = useMoveChild();
  useScrollToTop(listRef);

  const openMoveTo = useCallback((child) => openSheet('moveTo', { child }), [openSheet]);
  const dropChild = useCallback((child, group) => moveChild(child, group.room), [moveChild]);
  const { drag, targetGroup, controller } = useChildDrag({
    listRef,
    bottomClearance,
    onDrop: dropChild,
    onHold: openMoveTo,
  });

  const isSelecting = selection.isActive;
  const draggedChild = drag?.child;
  const items = useMemo(
    () =>
      buildListItems({
        circles,
        rooms,
        children: isSelecting ? children.filter(canLog) : children,
        isSelecting,
        draggedChild,
      }),
    [children, circles, draggedChild, isSelecting, rooms],
  );

  function renderContent({ type, key: _key, group, child, ...circleProps }, index) {
    switch (type) {
      case 'room':
        return <RoomHeading group={group} selection={selection} openSheet={openSheet} />;
      case 'emptyRoom':
        return <EmptyRoom room={group.room} />;
      case 'child':
        return (
          <ChildCard
            child={child}
            isSelected={isSelecting ? selection.selectedIds.includes(child.id) : undefined}
            onPress={isSelecting ? selection.toggleChild : openChild}
          />
        );
      case 'movableChild':
        return (
          <DraggableChildCard
            child={child}
            index={index}
            isDragged={child.id === draggedChild?.id}
            controller={controller}
            onPress={openChild}
            onMoveRequest={openMoveTo}
          />
        );
      default: {
        const CircleRow = CIRCLE_ROWS[type];
        return <CircleRow {...circleProps} isSelecting={isSelecting} openSheet={openSheet} />;
      }
    }
  }

  const renderItem = ({ item, index }) => (
    <View
      style={[
        styles.row,
        item.type !== 'room' && styles.spaced,
        targetGroup && item.group?.key === targetGroup.key && styles.dropTarget,
      ]}
    >
      {renderContent(item, index)}
    </View>
  );

  return (
    <>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        drawDistance={DRAW_DISTANCE}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        contentContainerStyle={{ paddingBottom: isSelecting ? 0 : bottomClearance }}
        refreshControl={<SyncRefreshControl />}
      />
      {drag && <DragPreview drag={drag} offsetY={controller.offsetY} targetGroup={targetGroup} />}
    </>
  );
}

const useStyles = createUseStyles(({ colors, spacing }) => ({
  row: { paddingHorizontal: spacing.gutter },
  spaced: { paddingBottom: spacing.sm },
  dropTarget: { backgroundColor: applyOpacity(colors.primary) },
}));
