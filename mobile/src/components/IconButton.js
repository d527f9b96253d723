import { createUseStyles, useTheme } from '../theme';
import { Icon } from './Icon';
import { useControlColor } from './Surface';
import { Touchable } from './Touchable';

/** `label` is what a screen reader says. `isPlain` drops the round background. */
export function IconButton({ icon, label, color = 'text', isPlain = false, style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const backgroundColor = colors[useControlColor()];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, !isPlain && [styles.outline, { backgroundColor }], style]}
      {...props}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors, radii, sizes }) => ({
  button: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outline: { borderWidth: sizes.border, borderColor: colors.border },
}));
