import { createQuad, createRectQuad, roundQuad } from '@test/quad-fixtures'

import { getPhotoLimits } from './quad-limits'
import { getSearchQuad, snapHandle, type SnapRequest } from './quad-snap'

const LIMITS = getPhotoLimits({ width: 1000, height: 1000 }, [])
const REQUEST: SnapRequest = {
  quad: createRectQuad(200, 200, 800, 600),
  handle: { kind: 'corner', index: 0 },
  searchRadiusPx: 30,
}
const REFINED_QUAD = createRectQuad(190, 180, 810, 620)

describe('getSearchQuad', () => {
  it('covers the quarter of each side that is next to a dragged corner', () => {
    expect(getSearchQuad(REQUEST)).toEqual(createRectQuad(200, 200, 350, 300))
  })

  it('covers the whole of a dragged edge', () => {
    expect(getSearchQuad({ ...REQUEST, handle: { kind: 'edge', index: 0 } })).toEqual(REQUEST.quad)
  })
})

describe('snapHandle', () => {
  it('moves only the dragged corner', () => {
    expect(snapHandle(REQUEST, REFINED_QUAD, LIMITS)).toEqual(
      createQuad([190, 180], [800, 200], [800, 600], [200, 600]),
    )
  })

  it('moves only the dragged edge', () => {
    const snappedQuad = snapHandle(
      { ...REQUEST, handle: { kind: 'edge', index: 0 } },
      REFINED_QUAD,
      LIMITS,
    )

    expect(roundQuad(snappedQuad!)).toEqual(createRectQuad(200, 180, 800, 600))
  })

  it('returns null when only other sides have an edge nearby', () => {
    expect(snapHandle(REQUEST, createRectQuad(200, 200, 810, 620), LIMITS)).toBeNull()
  })

  it('returns null when the corner would move more than twice the search radius', () => {
    expect(snapHandle(REQUEST, createRectQuad(139, 200, 800, 600), LIMITS)).toBeNull()
  })

  it('returns null when the quad would become too thin', () => {
    const request = { ...REQUEST, quad: createRectQuad(200, 200, 800, 260) }

    expect(snapHandle(request, createRectQuad(200, 225, 800, 260), LIMITS)).toBeNull()
  })
})
