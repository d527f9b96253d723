import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useTheme } from '../theme';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** Fills its parent with one of the theme's gradients, behind the siblings that follow it. */
export function GradientFill({ gradient = 'primary', radius }) {
  const { gradients, radii } = useTheme();
  return (
    <LinearGradient
      colors={gradients[gradient]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={[StyleSheet.absoluteFill, { borderRadius: radii[radius] }]}
    />
  );
}
