// Names the first missing prerequisite in one line. It imports no package, as they may be missing.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { findChromium } from './chromium.mjs';
import { PYTHON_PATH, ROOT_DIRECTORY } from './paths.mjs';

const MIN_NODE_VERSION = '20.19.4';

function checkNode() {
  if (process.versions.node.localeCompare(MIN_NODE_VERSION, 'en', { numeric: true }) < 0) {
    throw new Error(`Node ${MIN_NODE_VERSION} or newer is required; this is ${process.version}.`);
  }
}

function checkAppPackages() {
  if (!existsSync(path.join(ROOT_DIRECTORY, 'node_modules', 'expo'))) {
    throw new Error("The app's packages are not installed. Run: npm ci");
  }
}

function checkServerPackages() {
  if (spawnSync(PYTHON_PATH, ['-c', 'import uvicorn']).status === 0) return;

  const command = 'poetry -P backend install';
  throw new Error(
    spawnSync('poetry', ['--version']).error
      ? `Poetry is not installed. Run: pipx install poetry && ${command}`
      : `The server's packages are not installed. Run: ${command}`,
  );
}

const { values: options } = parseArgs({ options: { chromium: { type: 'boolean' } } });

try {
  checkNode();
  checkAppPackages();
  checkServerPackages();
  if (options.chromium) findChromium();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
