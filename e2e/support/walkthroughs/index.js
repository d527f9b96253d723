import { expect } from '@playwright/test';

import { walkSettings, walkSignIn } from './account';
import { walkPatterns, walkProfile } from './child';
import { walkMembers, walkRooms } from './circle';
import { walkFeed, walkLogging, walkShifts, walkToday } from './diary';

/** Together they open each screen, sheet and dialog once. A new one belongs in one of them. */
export const WALKTHROUGHS = {
  'sign-in': walkSignIn,
  settings: walkSettings,
  rooms: walkRooms,
  members: walkMembers,
  today: walkToday,
  logging: walkLogging,
  shift: walkShifts,
  feed: walkFeed,
  profile: walkProfile,
  patterns: walkPatterns,
};

/** Runs in the page. True once at most one sheet is left, and no dialog is fading in. */
function isSettled() {
  const isFading = document
    .getAnimations()
    .some((animation) => animation.effect.getTiming().iterations !== Infinity);
  return !isFading && document.querySelectorAll('#root [role="dialog"]').length <= 1;
}

/**
 * Calls `inspectScreen(page, name)` on each screen of `walkthrough`. The walkthrough itself gets
 * `inspect(name, locator)`, which first waits for `locator`, an element that only that screen has.
 */
export function runWalkthrough(walkthrough, { backend, openDevice, deviceOptions, inspectScreen }) {
  async function inspect(name, locator) {
    await expect(locator.filter({ visible: true }).first()).toBeVisible();
    await locator.page().waitForFunction(isSettled);
    await inspectScreen(locator.page(), name);
  }
  // With reduced motion, no sheet or row is inspected halfway through its transition.
  const options = { reducedMotion: 'reduce', ...deviceOptions };
  return walkthrough({ backend, openDevice: (account) => openDevice(account, options), inspect });
}
