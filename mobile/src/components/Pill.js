import { View } from 'react-native';

import { createUseStyles, useTheme } from '../theme';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { useControlColor } from './Surface';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export function Pill({ label, icon, isSelected, role = 'radio', style, ...touchableProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const controlColor = useControlColor();
  const contentColor = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      style={[
        styles.pill,
        { backgroundColor: colors[isSelected ? 'primary' : controlColor] },
        style,
      ]}
      {...touchableProps}
    >
      {isSelected && <GradientFill radius="round" />}
      {icon && <Icon name={icon} color={contentColor} />}
      {label && (
        <Typography variant="control" color={contentColor} align="center">
          {label}
        </Typography>
      )}
    </Touchable>
  );
}

/**
 * A single choice, which wraps onto further lines when it doesn't fit.
 * @param {{ options: { value: *, label?: string, icon?: string, accessibilityLabel?: string }[] }} props
 */
export function PillGroup({ label, options, value, onChange, isStretched = true, style }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => (
        <Pill
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          aria-label={option.accessibilityLabel ?? option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={isStretched && styles.stretched}
        />
      ))}
    </View>
  );
}

const useStyles = createUseStyles(({ radii, spacing }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  stretched: { flexGrow: 1, paddingHorizontal: spacing.xs + spacing.xxs },
}));
