// Compares the server with the ledger: nothing that was saved is lost, and nothing is invented.

const getText = (record) => record.data?.text ?? record.text ?? record.note;

function fail(problem, subject) {
  const { device, ...details } = subject;
  throw new Error(`${problem}${device ? ` on ${device.name}` : ''}: ${JSON.stringify(details)}`);
}

/** Each record on the server comes from one action that did not fail, and exists once. */
export function checkRecordOrigins(serverRecords, ledger) {
  const keys = new Set();
  for (const record of serverRecords) {
    const text = getText(record);
    for (const key of [`${record.childId} ${record.clientId}`, text].filter(Boolean)) {
      if (keys.has(key)) fail('A record exists twice', record);
      keys.add(key);
    }
    if (text && !ledger.items.some((item) => item.text === text && !item.hasFailed)) {
      fail('The server has text that nobody saved', record);
    }
    const hasDeletion = ledger.listRecordItems(record).some((item) => item.action === 'delete');
    if (record.deletedAt && !hasDeletion) fail('A record was deleted by nobody', record);
  }
}

/** Whether the entry shows this create or edit, or else a later edit that has rightly won. */
function hasContentOrLaterEdit(item, record, ledger) {
  const recordItems = ledger.listRecordItems(record);
  // A changed end carries that phone's whole copy of the entry.
  if (record.deletedAt || recordItems.some(({ action }) => action === 'changeEnd')) return true;

  const winner = ledger.items.find(({ text }) => text === getText(record));
  if (ledger.hasFault('wrongClock')) {
    // A wrong clock can reorder two phones' edits, but never loses an edit to the original.
    return item.action === 'create' || winner.action === 'edit';
  }
  if (winner !== item) return ledger.items.indexOf(winner) > ledger.items.indexOf(item);
  return record.occurredAt === (item.occurredAt ?? item.record.occurredAt);
}

/** For each action, whether the server's `record` shows its effect. */
const EFFECTS = {
  create: hasContentOrLaterEdit,
  edit: hasContentOrLaterEdit,
  end: (_item, record) => Boolean(record.endedAt ?? record.deletedAt),
  changeEnd: (_item, record) => Boolean(record.endedAt ?? record.deletedAt),
  delete: (_item, record) => Boolean(record.deletedAt),
  acknowledge: (_item, record) => Boolean(record.acknowledgedAt ?? record.deletedAt),
};

function checkHandoff(item, { serverRecords, rejectedWrites }) {
  const isOnServer = serverRecords.some((record) => record.note === item.text);
  const isRejected = rejectedWrites.some(
    (write) => write.notesByChildId?.[item.childId] === item.text,
  );
  if (!isOnServer && !isRejected && !item.isBeforeRestore) {
    fail('A handoff is lost', item);
  }
}

/** A saved action has its effect on the server, or its phone shows it as rejected. */
export function checkActionEffect(item, finalState) {
  if (!item.isSaved || item.action === 'startShift') return undefined;
  if (item.action === 'handOff') return checkHandoff(item, finalState);

  const { ledger, serverRecords, rejectedWrites } = finalState;
  const { clientId, childId } = item.record;
  if (rejectedWrites.some((write) => write.recordId === clientId)) return undefined;
  const record = serverRecords.find((row) => row.clientId === clientId && row.childId === childId);

  if (item.isBeforeRestore) {
    // Only the author's phone brings an entry back, and only if it has kept the child's rows.
    const { device } = item;
    const hasLostRows =
      ledger.revokedUserIds.has(device.account.userId) || ledger.signedOutDevices.has(device);
    if (record || item.action !== 'create' || hasLostRows) return undefined;
  }
  if (record) {
    return (
      EFFECTS[item.action](item, record, ledger) ||
      fail('An action has no effect', { ...item, record })
    );
  }
  // Deleting a rejected record discards it.
  const isDiscarded = ledger.listRecordItems(item.record).some(({ action }) => action === 'delete');
  return isDiscarded || fail('A saved record is lost', item);
}
