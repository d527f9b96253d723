import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FieldMessage } from '../../components/FieldMessage';
import { Screen } from '../../components/Screen';
import { StackHeading } from '../../components/StackHeading';
import { createUseStyles } from '../../theme';

/** The screen around a child's fields. `onSubmit` gets the parsed profile. */
export function FormFrame({ form, title, subtitle, notice, mutation, onSubmit, children }) {
  const { t } = useTranslation();
  const { errors, isSubmitted } = useFormState({ control: form.control });
  const isInvalid = isSubmitted && Object.keys(errors).length > 0;
  const footer = (
    <>
      {!isInvalid && notice}
      {isInvalid ? (
        <FieldMessage error={t('child.form.invalid')} />
      ) : (
        <ErrorNotice error={mutation.error} />
      )}
      <Button
        label={t('common.save')}
        isLoading={mutation.isPending}
        onPress={form.handleSubmit(onSubmit)}
      />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen
        header={<StackHeading title={title} subtitle={subtitle} />}
        footer={footer}
        contentStyle={useStyles().content}
      >
        {children}
      </Screen>
    </FormProvider>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({ content: { gap: spacing.lg } }));
