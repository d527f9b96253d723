import { View } from 'react-native';

import { createUseStyles } from '../theme';
import { Typography } from './Typography';

/** Content under a label in capitals; `action` sits at the label's far end. */
export function Section({ title, action, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.section, style]}>
      <View style={styles.heading}>
        <Typography variant="label" color="textSecondary" role="heading">
          {title}
        </Typography>
        {action}
      </View>
      {children}
    </View>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));
