import { View } from 'react-native';

import { createUseStyles, useTheme } from '../theme';
import { Icon } from './Icon';
import { Typography } from './Typography';

/** A small tinted label. Its text wraps and is never truncated. */
export function Tag({ label, icon, color = 'accent', variant = 'caption', style }) {
  const styles = useStyles();
  const { tints } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: tints[color] }, style]}>
      {icon && <Icon name={icon} size="xs" color={color} />}
      <Typography variant={variant} color={color} isTabular>
        {label}
      </Typography>
    </View>
  );
}

const useStyles = createUseStyles(({ radii, spacing }) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
}));
