import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/FormTextField';
import { PillGroup } from '../../components/Pill';
import { Section } from '../../components/Section';
import { TimeChips } from '../../components/TimeChips';
import { getLogWindow } from '../../domain/logTime';

/** The medicine that a parent gave. A pill fills in one from the child's list. */
export function HomeDoseFields({ control, child }) {
  const { t } = useTranslation();
  const name = useController({ control, name: 'name' }).field;
  const dose = useController({ control, name: 'dose' }).field;
  const timeChoice = useController({ control, name: 'timeChoice' }).field;

  const selectMedication = (index) => {
    name.onChange(child.medications[index].name);
    dose.onChange(child.medications[index].defaultDose);
  };
  return (
    <>
      {child.medications.length > 0 && (
        <PillGroup
          label={t('care.homeNote.listedMedicines')}
          options={child.medications.map((medication, index) => ({
            value: index,
            label: medication.name,
          }))}
          value={child.medications.findIndex((medication) => medication.name === name.value)}
          onChange={selectMedication}
          isStretched={false}
        />
      )}
      <FormTextField control={control} name="name" label={t('log.form.medicine')} />
      <FormTextField
        control={control}
        name="dose"
        label={t('log.form.dose')}
        autoCapitalize="none"
      />
      <Section title={t('care.homeNote.givenAt')}>
        <TimeChips
          choice={timeChoice.value}
          getWindow={getLogWindow}
          onChange={timeChoice.onChange}
        />
      </Section>
    </>
  );
}
