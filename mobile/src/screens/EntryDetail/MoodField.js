import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { MOOD_LEVELS } from '../../domain/entryDefaults';
import { createUseStyles, moodIcons } from '../../theme';

export function MoodField({ control }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value, onChange } = useController({ control, name: 'level' }).field;
  return (
    <>
      <View role="radiogroup" aria-label={t('entry.type.mood')} style={styles.faces}>
        {MOOD_LEVELS.map((level) => (
          <Touchable
            key={level}
            role="radio"
            aria-label={t(`entry.mood.${level}`)}
            aria-checked={level === value}
            onPress={() => onChange(level)}
            style={[styles.face, level === value && styles.selectedFace]}
          >
            <Icon
              name={moodIcons[level]}
              size="xxl"
              color={level === value ? 'mood' : 'textSecondary'}
            />
          </Touchable>
        ))}
      </View>
      <Typography variant="cardTitle" color="mood" align="center" aria-hidden>
        {t(`entry.mood.${value}`)}
      </Typography>
    </>
  );
}

const useStyles = createUseStyles(({ colors, radii, sizes, spacing, tints }) => ({
  faces: { flexDirection: 'row', gap: spacing.xs },
  face: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.transparent,
  },
  selectedFace: { backgroundColor: tints.mood, borderColor: colors.mood },
}));
