import { createInstance } from 'i18next';

import common from '../src/i18n/en/common.json';
import entry from '../src/i18n/en/entry.json';
import format from '../src/i18n/en/format.json';
import patterns from '../src/i18n/en/patterns.json';
import report from '../src/i18n/en/report.json';
import { createFormat } from '../src/i18n/format';

const i18n = createInstance();
i18n.init({
  lng: 'en',
  resources: { en: { translation: { common, entry, format, patterns, report } } },
  interpolation: { escapeValue: false },
});

export const t = i18n.getFixedT('en');

/** Create it after `setTimeZone`: its Intl formatters keep the zone they start in. */
export function createEnglishFormat(overrides = {}) {
  return createFormat({ t, locale: 'en-US', uses24HourClock: false, unit: 'ml', ...overrides });
}
