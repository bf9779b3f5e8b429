import fc from 'fast-check'

import { createRedaction, getRedactionPixelRect, moveRedaction, resizeRedaction } from './redaction'

const BOX = { x: 0.25, y: 0.25, width: 0.5, height: 0.25 }

describe('createRedaction', () => {
  it.each([
    ['down and right', { x: 0.25, y: 0.25 }, { x: 0.75, y: 0.5 }],
    ['up and left', { x: 0.75, y: 0.5 }, { x: 0.25, y: 0.25 }],
    ['down and left', { x: 0.75, y: 0.25 }, { x: 0.25, y: 0.5 }],
    ['up and right', { x: 0.25, y: 0.5 }, { x: 0.75, y: 0.25 }],
  ])('returns the same box for a drag %s', (_direction, start, end) => {
    expect(createRedaction(start, end)).toEqual(BOX)
  })

  it('gives a horizontal drag the minimum height', () => {
    expect(createRedaction({ x: 0.25, y: 0.5 }, { x: 0.75, y: 0.5 }).height).toBe(0.02)
  })

  it('stays on the side for any two points', () => {
    const coordinate = fc.double({ min: -1, max: 2, noNaN: true })
    const point = fc.record({ x: coordinate, y: coordinate })

    const property = fc.property(point, point, (start, end) => {
      const { x, y, width, height } = createRedaction(start, end)

      expect(Math.min(x, y)).toBeGreaterThanOrEqual(0)
      expect(Math.max(x + width, y + height)).toBeLessThanOrEqual(1)
    })
    fc.assert(property, { seed: 1 })
  })
})

describe('moveRedaction', () => {
  it('stops at the borders and keeps the size', () => {
    expect(moveRedaction(BOX, { x: 1, y: -1 })).toEqual({ x: 0.5, y: 0, width: 0.5, height: 0.25 })
  })
})

describe('resizeRedaction', () => {
  it('stops at the minimum size and keeps the top-left corner', () => {
    expect(resizeRedaction(BOX, { x: -1, y: 0 })).toEqual({ ...BOX, width: 0.02 })
  })
})

describe('getRedactionPixelRect', () => {
  it('rounds every edge outward', () => {
    const redaction = { x: 0.19, y: 0.29, width: 0.12, height: 0.12 }

    expect(getRedactionPixelRect(redaction, { width: 10, height: 10 })).toEqual({
      x: 1,
      y: 2,
      width: 3,
      height: 3,
    })
  })
})
