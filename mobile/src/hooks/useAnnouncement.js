import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Confirms a save that shows no toast, because its result is visible on screen. */
export function announceDone(t) {
  AccessibilityInfo.announceForAccessibility(t('common.done'));
}

/** Has the screen reader speak `message` whenever it appears or changes. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
