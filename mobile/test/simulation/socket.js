import { EventEmitter } from 'node:events';

import { createSocket } from '../../src/api/socket';

/** Resolves to the name of the first of `eventNames` that `socket` emits. */
function waitForEvent(socket, eventNames) {
  return new Promise((resolve) => {
    eventNames.forEach((eventName) => socket.once(eventName, () => resolve(eventName)));
  });
}

/**
 * The socket that the app sees. A real one behind it receives the server's events, which wait here
 * until the world delivers them, so that a seed always gives the same order.
 */
export class SimulatedSocket extends EventEmitter {
  active = false;
  connected = false;
  #options;
  #realSocket = null;
  #realSocketClosed = null;
  #receivedEvents = [];

  constructor(options) {
    super();
    this.#options = options;
  }

  connect() {
    this.active = true;
    return this;
  }

  disconnect() {
    this.active = false;
    this.drop();
    return this;
  }

  /** Loses the connection and the events that were on their way. */
  drop() {
    this.#realSocket?.disconnect();
    this.#receivedEvents = [];
    if (!this.connected) return;
    this.connected = false;
    this.emit('disconnect');
  }

  /** Connects, or delivers what has arrived, leaving out each event for which `isLost()` holds. */
  async advance(isLost = () => false) {
    if (!this.active) return;
    if (!this.connected) return this.#openRealSocket();

    const flushed = this.#realSocket.emitWithAck('flush').catch(() => {});
    await Promise.race([flushed, this.#realSocketClosed]);
    for (const [eventName, payload] of this.#receivedEvents.splice(0)) {
      if (!isLost()) this.emit(eventName, payload);
    }
    if (!this.#realSocket.connected) this.disconnect();
  }

  async #openRealSocket() {
    const realSocket = createSocket(this.#options);
    realSocket.io.reconnection(false);
    realSocket.onAny((eventName, payload) => this.#receivedEvents.push([eventName, payload]));
    this.#realSocket = realSocket;
    this.#realSocketClosed = waitForEvent(realSocket, ['disconnect']);

    const eventName = await waitForEvent(realSocket.connect(), ['connect', 'connect_error']);
    if (eventName === 'connect') this.connected = true;
    else this.disconnect();
    this.emit(eventName);
  }
}
