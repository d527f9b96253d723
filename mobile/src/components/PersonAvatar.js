import { View } from 'react-native';

import { getInitials } from '../domain/names';
import { createUseStyles, useTheme } from '../theme';
import { Typography } from './Typography';

export function PersonAvatar({ name, size = 'sm' }) {
  const styles = useStyles();
  const diameter = useTheme().sizes.avatar[size];
  return (
    <View aria-hidden style={[styles.avatar, { width: diameter, height: diameter }]}>
      <Typography
        variant={size === 'sm' ? 'control' : 'cardTitle'}
        color="accent"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Typography>
    </View>
  );
}

const useStyles = createUseStyles(({ radii, tints }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: tints.accent,
  },
}));
