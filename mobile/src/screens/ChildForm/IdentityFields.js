import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldMessage } from '../../components/FieldMessage';
import { FormTextField } from '../../components/FormTextField';
import { PillGroup } from '../../components/Pill';
import { Section } from '../../components/Section';
import { getCircleRooms } from '../../domain/rooms';
import { useCircles } from '../../hooks/useCircles';
import { BirthDateField } from './BirthDateField';

export function IdentityFields() {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        name="name"
        label={t('child.field.name')}
        placeholder={t('child.form.namePlaceholder')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <BirthDateField />
    </>
  );
}

function ChoiceField({ name, label, choices, onChange }) {
  const { field, fieldState } = useController({ name });
  return (
    <Section title={label}>
      <PillGroup
        label={label}
        isStretched={false}
        options={choices.map((choice) => ({ value: choice.id, label: choice.name }))}
        value={field.value}
        onChange={(value) => {
          if (value !== field.value) onChange?.();
          field.onChange(value);
        }}
      />
      <FieldMessage error={fieldState.error?.message} />
    </Section>
  );
}

export function CircleField({ circles }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  return (
    <ChoiceField
      name="circleId"
      label={t('child.field.circleId')}
      choices={circles}
      onChange={() => setValue('roomId', null)}
    />
  );
}

export function RoomField({ circleId }) {
  const { t } = useTranslation();
  const rooms = getCircleRooms(useCircles().data.rooms, circleId);
  const roomId = useWatch({ name: 'roomId' });
  if (rooms.length === 0 && roomId === null) return null;
  return (
    <ChoiceField
      name="roomId"
      label={t('child.field.roomId')}
      choices={[...rooms, { id: null, name: t('rooms.noRoom') }]}
    />
  );
}
