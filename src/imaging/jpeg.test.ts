import { readSpecimenSide } from '@dev/specimens/read-specimen-file'
import { decodePixels, getMeanDifference, readImageMetadata } from '@test/image-pixels'
import sharp from 'sharp'

import { encodeJpeg } from './jpeg'
import { decodeImage } from './skia-image'

const sideBytes = readSpecimenSide('id-card-front')

describe('encodeJpeg', () => {
  it('marks the density as 300 dpi', async () => {
    const jpegBytes = encodeJpeg(decodeImage(sideBytes))

    expect(await readImageMetadata(jpegBytes)).toMatchObject({ format: 'jpeg', density: 300 })
  })

  it('writes no EXIF data and no ICC profile', async () => {
    const taggedBytes = await sharp(Buffer.from(sideBytes))
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .withIccProfile('srgb')
      .toBuffer()

    const { exif, icc } = await readImageMetadata(encodeJpeg(decodeImage(taggedBytes)))

    expect([exif, icc]).toEqual([undefined, undefined])
  })

  it('keeps the pixels within 2 levels on average', async () => {
    const actual = await decodePixels(encodeJpeg(decodeImage(sideBytes)))

    expect(getMeanDifference(actual, await decodePixels(sideBytes))).toBeLessThan(2)
  })
})
