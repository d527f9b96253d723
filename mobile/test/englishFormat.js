import { createInstance } from 'i18next';

import { createFormat } from '../src/i18n/format';
import en from '../src/i18n/locales/en.json';

const i18n = createInstance();
i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  interpolation: { escapeValue: false },
});

export const t = i18n.getFixedT('en');

/** Create it after `setTimeZone`: its Intl formatters keep the zone they start in. */
export function createEnglishFormat(overrides = {}) {
  return createFormat({ t, locale: 'en-US', uses24HourClock: false, unit: 'ml', ...overrides });
}
