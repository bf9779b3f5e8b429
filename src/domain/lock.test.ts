import { shouldLockOnReturn } from './lock'

describe('shouldLockOnReturn', () => {
  it.each([
    [0, false],
    [59_999, false],
    [60_000, true],
    [-1, true],
  ])('after %i ms returns %s', (elapsedMs, expected) => {
    expect(shouldLockOnReturn(new Date(1_000_000), new Date(1_000_000 + elapsedMs))).toBe(expected)
  })
})
