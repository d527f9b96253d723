export const entryIcons = {
  feed: 'material:baby-bottle-outline',
  sleep: 'material:weather-night',
  diaper: 'material:diaper-outline',
  mood: 'material:emoticon-happy-outline',
  med: 'material:pill',
  note: 'material:note-text-outline',
};

export const moodIcons = {
  1: 'material:emoticon-cry-outline',
  2: 'material:emoticon-sad-outline',
  3: 'material:emoticon-neutral-outline',
  4: 'material:emoticon-happy-outline',
  5: 'material:emoticon-excited-outline',
};

const feedIcons = {
  bottle: entryIcons.feed,
  solids: 'material:silverware-spoon',
};

export function getEntryIcon({ type, data }) {
  if (type === 'mood') return moodIcons[data.level];
  if (type === 'feed') return feedIcons[data.kind] ?? 'material:mother-nurse';
  return entryIcons[type];
}
