import { buildDiaper, buildHomeNote, buildSleep } from '../../test/diaryRecords';
import {
  canAcknowledge,
  canChangeSleepEnd,
  canEditEntry,
  canEndShift,
  canExport,
  canLog,
  getEditableProfileFields,
} from './permissions';

function listAllowedRoles(isAllowed) {
  return ['owner', 'helper', 'parent'].filter((role) => isAllowed({ role, archivedAt: null }));
}

const entry = buildDiaper(0, { authorId: 'rosa' });
const openSleep = buildSleep(0, null, { authorId: 'rosa' });
const endedSleep = buildSleep(0, 1, { authorId: 'rosa', endedBy: 'dana' });
const handoff = { fromUserId: 'rosa', acknowledgedAt: null };

test.each([
  ['log', ['owner', 'helper'], canLog],
  ['export', ['owner', 'parent'], canExport],
  ['edit their own entry', ['owner', 'helper'], (child) => canEditEntry(entry, child, 'rosa')],
  ['edit another’s entry', ['owner'], (child) => canEditEntry(entry, child, 'dana')],
  [
    'end another’s sleep',
    ['owner', 'helper'],
    (child) => canChangeSleepEnd(openSleep, child, 'dana'),
  ],
  [
    'change an end they set',
    ['owner', 'helper'],
    (child) => canChangeSleepEnd(endedSleep, child, 'dana'),
  ],
  ['change an end another set', ['owner'], (child) => canChangeSleepEnd(endedSleep, child, 'sam')],
  ['acknowledge a handoff', ['owner', 'helper'], (child) => canAcknowledge(handoff, child, 'dana')],
  ['acknowledge their own handoff', [], (child) => canAcknowledge(handoff, child, 'rosa')],
  [
    'acknowledge a handoff again',
    [],
    (child) => canAcknowledge({ ...handoff, acknowledgedAt: 1 }, child, 'dana'),
  ],
  [
    'acknowledge their own home note',
    [],
    (child) => canAcknowledge(buildHomeNote(0), child, 'priya'),
  ],
  ['end another’s shift', ['owner'], (child) => canEndShift({ userId: 'rosa' }, child, 'dana')],
  [
    'edit allergies',
    ['owner', 'parent'],
    (child) => getEditableProfileFields(child).includes('allergies'),
  ],
  ['edit the name', ['owner'], (child) => getEditableProfileFields(child).includes('name')],
])('the roles that may %s are %j', (_action, expectedRoles, isAllowed) => {
  expect(listAllowedRoles(isAllowed)).toEqual(expectedRoles);
});

test('nobody logs for an archived child', () => {
  expect(canLog({ role: 'owner', archivedAt: '2026-01-10T00:00:00.000Z' })).toBe(false);
});

test('nobody logs for a child without access', () => {
  expect(canLog(undefined)).toBe(false);
});
