import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createAccessSchema } from '../domain/accessForm';

/** The form behind AccessFields. Its `handleSubmit` passes the API's `{role, childIds}`. */
export function useAccessForm(defaultValues) {
  const { t } = useTranslation();
  const schema = createAccessSchema(t('people.access.chooseChild'));
  return useForm({ defaultValues, resolver: zodResolver(schema) });
}
