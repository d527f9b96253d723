import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useFormat } from '../../hooks/useFormat';
import { useLocalSave } from '../../hooks/useLocalSave';
import { closeLogSheet } from '../../hooks/useLogSheet';
import { useShortName } from '../../hooks/useShortName';
import { createUseStyles } from '../../theme';
import { DataFields } from './DataFields';
import { createEntrySchema, toEntryData, toFormValues } from './entryForm';
import { EntryHeading } from './EntryHeading';
import { TimeFields } from './TimeFields';

/**
 * The form of a new or saved `entry`. With `isEndOnly`, it has just a sleep's end. With
 * `isDeleted`, it keeps what was typed and can't be saved. `onSave` receives `data`, `timeChoice`
 * and `endedAt`.
 */
export function EntryFormSheet({
  child,
  entry,
  subtitle,
  notice,
  initialTimes,
  getWindow,
  isEndOnly = false,
  isDeleted = false,
  onSave,
  onDelete,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const save = useLocalSave({ isSingleUse: true });
  const { type } = entry;
  const isNew = !entry.clientId;
  const title = t(`log.form.title.${type}`, { name: useShortName()(child) });
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { ...toFormValues(entry.data, format), ...initialTimes },
    resolver: zodResolver(createEntrySchema(type, t, format)),
    mode: 'onChange',
  });

  const submit = handleSubmit(({ timeChoice, endedAt, ...values }) =>
    save(async () => {
      await onSave({ data: toEntryData(type, values, entry.data, format), timeChoice, endedAt });
      closeLogSheet();
    }),
  );

  return (
    <Sheet label={title} isDirty={formState.isDirty} onClose={closeLogSheet}>
      <EntryHeading type={type} child={child} title={title} subtitle={subtitle} />
      {notice}
      <DataFields type={type} control={control} child={child} isNew={isNew} />
      <TimeFields
        control={control}
        entry={entry}
        hasChips={initialTimes.timeChoice.time === undefined || (isNew && type !== 'sleep')}
        canChangeStart={!isEndOnly}
        getWindow={getWindow}
      />
      {type !== 'note' && !isEndOnly && (
        <FormTextField
          control={control}
          name="text"
          label={t('log.form.text')}
          isLabelHidden
          placeholder={t('log.form.textPlaceholder')}
          multiline
          inputStyle={styles.shortText}
        />
      )}
      {isDeleted && <Notice color="safety" icon="trash-outline" message={t('log.form.deleted')} />}
      <View style={styles.actions}>
        {onDelete && !isDeleted && (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('common.delete')}
            onPress={onDelete}
            style={styles.deleteButton}
          />
        )}
        <Button
          label={isNew ? t('common.save') : t('common.done')}
          disabled={isDeleted}
          onPress={submit}
          style={styles.saveButton}
        />
      </View>
    </Sheet>
  );
}

const useStyles = createUseStyles(({ radii, sizes, spacing }) => ({
  shortText: { minHeight: sizes.control },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  deleteButton: { width: sizes.control, height: sizes.control, borderRadius: radii.control },
  saveButton: { flex: 1 },
}));
