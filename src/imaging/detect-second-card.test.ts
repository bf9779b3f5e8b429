import { loadNodeCardScanner } from '@dev/fakes/card-scanner/load-node-card-scanner'
import { readSpecimenPhoto, readSpecimenPhotoQuad } from '@dev/specimens/read-specimen-file'
import { decodePixels } from '@test/image-pixels'
import { BACK_CARD_OFFSET_PX, createBothSidesPhoto, openSpecimenPhoto } from '@test/photo-fixtures'

import { createFullImageQuad, getDistance } from '@/domain/geometry'

import { detectSecondCard } from './detect-second-card'

const FRONT_QUAD = readSpecimenPhotoQuad('id-card-front')
const BACK_QUAD = readSpecimenPhotoQuad('id-card-back').map(({ x, y }) => ({
  x,
  y: y + BACK_CARD_OFFSET_PX,
}))

describe('detectSecondCard', () => {
  it.each([
    ['below', FRONT_QUAD, BACK_QUAD],
    ['above', BACK_QUAD, FRONT_QUAD],
  ])('finds a card %s the first within 5 px', async (_, firstQuad, expectedQuad) => {
    const photo = await decodePixels(await createBothSidesPhoto())

    const { quad } = await detectSecondCard(await loadNodeCardScanner(), photo, firstQuad)

    const errorsPx = quad.map((corner, index) => getDistance(corner, expectedQuad[index]))
    expect(Math.max(...errorsPx)).toBeLessThan(5)
  })

  it.each(['id-card-front', 'id-card-distant', 'driver-license'])(
    'returns null for the only card in %s',
    async name => {
      const photo = await decodePixels(readSpecimenPhoto(name))

      const crop = await detectSecondCard(
        await loadNodeCardScanner(),
        photo,
        readSpecimenPhotoQuad(name),
      )

      expect(crop).toBeNull()
    },
  )

  it('returns null for an empty region with the proportions of a card', async () => {
    const tableBytes = await openSpecimenPhoto('empty-table').resize(856, 1080).toBuffer()
    const upperHalf = createFullImageQuad({ width: 856, height: 540 })

    const crop = await detectSecondCard(
      await loadNodeCardScanner(),
      await decodePixels(tableBytes),
      upperHalf,
    )

    expect(crop).toBeNull()
  })
})
