import { canLeaveHomeNote, isParent } from './permissions';
import { getCircleRooms } from './rooms';
import { getChildShifts } from './status';

/**
 * Whether Today invites the user to leave a note from home. A parent who creates the diary is its
 * owner, so an owner is invited too, unless rooms or their own shift show that they are at work.
 */
export function shouldOfferHomeNote(child, { rooms, shifts, user }) {
  if (!canLeaveHomeNote(child)) return false;
  if (isParent(child)) return true;
  const isOnShift = getChildShifts(shifts, child.id).some((shift) => shift.userId === user.id);
  return !isOnShift && getCircleRooms(rooms, child.circleId).length === 0;
}
