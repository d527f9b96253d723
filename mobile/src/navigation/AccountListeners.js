import { useLanguageSync } from '../hooks/useLanguageSync';
import { useNotificationDelivery } from '../hooks/useNotificationDelivery';
import { useNotificationTaps } from '../hooks/useNotificationTaps';

/** Draws nothing, so that these hooks' updates render no screen again. */
export function AccountListeners() {
  useLanguageSync();
  useNotificationDelivery();
  useNotificationTaps();
  return null;
}
