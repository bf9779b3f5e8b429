import {
  createPointArbitrary,
  createQuad,
  createRectQuad,
  PROPERTY_OPTIONS,
  roundQuad,
} from '@test/quad-fixtures'
import fc from 'fast-check'

import { createFullImageQuad, getDistance } from './geometry'
import {
  convertOffsetToPhoto,
  convertPointToView,
  convertQuadToView,
  fitPhoto,
  zoomTransform,
} from './photo-transform'
import { addPoints } from './vector'

const PHOTO_RECT = { x: 0, y: 0, width: 1200, height: 1600 }
const PHOTO_QUAD = createFullImageQuad(PHOTO_RECT)
const VIEW_RECT = { x: 50, y: 20, width: 300, height: 440 }

describe('fitPhoto', () => {
  it('centres the photo in the view rectangle', () => {
    const viewQuad = convertQuadToView(PHOTO_QUAD, fitPhoto(PHOTO_RECT, 0, VIEW_RECT))

    expect(viewQuad).toEqual(createRectQuad(50, 40, 350, 440))
  })

  it('shows the photo’s top-left corner at the top right after a quarter turn', () => {
    const viewQuad = convertQuadToView(
      PHOTO_QUAD,
      fitPhoto(PHOTO_RECT, 1, { ...VIEW_RECT, width: 400 }),
    )

    expect(roundQuad(viewQuad)).toEqual(createQuad([450, 90], [450, 390], [50, 390], [50, 90]))
  })
})

describe('zoomTransform', () => {
  it('applies the viewport after the fit', () => {
    const transform = zoomTransform(fitPhoto(PHOTO_RECT, 0, VIEW_RECT), {
      x: -100,
      y: -80,
      scale: 2,
    })

    expect(convertQuadToView(PHOTO_QUAD, transform)).toEqual(createRectQuad(0, 0, 600, 800))
  })
})

describe('convertOffsetToPhoto', () => {
  const transformArbitrary = fc
    .tuple(fc.nat(7), createPointArbitrary(-2000, 0), fc.integer({ min: 1, max: 6 }))
    .map(([turnCount, pan, scale]) =>
      zoomTransform(fitPhoto(PHOTO_RECT, turnCount, VIEW_RECT), { ...pan, scale }),
    )

  it('round-trips at any rotation and zoom, so that a handle follows the finger', () => {
    fc.assert(
      fc.property(
        transformArbitrary,
        createPointArbitrary(0, 1200),
        createPointArbitrary(-400, 400),
        (transform, photoPoint, viewOffset) => {
          const movedPoint = addPoints(photoPoint, convertOffsetToPhoto(viewOffset, transform))

          const expected = addPoints(convertPointToView(photoPoint, transform), viewOffset)
          expect(getDistance(convertPointToView(movedPoint, transform), expected)).toBeCloseTo(0, 6)
        },
      ),
      PROPERTY_OPTIONS,
    )
  })
})
