import { getMedicineKey } from '../../domain/medicine';

/**
 * Returns the rows of the Med sheet. `listed` are the child's medications, each with its last dose.
 * `otherDoses` are last doses since `otherSince` of medicines that are not on the child's list,
 * which the next caregiver needs to know of just as much.
 */
export function listMedicines(medications, lastDoses, otherSince) {
  const listedKeys = medications.map(({ name }) => getMedicineKey(name));
  return {
    listed: medications.map(({ name, defaultDose }, index) => ({
      name,
      dose: defaultDose,
      lastDose: lastDoses.find(({ key }) => key === listedKeys[index]),
    })),
    otherDoses: lastDoses.filter(
      ({ key, givenAt }) => !listedKeys.includes(key) && givenAt >= otherSince,
    ),
  };
}
