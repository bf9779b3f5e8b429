import {
  createPointArbitrary,
  createQuad,
  createRectQuad,
  PROPERTY_OPTIONS,
  roundQuad,
} from '@test/quad-fixtures'
import fc from 'fast-check'

import { getDistance, type Quad } from './geometry'
import { CORNER_INDICES, getCorner, getSide } from './quad'
import { moveHandle } from './quad-drag'
import { QUAD_HANDLES, type QuadHandle } from './quad-handles'
import { getPhotoLimits } from './quad-limits'
import { getSignedDistance } from './vector'

const PHOTO_SIZE = { width: 1000, height: 1000 }
const LIMITS = getPhotoLimits(PHOTO_SIZE, [])
const QUAD = createRectQuad(200, 200, 800, 800)
const TOP_LEFT: QuadHandle = { kind: 'corner', index: 0 }
const TOP_EDGE: QuadHandle = { kind: 'edge', index: 0 }

describe('moveHandle with a corner', () => {
  it('moves only that corner, by the offset', () => {
    expect(moveHandle(QUAD, TOP_LEFT, { x: 30, y: -20 }, LIMITS)).toEqual(
      createQuad([230, 180], [800, 200], [800, 800], [200, 800]),
    )
  })

  it('slides along the border of the photo', () => {
    expect(moveHandle(QUAD, TOP_LEFT, { x: -900, y: 150 }, LIMITS)[0]).toEqual({ x: 0, y: 350 })
  })

  it('slides along the diagonal, 50 px before the quad would be concave', () => {
    const [stoppedCorner] = roundQuad(moveHandle(QUAD, TOP_LEFT, { x: 500, y: 500 }, LIMITS))
    const [slidCorner] = roundQuad(moveHandle(QUAD, TOP_LEFT, { x: 600, y: 400 }, LIMITS))

    expect(stoppedCorner).toEqual({ x: 465, y: 465 })
    expect(slidCorner).toEqual({ x: 565, y: 365 })
  })

  it('slides when the drag starts at the limit', () => {
    const quadAtLimit = moveHandle(QUAD, TOP_LEFT, { x: 500, y: 500 }, LIMITS)

    const [corner] = roundQuad(moveHandle(quadAtLimit, TOP_LEFT, { x: 200, y: 0 }, LIMITS))

    expect(corner).toEqual({ x: 565, y: 365 })
  })

  it('does not jump when it was detected outside the photo', () => {
    const quad = createQuad([-30, 200], [800, 200], [800, 800], [200, 800])

    const [corner] = moveHandle(quad, TOP_LEFT, { x: 0, y: 5 }, getPhotoLimits(PHOTO_SIZE, quad))

    expect(corner).toEqual({ x: -30, y: 205 })
  })

  it('does not jump when the quad starts below the minimum size', () => {
    const [corner] = moveHandle(
      createRectQuad(500, 500, 530, 520),
      TOP_LEFT,
      { x: -3, y: -2 },
      LIMITS,
    )

    expect(corner).toEqual({ x: 497, y: 498 })
  })
})

describe('moveHandle with an edge', () => {
  it('ignores the part of the offset along the edge', () => {
    expect(roundQuad(moveHandle(QUAD, TOP_EDGE, { x: 70, y: -50 }, LIMITS))).toEqual(
      createRectQuad(200, 150, 800, 800),
    )
  })

  it('keeps the directions of the adjacent sides', () => {
    const trapezoid = createQuad([400, 200], [600, 200], [900, 800], [100, 800])

    expect(roundQuad(moveHandle(trapezoid, TOP_EDGE, { x: 0, y: 100 }, LIMITS))).toEqual(
      createQuad([350, 300], [650, 300], [900, 800], [100, 800]),
    )
  })

  it('lies on the border of the photo when dragged past it', () => {
    const slantedQuad = createQuad([200, 100], [800, 200], [800, 800], [200, 800])

    expect(roundQuad(moveHandle(slantedQuad, TOP_EDGE, { x: 0, y: -400 }, LIMITS))).toEqual(
      createRectQuad(200, 0, 800, 800),
    )
  })

  it('stops 50 px before the opposite edge', () => {
    expect(roundQuad(moveHandle(QUAD, TOP_EDGE, { x: 0, y: 750 }, LIMITS))).toEqual(
      createRectQuad(200, 750, 800, 800),
    )
  })
})

describe('any sequence of drags', () => {
  const dragsArbitrary = fc.array(
    fc.record({
      handle: fc.constantFrom(...QUAD_HANDLES),
      offset: createPointArbitrary(-1200, 1200),
    }),
    { maxLength: 40, size: 'max' },
  )

  function assertAfterDrags(isExpected: (quad: Quad, index: number) => boolean) {
    fc.assert(
      fc.property(dragsArbitrary, drags => {
        const quad = drags.reduce(
          (current, { handle, offset }) => moveHandle(current, handle, offset, LIMITS),
          QUAD,
        )
        return CORNER_INDICES.every(index => isExpected(quad, index))
      }),
      { ...PROPERTY_OPTIONS, numRuns: 50 },
    )
  }

  it('leaves the quad convex and uncrossed', () => {
    assertAfterDrags(
      (quad, index) => getSignedDistance(getCorner(quad, index + 2), getSide(quad, index)) > 0,
    )
  })

  it('leaves every side at least 50 px long', () => {
    assertAfterDrags((quad, index) => Math.round(getDistance(...getSide(quad, index))) >= 50)
  })

  it('leaves every corner in the photo', () => {
    assertAfterDrags((quad, index) => {
      const { x, y } = getCorner(roundQuad(quad), index)
      return Math.min(x, y) >= 0 && Math.max(x, y) <= 1000
    })
  })
})
