import { v4 as createUuid } from 'uuid';

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A seeded Lehmer generator, so that a sample history is reproducible. */
export function createRandom(seed) {
  let state = ((Math.abs(seed) * 7919 + 104_729) % (MODULUS - 1)) + 1;

  /** Both bounds are inclusive. */
  function getInteger(min, max) {
    state = (state * MULTIPLIER) % MODULUS;
    return min + Math.floor((state / MODULUS) * (max - min + 1));
  }

  return {
    getInteger,
    pickItem: items => items[getInteger(0, items.length - 1)],
    createId: () =>
      createUuid({
        random: Uint8Array.from({ length: 16 }, () => getInteger(0, 255)),
      }),
  };
}
