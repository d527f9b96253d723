import { useCalendars } from 'expo-localization';

/** Returns the IANA name of the phone's time zone. */
export function useTimeZone() {
  const [{ timeZone }] = useCalendars();
  return timeZone ?? 'UTC';
}
