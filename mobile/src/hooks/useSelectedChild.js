import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import { getNow } from '../sync/clock';
import { useCircles } from './useCircles';
import { usePreferences } from './usePreferences';
import { showDay } from './useShownDay';

/** Returns the children that are not archived, in every circle. */
export function useActiveChildren() {
  const children = useCircles().data?.children;
  return useMemo(() => children?.filter((child) => !child.archivedAt) ?? [], [children]);
}

/** Returns the child that Today and Patterns show: the last one opened, or else the first. */
export function useSelectedChild() {
  const selectedChildId = usePreferences((state) => state.selectedChildId);
  const selectedChild = useCircles().data?.children.find(({ id }) => id === selectedChildId);
  const [firstChild] = useActiveChildren();
  return selectedChild ?? firstChild;
}

/** Returns a function that opens Today for `childId`; with `day`, on the day of that instant. */
export function useOpenChild() {
  const navigation = useNavigation();
  return useCallback(
    (childId, day = getNow()) => {
      usePreferences.getState().selectChild(childId);
      showDay(day);
      navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    },
    [navigation],
  );
}
