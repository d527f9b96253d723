import { useTranslation } from 'react-i18next';

import limits from '../../api/limits.json';
import { FormTextField } from '../../components/FormTextField';
import { entryIcons } from '../../theme';
import { AllergiesField } from './AllergiesField';
import { RowsField } from './RowsField';

/** The fields that a parent may edit too. */
export function SafetyFields() {
  const { t } = useTranslation();
  return (
    <>
      <AllergiesField />
      <FormTextField
        name="safetyNotes"
        label={t('child.field.safetyNotes')}
        placeholder={t('child.form.safetyNotesPlaceholder')}
        multiline
      />
      <FormTextField
        name="instructions"
        label={t('child.field.instructions')}
        placeholder={t('child.form.instructionsPlaceholder')}
        multiline
      />
      <RowsField
        name="medications"
        title={t('child.field.medications')}
        icon={entryIcons.med}
        color="med"
        inputs={{
          name: { label: t('child.form.medicineName'), autoCorrect: false },
          defaultDose: {
            label: t('child.form.medicineDose'),
            autoCapitalize: 'none',
            autoCorrect: false,
          },
        }}
        maxCount={limits.medicationsMaxCount}
        addLabel={t('child.form.addMedicine')}
        getRowTitle={(number) => t('child.form.medicine', { number })}
        getRemoveLabel={(number) => t('child.form.removeMedicine', { number })}
      />
      <RowsField
        name="contacts"
        title={t('child.field.contacts')}
        icon="call"
        color="diaper"
        inputs={{
          name: { label: t('child.form.contactName'), autoCapitalize: 'words', autoCorrect: false },
          relation: { label: t('child.form.contactRelation') },
          phone: { label: t('child.form.contactPhone'), inputMode: 'tel' },
        }}
        maxCount={limits.contactsMaxCount}
        addLabel={t('child.form.addContact')}
        getRowTitle={(number) => t('child.form.contact', { number })}
        getRemoveLabel={(number) => t('child.form.removeContact', { number })}
      />
    </>
  );
}
