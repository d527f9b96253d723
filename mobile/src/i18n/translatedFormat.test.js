import { parseAmount } from '../domain/units';
import { i18n } from '.';
import { createFormat } from './format';

const LOCALES = ['es-ES', 'fr-FR', 'pt-BR', 'de-DE'];
const NOW = new Date(2026, 4, 20, 14, 30).getTime();

function createLocaleFormat(locale, uses24HourClock = true) {
  const t = i18n.getFixedT(locale.split('-')[0]);
  return createFormat({ t, locale, uses24HourClock, unit: 'oz' });
}

test.each(LOCALES)('%s shows an amount with a decimal comma', (locale) => {
  expect(createLocaleFormat(locale).formatAmount(74)).toBe('2,5 oz');
});

test.each(LOCALES)('%s accepts an amount as it is shown', (locale) => {
  const text = createLocaleFormat(locale).formatAmountValue(73.93);

  expect(parseAmount(text, 'oz')).toEqual({ amountMl: 73.93 });
});

test.each([
  ['es-ES', ['Mila', 'Leo', 'Ada'], 'Mila, Leo y Ada'],
  ['es-ES', ['huevo', 'ibuprofeno'], 'huevo e ibuprofeno'],
  ['es-ES', ['huevo', 'hierba'], 'huevo y hierba'],
  ['fr-FR', ['Mila', 'Inès'], 'Mila et Inès'],
  ['pt-BR', ['Mila', 'Leo', 'Ada'], 'Mila, Leo e Ada'],
  ['de-DE', ['Mila', 'Leo', 'Ada'], 'Mila, Leo und Ada'],
])('%s lists %j', (locale, items, expectedText) => {
  expect(createLocaleFormat(locale).formatList(items)).toBe(expectedText);
});

test.each([
  ['es-ES', '12 may, 21:05'],
  ['fr-FR', '12 mai, 21:05'],
  ['pt-BR', '12 de mai., 21:05'],
  ['de-DE', '12. Mai, 21:05'],
])('%s names an earlier day and its time', (locale, expectedText) => {
  const time = new Date(2026, 4, 12, 21, 5).getTime();

  expect(createLocaleFormat(locale).formatDayTime(time, NOW)).toBe(expectedText);
});

test.each([
  ['es-ES', 'hace 1:05\u00a0h'],
  ['fr-FR', 'il y a 1\u00a0h\u00a005'],
  ['pt-BR', 'há 1h05'],
  ['de-DE', 'vor 1:05\u00a0h'],
])('%s writes an elapsed time with its unit', (locale, expectedText) => {
  const time = new Date(2026, 4, 20, 13, 25).getTime();

  expect(createLocaleFormat(locale).formatAgo(time, NOW)).toBe(expectedText);
});

test('a German hour keeps its capital letter', () => {
  expect(createLocaleFormat('de-DE', null).formatHour(18)).toBe('18 Uhr');
});

test.each([
  ['fr', 0, '0 entrée importée'],
  ['es', 0, '0 registros importados'],
  ['de', 1, '1 Eintrag importiert'],
  ['de', 1200, '1.200 Einträge importiert'],
  ['pt', 1_000_000, '1.000.000 de registros importados'],
])('%s takes its plural form for %d', (lng, count, expectedText) => {
  expect(i18n.t('imports.result.title', { lng, count })).toBe(expectedText);
});

test.each(LOCALES)("%s keeps the user's text, even if it is a key or a placeholder", (locale) => {
  const data = { name: 'entry.type.med', dose: '{{count}}', text: 'Wet diaper' };

  expect(createLocaleFormat(locale).describeEntry({ type: 'med', data }, NOW)).toEqual({
    title: 'entry.type.med · {{count}}',
    detail: null,
    text: 'Wet diaper',
  });
});
