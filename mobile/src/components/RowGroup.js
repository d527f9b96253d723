import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { createUseStyles } from '../theme';
import { Card } from './Card';

/** A card of rows with a divider between them. */
export function RowGroup({ children, style, ...viewProps }) {
  const styles = useStyles();
  return (
    <Card isPadded={false} style={[styles.group, style]} {...viewProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createUseStyles(({ colors, sizes, spacing }) => ({
  group: { paddingHorizontal: spacing.lg },
  divider: { height: sizes.border, backgroundColor: colors.border },
}));
