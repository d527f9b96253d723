import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { describeSleepBlocks } from '../../components/charts/metrics';
import { Tag } from '../../components/Tag';
import { Typography } from '../../components/Typography';
import { getTypicalSleepBlocks } from '../../domain/patterns';
import { useFormat } from '../../hooks/useFormat';
import { createUseStyles } from '../../theme';
import { SleepStrip } from './SleepStrip';

export function SleepTimesCard({ days }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const typicalTimes = describeSleepBlocks(getTypicalSleepBlocks(days), { t, format });

  return (
    <Card role="group" aria-label={t('patterns.sleepTimes')}>
      <Typography variant="rowTitle" role="heading">
        {t('patterns.sleepTimes')}
      </Typography>
      <SleepStrip days={days} />
      {typicalTimes.length > 0 && (
        <View style={styles.typicalTimes}>
          <Typography variant="secondary" color="textSecondary">
            {t('patterns.usuallyAsleep')}
          </Typography>
          {typicalTimes.map((times) => (
            <Tag key={times} label={times} color="sleep" />
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  typicalTimes: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
}));
