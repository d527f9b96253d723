const ENTRY_CONTENT_OPERATIONS = new Set(['createEntry', 'updateEntry']);

/** Returns the `title` of an unsent write and the user's own `text` in it, if any. */
export function describeWrite({ operation, record, notesByChildId }, { t, format, now }) {
  if (ENTRY_CONTENT_OPERATIONS.has(operation) && record) {
    const { title, detail, text } = format.describeEntry(record, now);
    return { title: format.joinDetails([title, detail]), text };
  }
  const texts = [
    ...Object.values(notesByChildId ?? {}),
    ...(operation === 'createHomeNote' && record
      ? [record.text, record.medication && format.formatMedicine(record.medication)]
      : []),
  ];
  return { title: t(`sync.operation.${operation}`), text: texts.filter(Boolean).join('\n') };
}
