import { View } from 'react-native';

import { createUseStyles, useTheme } from '../theme';
import { Icon } from './Icon';
import { Typography } from './Typography';

/** A tinted line of explanation, with an optional `action` at its end. */
export function Notice({
  message,
  icon = 'information-circle-outline',
  color = 'accent',
  action,
  ...viewProps
}) {
  const styles = useStyles();
  const { tints } = useTheme();
  return (
    <View style={[styles.notice, { backgroundColor: tints[color] }]} {...viewProps}>
      <Icon name={icon} color={color} />
      <Typography variant="secondary" style={styles.message}>
        {message}
      </Typography>
      {action}
    </View>
  );
}

const useStyles = createUseStyles(({ radii, spacing }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  message: { flex: 1 },
}));
