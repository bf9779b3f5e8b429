import { createRectQuad } from '@test/quad-fixtures'

import { findHandleAt, getHandlePosition, QUAD_HANDLES } from './quad-handles'

const QUAD = createRectQuad(50, 50, 350, 250)

describe('findHandleAt', () => {
  it('finds a corner anywhere in its 48 pt square', () => {
    expect(findHandleAt(QUAD, { x: 373.9, y: 273.9 })).toEqual({ kind: 'corner', index: 2 })
  })

  it('finds an edge near its midpoint', () => {
    expect(findHandleAt(QUAD, { x: 30, y: 160 })).toEqual({ kind: 'edge', index: 3 })
  })

  it('returns null away from every handle', () => {
    expect(findHandleAt(QUAD, { x: 200, y: 150 })).toBeNull()
  })

  it('finds each of the eight handles of a quad that is smaller than one target', () => {
    const smallQuad = createRectQuad(100, 100, 130, 120)

    const foundHandles = QUAD_HANDLES.map(handle =>
      findHandleAt(smallQuad, getHandlePosition(smallQuad, handle)),
    )

    expect(foundHandles).toEqual(QUAD_HANDLES)
  })
})
