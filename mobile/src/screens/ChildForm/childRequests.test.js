import { buildChild, ROSA } from '../../../test/stubServer';
import { createChild } from './childRequests';

const PROFILE = { circleId: 'home', name: 'Mila', birthDate: '2026-06-02', allergies: ['Peanut'] };

/** Saves PROFILE to a server that has gained `existingChild` since the form opened. */
async function saveProfile(existingChild) {
  const api = {
    get: async () => ({ data: { user: ROSA, circles: [], children: [existingChild] } }),
    post: jest.fn(async () => ({})),
    patch: jest.fn(async () => ({})),
  };
  await createChild(api, { profile: PROFILE, knownChildIds: [] });
  return api;
}

test('a retry adds later changes to the child that the first request created', async () => {
  const api = await saveProfile(buildChild({ safetyUpdatedBy: null }));

  expect(api.patch).toHaveBeenCalledWith('/children/mila', {
    baseVersion: 1,
    allergies: ['Peanut'],
  });
  expect(api.post).not.toHaveBeenCalled();
});

test('the allergies that a co-owner entered for a namesake are not overwritten', async () => {
  const api = await saveProfile(buildChild({ allergies: ['Egg'], safetyUpdatedBy: 'dana' }));

  expect(api.patch).not.toHaveBeenCalled();
  expect(api.post).toHaveBeenCalledWith('/children', PROFILE);
});
