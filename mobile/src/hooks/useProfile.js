import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import limits from '../api/limits.json';
import { createTextSchema } from '../i18n/createTextSchema';
import { useCurrentUser } from './useCircles';
import { useServerMutation } from './useServer';

/** The mutation that saves the given fields of the signed-in user. */
export function useUpdateProfile(options) {
  return useServerMutation((api, changes) => api.patch('/me', changes), options);
}

/** The form with the one field `displayName`. `onSaved` runs once the server has the name. */
export function useDisplayNameForm(onSaved) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const displayName = createTextSchema(t, {
    maxLength: limits.displayNameMaxLength,
    requiredMessage: t('signIn.nameRequired'),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ displayName })),
    defaultValues: { displayName: user.displayName ?? '' },
  });
  return {
    control,
    isDirty: formState.isDirty,
    isSaving: updateProfile.isPending,
    error: updateProfile.error,
    saveName: handleSubmit((changes) => updateProfile.mutate(changes, { onSuccess: onSaved })),
  };
}
