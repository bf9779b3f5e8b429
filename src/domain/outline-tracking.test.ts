import {
  createCardQuad,
  createFrameFixture,
  FRAME_SIZE,
  type FrameFixture,
} from '@test/frame-fixtures'

import { type TrackedOutline, trackOutline } from './outline-tracking'
import { rotateQuad } from './quad'

function trackFrames(...fixtures: FrameFixture[]) {
  return fixtures.reduce<TrackedOutline | null>(
    (outline, fixture) => trackOutline(outline, createFrameFixture(fixture), FRAME_SIZE),
    null,
  )
}

describe('trackOutline', () => {
  it('stays stable for a movement of 2% of the diagonal', () => {
    expect(trackFrames({}, { timeMs: 100, quad: createCardQuad(20) })?.stableStartTimeMs).toBe(0)
  })

  it('restarts for a movement above 2% of the diagonal', () => {
    expect(trackFrames({}, { timeMs: 100, quad: createCardQuad(21) })?.stableStartTimeMs).toBe(100)
  })

  it('measures movement from the quad at stableStartTimeMs', () => {
    const outline = trackFrames(
      {},
      { timeMs: 100, quad: createCardQuad(15) },
      { timeMs: 200, quad: createCardQuad(30) },
    )

    expect(outline?.stableStartTimeMs).toBe(200)
  })

  it('stays stable when the detector renumbers the corners', () => {
    const outline = trackFrames({}, { timeMs: 100, quad: rotateQuad(createCardQuad(), 2) })

    expect(outline?.stableStartTimeMs).toBe(0)
  })

  it('keeps the quad through one missed frame, however late it is', () => {
    expect(trackFrames({}, { timeMs: 900, quad: null })?.quad).toEqual(createCardQuad())
  })

  it('stays stable across a missed frame', () => {
    expect(trackFrames({}, { timeMs: 100, quad: null }, { timeMs: 200 })?.stableStartTimeMs).toBe(0)
  })

  it('returns null after 300 ms of missed frames', () => {
    expect(trackFrames({}, { timeMs: 100, quad: null }, { timeMs: 400, quad: null })).toBeNull()
  })
})
