import { darkColors, darkTints, gradients, lightColors, lightTints } from './colors';
import { motion, opacities, radii, sizes, spacing } from './metrics';
import { typography } from './typography';

const tokens = { gradients, motion, opacities, radii, sizes, spacing, typography };

export const darkTheme = {
  ...tokens,
  isDark: true,
  colors: darkColors,
  tints: darkTints,
  shadows: {
    card: {},
    floating: { boxShadow: '0 8px 24px rgba(0, 0, 0, 0.45)' },
    primary: { boxShadow: '0 6px 20px rgba(124, 58, 237, 0.35)' },
  },
};

export const lightTheme = {
  ...tokens,
  isDark: false,
  colors: lightColors,
  tints: lightTints,
  shadows: {
    card: { boxShadow: '0 2px 8px rgba(76, 29, 149, 0.05)' },
    floating: { boxShadow: '0 8px 24px rgba(15, 23, 42, 0.16)' },
    primary: { boxShadow: '0 6px 18px rgba(91, 70, 236, 0.3)' },
  },
};
