import { View } from 'react-native';

import { createUseStyles } from '../theme';
import { Typography } from './Typography';

/** The title line of a screen or sheet, between an optional `leading` and `trailing` element. */
export function Heading({ title, subtitle, leading, trailing, variant = 'title' }) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      {leading}
      <View style={styles.titles}>
        {!!title && (
          <Typography variant={variant} role="heading">
            {title}
          </Typography>
        )}
        {!!subtitle && (
          <Typography variant="secondary" color="textSecondary">
            {subtitle}
          </Typography>
        )}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const useStyles = createUseStyles(({ sizes, spacing }) => ({
  heading: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
