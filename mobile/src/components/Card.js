import { View } from 'react-native';

import { createUseStyles } from '../theme';
import { SurfaceContext, useControlColor } from './Surface';
import { Touchable } from './Touchable';

/** A raised surface; with `onPress`, a button. */
export function Card({ isPadded = true, style, children, ...props }) {
  const styles = useStyles();
  const isNested = useControlColor() === 'input';
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, isNested && styles.nested, isPadded && styles.padded, style]}
      {...props}
    >
      <SurfaceContext value={!isNested}>{children}</SurfaceContext>
    </Container>
  );
}

const useStyles = createUseStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    ...shadows.card,
  },
  nested: { backgroundColor: colors.input, boxShadow: 'none' },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
