import { createPointArbitrary, PROPERTY_OPTIONS } from '@test/quad-fixtures'
import fc from 'fast-check'

import { getDistance, type Point, type Size } from './geometry'
import { getMagnifierCenter, MAGNIFIER_RADIUS_PT, magnifyTransform } from './magnifier'
import { convertPointToView, IDENTITY_TRANSFORM } from './photo-transform'

const VIEW_SIZE = { width: 390, height: 480 }
const LEFT_CENTER = { x: 68, y: 68 }
const RIGHT_CENTER = { x: 322, y: 68 }

describe('getMagnifierCenter', () => {
  const touchArbitrary = createPointArbitrary(-50, 480)
  const viewSizeArbitrary = fc.record({
    width: fc.integer({ min: 320, max: 430 }),
    height: fc.integer({ min: 200, max: 600 }),
  })

  function assertDuringDrag(
    isExpected: (center: Point, touchPoint: Point, viewSize: Size) => boolean,
  ) {
    fc.assert(
      fc.property(
        touchArbitrary,
        touchArbitrary,
        viewSizeArbitrary,
        (startPoint, touchPoint, viewSize) => {
          const startCenter = getMagnifierCenter(startPoint, null, viewSize)
          return isExpected(
            getMagnifierCenter(touchPoint, startCenter, viewSize),
            touchPoint,
            viewSize,
          )
        },
      ),
      PROPERTY_OPTIONS,
    )
  }

  it('starts on the side away from the finger', () => {
    expect(getMagnifierCenter({ x: 50, y: 200 }, null, VIEW_SIZE)).toEqual(RIGHT_CENTER)
  })

  it('keeps its side while the finger passes well below it', () => {
    expect(getMagnifierCenter({ x: 320, y: 300 }, RIGHT_CENTER, VIEW_SIZE)).toEqual(RIGHT_CENTER)
  })

  it('changes side when the finger comes near', () => {
    expect(getMagnifierCenter({ x: 320, y: 170 }, RIGHT_CENTER, VIEW_SIZE)).toEqual(LEFT_CENTER)
  })

  it('never comes within 36 pt of the finger', () => {
    assertDuringDrag(
      (center, touchPoint) => getDistance(center, touchPoint) - MAGNIFIER_RADIUS_PT >= 36,
    )
  })

  it('never leaves the view', () => {
    assertDuringDrag(
      ({ x, y }, _, { width, height }) =>
        Math.min(x, y, width - x, height - y) >= MAGNIFIER_RADIUS_PT,
    )
  })
})

describe('magnifyTransform', () => {
  const magnified = magnifyTransform(
    { ...IDENTITY_TRANSFORM, viewX: 40, scale: 0.5 },
    { x: 700, y: 300 },
  )

  it('puts the handle exactly at the crosshair', () => {
    expect(convertPointToView({ x: 700, y: 300 }, magnified)).toEqual({ x: 0, y: 0 })
  })

  it('shows 10 pt of the view as 30 pt', () => {
    expect(convertPointToView({ x: 720, y: 300 }, magnified)).toEqual({ x: 30, y: 0 })
  })
})
