import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useFontScale } from '../../hooks/useFontScale';
import { applyOpacity, createUseStyles, entryIcons, useTheme } from '../../theme';
import { diarySizes } from '../../theme/diarySizes';

const BORDER_OPACITY = 0.3;

/** `detail` states what one tap saves. */
export function LogTile({ type, icon = entryIcons[type], title, detail, onPress }) {
  const styles = useStyles();
  const { colors, tints } = useTheme();
  // With large text the grid has fewer columns, so that no title breaks inside a word.
  const fontScale = useFontScale();
  return (
    <Touchable
      aria-label={`${title}, ${detail}`}
      onPress={onPress}
      style={[
        styles.tile,
        { minWidth: diarySizes.logTileMinWidth * fontScale },
        { backgroundColor: tints[type], borderColor: applyOpacity(colors[type], BORDER_OPACITY) },
      ]}
    >
      <Icon name={icon} color={type} size="xl" style={styles.icon} />
      <Typography variant="cardTitle" align="center">
        {title}
      </Typography>
      <Typography variant="secondary" color={type} align="center" isTabular>
        {detail}
      </Typography>
    </Touchable>
  );
}

const useStyles = createUseStyles(({ radii, sizes, spacing }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: diarySizes.logTileHeight,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: sizes.border,
  },
  icon: { marginBottom: spacing.xs },
}));
