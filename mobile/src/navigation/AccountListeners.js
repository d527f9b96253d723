import { useEffect } from 'react';

import { cancelConfirmation } from '../components/Confirmation';
import { useLanguageSync } from '../hooks/useLanguageSync';
import { useNotificationDelivery } from '../hooks/useNotificationDelivery';
import { useNotificationTaps } from '../hooks/useNotificationTaps';

/** Draws nothing, so that these hooks' updates render no screen again. */
export function AccountListeners() {
  useLanguageSync();
  useNotificationDelivery();
  useNotificationTaps();
  // A question can name a child, and must not stay over the sign-in screen when the session ends.
  useEffect(() => cancelConfirmation, []);
  return null;
}
