import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from './useCircles';
import { useUpdateProfile } from './useProfile';
import { useSyncStatus } from './useSyncStatus';

/**
 * Tells the server the app's language, in which it writes notifications. It does so once for each
 * start and each change, so two phones in different languages don't keep overruling each other.
 */
export function useLanguageSync() {
  const { language } = useTranslation().i18n;
  const serverLanguage = useCurrentUser().language;
  const { isOffline } = useSyncStatus();
  const { mutateAsync: updateProfile } = useUpdateProfile({ hasHaptics: false });
  const sentLanguageRef = useRef(null);

  useEffect(() => {
    if (isOffline || sentLanguageRef.current === language) return;
    const isFirstRun = sentLanguageRef.current === null;
    sentLanguageRef.current = language;
    if (isFirstRun && language === serverLanguage) return;
    updateProfile({ language }).catch(() => {
      sentLanguageRef.current = null;
    });
  }, [isOffline, language, serverLanguage, updateProfile]);
}
