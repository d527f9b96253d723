export const DEFAULT_LANGUAGE = 'en';

/** Each language under its own name, so that a user finds it whatever the app shows. */
export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  pt: 'Português',
  de: 'Deutsch',
};

/** Returns the `preference`, or for 'system' the first of the phone's `locales` that the app has. */
export function resolveLanguage(preference, locales) {
  if (preference !== 'system') return preference;
  const locale = locales.find(({ languageCode }) => Object.hasOwn(LANGUAGE_NAMES, languageCode));
  return locale?.languageCode ?? DEFAULT_LANGUAGE;
}
