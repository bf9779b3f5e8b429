import fc from 'fast-check'

import {
  applyViewport,
  INITIAL_VIEWPORT,
  invertViewport,
  panViewport,
  zoomViewport,
} from './viewport'

const VIEW_SIZE = { width: 400, height: 300 }
const pointArbitrary = fc.record({
  x: fc.integer({ min: 0, max: 400 }),
  y: fc.integer({ min: 0, max: 300 }),
})
const scaleArbitrary = fc.double({ min: 1, max: 6, noNaN: true })

describe('zoomViewport', () => {
  it('keeps the content under focalPoint in position', () => {
    const viewport = zoomViewport(INITIAL_VIEWPORT, 3, { x: 100, y: 50 }, VIEW_SIZE)

    expect(applyViewport({ x: 100, y: 50 }, viewport)).toEqual({ x: 100, y: 50 })
  })

  it('returns the initial viewport when zoomed out past scale 1', () => {
    const viewport = zoomViewport({ x: -200, y: -100, scale: 2 }, 0.1, { x: 10, y: 10 }, VIEW_SIZE)

    expect(viewport).toEqual({ x: 0, y: 0, scale: 1 })
  })

  it('limits the scale to 6', () => {
    expect(zoomViewport(INITIAL_VIEWPORT, 50, { x: 0, y: 0 }, VIEW_SIZE).scale).toBe(6)
  })
})

describe('panViewport', () => {
  it('stops at the edges of the content', () => {
    const viewport = panViewport({ x: -100, y: -100, scale: 2 }, { x: 999, y: -999 }, VIEW_SIZE)

    expect(viewport).toEqual({ x: 0, y: -300, scale: 2 })
  })
})

describe('invertViewport', () => {
  it('is the inverse of applyViewport', () => {
    const property = fc.property(
      pointArbitrary,
      pointArbitrary,
      scaleArbitrary,
      (point, focalPoint, scale) => {
        const viewport = zoomViewport(INITIAL_VIEWPORT, scale, focalPoint, VIEW_SIZE)

        const result = invertViewport(applyViewport(point, viewport), viewport)

        expect(result).toEqual({ x: expect.closeTo(point.x), y: expect.closeTo(point.y) })
      },
    )

    fc.assert(property, { seed: 1 })
  })
})
