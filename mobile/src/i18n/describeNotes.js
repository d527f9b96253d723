/** Returns the dose in `homeNote` with its time, or null if it has none. */
export function describeHomeDose({ medication, givenAt, loggedAt }, { t, format, now }) {
  if (!medication) return null;
  return t('care.homeNote.dose', {
    medicine: format.formatMedicine(medication),
    time: format.formatDayTime(givenAt ?? loggedAt, now),
  });
}

/** Returns who acknowledged a handoff or home note, or null if nobody has. */
export function describeAcknowledgement(record, { t, getAuthorName }) {
  if (record.acknowledgedAt == null) return null;
  return t('care.seenBy', { name: getAuthorName(record.acknowledgedBy) });
}
