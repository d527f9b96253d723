import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenSheetCount } from '../hooks/useOpenSheetCount';
import { useTheme } from '../theme';

/** A sheet is not a native modal, so a screen reader would otherwise reach the screens behind it. */
function ScreenLayer({ children }) {
  const isCovered = useOpenSheetCount((count) => count > 0);
  return (
    // A flattened view would be created when `aria-hidden` changes, and reparent the native stack.
    <View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
      {children}
    </View>
  );
}

/** Hosts the sheets inside the navigation container, so that their content can navigate. */
export function NavigationRoot({ children }) {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);
  return (
    <NavigationContainer theme={navigationTheme}>
      <BottomSheetModalProvider>
        <ScreenLayer>{children}</ScreenLayer>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
