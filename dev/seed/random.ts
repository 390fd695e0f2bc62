const MODULUS = 2 ** 31 - 1;

/** Park–Miller generator: the same `seed` gives the same sequence of numbers in [0, 1). */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  };
}
