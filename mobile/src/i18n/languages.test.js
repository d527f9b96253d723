import { resolveLanguage } from './languages';

const toLocales = (...languageCodes) => languageCodes.map((languageCode) => ({ languageCode }));

test("follows the first of the phone's languages that the app has", () => {
  expect(resolveLanguage('system', toLocales('ca', 'es', 'en'))).toBe('es');
});

test("is English when the app has none of the phone's languages", () => {
  expect(resolveLanguage('system', toLocales('ja'))).toBe('en');
});

test('a choice in Settings overrides the phone', () => {
  expect(resolveLanguage('de', toLocales('fr'))).toBe('de');
});
