// Each fault returns whether it could be injected at this moment.

import { HOUR_MS } from './world';

/** Faults of a request that the server has not executed yet: `(exchange, world)`. */
export const REQUEST_FAULTS = {
  async lostReply(exchange) {
    await exchange.execute();
    exchange.loseReply();
    return true;
  },

  async repeatedRequest(exchange) {
    if (!exchange.isWrite) return false;
    await exchange.execute();
    exchange.duplicate();
    return true;
  },

  async serverError(exchange, { random }) {
    // A proxy can give up on a request that the server goes on to commit.
    if (random.isChosen(0.5)) await exchange.execute();
    exchange.failWithStatus(random.pickItem([500, 502, 503]));
    return true;
  },

  async serverKill(exchange, world) {
    const { random, server } = world;
    if (!exchange.isWrite || !server.isRunning || !random.isChosen(0.4)) return false;
    await exchange.execute(random.isChosen(0.5) ? { 'X-Kill-Before-Commit': 'true' } : {});
    if (random.isChosen(0.5)) exchange.loseReply();
    await world.killServer();
    return true;
  },
};

async function changeAccess({ account }, world, ledger) {
  if (account === world.owner || !world.server.isRunning) return false;
  const members = await world.requestAsOwner('get', `/circles/${world.circleId}/members`);
  if (members.some((member) => member.userId === account.userId)) await world.revokeAccess(account);
  ledger.revokedUserIds.add(account.userId);

  const { random, childIds, milaId } = world;
  const permittedIds = account === world.parent ? [milaId] : childIds;
  const grantedIds = permittedIds.filter(() => random.isChosen(0.5));
  if (grantedIds.length > 0) await world.grantAccess(account, grantedIds);
  return true;
}

async function backUpOrRestore(_device, world, ledger) {
  if (!world.server.isRunning) return false;
  if (!ledger.hasBackup) {
    await world.server.createBackup();
    ledger.hasBackup = true;
    return false;
  }
  await world.restoreBackup();
  ledger.hasBackup = false;
  ledger.markRestored();
  return true;
}

/** Faults that strike between two steps: `(device, world, ledger)`. */
export const DEVICE_FAULTS = {
  offlineSpell(device) {
    device.setOnline(false);
    return true;
  },

  droppedSocket({ app }) {
    const wasConnected = Boolean(app?.socket.connected);
    app?.socket.drop();
    return wasConnected;
  },

  appKill(device, { random }) {
    if (!device.app) return false;
    if (random.isChosen(0.3)) device.killApp();
    else device.statementsUntilKill = random.getInteger(1, 40);
    return true;
  },

  fullDisk(device) {
    device.isDiskFull = true;
    return true;
  },

  wrongClock(device, { random }) {
    device.clockErrorMs = random.getInteger(-12 * HOUR_MS, 12 * HOUR_MS);
    return true;
  },

  async expiredSession(device, world, ledger) {
    if (!device.token || !world.server.isRunning) return false;
    ledger.signedOutDevices.add(device);
    return world.request(device.token, 'post', '/auth/sign-out').then(
      () => true,
      (error) => (error.status === 401 ? false : Promise.reject(error)),
    );
  },

  revocation: changeAccess,
  backupRestore: backUpOrRestore,
};

export const FAULT_NAMES = [
  ...Object.keys(REQUEST_FAULTS),
  ...Object.keys(DEVICE_FAULTS),
  'lostEvent',
];
