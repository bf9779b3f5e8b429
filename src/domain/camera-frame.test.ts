import { createRectQuad } from '@test/quad-fixtures'

import { getFraming } from './camera-frame'

// The view shows rows 160 to 800 of this sideways buffer.
const FRAME = { width: 1280, height: 960, orientation: 'left' } as const
const VIEW_SIZE = { width: 320, height: 640 }

describe('getFraming', () => {
  it('returns "acceptable" for a long side of 40% of the frame', () => {
    expect(getFraming(createRectQuad(500, 300, 740, 684), FRAME, VIEW_SIZE)).toBe('acceptable')
  })

  it('returns "tooSmall" for a shorter long side', () => {
    expect(getFraming(createRectQuad(500, 300, 740, 680), FRAME, VIEW_SIZE)).toBe('tooSmall')
  })

  it('returns "tilted" for a strongly foreshortened quad', () => {
    expect(getFraming(createRectQuad(500, 200, 720, 700), FRAME, VIEW_SIZE)).toBe('tilted')
  })

  it('returns "clipped" for a quad inside the frame but outside the view', () => {
    expect(getFraming(createRectQuad(500, 150, 800, 650), FRAME, VIEW_SIZE)).toBe('clipped')
  })
})
