import { listMedicines } from './listMedicines';

const MEDICATIONS = [{ name: 'Vitamin D', defaultDose: '1 drop' }];

test('a listed medicine gets its last dose, whatever the letter case it was typed in', () => {
  const lastDose = { key: 'vitamin d', name: 'vitamin d', givenAt: 100 };

  expect(listMedicines(MEDICATIONS, [lastDose], 0)).toEqual({
    listed: [{ name: 'Vitamin D', dose: '1 drop', lastDose }],
    otherDoses: [],
  });
});

test('only recent doses of unlisted medicines are shown', () => {
  const recentDose = { key: 'ibuprofen', givenAt: 100 };
  const oldDose = { key: 'amoxicillin', givenAt: 10 };

  expect(listMedicines(MEDICATIONS, [recentDose, oldDose], 50).otherDoses).toEqual([recentDose]);
});
