import { createRectQuad } from '@test/quad-fixtures'

import { alignQuad, interpolateQuads, rotateQuad } from './quad'

describe('alignQuad', () => {
  it.each([0, 1, 2, 3])('reverts %i quarter turns', turnCount => {
    const quad = createRectQuad(10, 10, 90, 60)

    expect(alignQuad(rotateQuad(quad, turnCount), createRectQuad(0, 0, 100, 100))).toEqual(quad)
  })
})

describe('interpolateQuads', () => {
  it('moves each corner by the same ratio', () => {
    const quad = interpolateQuads(
      createRectQuad(0, 0, 100, 100),
      createRectQuad(20, 40, 60, 80),
      0.25,
    )

    expect(quad).toEqual(createRectQuad(5, 10, 90, 95))
  })
})
