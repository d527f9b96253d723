import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme';

/** Returns the gap between the screen's bottom edge and the floating tab bar or a footer. */
export function useBottomInset() {
  const { spacing } = useTheme();
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** Returns the distance from the screen's bottom edge to just above the tab bar's raised button. */
export function useTabBarClearance() {
  const { sizes, spacing } = useTheme();
  return useBottomInset() + sizes.tabBar + spacing.lg;
}

/** Returns the bottom padding that keeps content clear of the tab bar, or of the home bar. */
export function useBottomClearance() {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const tabBarClearance = useTabBarClearance();
  const bottomInset = useBottomInset();
  return isInTab ? tabBarClearance : bottomInset;
}
