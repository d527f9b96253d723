import limits from '../../api/limits.json';
import { getMedicineKey } from '../../domain/medicine';
import { addAllergies } from './allergies';

const areEqual = (first, second) => JSON.stringify(first) === JSON.stringify(second);

/** Returns those of `fields` whose value in `profile` differs from the one in `base`. */
export function getChanges(base, profile, fields = Object.keys(profile)) {
  return Object.fromEntries(
    fields
      .filter((field) => !areEqual(base[field], profile[field]))
      .map((field) => [field, profile[field]]),
  );
}

function mergeText({ theirs, mine }, maxLength) {
  const text = `${theirs}\n${mine}`;
  return theirs && mine && [...text].length <= maxLength ? text : undefined;
}

/** Applies this user's additions and removals, relative to `base`, to the other user's rows. */
function mergeRows({ base, theirs, mine }, maxCount) {
  const hasRow = (rows, row) => rows.some((other) => areEqual(other, row));
  const rows = [
    ...theirs.filter((row) => hasRow(mine, row) || !hasRow(base, row)),
    ...mine.filter((row) => !hasRow(base, row) && !hasRow(theirs, row)),
  ];
  return rows.length <= maxCount ? rows : undefined;
}

function mergeMedications(versions) {
  const rows = mergeRows(versions, limits.medicationsMaxCount);
  // Two doses for one medicine would leave the caregiver to guess.
  const keys = new Set(rows?.map((row) => getMedicineKey(row.name)));
  return keys.size === rows?.length ? rows : undefined;
}

/** The union: an allergy that either user still lists stays. */
function mergeAllergies({ theirs, mine }) {
  const allergies = addAllergies(theirs, mine);
  return allergies.length <= limits.allergiesMaxCount ? allergies : undefined;
}

const MERGE_FUNCTIONS = {
  allergies: mergeAllergies,
  safetyNotes: (versions) => mergeText(versions, limits.safetyNotesMaxLength),
  instructions: (versions) => mergeText(versions, limits.instructionsMaxLength),
  medications: mergeMedications,
  contacts: (versions) => mergeRows(versions, limits.contactsMaxCount),
};

/**
 * Returns the fields of `changes` that `latest` has changed from `base` to a different value.
 * `both` combines the two values, and is undefined where they can't be combined.
 * @returns {{ field: string, theirs: *, mine: *, both: * }[]}
 */
export function findConflicts({ base, latest, changes }) {
  return Object.entries(changes)
    .map(([field, mine]) => ({ field, base: base[field], theirs: latest[field], mine }))
    .filter(({ base: value, theirs, mine }) => !areEqual(theirs, value) && !areEqual(theirs, mine))
    .map(({ field, ...versions }) => ({
      field,
      theirs: versions.theirs,
      mine: versions.mine,
      both: MERGE_FUNCTIONS[field]?.(versions),
    }));
}
