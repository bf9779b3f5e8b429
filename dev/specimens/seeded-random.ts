/** Returns a uniformly distributed number from `minimum` (inclusive) to `maximum` (exclusive). */
export type RandomSampler = (minimum: number, maximum: number) => number

const GOLDEN_RATIO_32_BIT = 0x9e3779b9

/** Creates an xorshift32 generator. Equal integer seeds give equal sequences. */
export function createRandomSampler(seed: number): RandomSampler {
  // The multiplication decorrelates consecutive seeds. The state must never be 0.
  let state = Math.imul(seed + 1, GOLDEN_RATIO_32_BIT) || 1
  return (minimum, maximum) => {
    state ^= state << 13
    state ^= state >>> 17
    state ^= state << 5
    return minimum + ((state >>> 0) / 2 ** 32) * (maximum - minimum)
  }
}
