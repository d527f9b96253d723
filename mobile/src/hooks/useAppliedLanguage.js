import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';

import { i18n } from '../i18n';
import { resolveLanguage } from '../i18n/languages';
import { usePreferences } from './usePreferences';

/** Keeps i18next on the language chosen in Settings, or on the phone's. */
export function useAppliedLanguage() {
  const preference = usePreferences((state) => state.language);
  const language = resolveLanguage(preference, useLocales());
  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);
}
