import { useTranslation } from 'react-i18next';

import { FormTextField } from './FormTextField';

/** The field of `useDisplayNameForm`. */
export function DisplayNameField({ form, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={form.control}
      name="displayName"
      label={t('signIn.name')}
      placeholder={t('signIn.namePlaceholder')}
      icon="person-outline"
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={form.saveName}
      {...fieldProps}
    />
  );
}
