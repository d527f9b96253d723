import { Pressable } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../theme';

/** The base of every control: a button role, a 44-point target and press feedback. */
export function Touchable({ role = 'button', disabled = false, style, ...pressableProps }) {
  const { motion, opacities, sizes } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        { minHeight: sizes.target, minWidth: sizes.target },
        style,
        pressed && { opacity: opacities.pressed },
        pressed && !isMotionReduced && { transform: [{ scale: motion.pressScale }] },
        disabled && { opacity: opacities.disabled },
      ]}
      {...pressableProps}
    />
  );
}
