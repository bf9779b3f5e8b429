import type { AnalyzedFrame } from './camera-frame'
import type { DocumentFormat } from './document-format'
import type { Size } from './geometry'
import { type TrackedOutline, trackOutline } from './outline-tracking'

const STABLE_DURATION_MS = 1000
const MANUAL_TIMEOUT_MS = 10_000
/** Until the exposure has settled, a frame with no detection can still contain a card. */
const WARM_UP_DURATION_MS = 500
const DEBOUNCE_DURATION_MS = 400
const MIN_BRIGHTNESS = 0.18

export type ScanHint =
  | 'starting'
  | 'turnOver'
  | 'pointAtCard'
  | 'showCorners'
  | 'moveCloser'
  | 'reduceTilt'
  | 'moreLight'
  | 'refocus'
  | 'holdStill'

/** A value that changes only after its input has differed from it for `DEBOUNCE_DURATION_MS`. */
interface Debounced<Value> {
  value: Value
  lastMatchTimeMs: number
}

export interface AutoCaptureState {
  /** The latest frame. Null from a reset until the next frame. */
  frame: AnalyzedFrame | null
  firstFrameTimeMs: number | null
  outline: TrackedOutline | null
  /** False while the side that was just captured may still be in view. */
  isCaptureEnabled: boolean
  /** True when a tap has enabled capture: the user says that the side in view is a new one. */
  isSideConfirmed: boolean
  isManualAvailable: boolean
  hint: Debounced<ScanHint>
  detectedFormat: Debounced<DocumentFormat>
}

export type AutoCaptureEvent =
  | { type: 'frame'; frame: AnalyzedFrame; viewSize: Size }
  | { type: 'tap' }
  /** The camera has stopped or restarted, so earlier frames no longer count. */
  | { type: 'reset' }
  /** The photo shows the side that was captured before. */
  | { type: 'duplicate' }

const STOPPED_STATE = {
  frame: null,
  firstFrameTimeMs: null,
  outline: null,
  hint: { value: 'starting', lastMatchTimeMs: -Infinity },
} as const

export function createAutoCaptureState(isCaptureEnabled: boolean): AutoCaptureState {
  return {
    ...STOPPED_STATE,
    isCaptureEnabled,
    isSideConfirmed: false,
    isManualAvailable: false,
    detectedFormat: { value: 'ID1', lastMatchTimeMs: -Infinity },
  }
}

/** Returns the elapsed part of the stable duration, from 0 to 1. */
export function getStableProgress({ frame, outline, isCaptureEnabled }: AutoCaptureState): number {
  if (!frame || !isCaptureEnabled || outline?.framing !== 'acceptable') return 0
  return Math.min((frame.timeMs - outline.stableStartTimeMs) / STABLE_DURATION_MS, 1)
}

export function shouldCapture(state: AutoCaptureState): boolean {
  const { outline } = state
  return outline?.missStartTimeMs === null && outline.isSharp && getStableProgress(state) === 1
}

function selectHint(state: AutoCaptureState, isDim: boolean): ScanHint {
  const { outline } = state
  if (!state.isCaptureEnabled) return 'turnOver'
  if (!outline) return isDim ? 'moreLight' : 'pointAtCard'
  if (outline.framing === 'clipped') return 'showCorners'
  if (outline.framing === 'tooSmall') return 'moveCloser'
  if (outline.framing === 'tilted') return 'reduceTilt'
  if (outline.isSharp) return 'holdStill'
  if (isDim) return 'moreLight'
  // Blur is due to motion until the card has been stable.
  return getStableProgress(state) === 1 ? 'refocus' : 'holdStill'
}

function debounceValue<Value>(
  current: Debounced<Value>,
  value: Value,
  timeMs: number,
): Debounced<Value> {
  const hasExpired = timeMs - current.lastMatchTimeMs >= DEBOUNCE_DURATION_MS
  return value === current.value || hasExpired ? { value, lastMatchTimeMs: timeMs } : current
}

function applyFrame(
  state: AutoCaptureState,
  frame: AnalyzedFrame,
  viewSize: Size,
): AutoCaptureState {
  const { timeMs, crop, brightness } = frame
  const firstFrameTimeMs = state.firstFrameTimeMs ?? timeMs
  const elapsedMs = timeMs - firstFrameTimeMs
  const outline = trackOutline(state.outline, frame, viewSize)
  const hasCardLeft = !outline && (state.outline !== null || elapsedMs >= WARM_UP_DURATION_MS)
  const nextState = {
    ...state,
    frame,
    firstFrameTimeMs,
    outline,
    isCaptureEnabled: state.isCaptureEnabled || hasCardLeft,
    isManualAvailable: state.isManualAvailable || elapsedMs >= MANUAL_TIMEOUT_MS,
    detectedFormat: crop
      ? debounceValue(state.detectedFormat, crop.format, timeMs)
      : state.detectedFormat,
  }
  const hint = selectHint(nextState, brightness < MIN_BRIGHTNESS)
  return { ...nextState, hint: debounceValue(state.hint, hint, timeMs) }
}

/** A tap shakes the phone and refocuses the lens, so the stable duration starts again. */
function applyTap(state: AutoCaptureState): AutoCaptureState {
  const { frame, outline } = state
  return {
    ...state,
    isCaptureEnabled: true,
    isSideConfirmed: state.isSideConfirmed || !state.isCaptureEnabled,
    outline: frame &&
      outline && { ...outline, stableQuad: outline.quad, stableStartTimeMs: frame.timeMs },
  }
}

export function reduceAutoCapture(
  state: AutoCaptureState,
  event: AutoCaptureEvent,
): AutoCaptureState {
  switch (event.type) {
    case 'frame':
      return applyFrame(state, event.frame, event.viewSize)
    case 'tap':
      return applyTap(state)
    case 'reset':
      return { ...state, ...STOPPED_STATE }
    case 'duplicate':
      return { ...state, isCaptureEnabled: false }
  }
}
