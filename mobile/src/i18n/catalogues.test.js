import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import openApi from '../../../backend/openapi.json';
import limits from '../api/limits.json';
import { i18n } from '.';
import { LANGUAGE_NAMES } from './languages';

const LANGUAGES = Object.keys(LANGUAGE_NAMES);
const SOURCE_DIRECTORY = path.resolve(__dirname, '..');
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const COMMENT_LINE_PATTERN = /^\s*(\/\/|\/?\*).*$/gm;
const MARKUP_PATTERN = /{{.*?}}|<\/?\w+>/g;

function flattenTree(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTree(value, `${prefix}${name}.`),
  );
}

function getCatalogue(language) {
  return Object.fromEntries(flattenTree(i18n.getResourceBundle(language, 'translation')));
}

const stripPluralSuffix = (key) => key.replace(PLURAL_SUFFIX_PATTERN, '');
const english = getCatalogue('en');
const baseKeys = [...new Set(Object.keys(english).map(stripPluralSuffix))];

describe.each(LANGUAGES)('the %s catalogue', (language) => {
  const catalogue = getCatalogue(language);

  test('has every key, in each plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = baseKeys.flatMap((key) =>
      key in english ? [key] : pluralCategories.map((category) => `${key}_${category}`),
    );

    expect(Object.keys(catalogue).sort()).toEqual(expectedKeys.sort());
  });

  test('has the placeholders and tags of the English texts', () => {
    const listMarkup = (text) => String(text.match(MARKUP_PATTERN)?.sort());

    const mismatches = Object.entries(catalogue).filter(
      ([key, text]) => listMarkup(text) !== listMarkup(english[key.replace(/_many$/, '_other')]),
    );

    expect(mismatches).toEqual([]);
  });

  test('has no empty text', () => {
    expect(Object.keys(catalogue).filter((key) => !catalogue[key].trim())).toEqual([]);
  });

  test("names a first circle within the server's limit", () => {
    const name = 'x'.repeat(limits.displayNameMaxLength);

    const circleName = i18n.t('rooms.circle.defaultName', { name, lng: language });

    expect(circleName.length).toBeLessThanOrEqual(limits.circleNameMaxLength);
  });

  test.each([
    ['settings.deletion.keptMessage', 'common.formerCaregiver'],
    ['log.openSleep.staleMessage', 'entry.sleep.endUnknown'],
    ['people.invite.shareMessage', 'rooms.enterCode'],
    ['rooms.room.removeMessage', 'rooms.noRoom'],
    ['sync.operation.acknowledgeHandoff', 'care.gotIt'],
    ['sync.operation.acknowledgeHomeNote', 'care.gotIt'],
  ])('%s quotes %s exactly', (key, quotedKey) => {
    expect(catalogue[key]).toContain(catalogue[quotedKey]);
  });
});

describe('the source', () => {
  const source = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js') && !fileName.endsWith('.test.js'))
    .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .join('\n')
    .replace(COMMENT_LINE_PATTERN, '');
  const sections = [...new Set(baseKeys.map((key) => key.split('.')[0]))].join('|');

  // Keys also sit in tables and conditionals, so any string that starts with a section counts, and
  // so does any first argument of `t`. A template's `${}` stands for one segment of the key.
  const referencePattern = new RegExp(
    `(['"\`])((?:${sections})\\.\\S.*?)\\1|\\bt\\(\\s*'(.+?)'`,
    'g',
  );
  const keyPatterns = [...source.matchAll(referencePattern)].map((match) => {
    const literalParts = (match[2] ?? match[3]).split(/\${.*?}/);
    return new RegExp(`^${literalParts.join('\\w+').replaceAll('.', '\\.')}$`);
  });

  test('refers only to keys that exist', () => {
    expect(keyPatterns.filter((pattern) => !baseKeys.some((key) => pattern.test(key)))).toEqual([]);
  });

  test('uses every key', () => {
    expect(baseKeys.filter((key) => !keyPatterns.some((pattern) => pattern.test(key)))).toEqual([]);
  });
});

test("every error code of the server has the user's words", () => {
  const hasWords = (code) => `errors.${code}` in english || `imports.refused.${code}` in english;

  // The import screen shows this one as questions, not as an error.
  expect(openApi['x-error-codes'].filter((code) => !hasWords(code))).toEqual([
    'import_needs_answers',
  ]);
});
