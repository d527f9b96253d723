import { useCalendars, useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { createFormat } from '../i18n/format';
import { useCurrentUser } from './useCircles';

// Components share one object per combination of settings, and with it the Intl formatters.
const formatCache = new Map();

function getCachedFormat(i18n, settings) {
  const cacheKey = JSON.stringify(settings);
  if (!formatCache.has(cacheKey)) {
    const { language, regionCode, uses24HourClock, unit } = settings;
    const locale = regionCode ? `${language}-${regionCode}` : language;
    const t = i18n.getFixedT(language);
    formatCache.set(cacheKey, createFormat({ t, locale, uses24HourClock, unit }));
  }
  return formatCache.get(cacheKey);
}

/** Returns the formatters for the app's language, the phone's settings and the user's unit. */
export function useFormat() {
  const { i18n } = useTranslation();
  const [{ regionCode }] = useLocales();
  const [{ uses24hourClock, timeZone }] = useCalendars();
  const user = useCurrentUser();

  return getCachedFormat(i18n, {
    language: i18n.resolvedLanguage,
    regionCode,
    uses24HourClock: uses24hourClock,
    unit: user?.unit ?? 'ml',
    // An Intl formatter keeps the time zone it was created in, so travel needs new ones.
    timeZone,
  });
}
