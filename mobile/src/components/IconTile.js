import { View } from 'react-native';

import { applyOpacity, useTheme } from '../theme';
import { Icon } from './Icon';

const ICON_SIZE_BY_TILE_SIZE = { sm: 'md', md: 'lg', lg: 'lg', xl: 'xl', xxl: 'xxl' };

export function IconTile({ icon, color = 'accent', size = 'md', isRound = false }) {
  const { colors, radii, sizes } = useTheme();
  return (
    <View
      style={{
        width: sizes.tile[size],
        height: sizes.tile[size],
        borderRadius: isRound ? radii.round : radii.icon,
        backgroundColor: applyOpacity(colors[color]),
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} color={color} size={ICON_SIZE_BY_TILE_SIZE[size]} />
    </View>
  );
}
