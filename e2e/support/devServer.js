import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { findFreePort } from './ports';

const BACKEND_DIRECTORY = path.resolve(__dirname, '../../backend');
const PYTHON_PATH = path.join(BACKEND_DIRECTORY, '.venv', 'bin', 'python');
const HEALTH_POLL_INTERVAL_MS = 100;

async function isHealthy(url) {
  const response = await fetch(`${url}/health`).catch(() => null);
  return Boolean(response?.ok);
}

/** Starts the server's development entry point on a free port, with a temporary database. */
export async function startDevServer() {
  const directory = await mkdtemp(path.join(tmpdir(), 'bassinote-'));
  const databasePath = path.join(directory, 'bassinote.sqlite3');
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;

  const child = spawn(PYTHON_PATH, ['-m', 'dev', '--port', String(port)], {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, DATABASE_URL: `sqlite:///${databasePath}`, REDIS_URL: undefined },
  });
  await once(child, 'spawn');
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (output += chunk));
  }

  async function stop() {
    child.kill('SIGKILL');
    await closed;
    await rm(directory, { recursive: true });
  }

  while (!(await isHealthy(url))) {
    if (child.exitCode !== null) {
      await stop();
      throw new Error(`The server exited with code ${child.exitCode}:\n${output}`);
    }
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }

  return { url, port, databasePath, getOutput: () => output, stop };
}
