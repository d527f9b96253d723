import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ChildAvatar } from '../../components/ChildAvatar';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { usePreferences } from '../../hooks/usePreferences';
import { useShortName } from '../../hooks/useShortName';
import { createUseStyles } from '../../theme';

/** A parent's switcher: each of their children, one tap away. */
export function ChildPills({ child, options }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getShortName = useShortName();
  const selectChild = usePreferences((state) => state.selectChild);
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <View role="radiogroup" aria-label={t('today.switchChild')} style={styles.pills}>
        {options.map((option) => {
          const isSelected = option.id === child.id;
          return (
            <Touchable
              key={option.id}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectChild(option.id)}
              style={[styles.pill, isSelected && styles.selectedPill]}
            >
              <ChildAvatar child={option} size="sm" />
              <Typography variant="rowTitle" color={isSelected ? 'text' : 'textSecondary'}>
                {getShortName(option)}
              </Typography>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createUseStyles(({ colors, radii, sizes, spacing }) => ({
  scroller: { maxWidth: '100%' },
  pills: { flexDirection: 'row', gap: spacing.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.round,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedPill: { borderColor: colors.accent },
}));
