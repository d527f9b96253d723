// A separator inside brackets belongs to the allergy: "Tree nuts (cashew, almond)" is one.
const SEPARATOR_PATTERN = /[,;，、\n](?![^(]*\))/;

function getAllergyKey(allergy) {
  return allergy.normalize('NFC').replace(/\s+/g, ' ').toLowerCase();
}

export function splitAllergies(text) {
  return text
    .split(SEPARATOR_PATTERN)
    .map((allergy) => allergy.trim())
    .filter(Boolean);
}

/** Returns the items of `allergies` that `otherAllergies` lacks, ignoring letter case. */
export function subtractAllergies(allergies, otherAllergies) {
  const otherKeys = new Set(otherAllergies.map(getAllergyKey));
  return allergies.filter((allergy) => !otherKeys.has(getAllergyKey(allergy)));
}

/** Returns `allergies`, followed by each of `newAllergies` that it doesn't hold yet. */
export function addAllergies(allergies, newAllergies) {
  return newAllergies.reduce(
    (list, allergy) => [...list, ...subtractAllergies([allergy], list)],
    allergies,
  );
}
