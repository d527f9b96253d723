import { View } from 'react-native';

import { createUseStyles } from '../theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/**
 * One line of a RowGroup. `leading` replaces the icon tile, and `trailing` the chevron that a row
 * with `onPress` has. A wide `control` moves below the title when the two don't fit side by side.
 */
export function Row({
  title,
  subtitle,
  subtitleLineCount,
  value,
  control,
  icon,
  iconColor = 'accent',
  leading,
  trailing,
  isDestructive = false,
  ...props
}) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  const chevron = props.onPress && <Icon name="chevron-forward" color="textSecondary" />;
  return (
    <Container style={styles.row} {...props}>
      {leading}
      {icon && <IconTile icon={icon} color={isDestructive ? 'danger' : iconColor} size="sm" />}
      <View style={styles.content}>
        <View style={styles.titles}>
          <Typography variant="rowTitle" color={isDestructive ? 'danger' : 'text'}>
            {title}
          </Typography>
          {!!subtitle && (
            <Typography variant="secondary" color="textSecondary" numberOfLines={subtitleLineCount}>
              {subtitle}
            </Typography>
          )}
        </View>
        {!!value && (
          <Typography variant="secondary" color="textSecondary">
            {value}
          </Typography>
        )}
        {control}
      </View>
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

const useStyles = createUseStyles(({ sizes, spacing }) => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  titles: { flexShrink: 1, maxWidth: '100%' },
}));
