import { createSerialTask } from './serialTask';

test('requests made during a run share one later run', async () => {
  let runCount = 0;
  let laterRuns;
  const requestRun = createSerialTask(async () => {
    runCount += 1;
    laterRuns ??= [requestRun(), requestRun()];
    return runCount;
  });

  await requestRun();

  expect(await Promise.all(laterRuns)).toEqual([2, 2]);
});

test('a failed run does not fail the next', async () => {
  const run = jest.fn().mockRejectedValueOnce(new Error('First run')).mockResolvedValue('done');
  const requestRun = createSerialTask(run);

  await expect(requestRun()).rejects.toThrow('First run');

  expect(await requestRun()).toBe('done');
});
