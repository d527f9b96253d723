import { z } from 'zod';

import limits from '../../api/limits.json';
import { getDiaperKind, isBreastFeed } from '../../domain/entryDefaults';
import { parseAmount, parseMinutes } from '../../domain/units';
import { createTextSchema } from '../../i18n/createTextSchema';

export const DIAPER_DATA = {
  wet: { wet: true, dirty: false },
  dirty: { wet: false, dirty: true },
  both: { wet: true, dirty: true },
  dry: { wet: false, dirty: false },
};

/** Returns the form's fields for an entry's `data`. Each type uses some of them. */
export function toFormValues(data, format) {
  return {
    kind: data.kind ?? 'bottle',
    amountText: data.amountMl ? format.formatAmountValue(data.amountMl) : '',
    minutesText: data.minutes ? String(data.minutes) : '',
    milkType: data.milkType ?? null,
    diaperKind: getDiaperKind(data),
    level: data.level ?? null,
    name: data.name ?? '',
    dose: data.dose ?? '',
    text: data.text ?? '',
  };
}

function toFeedData(values, storedData, format) {
  const { kind } = values;
  // An imported feed can have an amount and a duration together; only a new kind drops either.
  const hiddenData = kind === storedData.kind ? storedData : {};
  // The field shows a rounded amount, which must not replace the stored one unless it was edited.
  const isAmountEdited = values.amountText !== toFormValues(storedData, format).amountText;
  const amountMl = isAmountEdited
    ? parseAmount(values.amountText, format.unit).amountMl
    : storedData.amountMl;
  return {
    kind,
    amountMl: isBreastFeed(kind) ? hiddenData.amountMl : amountMl,
    minutes: isBreastFeed(kind) ? parseMinutes(values.minutesText).minutes : hiddenData.minutes,
    milkType: kind === 'bottle' ? values.milkType : hiddenData.milkType,
  };
}

const DATA_BUILDERS = {
  feed: toFeedData,
  sleep: () => ({}),
  diaper: ({ diaperKind }) => DIAPER_DATA[diaperKind],
  mood: ({ level }) => ({ level }),
  med: ({ name, dose }) => ({ name, dose }),
  note: () => ({}),
};

/** Returns the `data` of an entry of `type` from validated `values`, without empty fields. */
export function toEntryData(type, values, storedData, format) {
  const data = { ...DATA_BUILDERS[type](values, storedData, format), text: values.text || null };
  return Object.fromEntries(Object.entries(data).filter(([, value]) => value != null));
}

function findFeedIssue({ kind, amountText, minutesText }, format) {
  if (isBreastFeed(kind)) {
    const { error } = parseMinutes(minutesText);
    return error && { path: ['minutesText'], message: format.formatMinutesError(error) };
  }
  const { error } = parseAmount(amountText, format.unit);
  return error && { path: ['amountText'], message: format.formatAmountError(error) };
}

export function createEntrySchema(type, t, format) {
  return z
    .looseObject({
      name: createTextSchema(t, {
        maxLength: limits.medicationNameMaxLength,
        requiredMessage: type === 'med' && t('log.form.nameRequired'),
      }),
      dose: createTextSchema(t, { maxLength: limits.doseMaxLength }),
      text: createTextSchema(t, {
        maxLength: limits.noteMaxLength,
        requiredMessage: type === 'note' && t('log.form.noteRequired'),
      }),
    })
    .superRefine((values, context) => {
      const issue = type === 'feed' && findFeedIssue(values, format);
      if (issue) context.addIssue({ code: 'custom', ...issue });
    });
}
