import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { createUseStyles, useTheme } from '../theme';
import { Typography } from './Typography';

export function LoadingState({ message }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="status" style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Typography color="textSecondary" align="center">
        {message ?? t('common.loading')}
      </Typography>
    </View>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
}));
