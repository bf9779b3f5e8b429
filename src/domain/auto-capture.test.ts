import {
  createCardQuad,
  createFrameFixture,
  FRAME_SIZE,
  type FrameFixture,
} from '@test/frame-fixtures'
import { createRectQuad } from '@test/quad-fixtures'

import {
  createAutoCaptureState,
  getStableProgress,
  reduceAutoCapture,
  shouldCapture,
} from './auto-capture'

type Step = FrameFixture | 'tap' | 'reset'

const CLIPPED_QUAD = createCardQuad(250)
const SMALL_QUAD = createRectQuad(300, 200, 500, 330)

function reduceSteps(steps: Step[], { isCaptureEnabled = true } = {}) {
  return steps.reduce(
    (state, step) =>
      reduceAutoCapture(
        state,
        typeof step === 'string'
          ? { type: step }
          : { type: 'frame', frame: createFrameFixture(step), viewSize: FRAME_SIZE },
      ),
    createAutoCaptureState(isCaptureEnabled),
  )
}

/** Returns one frame every 100 ms, from `startTimeMs` to `endTimeMs` inclusive. */
function repeatFrame(startTimeMs: number, endTimeMs: number, fixture: FrameFixture = {}) {
  const length = (endTimeMs - startTimeMs) / 100 + 1
  return Array.from({ length }, (_, index) => ({ ...fixture, timeMs: startTimeMs + 100 * index }))
}

describe('shouldCapture', () => {
  it.each([
    [999, false],
    [1000, true],
  ])('after %d ms of a stable card is %s', (timeMs, expected) => {
    expect(shouldCapture(reduceSteps([{ timeMs: 0 }, { timeMs }]))).toBe(expected)
  })

  it('is false for a card that drifts 3 px per frame', () => {
    const frames = repeatFrame(0, 3000).map((frame, index) => ({
      ...frame,
      quad: createCardQuad(3 * index),
    }))

    const results = frames.map((_, index) => shouldCapture(reduceSteps(frames.slice(0, index + 1))))

    expect(results).not.toContain(true)
  })

  it.each([
    ['clipped', { quad: CLIPPED_QUAD }],
    ['small', { quad: SMALL_QUAD }],
    ['blurred', { sharpness: 0.2 }],
  ])('is false for a stable but %s card', (_, fixture) => {
    expect(shouldCapture(reduceSteps(repeatFrame(0, 2000, fixture)))).toBe(false)
  })

  it('is true at the first sharp frame of a stable card', () => {
    const state = reduceSteps([...repeatFrame(0, 1500, { sharpness: 0.2 }), { timeMs: 1600 }])

    expect(shouldCapture(state)).toBe(true)
  })

  it('is false on a missed frame', () => {
    const state = reduceSteps([...repeatFrame(0, 900), { timeMs: 1000, quad: null }])

    expect(shouldCapture(state)).toBe(false)
  })

  it('does not count the time during which the camera was stopped', () => {
    expect(shouldCapture(reduceSteps([{ timeMs: 0 }, 'reset', { timeMs: 5000 }]))).toBe(false)
  })
})

describe('getStableProgress', () => {
  it('is the elapsed part of 1 s', () => {
    expect(getStableProgress(reduceSteps(repeatFrame(0, 600)))).toBe(0.6)
  })

  it('restarts at a tap', () => {
    expect(getStableProgress(reduceSteps([...repeatFrame(0, 900), 'tap', { timeMs: 1000 }]))).toBe(
      0.1,
    )
  })
})

describe('while capture is disabled', () => {
  const options = { isCaptureEnabled: false }

  it('does not capture a card that stays in view', () => {
    expect(shouldCapture(reduceSteps(repeatFrame(0, 5000), options))).toBe(false)
  })

  it.each<[string, Step[]]>([
    ['the outline is lost', [{}, ...repeatFrame(100, 400, { quad: null })]],
    ['a tap', [{}, 'tap']],
    ['500 ms with no card', repeatFrame(0, 500, { quad: null })],
  ])('enables capture after %s', (_, steps) => {
    expect(reduceSteps(steps, options).isCaptureEnabled).toBe(true)
  })

  it.each<[string, Step[]]>([
    ['one missed frame', [...repeatFrame(0, 2000), { timeMs: 2100, quad: null }]],
    ['misses during the warm-up', [...repeatFrame(0, 400, { quad: null }), { timeMs: 500 }]],
    ['a camera restart', [...repeatFrame(0, 2000), 'reset', { timeMs: 9000, quad: null }]],
  ])('keeps it disabled after %s', (_, steps) => {
    expect(reduceSteps(steps, options).isCaptureEnabled).toBe(false)
  })

  it('treats a tap as confirmation of the side', () => {
    expect(reduceSteps([{}, 'tap'], options).isSideConfirmed).toBe(true)
  })

  it('shows the hint "turnOver"', () => {
    expect(reduceSteps([{}], options).hint.value).toBe('turnOver')
  })
})

describe('isManualAvailable', () => {
  it.each([
    [9900, false],
    [10_000, true],
  ])('after %d ms is %s', (timeMs, expected) => {
    expect(reduceSteps(repeatFrame(0, timeMs, { quad: null })).isManualAvailable).toBe(expected)
  })

  it('stays true after a camera restart', () => {
    expect(reduceSteps([{}, { timeMs: 10_000 }, 'reset']).isManualAvailable).toBe(true)
  })
})

describe('hint', () => {
  it.each([
    ['pointAtCard', { quad: null }],
    ['moreLight', { quad: null, brightness: 0.1 }],
    ['moreLight', { sharpness: 0.2, brightness: 0.1 }],
    ['showCorners', { quad: CLIPPED_QUAD }],
    ['moveCloser', { quad: SMALL_QUAD }],
    ['refocus', { sharpness: 0.2 }],
    ['holdStill', { brightness: 0.1 }],
  ])('is "%s" for %j', (expected, fixture) => {
    expect(reduceSteps(repeatFrame(0, 1500, fixture)).hint.value).toBe(expected)
  })

  it('ignores a condition that lasts under 400 ms', () => {
    const state = reduceSteps([{}, ...repeatFrame(100, 300, { quad: SMALL_QUAD })])

    expect(state.hint.value).toBe('holdStill')
  })
})

describe('detectedFormat', () => {
  it('takes the format of the first detection', () => {
    expect(reduceSteps([{ format: 'ID3' }]).detectedFormat.value).toBe('ID3')
  })

  it('ignores a single frame with another format', () => {
    expect(reduceSteps([{}, { timeMs: 100, format: 'ID3' }]).detectedFormat.value).toBe('ID1')
  })
})
