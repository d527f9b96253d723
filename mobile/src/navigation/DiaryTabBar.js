import { canLog } from '../domain/permissions';
import { useCircles } from '../hooks/useCircles';
import { openChildChoice, openQuickLog } from '../hooks/useLogSheet';
import { useActiveChildren, useSelectedChild } from '../hooks/useSelectedChild';
import { FloatingTabBar } from './FloatingTabBar';

const CHILD_TABS = new Set(['Today', 'Patterns']);

/** Decides what "+" does: it logs for the child on screen, or asks which child. */
export function DiaryTabBar(tabBarProps) {
  const { state } = tabBarProps;
  const routeName = state.routes[state.index].name;
  const hasCircles = useCircles().data.circles.length > 0;
  const selectedChild = useSelectedChild();
  const activeChildren = useActiveChildren();

  // The welcome has the whole screen to itself.
  if (!hasCircles && routeName === 'Rooms') return null;

  const loggableChildren = (CHILD_TABS.has(routeName) ? [selectedChild] : activeChildren).filter(
    canLog,
  );
  const startLogging = () =>
    loggableChildren.length === 1 ? openQuickLog([loggableChildren[0].id]) : openChildChoice();
  return (
    <FloatingTabBar
      {...tabBarProps}
      onQuickLog={loggableChildren.length > 0 ? startLogging : null}
    />
  );
}
