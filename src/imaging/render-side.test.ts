import { loadNodeCardScanner } from '@dev/fakes/card-scanner/load-node-card-scanner'
import { decodePixels, getPixel } from '@test/image-pixels'
import sharp from 'sharp'

import { createFullImageQuad } from '@/domain/geometry'

import { encodeSide } from './render-side'
import { decodeWorkingImage } from './working-image'

describe('encodeSide', () => {
  it.each(['srgb', 'p3'])('stores sRGB colours for a photo with the %s profile', async profile => {
    const image = sharp({ create: { width: 160, height: 100, channels: 3, background: '#d02030' } })
    const photo = decodeWorkingImage(
      await image.withIccProfile(profile).jpeg({ quality: 100 }).toBuffer(),
    )
    const crop = { quad: createFullImageQuad(photo), format: 'ID1', orientation: 'landscape' }

    const { jpegBytes } = await encodeSide(await loadNodeCardScanner(), photo, crop, 'original')

    const expectedPixel = [208, 32, 48].map(value => expect.closeTo(value, -1))
    expect(getPixel(await decodePixels(jpegBytes), 500, 300)).toEqual(expectedPixel)
  })
})
