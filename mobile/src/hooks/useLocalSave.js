import * as Haptics from 'expo-haptics';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../components/Toast';

/**
 * Returns a function that runs a write to the phone's database, with haptics when it is saved and a
 * toast when it is not. It ignores calls while a write runs and, with `isSingleUse`, after one has
 * succeeded: the control stays on screen until the next render.
 */
export function useLocalSave({ isSingleUse = false } = {}) {
  const { t } = useTranslation();
  const isLockedRef = useRef(false);

  return useCallback(
    async (write) => {
      if (isLockedRef.current) return;
      isLockedRef.current = true;
      try {
        await write();
        isLockedRef.current = isSingleUse;
        Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      } catch (error) {
        isLockedRef.current = false;
        Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
        showErrorToast(t, error);
      }
    },
    [isSingleUse, t],
  );
}
