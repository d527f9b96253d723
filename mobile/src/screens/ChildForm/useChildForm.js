import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCircles } from '../../hooks/useCircles';
import { useOpenChild } from '../../hooks/useSelectedChild';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { createChildSchema, toFormValues } from './childSchema';

/** The form reads `initialChild` once, so a live change never overwrites what is being typed. */
export function useChildForm(initialChild, { isCircleRequired } = {}) {
  const { t } = useTranslation();
  const openChild = useOpenChild();
  const { rooms } = useCircles().data;
  const schema = createChildSchema(t, {
    // A room left as it was is not sent, so it stays valid even if it has been removed since.
    roomIds: [...rooms.map((room) => room.id), ...(initialChild.id ? [initialChild.roomId] : [])],
    isCircleRequired,
    savedBirthDate: initialChild.birthDate,
  });
  const form = useForm({
    defaultValues: toFormValues(initialChild),
    resolver: zodResolver(schema),
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);

  function openSavedChild(childId) {
    markSaved();
    openChild(childId);
  }

  return { form, openSavedChild };
}
