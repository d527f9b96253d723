import { View } from 'react-native';

import { useFontScale } from '../hooks/useFontScale';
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
  const { sizes, tints } = useTheme();
  // With large text, a wide action moves below the message.
  const flexBasis = sizes.minTextWidth * useFontScale();
  return (
    <View style={[styles.notice, { backgroundColor: tints[color] }]} {...viewProps}>
      <Icon name={icon} color={color} />
      <Typography variant="secondary" style={[styles.message, { flexBasis }]}>
        {message}
      </Typography>
      {action}
    </View>
  );
}

const useStyles = createUseStyles(({ radii, spacing }) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  message: { flexGrow: 1 },
}));
