const SERVER_FIELDS = { id: null, revision: null };
const UNACKNOWLEDGED = { acknowledgedBy: null, acknowledgedAt: null };

export function buildEntry(payload, userId) {
  return {
    ...SERVER_FIELDS,
    authorId: userId,
    endedAt: null,
    endedBy: payload.endedAt ? userId : null,
    isEndUnknown: false,
    createdAt: payload.loggedAt,
    updatedAt: payload.loggedAt,
    deletedAt: null,
    importId: null,
    importedAuthorName: null,
    ...payload,
  };
}

export function buildHomeNote(payload, userId) {
  return {
    ...SERVER_FIELDS,
    ...UNACKNOWLEDGED,
    authorId: userId,
    medication: null,
    givenAt: null,
    createdAt: payload.loggedAt,
    deletedAt: null,
    ...payload,
  };
}

export function buildShift(payload, userId) {
  return { id: null, userId, endedAt: null, state: 'active', ...payload };
}

/** The earlier of two ends stands, as on the server. */
export function applySleepEnd(entry, endedAt, userId) {
  if (entry.endedAt !== null && entry.endedAt <= endedAt) return entry;
  return { ...entry, endedAt, endedBy: userId, isEndUnknown: false };
}

/** The later of two edits wins whole, as on the server. */
function applyEdit(entry, { payload }, { userId }) {
  if (payload.updatedAt < entry.updatedAt) return entry;
  const end = payload.endedAt ? { endedBy: entry.endedBy ?? userId, isEndUnknown: false } : {};
  return { ...entry, ...payload, ...end };
}

function applyDeletion(record, write) {
  return write.status === 'rejected' ? record : { ...record, deletedAt: write.occurredAt };
}

function applyAcknowledgement(note, write, { userId }) {
  if (write.status === 'rejected' || note.acknowledgedBy) return note;
  return { ...note, acknowledgedBy: userId, acknowledgedAt: write.occurredAt };
}

function buildHandoff({ payload }, { userId, childId }) {
  const { clientId, shiftId, endedAt, notesByChildId, local: shift } = payload;
  if (!shift.childIds.includes(childId)) return null;
  return {
    ...SERVER_FIELDS,
    ...UNACKNOWLEDGED,
    clientId,
    shiftId,
    childId,
    fromUserId: userId,
    note: notesByChildId[childId] ?? null,
    summary: {
      startedAt: shift.startedAt,
      endedAt,
      openSleepStartedAt: shift.openSleepStartsByChildId[childId] ?? null,
    },
    createdAt: endedAt,
  };
}

/**
 * Every kind of queued write, and how it shows on the phone until the server has answered.
 * `create(write, context)` makes the record unless the server's row is here already, and
 * `change(record, write, context)` alters an existing one.
 */
export const OPERATIONS = {
  createEntry: { kind: 'entry', create: ({ payload }, { userId }) => buildEntry(payload, userId) },
  updateEntry: { kind: 'entry', change: applyEdit },
  endSleep: {
    kind: 'entry',
    change: (entry, { payload }, { userId }) => applySleepEnd(entry, payload.endedAt, userId),
  },
  deleteEntry: { kind: 'entry', change: applyDeletion },
  startShift: { kind: 'shift', create: ({ payload }, { userId }) => buildShift(payload, userId) },
  endShift: { kind: 'shift' },
  createHandoff: { kind: 'handoff', create: buildHandoff },
  acknowledgeHandoff: { kind: 'handoff', change: applyAcknowledgement },
  createHomeNote: {
    kind: 'homeNote',
    create: ({ payload }, { userId }) => buildHomeNote(payload, userId),
  },
  deleteHomeNote: { kind: 'homeNote', change: applyDeletion },
  acknowledgeHomeNote: { kind: 'homeNote', change: applyAcknowledgement },
};
