import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { maxFontScales, useTheme } from '../theme';

const MATERIAL_PREFIX = 'material:';
// These sizes sit in a line of text, and grow with it.
const INLINE_SIZES = new Set(['xs', 'sm']);

/** Decorative. `name` is an Ionicons name, or a Material Community name after "material:". */
export function Icon({ name, size = 'md', color = 'text', style }) {
  const { colors, sizes } = useTheme();
  const IconSet = name.startsWith(MATERIAL_PREFIX) ? MaterialCommunityIcons : Ionicons;
  return (
    <IconSet
      aria-hidden
      name={name.replace(MATERIAL_PREFIX, '')}
      size={sizes.icon[size]}
      color={colors[color]}
      allowFontScaling={INLINE_SIZES.has(size)}
      maxFontSizeMultiplier={maxFontScales.heading}
      style={style}
    />
  );
}
