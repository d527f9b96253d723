import limits from '../../api/limits.json';
import { shiftDay, toDateKey } from '../../domain/days';
import { i18n } from '../../i18n';
import { createChildSchema, toFormValues } from './childSchema';

const tomorrow = toDateKey(shiftDay(Date.now(), 1));

function parseForm(values, options) {
  const schema = createChildSchema(i18n.t, { roomIds: ['nursery'], ...options });
  return schema.safeParse({
    ...toFormValues({ name: 'Mila', birthDate: '2024-06-02' }),
    ...values,
  });
}

function getErrors(values, options) {
  const issues = parseForm(values, options).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
}

describe('allergies', () => {
  test.each([
    ['peanut', ['Egg', 'peanut']],
    [' milk,soy ; wheat, ', ['Egg', 'milk', 'soy', 'wheat']],
    ['EGG, fish, Fish', ['Egg', 'fish']],
    ['tree nuts (cashew, almond), kiwi', ['Egg', 'tree nuts (cashew, almond)', 'kiwi']],
  ])('the text %j left in the field is saved', (allergyText, expectedAllergies) => {
    expect(parseForm({ allergies: ['Egg'], allergyText }).data.allergies).toEqual(
      expectedAllergies,
    );
  });

  test('a saved allergy that holds a comma stays whole', () => {
    expect(parseForm({ allergies: ['Milk, raw'] }).data.allergies).toEqual(['Milk, raw']);
  });

  test('an allergy past the length limit is refused', () => {
    const allergyText = 'a'.repeat(limits.allergyMaxLength + 1);
    expect(getErrors({ allergyText }).allergyText).toMatch(/80 characters/);
  });

  test('the count limit applies while the birth date is still missing', () => {
    const allergies = Array.from({ length: limits.allergiesMaxCount }, (_, index) => `a${index}`);
    const errors = getErrors({ birthDate: null, allergies, allergyText: 'kiwi' });
    expect(errors.allergyText).toMatch(/up to 30/);
  });
});

describe('name', () => {
  test('spaces alone are refused', () => {
    expect(getErrors({ name: '  ' })).toEqual({ name: 'Enter the child’s name.' });
  });

  test('the limit counts code points', () => {
    expect(getErrors({ name: '🌙'.repeat(40) })).toEqual({});
    expect(getErrors({ name: 'a'.repeat(41) })).toHaveProperty('name');
  });
});

describe('birth date', () => {
  test('has no default', () => {
    const { birthDate } = toFormValues({});
    expect(getErrors({ birthDate })).toEqual({ birthDate: 'Choose the birth date.' });
  });

  test('can be today and not tomorrow', () => {
    expect(getErrors({ birthDate: toDateKey(Date.now()) })).toEqual({});
    expect(getErrors({ birthDate: tomorrow }).birthDate).toMatch(/future/);
  });

  test('stays valid when it was saved in a time zone that is a day ahead', () => {
    expect(getErrors({ birthDate: tomorrow }, { savedBirthDate: tomorrow })).toEqual({});
  });
});

describe('medicines and contacts', () => {
  test('blank rows are dropped', () => {
    const { data } = parseForm({
      medications: [{ name: ' ', defaultDose: '' }],
      contacts: [{ name: '', relation: '', phone: '' }],
    });
    expect(data).toMatchObject({ medications: [], contacts: [] });
  });

  test('a dose needs its medicine', () => {
    expect(getErrors({ medications: [{ name: '', defaultDose: '2.5 ml' }] })).toEqual({
      'medications.0.name': 'Enter the medicine’s name.',
    });
  });

  test('a contact needs a name and a number that can be dialled', () => {
    const errors = getErrors({ contacts: [{ name: '', relation: 'Mother', phone: 'soon' }] });
    expect(Object.keys(errors)).toEqual(['contacts.0.name', 'contacts.0.phone']);
  });
});

test('a circle is required only where there is a choice', () => {
  expect(getErrors({})).toEqual({});
  expect(getErrors({}, { isCircleRequired: true })).toEqual({ circleId: 'Choose a circle.' });
});

test('a room that no longer exists is refused', () => {
  expect(getErrors({ roomId: 'playroom' }).roomId).toMatch(/just removed/);
});
