import { ActivityIndicator } from 'react-native';

import { createUseStyles, useTheme } from '../theme';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { useControlColor } from './Surface';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  text: 'accent',
  dashed: 'accent',
  danger: 'onPrimary',
  dangerText: 'danger',
};

/** `isCompact` gives the 44-point pill that fits in a header or a row. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  disabled = false,
  onPress,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const controlColor = useControlColor();
  const contentColor = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        styles[variant],
        variant === 'secondary' && { backgroundColor: colors[controlColor] },
        isCompact && styles.compact,
        style,
      ]}
      {...touchableProps}
    >
      {variant === 'primary' && <GradientFill radius={isCompact ? 'round' : 'control'} />}
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isLoading && <Icon name={icon} color={contentColor} />}
      <Typography variant={isCompact ? 'control' : 'rowTitle'} color={contentColor} align="center">
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.target, borderRadius: radii.round, paddingVertical: spacing.xs },
  primary: { backgroundColor: colors.primary, ...shadows.primary },
  secondary: { borderWidth: sizes.border, borderColor: colors.border },
  dashed: { borderWidth: sizes.border, borderColor: colors.accent, borderStyle: 'dashed' },
  danger: { backgroundColor: colors.dangerFill },
}));
