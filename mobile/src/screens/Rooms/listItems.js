import { sortByName } from '../../domain/names';
import { isOwner } from '../../domain/permissions';
import { getCircleRooms } from '../../domain/rooms';

/**
 * The children of one room; `room` is null for "No room".
 * @typedef {{ key: string, circle: object, room: object | null, children: object[] }} Group
 */

/** @returns {Group[]} One group for each of `rooms`, then "No room". */
function buildGroups(circle, rooms, children) {
  const roomIds = new Set(rooms.map((room) => room.id));
  const getRoomId = (child) => (roomIds.has(child.roomId) ? child.roomId : undefined);
  return [...rooms, null].map((room) => ({
    key: room?.id ?? `${circle.id}:noRoom`,
    circle,
    room,
    children: sortByName(children.filter((child) => getRoomId(child) === room?.id)),
  }));
}

function buildGroupItems(group, { hasHeading, isMovable }) {
  const type = isMovable ? 'movableChild' : 'child';
  return [
    hasHeading && { type: 'room', key: group.key, group },
    group.children.length === 0 && { type: 'emptyRoom', key: `${group.key}:empty`, group },
    ...group.children.map((child) => ({ type, key: child.id, group, child })),
  ];
}

function buildCircleItems(circle, { circles, rooms, children, isSelecting, draggedChild }) {
  const circleRooms = getCircleRooms(rooms, circle.id);
  const circleChildren = children.filter((child) => child.circleId === circle.id);
  const activeChildren = circleChildren.filter((child) => !child.archivedAt);
  const archivedCount = circleChildren.length - activeChildren.length;
  if (isSelecting && activeChildren.length === 0) return [];

  const isManaging = isOwner(circle) && !isSelecting;
  const hasRooms = circleRooms.length > 0;
  const isDragSource = draggedChild?.circleId === circle.id;
  const groups = buildGroups(circle, circleRooms, activeChildren).filter(
    (group) => group.children.length > 0 || (group.room ? isManaging : isDragSource),
  );
  const groupOptions = {
    hasHeading: hasRooms || isManaging || isSelecting,
    isMovable: isManaging && hasRooms,
  };
  const createItem = (type, props) => ({ type, key: `${circle.id}:${type}`, circle, ...props });

  return [
    circles.length > 1 && createItem('circle'),
    activeChildren.length === 0 && createItem('emptyCircle'),
    ...groups.flatMap((group) => buildGroupItems(group, groupOptions)),
    isManaging && createItem('addRoom'),
    archivedCount > 0 && createItem('archived', { archivedCount }),
    isManaging && circles.length === 1 && createItem('circleSettings'),
  ].filter(Boolean);
}

/**
 * Flattens circles, rooms and children into the rows of the Rooms list. Only an owner sees empty
 * rooms, and an empty "No room" shows only as a drop target for `draggedChild`.
 * @param {{ circles: object[], rooms: object[], children: object[], isSelecting?: boolean,
 *   draggedChild?: object }} state
 */
export function buildListItems(state) {
  return state.circles.flatMap((circle) => buildCircleItems(circle, state));
}
