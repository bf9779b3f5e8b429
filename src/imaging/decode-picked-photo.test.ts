import { createFakePhotoPicker } from '@dev/fakes/fake-photo-picker'
import { nodePhotoCodec } from '@dev/fakes/node-photo-codec'
import { decodePixels, getMeanDifference, getPixel } from '@test/image-pixels'
import {
  createJpegWithDeclaredSize,
  createTruncatedJpeg,
  openSpecimenPhoto,
} from '@test/photo-fixtures'
import sharp from 'sharp'

import { decodePickedPhoto } from './decode-picked-photo'

let picker
let uprightPng

beforeAll(async () => {
  uprightPng = await openSpecimenPhoto().resize(240).png().toBuffer()
})

beforeEach(() => {
  picker = createFakePhotoPicker(nodePhotoCodec)
  jest.spyOn(picker, 'convertPhoto')
})

async function decodeFile(bytes) {
  picker.state.setState({ pendingBytes: bytes })
  return decodePickedPhoto(picker, await picker.getPendingPhoto())
}

async function compareWithUpright(bytes) {
  return getMeanDifference(await decodeFile(bytes), await decodePixels(uprightPng))
}

/** Returns a JPEG that is upright only when its EXIF `orientation` is applied. */
async function createOrientedJpeg(orientation) {
  const inverseOrientation = { 6: 8, 8: 6 }[orientation] ?? orientation
  const inverseBytes = await sharp(uprightPng)
    .withMetadata({ orientation: inverseOrientation })
    .toBuffer()
  const sensorBytes = await sharp(inverseBytes).autoOrient().toBuffer()
  return sharp(sensorBytes).withMetadata({ orientation }).jpeg({ quality: 95 }).toBuffer()
}

function createSolidImage(width, height, background) {
  return sharp({ create: { width, height, channels: 4, background } })
}

describe('decodePickedPhoto', () => {
  it.each([1, 2, 3, 4, 5, 6, 7, 8])('applies EXIF orientation %i', async orientation => {
    expect(await compareWithUpright(await createOrientedJpeg(orientation))).toBeLessThan(3)
  })

  it.each([
    ['progressive JPEG', image => image.jpeg({ progressive: true })],
    ['PNG', image => image.png()],
    ['16-bit PNG', image => image.toColourspace('rgb16').ensureAlpha().png()],
    ['WebP', image => image.webp()],
    ['AVIF', image => image.avif({ quality: 80, effort: 0 })],
  ])('decodes a %s', async (_, encodeImage) => {
    const bytes = await encodeImage(sharp(uprightPng)).toBuffer()

    expect(await compareWithUpright(bytes)).toBeLessThan(4)
  })

  it('decodes a CMYK JPEG within the accuracy of the print gamut', async () => {
    const bytes = await sharp(uprightPng)
      .toColourspace('cmyk')
      .withIccProfile('cmyk')
      .jpeg()
      .toBuffer()

    expect(await compareWithUpright(bytes)).toBeLessThan(12)
  })

  it('decodes a greyscale JPEG', async () => {
    const bytes = await createSolidImage(8, 8, '#808080').toColourspace('b-w').jpeg().toBuffer()

    expect(getPixel(await decodeFile(bytes), 4, 4)).toEqual([128, 128, 128])
  })

  it.each([
    ['PNG', image => image.png()],
    ['palette PNG', image => image.png({ palette: true })],
    ['PNG above the working size', image => image.resize(4000, 16).png()],
    ['lossy WebP', image => image.webp()],
    ['lossless WebP', image => image.webp({ lossless: true })],
    ['AVIF', image => image.avif({ effort: 0 })],
    ['GIF', image => image.gif()],
  ])('flattens a transparent %s on white', async (_, encodeImage) => {
    const bytes = await encodeImage(createSolidImage(16, 16, '#00000000')).toBuffer()

    expect(getPixel(await decodeFile(bytes), 4, 4)).toEqual([255, 255, 255])
  })

  it('does not convert a JPEG within the working size', async () => {
    await decodeFile(await createSolidImage(3072, 16, '#808080').jpeg().toBuffer())

    expect(picker.convertPhoto).not.toHaveBeenCalled()
  })

  it.each(['jpeg', 'png', 'webp', 'avif'])(
    'converts a large opaque %s to a bounded JPEG',
    async format => {
      const image = createSolidImage(4000, 16, '#808080').removeAlpha()

      await decodeFile(await image.toFormat(format).toBuffer())

      expect(picker.convertPhoto.mock.calls[0][1]).toEqual({ encoding: 'jpeg', maxSizePx: 3072 })
    },
  )

  it('rejects 300 megapixels without converting', async () => {
    const bytes = await createJpegWithDeclaredSize(20_000, 15_000)

    await expect(decodeFile(bytes)).rejects.toMatchObject({ failure: 'tooManyPixels' })
    expect(picker.convertPhoto).not.toHaveBeenCalled()
  })

  it('rejects a truncated JPEG', async () => {
    await expect(decodeFile(createTruncatedJpeg())).rejects.toMatchObject({ failure: 'truncated' })
  })
})
