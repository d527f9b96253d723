import { useWindowDimensions } from 'react-native';

import { maxFontScales } from '../theme';

const LARGE_TEXT_MIN_SCALE = 1.5;

/** Returns the factor by which the phone's text size setting enlarges body text. */
export function useFontScale() {
  return Math.min(useWindowDimensions().fontScale, maxFontScales.text);
}

/** True when a sentence and a button no longer fit side by side, even on a wide phone. */
export function useIsLargeText() {
  return useFontScale() >= LARGE_TEXT_MIN_SCALE;
}
