// `npm run simulate` runs more seeds of this file, in parallel, through these variables.

import { appendFileSync } from 'node:fs';

import { setUpControlledServer } from '../integration/controlledServer';
import { simulateSeed } from './simulate';

const { SIMULATION_SEEDS, SIMULATION_RESULTS_PATH, SIMULATION_TRACE } = process.env;

const DEFAULT_SEED_COUNT = 20;

const seeds = SIMULATION_SEEDS
  ? SIMULATION_SEEDS.split(',').map(Number)
  : Array.from({ length: DEFAULT_SEED_COUNT }, (_value, index) => index + 1);

const getServer = setUpControlledServer();

function printTrace(trace) {
  if (SIMULATION_TRACE) process.stdout.write(`${trace.join('\n')}\n`);
}

function saveResult(seed, { items, faultCounts, rejectedWriteCount }) {
  const savedActionCount = items.filter((item) => item.isSaved).length;
  const counts = { savedActionCount, rejectedWriteCount, ...faultCounts };
  appendFileSync(SIMULATION_RESULTS_PATH, `${JSON.stringify({ seed, counts })}\n`);
}

test.each(seeds)('nothing is lost, doubled or leaked with seed %i', async (seed) => {
  const ledger = await simulateSeed(getServer(), seed, printTrace);
  if (SIMULATION_RESULTS_PATH) saveResult(seed, ledger);
});
