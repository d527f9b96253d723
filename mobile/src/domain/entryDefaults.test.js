import { buildEntry } from '../../test/diaryRecords';
import { getDefaultData } from './entryDefaults';

test.each([
  ['feed', { kind: 'bottle' }],
  ['diaper', { wet: true, dirty: false }],
  ['mood', { level: 3 }],
  ['med', null],
  ['note', null],
])('one tap on %s saves %j', (type, expected) => {
  expect(getDefaultData(type, null)).toEqual(expected);
});

test('a feed repeats the last kind, without its amount or duration', () => {
  const lastFeed = buildEntry('feed', 0, { kind: 'breastLeft', minutes: 12 });
  expect(getDefaultData('feed', lastFeed)).toEqual({ kind: 'breastLeft' });
});
