import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { createUseStyles, useTheme } from '../theme';

export function PageBackground() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.background, colors.backgroundMiddle, colors.background]}
      style={[StyleSheet.absoluteFill, styles.background]}
    >
      <View style={styles.circle} />
    </LinearGradient>
  );
}

const useStyles = createUseStyles(({ colors, radii, sizes }) => ({
  background: { overflow: 'hidden', pointerEvents: 'none' },
  circle: {
    position: 'absolute',
    top: -sizes.decoration / 3,
    right: -sizes.decoration / 3,
    width: sizes.decoration,
    height: sizes.decoration,
    borderRadius: radii.round,
    backgroundColor: colors.decoration,
  },
}));
