import { randomUUID } from 'node:crypto';

/** Returns epoch ms. Text without an offset is read in the current time zone. */
export function toTime(textOrTime) {
  return new Date(textOrTime).getTime();
}

export function buildEntry(type, time, data = {}, overrides = {}) {
  return {
    clientId: randomUUID(),
    childId: 'mila',
    authorId: 'rosa',
    type,
    occurredAt: toTime(time),
    loggedAt: toTime(time),
    endedAt: null,
    endedBy: null,
    isEndUnknown: false,
    deletedAt: null,
    importId: null,
    data,
    ...overrides,
  };
}

export function buildSleep(start, end = null, overrides = {}) {
  return buildEntry(
    'sleep',
    start,
    {},
    { endedAt: end === null ? null : toTime(end), ...overrides },
  );
}

export function buildBottle(time, amountMl, overrides = {}) {
  return buildEntry('feed', time, { kind: 'bottle', amountMl }, overrides);
}

export function buildDiaper(time, overrides = {}) {
  return buildEntry('diaper', time, { wet: true, dirty: false }, overrides);
}

export function buildHomeNote(time, overrides = {}) {
  return {
    clientId: randomUUID(),
    childId: 'mila',
    authorId: 'priya',
    text: 'Slept badly',
    medication: null,
    givenAt: null,
    loggedAt: toTime(time),
    acknowledgedAt: null,
    deletedAt: null,
    ...overrides,
  };
}

export function buildHandoff(start, end, overrides = {}) {
  return {
    clientId: randomUUID(),
    childId: 'mila',
    fromUserId: 'dana',
    note: null,
    summary: { startedAt: toTime(start), endedAt: toTime(end), openSleepStartedAt: null },
    acknowledgedAt: null,
    ...overrides,
  };
}
