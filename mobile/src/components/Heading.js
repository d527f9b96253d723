import { View } from 'react-native';

import { createUseStyles } from '../theme';
import { Typography } from './Typography';

/**
 * The title line of a screen or sheet, between an optional `leading` and `trailing` element.
 * A `badge` follows the titles, and moves below them when it doesn't fit.
 */
export function Heading({
  title,
  subtitle,
  leading,
  badge,
  trailing,
  variant = 'title',
  role = 'heading',
}) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      {leading}
      <View style={styles.content}>
        <View style={styles.titles}>
          {!!title && (
            <Typography variant={variant} role={role}>
              {title}
            </Typography>
          )}
          {!!subtitle && (
            <Typography variant="secondary" color="textSecondary">
              {subtitle}
            </Typography>
          )}
        </View>
        {badge}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const useStyles = createUseStyles(({ sizes, spacing }) => ({
  heading: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  titles: { flexShrink: 1, maxWidth: '100%' },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
