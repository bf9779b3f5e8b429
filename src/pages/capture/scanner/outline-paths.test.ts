import { createRectQuad } from '@test/quad-fixtures'

import { createBracketsPath } from './outline-paths'

describe('createBracketsPath', () => {
  it('returns finite coordinates for a quad of size 0', () => {
    expect(createBracketsPath(createRectQuad(0, 0, 0, 0))).not.toMatch(/NaN|Infinity/)
  })
})
