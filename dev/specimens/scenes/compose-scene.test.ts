import { composeScene } from './compose-scene'
import { projectQuad } from './project-quad'

const size = { width: 120, height: 160 }
const quad = projectQuad('id-card-back', size, { widthRatio: 0.5 })
const scene = { size, surface: 'dark-table', specimen: { name: 'id-card-back', quad } }

function getGreenValue({ pixels, width }, x, y) {
  return pixels[(y * width + x) * 4 + 1]
}

describe('composeScene', () => {
  it('returns equal pixels for equal seeds', async () => {
    const firstImage = await composeScene({ ...scene, seed: 7 })
    const secondImage = await composeScene({ ...scene, seed: 7 })

    expect(Buffer.compare(firstImage.pixels, secondImage.pixels)).toBe(0)
  })

  it('returns different pixels for different seeds', async () => {
    const firstImage = await composeScene({ ...scene, seed: 7 })
    const secondImage = await composeScene({ ...scene, seed: 8 })

    expect(Buffer.compare(firstImage.pixels, secondImage.pixels)).not.toBe(0)
  })

  it('puts the edge of the specimen exactly on the side of quad', async () => {
    const image = await composeScene(scene)

    expect(getGreenValue(image, 29, 80)).toBeLessThan(60)
    expect(getGreenValue(image, 30, 80)).toBeGreaterThan(190)
  })
})
