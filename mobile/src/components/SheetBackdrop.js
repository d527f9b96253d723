import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../theme';

/** Dims the page behind a sheet. Unlike the library's backdrop, a press only reports itself. */
export function SheetBackdrop({ animatedIndex, style, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View style={[style, { backgroundColor: colors.backdrop }, fadeStyle]}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
