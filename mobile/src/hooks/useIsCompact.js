import { useWindowDimensions } from 'react-native';

import { useTheme } from '../theme';

/** True on a narrow phone or with large text, where side-by-side content has to stack. */
export function useIsCompact() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < useTheme().sizes.narrowScreenWidth;
}
