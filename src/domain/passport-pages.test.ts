import { createQuad, createRectQuad, roundQuad } from '@test/quad-fixtures'

import { findFacingPage, splitQuad } from './passport-pages'
import { getPhotoLimits } from './quad-limits'

const PHOTO_SIZE = { width: 1200, height: 1600 }
const LIMITS = getPhotoLimits(PHOTO_SIZE, [])

function createPageCrop(quad) {
  return { quad, format: 'ID3', orientation: 'landscape' }
}

describe('splitQuad', () => {
  it('splits a portrait quad into top and bottom', () => {
    expect(splitQuad(createRectQuad(0, 0, 300, 400), PHOTO_SIZE)).toEqual([
      { name: 'top', quad: createRectQuad(0, 0, 300, 200) },
      { name: 'bottom', quad: createRectQuad(0, 200, 300, 400) },
    ])
  })

  it('splits a landscape quad into left and right', () => {
    expect(splitQuad(createRectQuad(0, 0, 400, 300), PHOTO_SIZE)).toEqual([
      { name: 'left', quad: createRectQuad(0, 0, 200, 300) },
      { name: 'right', quad: createRectQuad(200, 0, 400, 300) },
    ])
  })

  it('makes the half that is farther from the camera smaller', () => {
    const tiltedQuad = createQuad([400, 300], [800, 300], [900, 1300], [300, 1300])

    const [topHalf] = splitQuad(tiltedQuad, PHOTO_SIZE)

    expect(roundQuad(topHalf.quad)).toEqual(
      createQuad([400, 300], [800, 300], [840, 700], [360, 700]),
    )
  })
})

describe('findFacingPage', () => {
  it('returns the page above, with the fold as its top', () => {
    const page = findFacingPage(createPageCrop(createRectQuad(300, 600, 900, 1000)), LIMITS)

    expect(roundQuad(page)).toEqual(createQuad([900, 600], [300, 600], [300, 200], [900, 200]))
  })

  it('returns the page below when there is no room above', () => {
    const page = findFacingPage(createPageCrop(createRectQuad(300, 100, 900, 500)), LIMITS)

    expect(roundQuad(page)).toEqual(createRectQuad(300, 500, 900, 900))
  })

  it('makes the page that is nearer to the camera larger', () => {
    const farPage = createQuad([840, 700], [360, 700], [400, 300], [800, 300])

    const page = findFacingPage(createPageCrop(farPage), LIMITS)

    expect(roundQuad(page)).toEqual(createQuad([360, 700], [840, 700], [900, 1300], [300, 1300]))
  })

  it('clamps a page that extends slightly beyond the photo', () => {
    const page = findFacingPage(createPageCrop(createRectQuad(50, 90, 1150, 860)), LIMITS)

    expect(roundQuad(page)).toEqual(createRectQuad(50, 860, 1150, 1600))
  })

  it('returns null when there is no room on either side', () => {
    expect(findFacingPage(createPageCrop(createRectQuad(50, 400, 1150, 1200)), LIMITS)).toBeNull()
  })
})
