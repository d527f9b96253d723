import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Tag } from '../../components/Tag';
import { Typography } from '../../components/Typography';
import { useAuthorName } from '../../hooks/useCircles';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { createUseStyles } from '../../theme';

export function SafetyCard({ child }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDayTime } = useFormat();
  const getAuthorName = useAuthorName();
  const today = useToday();
  const { allergies, safetyNotes, safetyUpdatedAt, safetyUpdatedBy } = child;
  const isHighlighted = allergies.length > 0 || !!safetyNotes;

  return (
    <Card style={[styles.card, isHighlighted && styles.highlighted]}>
      <Typography variant="label" color={isHighlighted ? 'safety' : 'textSecondary'} role="heading">
        {t('child.profile.safety')}
      </Typography>
      {allergies.length > 0 ? (
        <View style={styles.allergies}>
          {allergies.map((name, index) => (
            <Tag key={index} label={name} color="safety" variant="control" style={styles.allergy} />
          ))}
        </View>
      ) : (
        <Typography variant="rowTitle">{t('common.noAllergies')}</Typography>
      )}
      {!!safetyNotes && <Typography selectable>{safetyNotes}</Typography>}
      {safetyUpdatedAt && (
        <Typography variant="secondary" color="textSecondary">
          {t('child.profile.updatedBy', {
            name: getAuthorName(safetyUpdatedBy),
            time: formatDayTime(Date.parse(safetyUpdatedAt), today.start),
          })}
        </Typography>
      )}
    </Card>
  );
}

const useStyles = createUseStyles(({ colors, spacing }) => ({
  card: { gap: spacing.sm },
  highlighted: { borderColor: colors.safetyBorder, backgroundColor: colors.safetyBackground },
  allergies: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  allergy: { paddingHorizontal: spacing.md },
}));
