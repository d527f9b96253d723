import { createEnglishFormat, t } from '../../../test/englishFormat';
import { createEntrySchema, toEntryData, toFormValues } from './entryForm';

const mlFormat = createEnglishFormat();
const ozFormat = createEnglishFormat({ unit: 'oz' });

function editData(type, storedData, edits, format = mlFormat) {
  const values = { ...toFormValues(storedData, format), ...edits };
  return toEntryData(type, createEntrySchema(type, t, format).parse(values), storedData, format);
}

function listInvalidFields(type, edits) {
  const values = { ...toFormValues({}, mlFormat), ...edits };
  const { error } = createEntrySchema(type, t, mlFormat).safeParse(values);
  return error?.issues.map((issue) => issue.path[0]) ?? [];
}

test('an ounce user who edits another field leaves the stored millilitres unchanged', () => {
  const data = editData('feed', { kind: 'bottle', amountMl: 100 }, { text: 'Hungry' }, ozFormat);

  expect(data).toEqual({ kind: 'bottle', amountMl: 100, text: 'Hungry' });
});

test.each(['2,5', '2.5'])('"%s" oz is stored as 73.93 ml', (amountText) => {
  expect(editData('feed', { kind: 'bottle' }, { amountText }, ozFormat).amountMl).toBe(73.93);
});

test('a cleared amount leaves the feed without one', () => {
  const data = editData('feed', { kind: 'bottle', amountMl: 100 }, { amountText: '' });

  expect(data).toEqual({ kind: 'bottle' });
});

test('a bottle that becomes a breast feed loses its amount and milk type', () => {
  const storedData = { kind: 'bottle', amountMl: 100, milkType: 'formula' };

  const data = editData('feed', storedData, { kind: 'breastLeft', minutesText: '12' });

  expect(data).toEqual({ kind: 'breastLeft', minutes: 12 });
});

test('a value that the form has no field for survives an edit', () => {
  const storedData = { kind: 'bottle', amountMl: 100, minutes: 15 };

  expect(editData('feed', storedData, { amountText: '110' })).toMatchObject({ minutes: 15 });
});

test('a dry diaper is neither wet nor dirty', () => {
  const data = editData('diaper', { wet: true, dirty: false }, { diaperKind: 'dry' });

  expect(data).toEqual({ wet: false, dirty: false });
});

test.each([
  ['note', { text: '  ' }, 'text'],
  ['note', { text: 'a'.repeat(1001) }, 'text'],
  ['med', { name: '' }, 'name'],
  ['feed', { kind: 'bottle', amountText: 'lots' }, 'amountText'],
  ['feed', { kind: 'breastLeft', minutesText: '0' }, 'minutesText'],
])('a %s with %j is refused at %s', (type, edits, field) => {
  expect(listInvalidFields(type, edits)).toEqual([field]);
});

test('an emoji counts as one character, as it does on the server', () => {
  expect(listInvalidFields('note', { text: '🍼'.repeat(1000) })).toEqual([]);
});
