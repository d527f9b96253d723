import { World } from '../simulation/world';
import { setUpControlledServer } from './controlledServer';

/**
 * Gives each test of a file a new circle on the real server, with the synced phones `rosa` (owner),
 * `dana` (helper) and `priya` (Mila's parent). Returns an object whose fields each test can read.
 */
export function setUpWorld() {
  const getServer = setUpControlledServer();
  const fixture = {};

  beforeEach(async () => {
    const world = new World(getServer(), expect.getState().currentTestName);
    await world.setUpCircle();
    Object.assign(fixture, {
      world,
      milaId: world.milaId,
      rosa: await world.addDevice('rosa', world.owner),
      dana: await world.addDevice('dana', world.helper),
      priya: await world.addDevice('priya', world.parent),

      async logEntry(device, fields) {
        const draft = { childId: world.milaId, type: 'mood', data: { level: 3 }, ...fields };
        return (await device.app.createEntries([draft]))[0];
      },

      async listServerEntries() {
        const { entries } = await world.fetchServerRecords(world.milaId);
        return entries.filter((entry) => !entry.deletedAt);
      },
    });
    await world.deliverMessages();
  });

  afterEach(async () => {
    await fixture.world.dispose();
    expect(fixture.world.unexpectedErrors).toEqual([]);
  });

  return fixture;
}
