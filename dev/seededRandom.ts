/** Returns a uniform value in the open interval (0, 1). */
export type Random = () => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Returns a Lehmer generator. `seed` is an integer from 1 to 2^31 - 2. */
export function createRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

/** Returns a standard normal value, by the Box-Muller transform. */
export function sampleNormal(random: Random): number {
  return Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
}
