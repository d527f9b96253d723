import { minutesToMilliseconds } from 'date-fns';

/**
 * What the user chose as an entry's time: a chip, which counts back from the moment of logging, or
 * an exact time from the picker.
 * @typedef {{minutesAgo: number} | {time: number}} TimeChoice
 */

export const NOW_CHOICE = { minutesAgo: 0 };

/** @param {TimeChoice} choice */
export function resolveTimeChoice(choice, loggedAt) {
  return choice.time ?? loggedAt - minutesToMilliseconds(choice.minutesAgo);
}
