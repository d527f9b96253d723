import { View } from 'react-native';

import { createUseStyles } from '../theme';
import { IconTile } from './IconTile';
import { Typography } from './Typography';

/** A tinted circle, a title and one sentence; `children` are the actions. */
export function EmptyState({ icon, color = 'accent', title, message, isCompact, children }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <IconTile icon={icon} color={color} size={isCompact ? 'xl' : 'xxl'} isRound />
      <View style={styles.text}>
        <Typography variant={isCompact ? 'cardTitle' : 'sheetTitle'} align="center" role="heading">
          {title}
        </Typography>
        {!!message && (
          <Typography color="textSecondary" align="center">
            {message}
          </Typography>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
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
  text: { gap: spacing.sm, alignSelf: 'stretch' },
  actions: { gap: spacing.sm, alignSelf: 'stretch' },
}));
