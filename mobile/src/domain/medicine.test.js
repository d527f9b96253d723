import { buildEntry, buildHomeNote, toTime } from '../../test/diaryRecords';
import { getLastDoses, getMedicineKey } from './medicine';

function buildDose(time, name, overrides) {
  return buildEntry('med', time, { name, dose: '2.5 ml' }, overrides);
}

function getLastParacetamol(entries, homeNotes = []) {
  return getLastDoses({ entries, homeNotes }).get(getMedicineKey('Paracetamol'));
}

test('a later dose of another medicine does not hide the last dose', () => {
  const entries = [
    buildDose('2026-01-10T14:00', 'Paracetamol'),
    buildDose('2026-01-10T15:00', 'Vitamin D'),
  ];
  expect(getLastParacetamol(entries)).toMatchObject({
    givenAt: toTime('2026-01-10T14:00'),
    authorId: 'rosa',
  });
});

test('letter case and spaces do not make another medicine', () => {
  const entries = [
    buildDose('2026-01-10T08:00', 'Paracetamol'),
    buildDose('2026-01-10T14:00', ' PARACETAMOL '),
  ];
  expect(getLastParacetamol(entries).givenAt).toBe(toTime('2026-01-10T14:00'));
});

test('a dose given at home counts at the time it was given', () => {
  const givenAt = toTime('2026-01-10T06:30');
  const note = buildHomeNote('2026-01-10T08:00', {
    medication: { name: 'paracetamol', dose: '' },
    givenAt,
  });
  const entries = [buildDose('2026-01-09T16:00', 'Paracetamol')];
  expect(getLastParacetamol(entries, [note])).toMatchObject({ givenAt, isAtHome: true });
});

test('a deleted dose does not count', () => {
  expect(
    getLastParacetamol([buildDose('2026-01-10T14:00', 'Paracetamol', { deletedAt: 1 })]),
  ).toBeUndefined();
});
