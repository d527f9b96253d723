import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { askToDiscardChanges } from '../components/Confirmation';

/**
 * Asks before the screen closes while `isDirty`. Call the returned function after a save, before
 * navigating away, to skip the question.
 */
export function useDiscardGuard(isDirty) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSavedRef.current || (await askToDiscardChanges(t))) navigation.dispatch(data.action);
  });

  return function markSaved() {
    isSavedRef.current = true;
  };
}
