import { shouldOfferHomeNote } from './homeNotes';

const NURSERY = { id: 'nursery', circleId: 'home' };
const buildShift = (userId) => ({ userId, childIds: ['mila'], startedAt: 0, endedAt: null });

test.each([
  ['a parent at a daycare', true, { role: 'parent' }, { rooms: [NURSERY] }],
  ['a parent of an archived child', false, { role: 'parent', archivedAt: '2026-01-10' }, {}],
  ['a helper', false, { role: 'helper' }, {}],
  ['an owner while a sitter is on shift', true, { role: 'owner' }, { shifts: [buildShift('sam')] }],
  ['an owner on shift', false, { role: 'owner' }, { shifts: [buildShift('rosa')] }],
  ['the owner of a circle with rooms', false, { role: 'owner' }, { rooms: [NURSERY] }],
])('for %s, the offer of a home note is %s', (_user, expected, childFields, stateFields) => {
  const child = { id: 'mila', circleId: 'home', ...childFields };
  const circleState = { rooms: [], shifts: [], user: { id: 'rosa' }, ...stateFields };

  expect(shouldOfferHomeNote(child, circleState)).toBe(expected);
});
