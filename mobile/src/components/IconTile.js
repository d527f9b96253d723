import { View } from 'react-native';

import { useTheme } from '../theme';
import { Icon } from './Icon';

const ICON_SIZE_BY_TILE_SIZE = { sm: 'md', md: 'lg', lg: 'lg', xl: 'xl', xxl: 'xxl' };

export function IconTile({ icon, color = 'accent', size = 'md', isRound = false }) {
  const { radii, sizes, tints } = useTheme();
  return (
    <View
      style={{
        width: sizes.tile[size],
        height: sizes.tile[size],
        borderRadius: isRound ? radii.round : radii.icon,
        backgroundColor: tints[color],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} color={color} size={ICON_SIZE_BY_TILE_SIZE[size]} />
    </View>
  );
}
