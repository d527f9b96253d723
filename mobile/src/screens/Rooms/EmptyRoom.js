import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Typography } from '../../components/Typography';
import { createUseStyles } from '../../theme';

export function EmptyRoom({ room }) {
  const { t } = useTranslation();
  return (
    <View style={useStyles().box}>
      <Typography variant="secondary" color="textSecondary" align="center">
        {room ? t('rooms.empty.room') : t('rooms.empty.dropHere')}
      </Typography>
    </View>
  );
}

const useStyles = createUseStyles(({ colors, radii, sizes, spacing }) => ({
  box: {
    minHeight: sizes.row,
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.track,
  },
}));
