/**
 * @typedef {{key: string, name: string, dose: string, givenAt: number, authorId: string,
 *   isAtHome: boolean, record: object}} Dose
 */

/** Returns the identity of a medicine, which ignores letter case and spacing in `name`. */
export function getMedicineKey(name) {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
}

function createDose(record, { name, dose }, givenAt, isAtHome) {
  const key = getMedicineKey(name);
  return { key, name, dose, givenAt, authorId: record.authorId, isAtHome, record };
}

/** @returns {Dose[]} The doses of med entries and of home notes, newest first. */
export function listDoses({ entries, homeNotes }) {
  const entryDoses = entries
    .filter((entry) => entry.type === 'med' && entry.deletedAt == null)
    .map((entry) => createDose(entry, entry.data, entry.occurredAt, false));
  const homeDoses = homeNotes
    .filter((note) => note.medication && note.deletedAt == null)
    .map((note) => createDose(note, note.medication, note.givenAt ?? note.loggedAt, true));
  return [...entryDoses, ...homeDoses].sort((first, second) => second.givenAt - first.givenAt);
}

/** @returns {Map<string, Dose>} The last dose of each medicine key, newest first. */
export function getLastDoses(records) {
  const lastDoses = new Map();
  for (const dose of listDoses(records)) {
    if (!lastDoses.has(dose.key)) lastDoses.set(dose.key, dose);
  }
  return lastDoses;
}
