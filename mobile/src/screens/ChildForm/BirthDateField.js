import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '../../adapters/AdaptersContext';
import { Button } from '../../components/Button';
import { FieldMessage } from '../../components/FieldMessage';
import { Section } from '../../components/Section';
import { Typography } from '../../components/Typography';
import { parseDateKey, toDateKey } from '../../domain/days';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { createUseStyles } from '../../theme';

/**
 * The value stays null until the user picks a date. A native picker always holds one, today at
 * first, and reports no change for it: hence the "Born today" button.
 */
export function BirthDateField() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { DateTimePicker } = useAdapters();
  const { formatAge, formatBirthDate } = useFormat();
  const today = useToday();
  const { field, fieldState } = useController({ name: 'birthDate' });
  const dateKey = field.value;
  const selectDate = (time) => field.onChange(toDateKey(time));

  return (
    <Section title={t('child.field.birthDate')}>
      <View style={styles.row}>
        <DateTimePicker
          mode="date"
          value={new Date(dateKey ? parseDateKey(dateKey) : today.start)}
          label={dateKey ? formatBirthDate(dateKey) : t('child.form.chooseDate')}
          maximumDate={new Date(today.end - 1)}
          onChange={selectDate}
          accessibilityLabel={t('child.field.birthDate')}
        />
        {dateKey ? (
          <Typography color="textSecondary">{formatAge(dateKey, today.start)}</Typography>
        ) : (
          <Button
            variant="text"
            isCompact
            label={t('child.form.bornToday')}
            onPress={() => selectDate(today.start)}
          />
        )}
      </View>
      <FieldMessage
        error={fieldState.error?.message}
        hint={dateKey ? undefined : t('child.form.dateNotChosen')}
      />
    </Section>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
}));
