import { test as base } from './fixtures';
import { openTodayTab } from './today';

const MEDICATIONS = [
  { name: 'Paracetamol', defaultDose: '2.5 ml' },
  { name: 'Vitamin D', defaultDose: '1 drop' },
];

/** Adds `diary`: an owner, Rosa, with Today open on her one child, Mila. */
export const test = base.extend({
  diary: async ({ backend, openDevice }, provide) => {
    const owner = await backend.createAccount({ displayName: 'Rosa' });
    const child = await backend.createChild(owner, { medications: MEDICATIONS });
    const device = await openDevice(owner);
    await openTodayTab(device.page);
    const listEntries = async () => {
      const { entries } = await owner.api.get(`/children/${child.id}/entries`);
      return entries.filter((entry) => !entry.deletedAt);
    };
    await provide({ owner, child, device, page: device.page, listEntries });
  },
});
