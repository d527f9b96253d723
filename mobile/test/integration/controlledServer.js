import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import http from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

const BACKEND_DIRECTORY = path.resolve(__dirname, '../../../backend');
const PYTHON_PATH = path.join(BACKEND_DIRECTORY, '.venv', 'bin', 'python');
// Generous, because a busy machine takes long to start Python. It only catches a hang.
const TEST_TIMEOUT_MS = 180_000;

/** Starts the real server on a temporary database. See `backend/tests/support/controlled_server.py`. */
async function startControlledServer() {
  const directory = await mkdtemp(path.join(tmpdir(), 'bassinote-sync-'));
  const supervisor = spawn(PYTHON_PATH, ['-m', 'tests.support.controlled_server', directory], {
    cwd: BACKEND_DIRECTORY,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  await once(supervisor, 'spawn');
  const exited = once(supervisor, 'exit');
  const lines = createInterface({ input: supervisor.stdout })[Symbol.asyncIterator]();

  async function readLine() {
    const { value, done } = await lines.next();
    if (done) throw new Error('The controlled server has exited; its error is printed above.');
    return value;
  }

  function runCommand(command) {
    supervisor.stdin.write(`${command}\n`);
    return readLine();
  }

  const server = {
    url: `http://127.0.0.1:${await readLine()}`,
    isRunning: false,
    /** The connection pool of the running process. */
    httpAgent: null,

    async start() {
      await runCommand('start');
      server.httpAgent = new http.Agent({ keepAlive: true });
      server.isRunning = true;
    },

    /** Ends the server with SIGKILL. */
    async kill() {
      await runCommand('kill');
      server.httpAgent.destroy();
      server.isRunning = false;
    },

    createBackup: () => runCommand('backup'),
    /** Requires a killed server. */
    restoreBackup: () => runCommand('restore'),

    async stop() {
      server.httpAgent.destroy();
      supervisor.stdin.end();
      await exited;
      await rm(directory, { recursive: true });
    },
  };
  await server.start();
  return server;
}

/** Registers the hooks that give a test file its own server, and returns a getter for it. */
export function setUpControlledServer() {
  jest.setTimeout(TEST_TIMEOUT_MS);
  let server;
  beforeAll(async () => {
    server = await startControlledServer();
  });
  beforeEach(() => (server.isRunning ? undefined : server.start()));
  afterAll(() => server.stop());
  return () => server;
}
