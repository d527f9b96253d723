import openApi from '../../../../backend/openapi.json';
import catalogue from '../../i18n/locales/en.json';
import { listQuestions, parseAmbiguousDate } from './questions';

test('only the open questions are listed', () => {
  const questions = listQuestions({ childNames: [], needsUnit: true, ambiguousDate: null });

  expect(questions).toEqual({ unit: { choices: ['ml', 'oz'] } });
});

test.each([
  ['04/05/26', 'dayFirst', new Date(2026, 4, 4)],
  ['4-5-2026', 'monthFirst', new Date(2026, 3, 5)],
])('%s is read %s', (text, dateOrder, expectedDate) => {
  expect(parseAmbiguousDate(text, dateOrder)).toEqual(expectedDate);
});

test('every reason for which the server skips a row has words', () => {
  const reasons = openApi.components.schemas.SkipReason.enum;

  expect(Object.keys(catalogue.imports.skipped.reason).sort()).toEqual([...reasons].sort());
});
