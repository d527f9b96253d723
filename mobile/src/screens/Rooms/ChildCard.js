import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AllergyTag } from '../../components/AllergyTag';
import { Card } from '../../components/Card';
import { ChildAvatar } from '../../components/ChildAvatar';
import { Icon } from '../../components/Icon';
import { SAFETY_ICON } from '../../components/SafetyBanner';
import { Typography } from '../../components/Typography';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { useShortName } from '../../hooks/useShortName';
import { createUseStyles } from '../../theme';
import { StatusChips } from './StatusChips';

/**
 * A child with its live status. With a boolean `isSelected` it is a checkbox, and spells out the
 * allergies. `onPress` gets the child's id.
 */
export const ChildCard = memo(function ChildCard({ child, isSelected, onPress, style, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAge, formatList } = useFormat();
  const today = useToday();
  const getShortName = useShortName();
  const isCheckbox = isSelected !== undefined;

  return (
    <Card
      isPadded={false}
      style={[styles.card, isSelected && styles.selected, style]}
      {...(onPress && { onPress: () => onPress(child.id) })}
      {...(isCheckbox && { role: 'checkbox', 'aria-checked': isSelected })}
      {...props}
    >
      <ChildAvatar child={child} />
      <View style={styles.content}>
        <View style={styles.titles}>
          <Typography variant="cardTitle">{getShortName(child)}</Typography>
          <Typography variant="secondary" color="textSecondary">
            {formatAge(child.birthDate, today.start)}
          </Typography>
          {child.allergies.length > 0 && !isCheckbox && (
            <View
              // A flattened view would take its label out of the card's spoken name.
              collapsable={false}
              role="img"
              aria-label={t('common.allergicTo', { allergies: formatList(child.allergies) })}
            >
              <Icon name={SAFETY_ICON} color="safety" size="sm" />
            </View>
          )}
        </View>
        <StatusChips childId={child.id} />
        {isCheckbox && <AllergyTag child={child} style={styles.allergies} />}
      </View>
      {isCheckbox && (
        <Icon
          name={isSelected ? 'checkbox' : 'square-outline'}
          color={isSelected ? 'accent' : 'textSecondary'}
          size="lg"
        />
      )}
    </Card>
  );
});

const useStyles = createUseStyles(({ colors, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  selected: { borderColor: colors.accent },
  content: { flex: 1, gap: spacing.xs },
  titles: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  allergies: { alignSelf: 'flex-start' },
}));
