import fc from 'fast-check';

import { findConflicts, getChanges } from './profileChanges';

function findConflict(field, { base, theirs, mine }) {
  return findConflicts({
    base: { [field]: base },
    latest: { [field]: theirs },
    changes: { [field]: mine },
  })[0];
}

const buildMedicine = (name, defaultDose) => ({ name, defaultDose });

test('getChanges returns only the listed fields that differ', () => {
  const base = { name: 'Mila', allergies: ['Egg'], instructions: '' };
  const profile = { name: 'Mia', allergies: ['Egg'], instructions: 'Naps at one' };
  expect(getChanges(base, profile, ['allergies', 'instructions'])).toEqual({
    instructions: 'Naps at one',
  });
});

test('a field that the other user left alone is no conflict', () => {
  expect(findConflict('name', { base: 'Mila', theirs: 'Mila', mine: 'Mia' })).toBeUndefined();
});

test('the same change by both users is no conflict', () => {
  expect(findConflict('name', { base: 'Mila', theirs: 'Mia', mine: 'Mia' })).toBeUndefined();
});

test('two names cannot be combined', () => {
  expect(findConflict('name', { base: 'Mila', theirs: 'Mia', mine: 'Milla' })).toEqual({
    field: 'name',
    theirs: 'Mia',
    mine: 'Milla',
    both: undefined,
  });
});

test('combined allergies hold each allergy of either version once', () => {
  const allergies = fc.subarray(['Egg', 'Peanut', 'Milk', 'Soy', 'Kiwi']);
  fc.assert(
    fc.property(allergies, allergies, allergies, (base, theirs, mine) => {
      const conflict = findConflict('allergies', { base, theirs, mine });
      fc.pre(conflict !== undefined);
      expect([...conflict.both].sort()).toEqual([...new Set([...theirs, ...mine])].sort());
    }),
    { seed: 1 },
  );
});

test('combined notes hold both texts', () => {
  const versions = { base: '', theirs: 'Pen in the bag', mine: 'Call first' };
  expect(findConflict('safetyNotes', versions).both).toBe('Pen in the bag\nCall first');
});

test('notes are not combined past the length limit', () => {
  const versions = { base: '', theirs: 'a'.repeat(1000), mine: 'b'.repeat(1000) };
  expect(findConflict('safetyNotes', versions).both).toBeUndefined();
});

test('combined medicines keep a changed dose and drop the outdated one', () => {
  const { both } = findConflict('medications', {
    base: [buildMedicine('Paracetamol', '2.5 ml')],
    theirs: [buildMedicine('Paracetamol', '5 ml')],
    mine: [buildMedicine('Paracetamol', '2.5 ml'), buildMedicine('Vitamin D', '1 drop')],
  });
  expect(both).toEqual([
    buildMedicine('Paracetamol', '5 ml'),
    buildMedicine('Vitamin D', '1 drop'),
  ]);
});

test('two new doses of one medicine are not combined', () => {
  const { both } = findConflict('medications', {
    base: [buildMedicine('Paracetamol', '2.5 ml')],
    theirs: [buildMedicine('Paracetamol', '5 ml')],
    mine: [buildMedicine('paracetamol', '4 ml')],
  });
  expect(both).toBeUndefined();
});
