import axios from 'axios';

import { REVISION_CHECK_INTERVAL_MS } from '../../src/sync/engine';
import { createManualTimers } from '../manualTimers';
import { Device } from './device';
import { sendToServer } from './network';
import { createRandom } from './random';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

const START_TIME = Date.parse('2026-08-16T14:00:00Z');
const MAX_SETTLING_EXCHANGE_COUNT = 5_000;

/** The apps work in microtasks only, so one turn of the event loop leaves them all waiting. */
export const waitForIdle = () => new Promise(setImmediate);

/**
 * One circle on the real server, with its phones, on a simulated clock and network. Nothing happens
 * in it except through its methods, one at a time, which makes a seed reproducible.
 */
export class World {
  timers = createManualTimers(START_TIME);
  devices = [];
  /** The requests in flight. */
  exchanges = [];
  unexpectedErrors = [];
  /** Replaces the app's page size, so that a short history spans several pages. */
  pageSize = null;
  /** The owner's session that sets the world up and inspects it. No phone uses it. */
  #ownerToken = null;

  constructor(server, seed) {
    this.server = server;
    this.seed = seed;
    this.random = createRandom(seed);
    this.http = axios.create({
      baseURL: server.url,
      adapter: (config) => sendToServer(this, config),
    });
  }

  /** Rosa owns Mila and Ada, Dana helps with both, and Priya is Mila's parent. */
  async setUpCircle() {
    [this.owner, this.helper, this.parent] = [
      await this.#createAccount('Rosa', 'owner'),
      await this.#createAccount('Dana', 'helper'),
      await this.#createAccount('Priya', 'parent'),
    ];
    this.circleId = (await this.requestAsOwner('post', '/circles', { name: 'Little Oaks' })).id;
    const childIds = [];
    for (const name of ['First', 'Second']) {
      const body = { circleId: this.circleId, name, birthDate: '2026-01-01' };
      childIds.push((await this.requestAsOwner('post', '/children', body)).id);
    }
    // The server orders children by name and handoffs by its random ids, so the two must agree.
    this.childIds = childIds.sort();
    for (const [index, childId] of childIds.entries()) {
      await this.requestAsOwner('patch', `/children/${childId}`, { name: ['Ada', 'Mila'][index] });
    }
    [this.adaId, this.milaId] = childIds;
    await this.grantAccess(this.helper, childIds);
    await this.grantAccess(this.parent, [this.milaId]);
  }

  async #createAccount(displayName, role) {
    const email = `${displayName}.${this.random.createId()}@example.com`;
    const { user } = await this.request(null, 'post', '/dev/sessions', { email, displayName });
    return { email, role, userId: user.id };
  }

  async request(token, method, url, data) {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    return (await this.http.request({ method, url, data, headers })).data;
  }

  async requestAsOwner(method, url, data) {
    this.#ownerToken ??= await this.createSession(this.owner);
    return this.request(this.#ownerToken, method, url, data);
  }

  async createSession({ email }) {
    return (await this.request(null, 'post', '/dev/sessions', { email })).token;
  }

  grantAccess({ userId, role }, childIds) {
    const body = { userId, role, childIds, circleId: this.circleId };
    return this.request(null, 'post', '/dev/memberships', body);
  }

  revokeAccess({ userId }) {
    return this.requestAsOwner('delete', `/circles/${this.circleId}/members/${userId}`);
  }

  /** Every record of the child on the server, deleted ones included, as on the wire. */
  async fetchServerRecords(childId) {
    const page = await this.requestAsOwner('get', `/children/${childId}/entries?limit=1000`);
    if (page.hasMore) throw new Error(`Child ${childId} has more than one page of records.`);
    return page;
  }

  async addDevice(name, account) {
    const device = new Device(this, name, account);
    this.devices.push(device);
    await device.startApp();
    return device;
  }

  async killServer() {
    await this.server.kill();
    this.devices.forEach((device) => device.app?.socket.drop());
  }

  /** Rolls the server back to its last backup, which ends every session. */
  async restoreBackup() {
    await this.killServer();
    await this.server.restoreBackup();
    await this.server.start();
    this.#ownerToken = null;
  }

  /** Jumps ahead as a sleeping phone does: each timer that has become due then fires once. */
  async skipTime(durationMs) {
    this.timers.skipTime(durationMs);
    while (this.timers.runNextTimer(this.timers.getTime())) await waitForIdle();
  }

  async advanceSocket(device, isEventLost) {
    if (device.isOnline && this.server.isRunning) await device.app?.socket.advance(isEventLost);
  }

  /**
   * Completes the requests in flight, and those that they cause, without a fault.
   *
   * @returns The first request for which `shouldStop` holds, left as it is.
   */
  async completeExchanges(shouldStop = () => false) {
    await waitForIdle();
    for (let count = 0; this.exchanges.length > 0; count += 1) {
      const [exchange] = this.exchanges;
      if (shouldStop(exchange)) return exchange;
      if (count > MAX_SETTLING_EXCHANGE_COUNT) {
        throw new Error(`The requests never end: ${exchange.description}`);
      }
      if (!exchange.outcome) await exchange.execute();
      exchange.deliver();
      await waitForIdle();
    }
    return undefined;
  }

  /** Lets requests and socket events arrive. No time passes, so no retry or poll runs. */
  async deliverMessages() {
    await this.completeExchanges();
    for (const device of this.devices) await this.advanceSocket(device);
    await this.completeExchanges();
  }

  /**
   * Opens each closed app and waits. Nothing prompts a sync, so the apps must catch up through
   * their own retries and polls.
   */
  async waitForSync() {
    // One interval finds an ended session, one sends the queues, and one spreads what they sent.
    for (let intervalIndex = 0; intervalIndex < 3; intervalIndex += 1) {
      for (const device of this.devices) {
        if (!device.app && device.isOnline) await device.startApp();
      }
      await this.skipTime(REVISION_CHECK_INTERVAL_MS);
      await this.deliverMessages();
    }
  }

  async dispose() {
    for (const device of this.devices) await device.dispose();
  }
}
