import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../hooks/useFormat';
import { createUseStyles } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export const SAFETY_ICON = 'medkit';
const LINKED_NOTES_LINE_COUNT = 3;

/**
 * A child's allergies, always in full, and safety notes. With `onPress`, which opens the profile,
 * long notes are cut short. Renders nothing for a child with neither.
 */
export function SafetyBanner({ child, onPress, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatList } = useFormat();
  const hasAllergies = child.allergies.length > 0;
  if (!hasAllergies && !child.safetyNotes) return null;

  const Container = onPress ? Touchable : View;
  return (
    <Container style={[styles.banner, style]} {...(onPress && { onPress })}>
      <Icon name={SAFETY_ICON} color="safety" />
      <View style={styles.text}>
        <Typography variant="rowTitle" color="safety">
          {hasAllergies
            ? t('common.allergicTo', { allergies: formatList(child.allergies) })
            : t('common.safetyNotes')}
        </Typography>
        {!!child.safetyNotes && (
          <Typography variant="secondary" numberOfLines={onPress && LINKED_NOTES_LINE_COUNT}>
            {child.safetyNotes}
          </Typography>
        )}
      </View>
      {onPress && <Icon name="chevron-forward" color="textSecondary" />}
    </Container>
  );
}

const useStyles = createUseStyles(({ colors, radii, sizes, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.safetyBorder,
    backgroundColor: colors.safetyBackground,
  },
  text: { flex: 1 },
}));
