import { z } from 'zod';

import limits from '../../api/limits.json';
import { toDateKey } from '../../domain/days';
import { getCallUrl } from '../../domain/phoneNumbers';
import { createTextSchema } from '../../i18n/createTextSchema';
import { getNow } from '../../sync/clock';
import { addAllergies, splitAllergies } from './allergies';

/** Returns the form's values for `child`; `allergyText` is what is typed and not yet added. */
export function toFormValues({
  circleId = null,
  roomId = null,
  name = '',
  birthDate = null,
  allergies = [],
  safetyNotes = '',
  instructions = '',
  medications = [],
  contacts = [],
}) {
  const profile = { name, birthDate, allergies, safetyNotes, instructions, medications, contacts };
  return { ...profile, circleId, roomId, allergyText: '' };
}

const isBlankRow = (row) => Object.values(row).every((text) => text === '');

/** A list of rows in which a blank row is dropped, and any other row needs each of `rules`. */
function createRowsSchema(shape, rules) {
  const rowSchema = rules.reduce(
    (schema, { field, isValid = Boolean, message }) =>
      schema.refine((row) => isBlankRow(row) || isValid(row[field]), { path: [field], message }),
    z.object(shape),
  );
  return z.array(rowSchema).transform((rows) => rows.filter((row) => !isBlankRow(row)));
}

function createMedicationsSchema(t) {
  return createRowsSchema(
    {
      name: createTextSchema(t, { maxLength: limits.medicationNameMaxLength }),
      defaultDose: createTextSchema(t, { maxLength: limits.doseMaxLength }),
    },
    [{ field: 'name', message: t('child.form.medicineNameRequired') }],
  );
}

function createContactsSchema(t) {
  return createRowsSchema(
    {
      name: createTextSchema(t, { maxLength: limits.contactNameMaxLength }),
      relation: createTextSchema(t, { maxLength: limits.contactRelationMaxLength }),
      phone: createTextSchema(t, { maxLength: limits.phoneMaxLength }),
    },
    [
      { field: 'name', message: t('child.form.contactNameRequired') },
      { field: 'phone', isValid: getCallUrl, message: t('child.form.phoneInvalid') },
    ],
  );
}

function createBirthDateSchema(t, savedBirthDate) {
  // A date saved in a time zone further east can still be tomorrow here.
  const isPast = (dateKey) => dateKey === savedBirthDate || dateKey <= toDateKey(getNow());
  return z
    .string(t('child.form.birthDateRequired'))
    .refine(isPast, t('child.form.birthDateInFuture'));
}

const listAllergies = ({ allergies, allergyText }) =>
  addAllergies(allergies, splitAllergies(allergyText));

/**
 * Returns the schema that turns the form's values into a profile as the API takes it.
 * @param {{ roomIds: string[], isCircleRequired?: boolean, savedBirthDate?: string }} options
 */
export function createChildSchema(t, { roomIds, isCircleRequired = false, savedBirthDate }) {
  const { allergyMaxLength, allergiesMaxCount } = limits;
  const isAllergyShort = (allergy) => [...allergy].length <= allergyMaxLength;
  return z
    .object({
      name: createTextSchema(t, {
        maxLength: limits.childNameMaxLength,
        requiredMessage: t('child.form.nameRequired'),
      }),
      birthDate: createBirthDateSchema(t, savedBirthDate),
      circleId: isCircleRequired ? z.string(t('child.form.circleRequired')) : z.string().nullable(),
      roomId: z.literal([null, ...roomIds], t('child.form.roomRemoved')),
      allergies: z.array(z.string()),
      allergyText: z
        .string()
        .refine(
          (text) => splitAllergies(text).every(isAllergyShort),
          t('child.form.allergyTooLong', { maxLength: allergyMaxLength }),
        ),
      safetyNotes: createTextSchema(t, { maxLength: limits.safetyNotesMaxLength }),
      instructions: createTextSchema(t, { maxLength: limits.instructionsMaxLength }),
      medications: createMedicationsSchema(t),
      contacts: createContactsSchema(t),
    })
    .refine((values) => listAllergies(values).length <= allergiesMaxCount, {
      path: ['allergyText'],
      message: t('child.form.tooManyAllergies', { maxCount: allergiesMaxCount }),
      // By default zod skips this check while another field, such as birthDate, is missing.
      when: () => true,
    })
    .transform(({ allergyText, ...values }) => ({
      ...values,
      allergies: listAllergies({ ...values, allergyText }),
    }));
}
