const CITY_ZONE_PATTERN = /^(America|Asia|Atlantic|Europe|Pacific)\//;

function formatTime(date, timeZone) {
  return date.toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });
}

/** A time zone in which it is now between 14:00 and 15:00, so that no test meets midnight. */
export function findAfternoonTimeZone(now = new Date()) {
  const expectedTime = `14${formatTime(now, 'UTC').slice(2)}`;
  return Intl.supportedValuesOf('timeZone').find(
    (timeZone) => CITY_ZONE_PATTERN.test(timeZone) && formatTime(now, timeZone) === expectedTime,
  );
}
