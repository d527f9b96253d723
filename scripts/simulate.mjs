// Runs the sync simulation: `npm run simulate -- --count 1000`, or `-- --seed 42` to replay one.

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { MOBILE_DIRECTORY } from './paths.mjs';

const JEST_PATH = fileURLToPath(import.meta.resolve('jest/bin/jest'));
const JEST_ARGUMENTS = [
  'simulation.test.js',
  '--runInBand',
  '--verbose=false',
  '--selectProjects',
  'sync',
];

function parseOptions() {
  const { values } = parseArgs({
    options: {
      count: { type: 'string', default: '100' },
      first: { type: 'string', default: '1' },
      seed: { type: 'string' },
      workers: { type: 'string', default: String(availableParallelism()) },
    },
  });
  const options = Object.entries(values).map(([name, value]) => {
    if (!/^[1-9]\d*$/.test(value)) throw new Error(`--${name} must be a positive integer.`);
    return [name, Number(value)];
  });
  return Object.fromEntries(options);
}

/** Each worker is a Jest process with a server of its own. Resolves to whether it succeeded. */
async function runWorker(seeds, environment) {
  const worker = spawn(process.execPath, [JEST_PATH, ...JEST_ARGUMENTS], {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, ...environment, SIMULATION_SEEDS: seeds.join(',') },
    stdio: 'inherit',
  });
  const [exitCode] = await once(worker, 'exit');
  return exitCode === 0;
}

function printSummary(seeds, results, elapsedSeconds) {
  const totals = {};
  for (const [name, count] of results.flatMap((result) => Object.entries(result.counts))) {
    totals[name] = (totals[name] ?? 0) + count;
  }
  console.table(totals);
  console.log(`${results.length} of ${seeds.length} seeds passed in ${elapsedSeconds} s.`);

  const passedSeeds = new Set(results.map((result) => result.seed));
  const failedSeeds = seeds.filter((seed) => !passedSeeds.has(seed));
  if (failedSeeds.length === 0) return;
  console.log(`Failed seeds: ${failedSeeds.join(', ')}`);
  console.log(`Replay one with: npm run simulate -- --seed ${failedSeeds[0]}`);
}

async function runSimulation({ count, first, seed, workers }) {
  const seeds = seed ? [seed] : Array.from({ length: count }, (_value, index) => first + index);
  const workerCount = Math.min(workers, seeds.length);
  const directory = await mkdtemp(path.join(tmpdir(), 'bassinote-simulation-'));
  const resultsPath = path.join(directory, 'results.jsonl');
  await writeFile(resultsPath, '');
  const environment = { SIMULATION_RESULTS_PATH: resultsPath, SIMULATION_TRACE: seed ? '1' : '' };

  const startTime = performance.now();
  const outcomes = await Promise.all(
    Array.from({ length: workerCount }, (_value, workerIndex) =>
      runWorker(
        seeds.filter((_seed, index) => index % workerCount === workerIndex),
        environment,
      ),
    ),
  );

  const lines = (await readFile(resultsPath, 'utf8')).split('\n').filter(Boolean);
  await rm(directory, { recursive: true });
  const results = lines.map((line) => JSON.parse(line));
  printSummary(seeds, results, Math.round((performance.now() - startTime) / 1000));
  return outcomes.every(Boolean);
}

try {
  process.exitCode = (await runSimulation(parseOptions())) ? 0 : 1;
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
