import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { FieldMessage } from '../../components/FieldMessage';
import { Icon } from '../../components/Icon';
import { SAFETY_ICON } from '../../components/SafetyBanner';
import { Section } from '../../components/Section';
import { Tag } from '../../components/Tag';
import { Typography } from '../../components/Typography';
import { useCircles } from '../../hooks/useCircles';
import { useFormat } from '../../hooks/useFormat';
import { createUseStyles } from '../../theme';
import { addAllergies, subtractAllergies } from './allergies';

const CHOICES = ['both', 'theirs', 'mine'];

function useFormatValue(field) {
  const { t } = useTranslation();
  const { formatBirthDate, formatList, joinDetails } = useFormat();
  const { rooms } = useCircles().data;
  const formatRows = (rows) => rows.map((row) => joinDetails(Object.values(row))).join('\n');
  const formatters = {
    birthDate: formatBirthDate,
    roomId: (roomId) => rooms.find(({ id }) => id === roomId)?.name ?? t('rooms.noRoom'),
    allergies: (allergies) => (allergies.length ? formatList(allergies) : t('common.noAllergies')),
    medications: formatRows,
    contacts: formatRows,
  };
  return (value) => (formatters[field] ?? String)(value) || t('child.conflict.empty');
}

/** Says which allergies of either version `choice` would remove. */
function OmittedAllergies({ conflict, choice }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatList } = useFormat();
  const omitted = subtractAllergies(addAllergies(conflict.theirs, conflict.mine), conflict[choice]);
  if (omitted.length === 0) return null;
  const label = t('child.conflict.removes', { allergies: formatList(omitted) });
  return <Tag icon={SAFETY_ICON} color="safety" label={label} style={styles.tag} />;
}

export function ConflictField({ conflict, selectedChoice, error, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatValue = useFormatValue(conflict.field);
  const title = t(`child.field.${conflict.field}`);

  function renderChoice(choice) {
    const isSelected = choice === selectedChoice;
    return (
      <Card
        key={choice}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(choice)}
        style={[styles.choice, isSelected && styles.selected]}
      >
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'accent' : 'textSecondary'}
          size="lg"
        />
        <View style={styles.text}>
          <Typography variant="rowTitle">{t(`child.conflict.${choice}`)}</Typography>
          <Typography>{formatValue(conflict[choice])}</Typography>
          {conflict.field === 'allergies' && (
            <OmittedAllergies conflict={conflict} choice={choice} />
          )}
        </View>
      </Card>
    );
  }

  return (
    <Section title={title}>
      <FieldMessage error={error} />
      <View role="radiogroup" aria-label={title} style={styles.choices}>
        {CHOICES.filter((choice) => conflict[choice] !== undefined).map(renderChoice)}
      </View>
    </Section>
  );
}

const useStyles = createUseStyles(({ colors, spacing }) => ({
  choices: { gap: spacing.sm },
  choice: { flexDirection: 'row', alignItems: 'flex-start' },
  selected: { borderColor: colors.accent },
  text: { flex: 1, gap: spacing.xs },
  tag: { alignSelf: 'flex-start' },
}));
