export const ENTRY_TYPES = ['feed', 'sleep', 'diaper', 'mood', 'med', 'note'];

/** The kinds a caregiver can choose. Imports also produce `breast`, with no side recorded. */
export const FEED_KINDS = ['breastLeft', 'breastRight', 'breastBoth', 'bottle', 'solids'];
export const MILK_TYPES = ['formula', 'breastMilk', 'mixed', 'other'];
export const MOOD_LEVELS = [1, 2, 3, 4, 5];

const MIDDLE_MOOD_LEVEL = 3;

export function isBreastFeed(kind) {
  return kind.startsWith('breast');
}

/** @returns {'wet' | 'dirty' | 'both' | 'dry'} */
export function getDiaperKind({ wet, dirty }) {
  if (wet) return dirty ? 'both' : 'wet';
  return dirty ? 'dirty' : 'dry';
}

/**
 * Returns the `data` that one tap on a tile saves, or null for a type that needs input first.
 * A feed gets no amount, because nobody entered one.
 */
export function getDefaultData(type, lastFeed) {
  switch (type) {
    case 'feed':
      return { kind: lastFeed?.data.kind ?? 'bottle' };
    case 'sleep':
      return {};
    case 'diaper':
      return { wet: true, dirty: false };
    case 'mood':
      return { level: MIDDLE_MOOD_LEVEL };
    default:
      return null;
  }
}
