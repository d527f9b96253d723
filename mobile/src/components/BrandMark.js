import { View } from 'react-native';

import { createUseStyles } from '../theme';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';

export function BrandMark() {
  return (
    <View style={useStyles().mark}>
      <GradientFill radius="tile" />
      <Icon name="material:cradle" size="xxl" color="onPrimary" />
    </View>
  );
}

const useStyles = createUseStyles(({ radii, shadows, sizes }) => ({
  mark: {
    width: sizes.tile.xl,
    height: sizes.tile.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    ...shadows.primary,
  },
}));
