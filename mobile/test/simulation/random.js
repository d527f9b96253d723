import { createHash } from 'node:crypto';

/** A reproducible source of random choices: the hash of `seed` and a counter. */
export function createRandom(seed) {
  let drawCount = 0;

  function drawBytes() {
    drawCount += 1;
    return createHash('sha256').update(`${seed}:${drawCount}`).digest();
  }

  const getFraction = () => drawBytes().readUInt32BE() / 2 ** 32;
  const getInteger = (min, max) => min + Math.floor(getFraction() * (max - min + 1));

  return {
    getFraction,
    getInteger,
    isChosen: (probability) => getFraction() < probability,
    /** @returns undefined for an empty list. */
    pickItem: (items) => items[getInteger(0, items.length - 1)],

    pickWeighted(items) {
      let remainder = getFraction() * items.reduce((sum, item) => sum + item.weight, 0);
      return items.find((item) => (remainder -= item.weight) < 0);
    },

    createId: () =>
      drawBytes()
        .toString('hex')
        .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5'),
  };
}
