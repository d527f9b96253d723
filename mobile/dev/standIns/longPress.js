const LONG_PRESS_MS = 350;
const GESTURE_VIEW_SELECTOR = '[style*="touch-action: pan-y"]';

/**
 * On a phone, a gesture that starts with a long press keeps its touch. A browser scrolls instead
 * and cancels the gesture, unless the touch's first move is prevented.
 */
export function keepLongPressesFromScrolling() {
  let startTime = 0;
  document.addEventListener('touchstart', (event) => {
    startTime = event.timeStamp;
  });
  document.addEventListener(
    'touchmove',
    (event) => {
      const isLongPress = event.timeStamp - startTime >= LONG_PRESS_MS;
      if (isLongPress && event.cancelable && event.target.closest(GESTURE_VIEW_SELECTOR)) {
        event.preventDefault();
      }
    },
    { passive: false },
  );
}
