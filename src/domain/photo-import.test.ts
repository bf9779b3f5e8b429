import { assertPhotoWithinLimits } from './photo-import'

const PHOTO_AT_LIMITS = { width: 20_000, height: 12_500, byteLength: 100_000_000 }

describe('assertPhotoWithinLimits', () => {
  it('accepts exactly 250 megapixels and 100 MB', () => {
    expect(() => assertPhotoWithinLimits(PHOTO_AT_LIMITS)).not.toThrow()
  })

  it.each([
    [{ width: 20_001 }, 'tooManyPixels'],
    [{ byteLength: 100_000_001 }, 'fileTooLarge'],
  ])('rejects %j as %s', (overrides, failure) => {
    expect(() => assertPhotoWithinLimits({ ...PHOTO_AT_LIMITS, ...overrides })).toThrow(
      expect.objectContaining({ failure }),
    )
  })
})
