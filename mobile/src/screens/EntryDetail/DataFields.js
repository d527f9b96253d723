import { useTranslation } from 'react-i18next';

import { FormPillGroup } from '../../components/FormPillGroup';
import { FormTextField } from '../../components/FormTextField';
import { DIAPER_DATA } from './entryForm';
import { FeedFields } from './FeedFields';
import { MoodField } from './MoodField';

function DiaperField({ control }) {
  const { t } = useTranslation();
  return (
    <FormPillGroup
      control={control}
      name="diaperKind"
      label={t('entry.type.diaper')}
      options={Object.keys(DIAPER_DATA).map((value) => ({
        value,
        label: t(`entry.diaperShort.${value}`),
      }))}
    />
  );
}

function MedicineFields({ control, isNew }) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('log.form.medicine')}
        autoFocus={isNew}
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="dose"
        label={t('log.form.dose')}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}

function NoteField({ control, isNew }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name="text"
      label={t('entry.type.note')}
      isLabelHidden
      placeholder={t('log.form.notePlaceholder')}
      autoFocus={isNew}
      multiline
    />
  );
}

const FIELDS_BY_TYPE = {
  feed: FeedFields,
  diaper: DiaperField,
  mood: MoodField,
  med: MedicineFields,
  note: NoteField,
};

/** The fields that are particular to an entry's `type`. A sleep has only its times. */
export function DataFields({ type, ...fieldProps }) {
  const Fields = FIELDS_BY_TYPE[type];
  return Fields ? <Fields {...fieldProps} /> : null;
}
