import { buildBottle, buildHomeNote, buildSleep, toTime } from '../../../test/diaryRecords';
import { createEnglishFormat } from '../../../test/englishFormat';
import { getDayRange } from '../../domain/days';
import { i18n } from '../../i18n';
import { buildDayText } from './buildDayText';

test('a day reads oldest first, with its totals and a sleep from the night before', () => {
  const now = toTime('2026-05-03T12:00');
  const records = {
    entries: [
      buildBottle('2026-05-01T08:00', 120),
      buildSleep('2026-04-30T21:00', '2026-05-01T06:00'),
    ],
    handoffs: [],
    homeNotes: [
      buildHomeNote('2026-05-01T07:00', { medication: { name: 'Vitamin D', dose: '1 drop' } }),
    ],
  };
  const context = {
    t: i18n.t,
    format: createEnglishFormat({ uses24HourClock: true }),
    getAuthorName: ({ authorId }) => authorId,
    now,
  };

  const text = buildDayText(
    { childName: 'Mila', day: getDayRange(toTime('2026-05-01T12:00')), records },
    context,
  );

  expect(text.replaceAll('\u00a0', ' ').split('\n')).toEqual([
    'Mila · Friday, May 1',
    '1 feed · 6 h sleep',
    '',
    'Apr 30 21:00  Slept 9 h · Until 06:00 (rosa)',
    '07:00  Note from home · Slept badly · Vitamin D · 1 drop, given 07:00 (priya)',
    '08:00  Bottle · 120 ml (rosa)',
  ]);
});
