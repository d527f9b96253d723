import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useAdapters } from '../../adapters/AdaptersContext';
import { hideToast } from '../../components/Toast';
import { canLog } from '../../domain/permissions';
import { useActiveChildren } from '../../hooks/useSelectedChild';

/** The state of "Log for several", in which the list's cards are checkboxes. */
export function useChildSelection() {
  const { backButton } = useAdapters();
  const [chosenIds, setChosenIds] = useState(null);
  const isActive = chosenIds !== null;
  // A chosen child can be archived or revoked from another phone.
  const selectedIds = useActiveChildren()
    .filter((child) => canLog(child) && chosenIds?.includes(child.id))
    .map((child) => child.id);

  const startSelecting = useCallback(() => {
    // The toast of the last entry would cover the button that confirms the selection.
    hideToast();
    setChosenIds([]);
  }, []);
  const stopSelecting = useCallback(() => setChosenIds(null), []);
  /** Selects all of `childIds`, or clears them if they are all selected already. */
  const toggleChildren = useCallback(
    (childIds) =>
      setChosenIds((ids) => {
        const otherIds = ids.filter((id) => !childIds.includes(id));
        return childIds.every((id) => ids.includes(id)) ? otherIds : [...otherIds, ...childIds];
      }),
    [],
  );
  const toggleChild = useCallback((childId) => toggleChildren([childId]), [toggleChildren]);

  useFocusEffect(
    useCallback(() => {
      if (!isActive) return undefined;
      const removeListener = backButton.addListener(stopSelecting);
      return () => {
        removeListener();
        stopSelecting();
      };
    }, [backButton, isActive, stopSelecting]),
  );

  return { isActive, selectedIds, startSelecting, stopSelecting, toggleChild, toggleChildren };
}
