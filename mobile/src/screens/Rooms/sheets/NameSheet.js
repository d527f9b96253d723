import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { FormTextField } from '../../../components/FormTextField';
import { Heading } from '../../../components/Heading';
import { Sheet } from '../../../components/Sheet';
import { showToast } from '../../../components/Toast';
import { announceDone } from '../../../hooks/useAnnouncement';
import { useServerMutation } from '../../../hooks/useServer';
import { createTextSchema } from '../../../i18n/createTextSchema';

/** Asks for one name and sends it with `sendName(api, { name })`. */
export function NameSheet({
  title,
  subtitle,
  field: { label, placeholder, maxLength },
  initialName = '',
  submitLabel,
  sendName,
  getSuccessMessage,
  onClose,
}) {
  const { t } = useTranslation();
  const mutation = useServerMutation(sendName);
  const nameSchema = createTextSchema(t, { maxLength, requiredMessage: t('rooms.nameRequired') });
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: initialName },
    resolver: zodResolver(z.object({ name: nameSchema })),
  });

  const submitName = handleSubmit((values) => {
    if (mutation.isPending) return;
    mutation.mutate(values, {
      onSuccess: () => {
        onClose();
        if (getSuccessMessage) showToast({ message: getSuccessMessage(values) });
        else announceDone(t);
      },
    });
  });

  return (
    <Sheet label={title} isDirty={formState.isDirty} onClose={onClose}>
      <Heading variant="sheetTitle" title={title} subtitle={subtitle} />
      <FormTextField
        control={control}
        name="name"
        label={label}
        placeholder={placeholder}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submitName}
      />
      <ErrorNotice error={mutation.error} />
      <Button
        label={submitLabel ?? t('common.save')}
        isLoading={mutation.isPending}
        onPress={submitName}
      />
    </Sheet>
  );
}
