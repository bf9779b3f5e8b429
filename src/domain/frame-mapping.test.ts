import {
  createPointArbitrary,
  createQuad,
  createRectQuad,
  PROPERTY_OPTIONS,
  roundQuad,
} from '@test/quad-fixtures'
import fc from 'fast-check'

import {
  convertFrameQuadToPhoto,
  convertFrameQuadToView,
  convertViewQuadToFrame,
} from './frame-mapping'

const FRAME_SIZE = { width: 1280, height: 960 }

describe('convertFrameQuadToView', () => {
  const topLeftQuad = createRectQuad(0, 0, 400, 200)

  it.each([
    ['up', createQuad([-80, 0], [120, 0], [120, 100], [-80, 100])],
    ['left', createQuad([480, -80], [480, 120], [380, 120], [380, -80])],
    ['down', createQuad([560, 480], [360, 480], [360, 380], [560, 380])],
    ['right', createQuad([0, 560], [0, 360], [100, 360], [100, 560])],
  ] as const)('rotates and crops a frame with orientation "%s"', (orientation, expected) => {
    const quad = convertFrameQuadToView(
      topLeftQuad,
      { ...FRAME_SIZE, orientation },
      { width: 480, height: 480 },
    )

    expect(roundQuad(quad)).toEqual(expected)
  })
})

describe('convertViewQuadToFrame', () => {
  const point = createPointArbitrary(0, 960)
  const length = fc.integer({ min: 200, max: 1000 })
  const quads = fc.tuple(point, point, point, point)
  const viewSizes = fc.record({ width: length, height: length })

  it.each(['up', 'left', 'down', 'right'] as const)('inverts the mapping for "%s"', orientation => {
    const frame = { ...FRAME_SIZE, orientation }
    const property = fc.property(quads, viewSizes, (quad, viewSize) => {
      const viewQuad = convertFrameQuadToView(quad, frame, viewSize)

      expect(roundQuad(convertViewQuadToFrame(viewQuad, frame, viewSize))).toEqual(quad)
    })
    fc.assert(property, PROPERTY_OPTIONS)
  })
})

describe('convertFrameQuadToPhoto', () => {
  const photoSize = { width: 2400, height: 3200 }

  it('maps a sideways 4:3 frame onto the whole photo', () => {
    const frame = { ...FRAME_SIZE, orientation: 'left' } as const

    const quad = convertFrameQuadToPhoto(createRectQuad(0, 0, 1280, 960), frame, photoSize)

    expect(roundQuad(quad)).toEqual(createQuad([2400, 0], [2400, 3200], [0, 3200], [0, 0]))
  })

  it('maps a 16:9 frame onto the middle of the photo', () => {
    const frame = { width: 1280, height: 720, orientation: 'left' } as const

    const quad = convertFrameQuadToPhoto(createRectQuad(0, 0, 1280, 720), frame, photoSize)

    expect(roundQuad(quad)).toEqual(createQuad([2100, 0], [2100, 3200], [300, 3200], [300, 0]))
  })
})
