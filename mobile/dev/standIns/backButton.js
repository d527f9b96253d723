// React Native for Web draws a Modal outside the root, and closes it on Escape itself.
const OPEN_MODAL_SELECTOR = 'body > :not(#root) [aria-modal]';

const listeners = new Set();

// A text field stops the event from bubbling, so this listens in the capture phase.
window.addEventListener(
  'keyup',
  (event) => {
    if (event.key !== 'Escape' || document.querySelector(OPEN_MODAL_SELECTOR)) return;
    [...listeners].at(-1)?.();
  },
  { capture: true },
);

/** The Escape key acts as Android's back button. */
export const backButton = {
  addListener(onPress) {
    listeners.add(onPress);
    return () => listeners.delete(onPress);
  },
};
