import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormPillGroup } from '../../components/FormPillGroup';
import { PillGroup } from '../../components/Pill';
import { FEED_KINDS, isBreastFeed, MILK_TYPES } from '../../domain/entryDefaults';
import {
  getSuggestedAmounts,
  parseAmount,
  parseMinutes,
  stepAmount,
  stepMinutes,
} from '../../domain/units';
import { useFormat } from '../../hooks/useFormat';
import { useRecentAmounts } from '../../hooks/useRecords';
import { NumberStepper } from './NumberStepper';

function AmountField({ control, childId, hasSuggestions }) {
  const { t } = useTranslation();
  const { unit, unitLabel, formatAmount, formatAmountValue } = useFormat();
  const { field, fieldState } = useController({ control, name: 'amountText' });
  const { data: recentAmounts = [] } = useRecentAmounts(childId);
  const { amountMl = null } = parseAmount(field.value, unit);
  const setAmount = (newAmountMl) =>
    field.onChange(newAmountMl === null ? '' : formatAmountValue(newAmountMl));

  return (
    <>
      <NumberStepper
        label={t('log.form.amount', { unit: unitLabel })}
        unitLabel={unitLabel}
        inputMode="decimal"
        text={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onStep={(direction) => setAmount(stepAmount(amountMl, unit, direction))}
      />
      {hasSuggestions && (
        <PillGroup
          label={t('log.form.recentAmounts')}
          options={getSuggestedAmounts(recentAmounts, unit).map((suggestedMl) => ({
            value: suggestedMl,
            label: formatAmountValue(suggestedMl),
            accessibilityLabel: formatAmount(suggestedMl),
          }))}
          value={amountMl}
          onChange={setAmount}
        />
      )}
    </>
  );
}

function MinutesField({ control }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'minutesText' });
  const { minutes = null } = parseMinutes(field.value);
  return (
    <NumberStepper
      label={t('log.form.minutes')}
      unitLabel={t('log.form.minutesUnit')}
      inputMode="numeric"
      text={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onStep={(direction) => field.onChange(String(stepMinutes(minutes, direction) ?? ''))}
    />
  );
}

export function FeedFields({ control, child }) {
  const { t } = useTranslation();
  const kind = useWatch({ control, name: 'kind' });
  return (
    <>
      <FormPillGroup
        control={control}
        name="kind"
        label={t('log.form.feedKind')}
        options={FEED_KINDS.map((value) => ({
          value,
          label: t(`entry.feedKindShort.${value}`),
          accessibilityLabel: t(`entry.feedKind.${value}`),
        }))}
      />
      {isBreastFeed(kind) ? (
        <MinutesField control={control} />
      ) : (
        <AmountField control={control} childId={child.id} hasSuggestions={kind === 'bottle'} />
      )}
      {kind === 'bottle' && (
        <FormPillGroup
          control={control}
          name="milkType"
          isOptional
          label={t('log.form.milkType')}
          options={MILK_TYPES.map((value) => ({ value, label: t(`log.form.milk.${value}`) }))}
        />
      )}
    </>
  );
}
