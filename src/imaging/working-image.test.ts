import { getPixel } from '@test/image-pixels'
import sharp from 'sharp'

import { ImageDecodeError } from './skia-image'
import { decodeWorkingImage } from './working-image'

function createPng(width, height, background) {
  return sharp({ create: { width, height, channels: 4, background } })
    .png()
    .toBuffer()
}

describe('decodeWorkingImage', () => {
  it('returns the channels in RGBA order', async () => {
    const photo = decodeWorkingImage(await createPng(1, 1, '#c08040'))

    expect([...photo.pixels]).toEqual([192, 128, 64, 255])
  })

  it('flattens transparent pixels on white', async () => {
    const photo = decodeWorkingImage(await createPng(4, 4, '#00000000'))

    expect(getPixel(photo, 2, 2)).toEqual([255, 255, 255])
  })

  it.each([
    [640, 480, 640, 480],
    [4000, 300, 3072, 230],
    [300, 4000, 230, 3072],
    [9000, 1, 3072, 1],
  ])('decodes %ix%i to %ix%i', async (width, height, expectedWidth, expectedHeight) => {
    const photo = decodeWorkingImage(await createPng(width, height, '#808080'))

    expect([photo.width, photo.height]).toEqual([expectedWidth, expectedHeight])
  })

  it('throws ImageDecodeError for bytes that are not an image', () => {
    expect(() => decodeWorkingImage(new Uint8Array([1, 2, 3]))).toThrow(ImageDecodeError)
  })
})
