import { buildBottle, buildEntry, buildHomeNote, toTime } from '../../../../test/diaryRecords';
import { createEnglishFormat, t } from '../../../../test/englishFormat';
import { getRecentDaysRange } from '../../../domain/days';
import { buildReport } from '../../../domain/report';
import { renderReport } from './renderReport';

const NOW = toTime('2026-01-10T14:00');
const MILA = { name: 'Mila Okafor', birthDate: '2025-06-02', allergies: [], safetyNotes: '' };

function renderWeek({ child, entries = [], homeNotes = [], unit = 'ml', authorName = 'Priya' }) {
  const report = buildReport({ entries, homeNotes }, getRecentDaysRange(7, NOW), NOW);
  const format = createEnglishFormat({ unit });
  const context = { t, format, now: NOW, timeZone: 'UTC', getAuthorName: () => authorName };
  return renderReport({ ...MILA, ...child }, report, context);
}

function renderText(options) {
  const [, body] = renderWeek(options).html.split('<body>');
  return body.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

describe('users’ text stays text', () => {
  const text = `</title><img src=x onerror="alert('&')">`;
  const escapedText = '&lt;/title&gt;&lt;img src=x onerror=&quot;alert(&#39;&amp;&#39;)&quot;&gt;';
  const buildDoses = (data) => [
    buildEntry('med', '2026-01-09T09:00', { name: 'Iron', dose: '', ...data }),
  ];

  test.each([
    ['the child’s name', { child: { name: text } }],
    ['an allergy', { child: { allergies: ['egg', text] } }],
    ['the safety notes', { child: { safetyNotes: text } }],
    ['a medicine', { entries: buildDoses({ name: text }) }],
    ['a dose', { entries: buildDoses({ dose: text }) }],
    ['the text of a dose', { entries: buildDoses({ text }) }],
    ['an author’s name', { entries: buildDoses({}), authorName: text }],
  ])('in %s', (_field, options) => {
    const { html } = renderWeek(options);
    expect(html).toContain(escapedText);
    expect(html).not.toContain('<img');
  });

  test('where it looks like a placeholder of the catalogue', () => {
    const allergies = ['{{last}} $t(report.title) $&', 'egg'];
    expect(renderText({ child: { allergies } })).toContain(
      '{{last}} $t(report.title) $&amp; and egg',
    );
  });
});

test('the file is named for the child and the dates', () => {
  expect(renderWeek({}).fileName).toBe('Mila Okafor care report 2026-01-04 to 2026-01-10.pdf');
});

test('without allergies it says that none are recorded', () => {
  expect(renderText({})).toContain('No allergies recorded');
});

test('a dose given at home is listed with its time and author', () => {
  const medication = { name: 'Paracetamol', dose: '2.5 ml' };
  const homeNotes = [
    buildHomeNote('2026-01-09T08:00', { medication, givenAt: toTime('2026-01-09T06:30') }),
  ];
  expect(renderText({ homeNotes })).toContain(
    'Jan 9, 2026 6:30 am Paracetamol 2.5 ml Priya, at home',
  );
});

test('a day’s row sums ounces before rounding, and shows a dash for what was not logged', () => {
  const entries = Array.from({ length: 8 }, () => buildBottle('2026-01-09T09:00', 100));
  expect(renderText({ entries, unit: 'oz' })).toContain('Fri, Jan 9 – 8 27 oz – – –');
});

test('a report with one entry has no invalid number', () => {
  const { html } = renderWeek({ entries: [buildBottle('2026-01-10T09:00', 100)] });
  expect(html).not.toMatch(/NaN|Infinity|undefined/);
});
