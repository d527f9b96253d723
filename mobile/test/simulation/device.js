import { createApiClient } from '../../src/api/client';
import { clearUserData } from '../../src/storage/clearUserData';
import { getDatabaseName } from '../../src/storage/database';
import { createClock } from '../../src/sync/clock';
import { openDiary } from '../../src/sync/diary';
import { createTestDatabases } from '../databases';
import { createDiaryReader } from '../diaryReader';
import { createSimulatedAdapter } from './network';
import { SimulatedSocket } from './socket';

const STATEMENT_METHODS = ['execAsync', 'runAsync', 'getAllAsync', 'getFirstAsync'];

class DiskFullError extends Error {}

/** Lets `beforeStatement(source)` delay or fail each statement of `connection`. */
function interceptStatements(connection, beforeStatement) {
  const methods = STATEMENT_METHODS.map((methodName) => [
    methodName,
    async (source, ...parameters) => {
      await beforeStatement(source);
      return connection[methodName](source, ...parameters);
    },
  ]);
  return { ...connection, ...Object.fromEntries(methods) };
}

/** A phone that runs the app's own sync code. Its database and token outlive the app's process. */
export class Device {
  isOnline = true;
  clockErrorMs = 0;
  /** The open diary with its actions and readers, or null while the app is not running. */
  app = null;
  token = null;
  /** When this counts down to zero, the app dies before that database statement. */
  statementsUntilKill = Infinity;
  isDiskFull = false;
  #databases = createTestDatabases();
  #world;
  #sessionEnd = null;

  constructor(world, name, account) {
    this.#world = world;
    this.name = name;
    this.account = account;
  }

  /** Starts the app. Without a session, the user signs in first, which needs the server. */
  async startApp() {
    const world = this.#world;
    await this.clearEndedSession();
    this.token ??= await world.createSession(this.account);
    const clock = createClock(() => world.timers.getTime() + this.clockErrorMs);
    const session = { baseUrl: world.server.url, token: this.token };
    const socket = new SimulatedSocket(session);
    const api = createApiClient({
      ...session,
      clock,
      onUnauthenticated: (error) => this.#signOut(error),
    });
    api.defaults.adapter = createSimulatedAdapter(world, this);

    let isAlive = true;
    const connection = interceptStatements(
      await this.#databases.openDatabase(getDatabaseName(this.account.userId)),
      (source) => {
        if (isAlive && this.app) this.#injectDatabaseFault(source);
        return isAlive ? undefined : new Promise(() => {});
      },
    );
    const diary = await openDiary(connection, {
      userId: this.account.userId,
      api,
      socket,
      clock,
      timers: world.timers,
      getRandomFraction: world.random.getFraction,
      createId: world.random.createId,
      notifyChange() {},
      onOfflineChange() {},
      onUnexpectedError(error) {
        if (!(error instanceof DiskFullError)) world.unexpectedErrors.push(error);
      },
    });

    const { entryActions, careActions, queueActions } = diary;
    const actions = { ...entryActions, ...careActions, ...queueActions };
    const kill = () => (isAlive = false);
    this.app = { ...diary, ...actions, ...createDiaryReader(diary), clock, socket, kill };
    diary.engine.start();
  }

  /** Ends the process at once: no statement runs and no reply arrives after this. */
  killApp() {
    this.app?.kill();
    this.app?.engine.stop();
    this.app = null;
    this.statementsUntilKill = Infinity;
    // The server still executes the requests that have left the phone.
    for (const exchange of this.#world.exchanges) {
      if (exchange.device === this) exchange.isAbandoned = true;
    }
  }

  async restartApp() {
    this.killApp();
    await this.startApp();
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    if (!isOnline) this.app?.socket.drop();
  }

  /** Runs the app's cleanup after a refused session, if one is due. */
  async clearEndedSession() {
    if (!this.#sessionEnd) return;
    await clearUserData(this.#databases, this.account.userId, this.#sessionEnd);
    this.#sessionEnd = null;
  }

  async dispose() {
    this.killApp();
    await this.#databases.deleteDatabase(getDatabaseName(this.account.userId));
  }

  #signOut({ details }) {
    this.#sessionEnd = { reason: 'expired', syncEpoch: details?.syncEpoch };
    this.token = null;
    this.killApp();
  }

  #injectDatabaseFault(source) {
    this.statementsUntilKill -= 1;
    if (this.statementsUntilKill === 0) this.killApp();
    else if (this.isDiskFull && source === 'COMMIT') throw new DiskFullError('The disk is full.');
  }
}
