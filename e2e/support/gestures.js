const MOVE_STEP_COUNT = 12;

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Drags one finger from the centre of `source` to the centre of `to`, or by `dx` and `dy`.
 * `holdMs` is a long press before the move, and `beforeRelease` runs with the finger still down.
 */
export async function dragFinger(cdpSession, source, options) {
  const { to, dx = 0, dy = 0, holdMs = 0, beforeRelease } = options;
  const dispatchTouch = (type, touchPoints) =>
    cdpSession.send('Input.dispatchTouchEvent', { type, touchPoints });

  await source.scrollIntoViewIfNeeded();
  const start = await getCenter(source);
  const end = to ? await getCenter(to) : { x: start.x + dx, y: start.y + dy };

  await dispatchTouch('touchStart', [start]);
  await source.page().waitForTimeout(holdMs);
  for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
    const progress = step / MOVE_STEP_COUNT;
    await dispatchTouch('touchMove', [
      { x: start.x + (end.x - start.x) * progress, y: start.y + (end.y - start.y) * progress },
    ]);
  }
  await beforeRelease?.();
  await dispatchTouch('touchEnd', []);
}
