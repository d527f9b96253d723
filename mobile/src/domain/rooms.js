/** Returns the rooms of `circleId` in their display order. */
export function getCircleRooms(rooms, circleId) {
  return rooms
    .filter((room) => room.circleId === circleId)
    .sort((first, second) => first.sortOrder - second.sortOrder);
}
