import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import limits from '../../api/limits.json';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { FormTextField } from '../../components/FormTextField';
import { Heading } from '../../components/Heading';
import { IconTile } from '../../components/IconTile';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/Toast';
import { clampTime, getLogWindow } from '../../domain/logTime';
import { NOW_CHOICE, resolveTimeChoice } from '../../domain/timeChoice';
import { useCareActions } from '../../hooks/useCareActions';
import { useLocalSave } from '../../hooks/useLocalSave';
import { closeLogSheet } from '../../hooks/useLogSheet';
import { useShortName } from '../../hooks/useShortName';
import { showToday } from '../../hooks/useShownDay';
import { createTextSchema } from '../../i18n/createTextSchema';
import { getNow } from '../../sync/clock';
import { entryIcons } from '../../theme';
import { HomeDoseFields } from './HomeDoseFields';

const DEFAULT_VALUES = { text: '', hasDose: false, name: '', dose: '', timeChoice: NOW_CHOICE };

/** A note needs its text, unless it reports a dose. */
function createSchema(t) {
  const maxLength = limits.noteMaxLength;
  return z.discriminatedUnion('hasDose', [
    z.looseObject({
      hasDose: z.literal(false),
      text: createTextSchema(t, { maxLength, requiredMessage: t('log.form.noteRequired') }),
    }),
    z.looseObject({
      hasDose: z.literal(true),
      text: createTextSchema(t, { maxLength }),
      name: createTextSchema(t, {
        maxLength: limits.medicationNameMaxLength,
        requiredMessage: t('log.form.nameRequired'),
      }),
      dose: createTextSchema(t, { maxLength: limits.doseMaxLength }),
    }),
  ]);
}

function toDoseFields({ name, dose, timeChoice }) {
  const now = getNow();
  const givenAt = clampTime(resolveTimeChoice(timeChoice, now), getLogWindow(now)).time;
  return { medication: { name, dose }, givenAt };
}

export function NewHomeNoteSheet({ child }) {
  const { t } = useTranslation();
  const name = useShortName()(child);
  const save = useLocalSave({ isSingleUse: true });
  const { createHomeNote } = useCareActions();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: DEFAULT_VALUES,
    resolver: zodResolver(createSchema(t)),
    mode: 'onChange',
  });
  const hasDose = useController({ control, name: 'hasDose' }).field;

  const submit = handleSubmit((values) =>
    save(async () => {
      const doseFields = values.hasDose && toDoseFields(values);
      await createHomeNote({ childId: child.id, text: values.text, ...doseFields });
      closeLogSheet();
      showToday();
      showToast({ message: t('care.homeNote.saved', { name }) });
    }),
  );

  return (
    <Sheet label={t('care.homeNote.title')} isDirty={formState.isDirty} onClose={closeLogSheet}>
      <Heading
        variant="sheetTitle"
        title={t('care.homeNote.title')}
        subtitle={t('care.homeNote.subtitle', { name })}
        leading={<IconTile icon="home-outline" />}
      />
      <FormTextField
        control={control}
        name="text"
        label={t('entry.type.note')}
        isLabelHidden
        placeholder={t('care.homeNote.placeholder')}
        multiline
      />
      <ChoiceRow
        role="checkbox"
        icon={entryIcons.med}
        iconColor="med"
        title={t('care.homeNote.hasDose')}
        isSelected={hasDose.value}
        onPress={() => hasDose.onChange(!hasDose.value)}
      />
      {hasDose.value && <HomeDoseFields control={control} child={child} />}
      <Button label={t('care.homeNote.send')} onPress={submit} />
    </Sheet>
  );
}
