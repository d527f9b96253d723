import { parseInstants } from '../../src/api/instants';
import { isOpenSleep } from '../../src/domain/sleep';
import { LIST_NAMES } from '../../src/storage/serverRecords';
import { checkActionEffect, checkRecordOrigins } from './effects';

/** The refusals that a fault, or two people changing one sleep, can rightly cause. */
function isRejectionExplained({ syncErrorCode, record }, ledger) {
  if (syncErrorCode === 'no_access') return ledger.hasFault('revocation', 'backupRestore');
  if (syncErrorCode === 'time_out_of_range') {
    return ledger.hasFault('wrongClock') || record?.type === 'sleep';
  }
  // A restore can lose the End that entitled a helper to change that end.
  return syncErrorCode === 'role_forbidden' && ledger.hasFault('backupRestore');
}

const getRecordKey = (record) => `${record.childId} ${record.clientId}`;
const indexRecords = (records) => new Map(records.map((record) => [getRecordKey(record), record]));

export function checkOpenSleeps(entries, location) {
  const openSleepCount = entries.filter(isOpenSleep).length;
  if (openSleepCount > 1) throw new Error(`${location} has ${openSleepCount} open sleeps.`);
}

async function fetchServerRecords(world) {
  const records = [];
  for (const childId of world.childIds) {
    const page = await world.fetchServerRecords(childId);
    const childRecords = Object.values(LIST_NAMES).flatMap((name) => page[name].map(parseInstants));
    checkOpenSleeps(childRecords, 'The server');
    records.push(...childRecords);
  }
  return records;
}

/** The phone has the server's rows for the children that its user may see, and no others. */
async function checkDeviceEqualsServer(world, device, serverRecords) {
  const { name, app, token } = device;
  const serverState = await world.request(token, 'get', '/circles');
  const childIds = serverState.children.map((child) => child.id);
  const { children, shifts } = await app.readCircles();
  const rows = await app.listServerRows();

  expect({
    name,
    childIds: children.map((child) => child.id),
    shiftIds: shifts.map((shift) => shift.id),
    records: indexRecords(rows.map((row) => JSON.parse(row.body))),
  }).toEqual({
    name,
    childIds,
    shiftIds: serverState.shifts.map((shift) => shift.id),
    records: indexRecords(serverRecords.filter((record) => childIds.includes(record.childId))),
  });
  return childIds;
}

/** Without a rejected write laid over them, the screens show exactly the server's entries. */
async function checkShownEntries({ name, app }, childId, serverRecords) {
  const entries = (await app.readEntries(childId)).map(
    ({ syncStatus, syncErrorCode, ...entry }) => entry,
  );
  const expectedEntries = serverRecords.filter(
    (record) => record.childId === childId && record.type && !record.deletedAt,
  );
  expect({ name, entries: indexRecords(entries) }).toEqual({
    name,
    entries: indexRecords(expectedEntries),
  });
}

/** @returns The phone's rejected writes. */
async function checkQueueIsDrained({ name, app }, ledger) {
  const writes = await app.listUnsentWrites();
  const unexplainedWrites = writes.filter(
    (write) => write.syncStatus !== 'rejected' || !isRejectionExplained(write, ledger),
  );
  expect({ name, unexplainedWrites }).toEqual({ name, unexplainedWrites: [] });
  return writes;
}

/** Checks what must hold once the faults have ended and the apps have had time to catch up. */
export async function checkFinalState(world, ledger) {
  expect(world.unexpectedErrors).toEqual([]);
  const serverRecords = await fetchServerRecords(world);
  checkRecordOrigins(serverRecords, ledger);

  for (const device of world.devices) {
    const rejectedWrites = await checkQueueIsDrained(device, ledger);
    ledger.rejectedWriteCount += rejectedWrites.length;
    const childIds = await checkDeviceEqualsServer(world, device, serverRecords);
    for (const childId of childIds) {
      if (rejectedWrites.some((write) => write.childId === childId)) continue;
      await checkShownEntries(device, childId, serverRecords);
    }
    for (const item of ledger.items) {
      if (item.device === device)
        checkActionEffect(item, { ledger, serverRecords, rejectedWrites });
    }
  }
}
