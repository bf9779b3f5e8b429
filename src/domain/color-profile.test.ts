import { readImageMetadata } from '@test/image-pixels'
import { openSpecimenPhoto } from '@test/photo-fixtures'
import fc from 'fast-check'

import { extractGamut } from './color-profile'

function createTaggedJpeg(profileName) {
  return openSpecimenPhoto().resize(8).withIccProfile(profileName).jpeg().toBuffer()
}

describe('extractGamut', () => {
  it('returns the standard matrix for Display P3', async () => {
    const expectedValues = [1.225, -0.225, 0, -0.042, 1.042, 0, -0.02, -0.079, 1.098]

    const { matrix } = extractGamut(await createTaggedJpeg('p3'))

    expect(matrix.flat()).toEqual(expectedValues.map(value => expect.closeTo(value, 2)))
  })

  it('removes the profile that the matrix replaces', async () => {
    const { untaggedBytes } = extractGamut(await createTaggedJpeg('p3'))

    expect(await readImageMetadata(untaggedBytes)).toMatchObject({ width: 8, hasProfile: false })
  })

  it('returns null for sRGB', async () => {
    expect(extractGamut(await createTaggedJpeg('srgb'))).toBeNull()
  })

  it('does not throw on a damaged or truncated profile', async () => {
    const bytes = await createTaggedJpeg('p3')
    const offsets = fc.nat(bytes.length - 1)

    fc.assert(
      fc.property(offsets, fc.nat(255), offsets, (offset, value, byteLength) => {
        const damagedBytes = new Uint8Array(bytes).fill(value, offset, offset + 1)
        expect(() => extractGamut(damagedBytes.subarray(0, byteLength))).not.toThrow()
      }),
      { seed: 1, numRuns: 1000 },
    )
  })
})
