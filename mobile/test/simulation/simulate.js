import { DEVICE_FAULTS, FAULT_NAMES, REQUEST_FAULTS } from './faults';
import { checkFinalState, checkOpenSleeps } from './invariants';
import { Ledger } from './ledger';
import { USER_ACTIONS } from './userActions';
import { HOUR_MS, MINUTE_MS, waitForIdle, World } from './world';

const STEP_COUNT = 300;
const FAULT_ENABLED_PROBABILITY = 0.5;
const REQUEST_FAULT_PROBABILITY = 0.2;
const LOST_EVENT_PROBABILITY = 0.3;

/** One seed's run. Each step does one thing and returns a line for the trace, or nothing. */
class Simulation {
  ledger = new Ledger();
  trace = [];

  constructor(world) {
    this.world = world;
    this.random = world.random;
    // With all faults at once nothing gets through, and the strictest checks never apply.
    this.faultNames = FAULT_NAMES.filter(() => this.random.isChosen(FAULT_ENABLED_PROBABILITY));
  }

  async injectFault(faults, ...parameters) {
    const name = this.random.pickItem(this.faultNames.filter((faultName) => faultName in faults));
    if (!name || !(await faults[name](...parameters, this.world, this.ledger))) return undefined;
    this.ledger.countFault(name);
    return name;
  }

  async advanceExchange() {
    const exchange = this.random.pickItem(this.world.exchanges);
    if (!exchange) return undefined;
    if (exchange.outcome) {
      exchange.deliver();
      const { response, error } = exchange.outcome;
      return `${exchange.description}: received ${(response ?? error.response)?.status}`;
    }
    const isFaulty = this.random.isChosen(REQUEST_FAULT_PROBABILITY);
    const faultName = isFaulty ? await this.injectFault(REQUEST_FAULTS, exchange) : undefined;
    if (!faultName) await exchange.execute();
    return `${exchange.description}: ${faultName ?? 'sent'}`;
  }

  async advanceSocket(device) {
    await this.world.advanceSocket(device, () => {
      const isLost =
        this.faultNames.includes('lostEvent') && this.random.isChosen(LOST_EVENT_PROBABILITY);
      if (isLost) this.ledger.countFault('lostEvent');
      return isLost;
    });
    return `${device.name} socket`;
  }

  async useApp(device) {
    const { app } = device;
    const child = this.random.pickItem((await app.readCircles())?.children ?? []);
    if (!child) return;
    checkOpenSleeps(await app.readEntries(child.id), device.name);

    const text = `action ${this.ledger.items.length}`;
    const save = (intent, saving) => {
      const target = intent.record?.clientId ?? '';
      this.trace.push(`${device.name} ${text}: ${intent.action} ${target}`);
      return this.ledger.trackAction({ device, childId: child.id, ...intent }, saving);
    };
    await this.random
      .pickWeighted(USER_ACTIONS)
      .run({ app, child, random: this.random, text, save });
  }

  async runUserAction(device) {
    if (!device.app) return;
    // No two actions share a millisecond, so the later of two edits is always defined.
    await this.world.skipTime(this.random.getInteger(10, 2_000));
    // If the app is killed during the action, the action never settles.
    if (device.app) await Promise.race([this.useApp(device), waitForIdle()]);
  }

  async injectDeviceFault(device) {
    const faultName = await this.injectFault(DEVICE_FAULTS, device);
    return faultName && `${device.name} ${faultName}`;
  }

  async recover(device) {
    const { server } = this.world;
    if (!server.isRunning) await server.start();
    device.isDiskFull = false;
    if (this.random.isChosen(0.4)) device.setOnline(true);
    if (!device.app && (device.token || device.isOnline)) await device.startApp();
    return `${device.name} recovers, ${device.isOnline ? 'online' : 'offline'}`;
  }

  async skipTime() {
    const maxMs = this.random.pickItem([MINUTE_MS, 30 * MINUTE_MS, 6 * HOUR_MS, 72 * HOUR_MS]);
    const durationMs = this.random.getInteger(0, maxMs);
    await this.world.skipTime(durationMs);
    return `${durationMs} ms pass`;
  }

  async runSteps() {
    const steps = [
      { weight: 56, run: this.advanceExchange },
      { weight: 22, run: this.runUserAction },
      { weight: 9, run: this.advanceSocket },
      { weight: 7, run: this.recover },
      { weight: 4, run: this.injectDeviceFault },
      { weight: 2, run: this.skipTime },
    ];
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      const device = this.random.pickItem(this.world.devices);
      const line = await this.random.pickWeighted(steps).run.call(this, device);
      if (line) this.trace.push(line);
      await waitForIdle();
    }
  }

  /** Ends every fault but the wrong clocks, and lets the apps catch up by themselves. */
  async endFaults() {
    const { server, devices } = this.world;
    if (!server.isRunning) await server.start();
    for (const device of devices) {
      Object.assign(device, { isOnline: true, isDiskFull: false, statementsUntilKill: Infinity });
    }
    await this.world.waitForSync();
  }

  async run() {
    const { world } = this;
    world.pageSize = this.random.pickItem([2, 5, null]);
    await world.setUpCircle();
    await world.addDevice('owner-phone', world.owner);
    await world.addDevice('owner-tablet', world.owner);
    await world.addDevice('helper', world.helper);
    await world.addDevice('parent', world.parent);
    await world.completeExchanges();
    await this.runSteps();
    await this.endFaults();
    await checkFinalState(world, this.ledger);
  }
}

/**
 * Runs one seed against `server`, and rejects if an invariant is broken.
 *
 * @param {(trace: string[]) => void} [onFinished] Receives the steps, also after a failure.
 * @returns {Promise<Ledger>}
 */
export async function simulateSeed(server, seed, onFinished) {
  const simulation = new Simulation(new World(server, seed));
  try {
    await simulation.run();
    return simulation.ledger;
  } finally {
    onFinished?.(simulation.trace);
    await simulation.world.dispose();
  }
}
