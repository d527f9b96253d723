import { getSleepStatus } from '../../domain/status';
import { entryIcons, getEntryIcon } from '../../theme';

const SLEEP_CHIPS = {
  asleep: { icon: entryIcons.sleep, color: 'sleep', labelKey: 'rooms.status.asleep' },
  awake: { icon: 'sunny-outline', color: 'mood', labelKey: 'rooms.status.awake' },
};
const ENTRY_LABEL_KEYS = { feed: 'rooms.status.fed', diaper: 'rooms.status.diaper' };

function describeSleep({ t, format, latestEntries, now }) {
  const { state, elapsedMs, isStale } = getSleepStatus(latestEntries, now);
  if (state === 'unknown') return null;

  const { labelKey: defaultLabelKey, ...appearance } = SLEEP_CHIPS[state];
  const labelKey = isStale ? 'rooms.status.stillAsleep' : defaultLabelKey;
  return {
    key: 'sleep',
    ...appearance,
    label: t(labelKey, { duration: format.formatElapsed(elapsedMs) }),
    spokenLabel: t(labelKey, { duration: format.formatSpokenDuration(elapsedMs) }),
  };
}

function describeLastEntry({ t, format, now }, entry) {
  if (!entry) return null;
  const labelKey = ENTRY_LABEL_KEYS[entry.type];
  return {
    key: entry.type,
    icon: getEntryIcon(entry),
    color: entry.type,
    label: t(labelKey, { ago: format.formatAgo(entry.occurredAt, now) }),
    spokenLabel: t(labelKey, { ago: format.formatSpokenAgo(entry.occurredAt, now) }),
  };
}

/** Returns up to two chips: sleep and the last feed, with the last diaper filling a gap. */
export function describeStatus(context) {
  const { lastFeed, lastDiaper } = context.latestEntries;
  return [
    describeSleep(context),
    describeLastEntry(context, lastFeed),
    describeLastEntry(context, lastDiaper),
  ]
    .filter(Boolean)
    .slice(0, 2);
}
