import {
  createPointArbitrary,
  createQuad,
  createRectQuad,
  PROPERTY_OPTIONS,
  roundQuad,
} from '@test/quad-fixtures'
import fc from 'fast-check'

import { convertQuadToView, fitPhoto, zoomTransform } from './photo-transform'
import { frameQuad, getHandleArea, revealHandle } from './quad-framing'
import type { QuadHandle } from './quad-handles'
import { getPhotoLimits } from './quad-limits'
import { INITIAL_VIEWPORT } from './viewport'

const VIEW_SIZE = { width: 396, height: 480 }
const LAYOUT = { viewSize: VIEW_SIZE, handleArea: getHandleArea(VIEW_SIZE) }
const TOP_LEFT: QuadHandle = { kind: 'corner', index: 0 }

describe('getHandleArea', () => {
  it('excludes the back gesture’s zones and the covered height', () => {
    expect(getHandleArea(VIEW_SIZE, 52)).toEqual({ x: 48, y: 36, width: 300, height: 356 })
  })
})

describe('frameQuad', () => {
  it('zooms in on a small card and centres it', () => {
    expect(frameQuad(createRectQuad(100, 100, 200, 160), LAYOUT)).toEqual({
      x: -252,
      y: -150,
      scale: 3,
    })
  })

  it('puts every corner in the handle area, also one that lies outside the photo', () => {
    fc.assert(
      fc.property(
        createPointArbitrary(-100, 1000),
        createPointArbitrary(60, 900),
        fc.nat(3),
        (origin, size, turnCount) => {
          const quad = createRectQuad(origin.x, origin.y, origin.x + size.x, origin.y + size.y)
          const { bounds } = getPhotoLimits({ width: 1200, height: 1600 }, quad)
          const transform = fitPhoto(bounds, turnCount, LAYOUT.handleArea)

          const viewport = frameQuad(convertQuadToView(quad, transform), LAYOUT)

          const viewQuad = roundQuad(convertQuadToView(quad, zoomTransform(transform, viewport)))
          return viewQuad.every(({ x, y }) => x >= 48 && x <= 348 && y >= 36 && y <= 444)
        },
      ),
      PROPERTY_OPTIONS,
    )
  })
})

describe('revealHandle', () => {
  const framedViewport = { x: -252, y: -150, scale: 3 }

  it('keeps the viewport after a fine adjustment', () => {
    const quad = createQuad([97, 100], [200, 100], [200, 160], [100, 160])

    expect(revealHandle(framedViewport, quad, TOP_LEFT, LAYOUT)).toEqual(framedViewport)
  })

  it('zooms out when a handle is released in the back gesture’s zone', () => {
    const quad = createQuad([80, 100], [200, 100], [200, 160], [100, 160])

    expect(revealHandle(framedViewport, quad, TOP_LEFT, LAYOUT).scale).toBe(2.5)
  })

  it('zooms in when the targets of two corners overlap', () => {
    const quad = createRectQuad(100, 110, 200, 150)

    expect(revealHandle(INITIAL_VIEWPORT, quad, TOP_LEFT, LAYOUT)).toEqual(framedViewport)
  })

  it('only pans while the user is zoomed in on one corner', () => {
    const viewport = { x: -590, y: -400, scale: 6 }

    expect(revealHandle(viewport, createRectQuad(100, 100, 300, 230), TOP_LEFT, LAYOUT)).toEqual({
      x: -552,
      y: -400,
      scale: 6,
    })
  })
})
