import { useEffect } from 'react';
import { create } from 'zustand';

export const useOpenSheetCount = create(() => 0);

/** Counts the calling component as an open sheet while it is mounted. */
export function useRegisterOpenSheet() {
  useEffect(() => {
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, []);
}
