/** Returns an integer in [0, bound). */
export type RandomInt = (bound: number) => number;

/** A seeded Park–Miller generator. */
export function createRandomInt(seed: number): RandomInt {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 7919 + 12345) % modulus;
  return bound => {
    state = (state * 48271) % modulus;
    return Math.floor((state / modulus) * bound);
  };
}

export function pickRandom<T>(values: readonly T[], randomInt: RandomInt): T {
  const value = values[randomInt(values.length)];
  if (value === undefined) {
    throw new Error('values must not be empty');
  }
  return value;
}
