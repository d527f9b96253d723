import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormTextField } from '../../components/FormTextField';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { SAFETY_ICON } from '../../components/SafetyBanner';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useFormat } from '../../hooks/useFormat';
import { createUseStyles } from '../../theme';
import { addAllergies, splitAllergies, subtractAllergies } from './allergies';

function AllergyChip({ name, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('child.form.removeAllergy', { name })}
      onPress={onRemove}
      style={styles.chip}
    >
      <Typography variant="control" color="safety">
        {name}
      </Typography>
      <Icon name="close-circle" color="safety" />
    </Touchable>
  );
}

/** The list as chips, over a text field whose content also counts on Save. */
export function AllergiesField() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formState, getValues, setValue, trigger } = useFormContext();
  const { field } = useController({ name: 'allergies' });
  const hasText = useWatch({ name: 'allergyText' }).trim() !== '';
  const { formatList } = useFormat();
  const allergies = field.value;
  const removedAllergies = subtractAllergies(formState.defaultValues.allergies, allergies);

  async function addTypedAllergies() {
    if (!(await trigger('allergyText'))) return;
    field.onChange(addAllergies(getValues('allergies'), splitAllergies(getValues('allergyText'))));
    setValue('allergyText', '', { shouldDirty: true });
  }

  function removeAllergy(index) {
    field.onChange(allergies.filter((_allergy, otherIndex) => otherIndex !== index));
    trigger('allergyText');
  }

  const addButton = (
    <IconButton
      isPlain
      icon="add-circle"
      color="accent"
      label={t('child.form.addAllergy')}
      disabled={!hasText}
      onPress={addTypedAllergies}
      style={styles.addButton}
    />
  );

  return (
    <Section title={t('child.field.allergies')}>
      {allergies.length > 0 && (
        <View style={styles.chips}>
          {allergies.map((name, index) => (
            <AllergyChip
              key={`${index}:${name}`}
              name={name}
              onRemove={() => removeAllergy(index)}
            />
          ))}
        </View>
      )}
      {removedAllergies.length > 0 && (
        <Notice
          icon={SAFETY_ICON}
          color="safety"
          message={t('child.form.allergiesRemoved', { allergies: formatList(removedAllergies) })}
        />
      )}
      <FormTextField
        name="allergyText"
        label={t('child.field.allergies')}
        isLabelHidden
        placeholder={t('child.form.allergyPlaceholder')}
        hint={t('child.form.allergyHint')}
        autoCorrect={false}
        trailing={addButton}
        submitBehavior={hasText ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={addTypedAllergies}
      />
    </Section>
  );
}

const useStyles = createUseStyles(({ colors, radii, sizes, spacing }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
    borderWidth: sizes.border,
    borderColor: colors.safetyBorder,
    backgroundColor: colors.safetyBackground,
  },
  addButton: { marginRight: -spacing.md },
}));
