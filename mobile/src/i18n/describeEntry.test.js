import { buildEntry, buildSleep, toTime } from '../../test/diaryRecords';
import { createEnglishFormat } from '../../test/englishFormat';

const { describeEntry } = createEnglishFormat();
const START = '2026-01-10T13:05';
const NOW = toTime('2026-01-10T13:47');

test.each([
  ['Bottle', null, buildEntry('feed', START, { kind: 'bottle' })],
  [
    'Bottle · 120 ml',
    'Formula',
    buildEntry('feed', START, { kind: 'bottle', amountMl: 120, milkType: 'formula' }),
  ],
  ['Left breast · 15 min', null, buildEntry('feed', START, { kind: 'breastLeft', minutes: 15 })],
  ['Wet and dirty diaper', null, buildEntry('diaper', START, { wet: true, dirty: true })],
  ['Dry diaper', null, buildEntry('diaper', START, { wet: false, dirty: false })],
  ['Happy', null, buildEntry('mood', START, { level: 4 })],
  ['Vitamin D · 1 drop', null, buildEntry('med', START, { name: 'Vitamin D', dose: '1 drop' })],
  ['Barrier cream', null, buildEntry('med', START, { name: 'Barrier cream', dose: '' })],
  ['Sleeping', '42 min so far', buildSleep(START)],
  ['Slept 2 min', 'Until 1:07 pm', buildSleep(START, '2026-01-10T13:07')],
  ['Sleep', 'End not recorded', buildSleep(START, null, { isEndUnknown: true })],
])('an entry reads "%s" with the detail %p', (title, detail, entry) => {
  expect(describeEntry(entry, NOW)).toEqual({ title, detail, text: null });
});

test('the user’s text is returned unchanged', () => {
  const text = '<b>{{count}}</b> $t(format.today)';
  expect(describeEntry(buildEntry('note', START, { text }), NOW).text).toBe(text);
});
