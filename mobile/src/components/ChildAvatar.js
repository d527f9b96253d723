import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Polygon, Stop } from 'react-native-svg';

import { getInitials } from '../domain/names';
import { useTheme } from '../theme';
import { Typography } from './Typography';

// The stroke rounds the corners and brings the shape to the edge of the 100-unit box.
const HEXAGON_POINTS = '50,6 88,28 88,72 50,94 12,72 12,28';
const TEXT_VARIANTS = { sm: 'secondaryStrong', md: 'cardTitle', lg: 'title' };

/** A child's initials in a hexagon, whose colour follows from the child's id on every phone. */
export function ChildAvatar({ child, size = 'md' }) {
  const { gradients, sizes } = useTheme();
  const gradientId = useId();
  const colorIndex = parseInt(child.id.slice(-4), 16) % gradients.avatars.length;
  const [startColor, endColor] = gradients.avatars[colorIndex];
  const paint = `url(#${gradientId})`;
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: sizes.avatar[size], height: sizes.avatar[size] }]}
    >
      <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Polygon
          points={HEXAGON_POINTS}
          fill={paint}
          stroke={paint}
          strokeWidth={12}
          strokeLinejoin="round"
        />
      </Svg>
      <Typography variant={TEXT_VARIANTS[size]} color="onPrimary" allowFontScaling={false}>
        {getInitials(child.name)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
