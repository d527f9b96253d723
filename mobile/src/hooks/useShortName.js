import { useCallback } from 'react';

import { getShortName } from '../domain/names';
import { useCircles } from './useCircles';

/** Returns a function that gives a child's first name, or the full name where that is ambiguous. */
export function useShortName() {
  const children = useCircles().data?.children;
  return useCallback((child) => getShortName(child, children ?? []), [children]);
}
