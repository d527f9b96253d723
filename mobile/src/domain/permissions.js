// The server enforces these rules. The app uses them only to hide what would be refused.
// `child.role` is the user's strongest role for that child; `child` is undefined without access.

const PARENT_PROFILE_FIELDS = [
  'allergies',
  'instructions',
  'safetyNotes',
  'medications',
  'contacts',
];
const OWNER_PROFILE_FIELDS = ['name', 'birthDate', 'roomId', ...PARENT_PROFILE_FIELDS];

export function isOwner(childOrCircle) {
  return childOrCircle?.role === 'owner';
}

export function isParent(child) {
  return child?.role === 'parent';
}

export function isHelper(child) {
  return child?.role === 'helper';
}

export function isCaregiver(child) {
  return isOwner(child) || isHelper(child);
}

export function canLog(child) {
  return isCaregiver(child) && !child.archivedAt;
}

export function canEditEntry(entry, child, userId) {
  return isOwner(child) || (isCaregiver(child) && entry.authorId === userId);
}

/** Any caregiver may give a sleep its end, and whoever ended it may change that end. */
export function canChangeSleepEnd(sleep, child, userId) {
  if (canEditEntry(sleep, child, userId)) return true;
  return isCaregiver(child) && (sleep.endedAt == null || sleep.endedBy === userId);
}

export function getEditableProfileFields(child) {
  if (isOwner(child)) return OWNER_PROFILE_FIELDS;
  return isParent(child) ? PARENT_PROFILE_FIELDS : [];
}

export function canEditProfile(child) {
  return getEditableProfileFields(child).length > 0;
}

export function canExport(child) {
  return isOwner(child) || isParent(child);
}

export function canLeaveHomeNote(child) {
  return (isOwner(child) || isParent(child)) && !child.archivedAt;
}

export function canDeleteHomeNote(homeNote, userId) {
  return homeNote.authorId === userId;
}

/** The first caregiver other than the sender acknowledges a handoff or home note for everyone. */
export function canAcknowledge(record, child, userId) {
  const senderId = record.fromUserId ?? record.authorId;
  return isCaregiver(child) && senderId !== userId && record.acknowledgedAt == null;
}

export function canEndShift(shift, child, userId) {
  return shift.userId === userId || isOwner(child);
}
