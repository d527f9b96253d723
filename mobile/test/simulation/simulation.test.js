// `npm run simulate` runs more seeds of this file in parallel, through the SIMULATION_ variables.

import { appendFileSync } from 'node:fs';

import { setUpControlledServer } from '../integration/controlledServer';
import { simulateSeed } from './simulate';

const DEFAULT_SEED_COUNT = 20;

const seeds = process.env.SIMULATION_SEEDS
  ? process.env.SIMULATION_SEEDS.split(',').map(Number)
  : Array.from({ length: DEFAULT_SEED_COUNT }, (_value, index) => index + 1);

const getServer = setUpControlledServer();

function printTrace(trace) {
  if (process.env.SIMULATION_TRACE) process.stdout.write(`${trace.join('\n')}\n`);
}

function saveResult(seed, { items, faultCounts, rejectedWriteCount }) {
  const savedActionCount = items.filter((item) => item.isSaved).length;
  const counts = { savedActionCount, rejectedWriteCount, ...faultCounts };
  appendFileSync(process.env.SIMULATION_RESULTS_PATH, `${JSON.stringify({ seed, counts })}\n`);
}

test.each(seeds)('nothing is lost, doubled or leaked with seed %i', async (seed) => {
  const ledger = await simulateSeed(getServer(), seed, printTrace);
  if (process.env.SIMULATION_RESULTS_PATH) saveResult(seed, ledger);
});
