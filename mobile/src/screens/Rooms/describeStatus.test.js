import { createEnglishFormat } from '../../../test/englishFormat';
import { i18n } from '../../i18n';
import { describeStatus } from './describeStatus';

const now = Date.UTC(2026, 0, 10, 14);
const getTimeAgo = (minuteCount) => now - minuteCount * 60_000;
const lastFeed = { type: 'feed', occurredAt: getTimeAgo(70), data: { kind: 'bottle' } };
const lastDiaper = { type: 'diaper', occurredAt: getTimeAgo(5), data: { wet: true } };
const buildOpenSleep = (minuteCount) => ({
  type: 'sleep',
  occurredAt: getTimeAgo(minuteCount),
  endedAt: null,
});

function listLabels(latestEntries, labelName = 'label') {
  const chips = describeStatus({ t: i18n.t, format: createEnglishFormat(), latestEntries, now });
  return chips.map((chip) => chip[labelName]);
}

test('shows sleep and the last feed', () => {
  const latestEntries = { openSleep: buildOpenSleep(42), lastFeed, lastDiaper };
  expect(listLabels(latestEntries)).toEqual(['Asleep 0:42', 'Fed 1:10 ago']);
});

test('a screen reader gets durations in words', () => {
  expect(listLabels({ openSleep: buildOpenSleep(42) }, 'spokenLabel')).toEqual([
    'Asleep 42 minutes',
  ]);
});

test('the last diaper fills in for a missing chip', () => {
  expect(listLabels({ lastFeed, lastDiaper })).toEqual(['Fed 1:10 ago', 'Diaper 5 min ago']);
});

test('a sleep open for over 16 hours is questioned', () => {
  expect(listLabels({ openSleep: buildOpenSleep(17 * 60) })).toEqual(['Still asleep?']);
});
