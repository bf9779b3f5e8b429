import { projectQuad } from '@dev/specimens/scenes/project-quad'
import { createQuad, createRectQuad, PROPERTY_OPTIONS, roundQuad } from '@test/quad-fixtures'
import fc from 'fast-check'

import { createCenteredQuad, getQuadOrientation, getQuarterTurnCount, rotateCrop } from './crop'
import type { DocumentCrop } from './document-format'
import { rotateQuad } from './quad'

const PHOTO_SIZE = { width: 1200, height: 1600 }
const CROP: DocumentCrop = {
  quad: createRectQuad(0, 0, 80, 50),
  format: 'ID1',
  orientation: 'landscape',
}

describe('rotateCrop', () => {
  it('makes the bottom-left corner the top-left one, and swaps the orientation', () => {
    expect(rotateCrop(CROP)).toEqual({
      quad: createQuad([0, 50], [0, 0], [80, 0], [80, 50]),
      format: 'ID1',
      orientation: 'portrait',
    })
  })

  it('returns the original crop after four turns', () => {
    expect(rotateCrop(rotateCrop(rotateCrop(rotateCrop(CROP))))).toEqual(CROP)
  })
})

describe('getQuarterTurnCount', () => {
  it.each([0, 1, 2, 3])('returns %i for a quad rotated that many times', turnCount => {
    expect(getQuarterTurnCount(rotateQuad(CROP.quad, turnCount))).toBe(turnCount)
  })
})

describe('createCenteredQuad', () => {
  it('spans 70% of a portrait photo’s width, with a card’s proportions', () => {
    expect(roundQuad(createCenteredQuad(PHOTO_SIZE, 'ID1'))).toEqual(
      createRectQuad(180, 535, 1020, 1065),
    )
  })

  it('spans 70% of a panorama’s height', () => {
    const quad = createCenteredQuad({ width: 3000, height: 500 }, 'ID3')

    expect(roundQuad(quad)).toEqual(createRectQuad(1251, 75, 1749, 425))
  })
})

describe('getQuadOrientation', () => {
  const poseArbitrary = fc.record({
    widthRatio: fc.constantFrom(0.25, 0.5, 0.7),
    rotationDegrees: fc.integer({ min: -180, max: 180 }),
    tiltDegrees: fc.integer({ min: 0, max: 55 }),
  })

  it.each([
    ['id-card-front', 'landscape'],
    ['passport-page', 'landscape'],
    ['employee-badge', 'portrait'],
    ['passport-spread', 'portrait'],
  ] as const)('finds %s to be %s at any rotation and a tilt of up to 55°', (name, expected) => {
    fc.assert(
      fc.property(poseArbitrary, pose => {
        expect(getQuadOrientation(projectQuad(name, PHOTO_SIZE, pose), PHOTO_SIZE)).toBe(expected)
      }),
      PROPERTY_OPTIONS,
    )
  })
})
