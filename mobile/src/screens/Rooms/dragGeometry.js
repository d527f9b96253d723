const EDGE_HEIGHT = 96;
const MAX_SCROLL_POINTS_PER_MS = 0.9;

/**
 * Returns the group whose rows lie at `contentY`, or null outside the rooms of `circleId`.
 * @param {(index: number) => { y: number, height: number } | undefined} getLayout
 */
export function findDropGroup({ items, getLayout, contentY, circleId }) {
  const item = items.find((_item, index) => {
    const layout = getLayout(index);
    return layout && contentY >= layout.y && contentY < layout.y + layout.height;
  });
  return item?.group?.circle.id === circleId ? item.group : null;
}

/**
 * Returns the auto-scroll velocity in points per millisecond, negative towards the top. It grows
 * as `pointerY` nears an edge that the drag has moved towards since `startY`.
 */
export function getScrollVelocity({ pointerY, startY, viewportHeight }) {
  const edgeDistance = pointerY < startY ? pointerY : viewportHeight - pointerY;
  const intensity = Math.min(1, Math.max(0, 1 - edgeDistance / EDGE_HEIGHT));
  return Math.sign(pointerY - startY) * intensity * MAX_SCROLL_POINTS_PER_MS;
}
