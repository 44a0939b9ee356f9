const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

export interface Random {
  /** Uniform in (0, 1). */
  getUniform(): number;
  /** Standard normal. */
  getGaussian(): number;
}

/** A seeded Lehmer generator (MINSTD). */
export function createRandom(seed: number): Random {
  // Spreading the seed keeps the first values of consecutive seeds uncorrelated.
  let state = 1 + Math.floor(Math.abs(Math.sin(seed + 1)) * (MODULUS - 2));
  function getUniform(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }
  return {
    getUniform,
    getGaussian: () =>
      Math.sqrt(-2 * Math.log(getUniform())) *
      Math.cos(2 * Math.PI * getUniform()),
  };
}

/** Returns a sampler of a first-order Gauss-Markov process, to be called at 1 Hz. */
export function createCorrelatedNoise(
  random: Random,
  standardDeviation: number,
  correlationTimeS: number,
): () => number {
  const retention = Math.exp(-1 / correlationTimeS);
  const innovation = standardDeviation * Math.sqrt(1 - retention ** 2);
  let value = standardDeviation * random.getGaussian();
  return () => {
    value = retention * value + innovation * random.getGaussian();
    return value;
  };
}
