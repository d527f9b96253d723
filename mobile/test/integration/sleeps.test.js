import { getSleepEndWindow, getSleepStartWindow } from '../../src/domain/logTime';
import { createRandom } from '../simulation/random';
import { HOUR_MS, MINUTE_MS } from '../simulation/world';
import { setUpWorld } from './setUpWorld';

const fixture = setUpWorld();
const logSleep = (device, times) => fixture.logEntry(device, { type: 'sleep', data: {}, ...times });

test("a finished sleep that syncs late leaves another phone's open sleep alone", async () => {
  const { world, rosa, dana, milaId } = fixture;
  dana.setOnline(false);
  const now = world.timers.getTime();
  await logSleep(dana, { occurredAt: now - 25 * MINUTE_MS, endedAt: now - 5 * MINUTE_MS });
  const openSleep = await logSleep(rosa);
  await world.deliverMessages();

  dana.setOnline(true);
  await world.waitForSync();

  expect(await dana.app.readEntries(milaId)).toHaveLength(2);
  expect((await dana.app.readLatestEntries(milaId)).openSleep.clientId).toBe(openSleep.clientId);
});

test('of two End taps the earlier stands, and the starter stays the author', async () => {
  const { world, rosa, dana } = fixture;
  const sleep = await logSleep(rosa);
  await world.deliverMessages();
  dana.setOnline(false);
  await world.skipTime(HOUR_MS);
  const { endedAt } = await dana.app.endSleep(sleep);
  await world.skipTime(HOUR_MS);
  await rosa.app.endSleep(sleep);
  await world.deliverMessages();

  dana.setOnline(true);
  await world.waitForSync();

  expect(await rosa.app.readEntry(sleep)).toMatchObject({ endedAt, authorId: world.owner.userId });
});

describe('pending sleeps show the status that the server then gives', () => {
  async function changeSleeps(device, random) {
    const { app } = device;
    await fixture.world.skipTime(random.getInteger(MINUTE_MS, HOUR_MS));
    const now = app.clock.getNow();
    const pickTime = ({ min, max }) => random.getInteger(Math.max(min, now - 2 * HOUR_MS), max);
    const { openSleep, lastSleep } = await app.readLatestEntries(fixture.milaId);
    const [latestSleep] = await app.readEntries(fixture.milaId);
    const occurredAt = pickTime(getSleepStartWindow(now));

    const changes = [
      () => logSleep(device, { occurredAt: pickTime(getSleepStartWindow(now, lastSleep)) }),
      () => logSleep(device, { occurredAt, endedAt: random.getInteger(occurredAt, now) }),
      () => openSleep && app.endSleep(openSleep, pickTime(getSleepEndWindow(openSleep, now))),
      () => latestSleep && app.deleteEntries([latestSleep]),
    ];
    await random.pickItem(changes)();
  }

  async function readSleeps({ app }) {
    const entries = await app.readEntries(fixture.milaId);
    const { openSleep } = await app.readLatestEntries(fixture.milaId);
    return {
      openSleepId: openSleep?.clientId,
      sleeps: entries.map((sleep) => [sleep.occurredAt, sleep.endedAt, sleep.isEndUnknown]),
    };
  }

  test.each([1, 2, 3])('with seed %i', async (seed) => {
    const { world, rosa, dana, priya } = fixture;
    const random = createRandom(seed);
    [dana, priya].forEach((device) => device.killApp());

    for (let roundIndex = 0; roundIndex < 15; roundIndex += 1) {
      for (let count = random.getInteger(1, 4); count > 0; count -= 1) {
        await changeSleeps(rosa, random);
      }
      const expectedSleeps = await readSleeps(rosa);

      await world.deliverMessages();

      expect(await rosa.app.listUnsentWrites()).toEqual([]);
      expect(await readSleeps(rosa)).toEqual(expectedSleeps);
    }
  });
});
