// What people do on a phone. Each action sees only what that phone shows, and takes only the
// choices that the screens would offer.

import {
  getEditWindow,
  getLogWindow,
  getSleepEndWindow,
  getSleepStartWindow,
} from '../../src/domain/logTime';
import {
  canAcknowledge,
  canChangeSleepEnd,
  canEditEntry,
  canDeleteHomeNote,
  canLeaveHomeNote,
  canLog,
} from '../../src/domain/permissions';
import { isOpenSleep } from '../../src/domain/sleep';

/**
 * @typedef {object} Situation
 * @property {object} app The phone's open diary.
 * @property {object} child One of the children that the phone shows.
 * @property {string} text Unique to this action, so that its effect can be found on the server.
 * @property {(intent: object, saving: Promise<object>) => Promise<void>} save Enters the action in
 *   the ledger.
 */

const DATA_BY_TYPE = {
  feed: { kind: 'bottle', amountMl: 120 },
  diaper: { wet: true, dirty: false },
  mood: { level: 3 },
  med: { name: 'Paracetamol', dose: '2.5 ml' },
  note: {},
};

function pickTime(random, window) {
  return random.isChosen(0.6) ? window.max : random.getInteger(window.min, window.max);
}

function saveEntry({ app, child, text, save }, draft) {
  const saving = app.createEntries([
    { ...draft, childId: child.id, data: { ...draft.data, text } },
  ]);
  return save(
    { action: 'create', text },
    saving.then(([entry]) => entry),
  );
}

function logEntry(situation) {
  const { app, child, random } = situation;
  if (!canLog(child)) return undefined;
  const [type, data] = random.pickItem(Object.entries(DATA_BY_TYPE));
  const occurredAt = pickTime(random, getLogWindow(app.clock.getNow()));
  return saveEntry(situation, { type, data, occurredAt });
}

function logFinishedSleep(situation) {
  const { app, child, random } = situation;
  if (!canLog(child)) return undefined;
  const { min, max } = getLogWindow(app.clock.getNow());
  const occurredAt = random.getInteger(min, max);
  return saveEntry(situation, {
    type: 'sleep',
    occurredAt,
    endedAt: random.getInteger(occurredAt, max),
  });
}

async function startOrEndSleep(situation) {
  const { app, child, random, save } = situation;
  if (!canLog(child)) return undefined;
  const { openSleep, lastSleep } = await app.readLatestEntries(child.id);
  if (openSleep) return save({ action: 'end', record: openSleep }, app.endSleep(openSleep));
  const occurredAt = pickTime(random, getSleepStartWindow(app.clock.getNow(), lastSleep));
  return saveEntry(situation, { type: 'sleep', occurredAt });
}

async function pickEntry({ app, child, random }, isOffered) {
  const entries = await app.readEntries(child.id);
  // Recent entries make it likely that two phones change the same one.
  return random.pickItem(
    entries.filter((entry) => isOffered(entry, child, app.userId)).slice(0, 4),
  );
}

async function editEntry(situation) {
  const { app, random, text, save } = situation;
  const entry = await pickEntry(situation, canEditEntry);
  if (!entry) return undefined;
  const occurredAt = random.isChosen(0.3)
    ? pickTime(random, getEditWindow(entry))
    : entry.occurredAt;
  const saving = app.updateEntry(entry, { occurredAt, data: { ...entry.data, text } });
  return save({ action: 'edit', record: entry, text, occurredAt }, saving);
}

async function changeSleepEnd(situation) {
  const { app, random, save } = situation;
  const sleep = await pickEntry(
    situation,
    (entry, ...rest) =>
      entry.type === 'sleep' && !isOpenSleep(entry) && canChangeSleepEnd(entry, ...rest),
  );
  if (!sleep) return undefined;
  const endedAt = pickTime(random, getSleepEndWindow(sleep, app.clock.getNow()));
  if (sleep.isEndUnknown)
    return save({ action: 'end', record: sleep }, app.endSleep(sleep, endedAt));
  return save({ action: 'changeEnd', record: sleep }, app.updateEntry(sleep, { endedAt }));
}

async function deleteEntry(situation) {
  const entry = await pickEntry(situation, canEditEntry);
  if (!entry) return undefined;
  return situation.save({ action: 'delete', record: entry }, situation.app.deleteEntries([entry]));
}

async function startShiftOrHandOff({ app, child, random, text, save }) {
  if (!canLog(child)) return undefined;
  const { shifts, children } = await app.readCircles();
  const shift = shifts.find(({ userId }) => userId === app.userId);
  if (!shift) {
    const childIds = random.isChosen(0.5) ? [child.id] : children.map(({ id }) => id);
    return save({ action: 'startShift' }, app.startShift(childIds));
  }
  const [childId] = shift.childIds;
  return save({ action: 'handOff', childId, text }, app.handOff(shift, { [childId]: text }));
}

async function writeOrDeleteHomeNote({ app, child, random, text, save }) {
  if (!canLeaveHomeNote(child)) return undefined;
  const { homeNotes } = await app.readRecords(child.id);
  const note = homeNotes.find((homeNote) => canDeleteHomeNote(homeNote, app.userId));
  if (note && random.isChosen(0.25)) {
    return save({ action: 'delete', record: note }, app.deleteHomeNote(note));
  }
  const medication = random.isChosen(0.5) ? DATA_BY_TYPE.med : undefined;
  return save(
    { action: 'create', text },
    app.createHomeNote({ childId: child.id, text, medication }),
  );
}

async function acknowledgeNote({ app, child, random, save }) {
  const { handoffs, homeNotes } = await app.readRecords(child.id);
  const note = random.pickItem(
    [...handoffs, ...homeNotes].filter((record) => canAcknowledge(record, child, app.userId)),
  );
  if (!note) return undefined;
  const acknowledge = handoffs.includes(note) ? app.acknowledgeHandoff : app.acknowledgeHomeNote;
  return save({ action: 'acknowledge', record: note }, acknowledge(note));
}

async function retryRejectedWrite({ app, random }) {
  const writes = await app.listUnsentWrites();
  const write = random.pickItem(writes.filter(({ syncStatus }) => syncStatus === 'rejected'));
  // A full disk only leaves the write rejected.
  if (write) await app.retryWrite(write).catch(() => {});
}

/** @type {{weight: number, run: (situation: Situation) => Promise<void> | undefined}[]} */
export const USER_ACTIONS = [
  { weight: 6, run: logEntry },
  { weight: 1, run: logFinishedSleep },
  { weight: 6, run: startOrEndSleep },
  { weight: 5, run: editEntry },
  { weight: 2, run: changeSleepEnd },
  { weight: 2, run: deleteEntry },
  { weight: 3, run: startShiftOrHandOff },
  { weight: 6, run: writeOrDeleteHomeNote },
  { weight: 2, run: acknowledgeNote },
  { weight: 1, run: retryRejectedWrite },
];
