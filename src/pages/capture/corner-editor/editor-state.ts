import { createCenteredQuad, getQuarterTurnCount } from '@/domain/crop'
import type { DocumentFormat } from '@/domain/document-format'
import type { Quad, Size } from '@/domain/geometry'
import type { QuadHalf } from '@/domain/passport-pages'
import { getMaxCornerDistance, rotateQuad } from '@/domain/quad'
import { isSameHandle, type QuadHandle } from '@/domain/quad-handles'
import type { SnapRequest } from '@/domain/quad-snap'

/** What Undo restores. */
export interface Outline {
  quad: Quad
  /** Clockwise turns of the photo on screen. It does not wrap, so each turn animates by 90°. */
  quarterTurnCount: number
  /** True for the centred outline that stands in for a detection, until the user changes it. */
  isPlaceholder?: boolean
  /** Set while `quad` is one of these halves, so that the user can switch to the other. */
  halves?: readonly QuadHalf[]
}

export interface EditorState {
  outline: Outline
  history: readonly Outline[]
  /** Set when the last change was the move of a handle. */
  movedHandle?: QuadHandle
  /** The handle that last snapped. It snaps again only after a change by something else. */
  snappedHandle?: QuadHandle
  snapRequest?: SnapRequest
}

export interface HandleMove {
  quad: Quad
  handle: QuadHandle
  /** Absent for a move that must not snap. */
  searchRadiusPx?: number
}

export function createEditorState(
  quad: Quad | undefined,
  photoSize: Size,
  format: DocumentFormat,
): EditorState {
  const outline = quad
    ? { quad, quarterTurnCount: getQuarterTurnCount(quad) }
    : { quad: createCenteredQuad(photoSize, format), quarterTurnCount: 0, isPlaceholder: true }
  return { outline, history: [] }
}

function pushOutline({ outline: previous, history }: EditorState, outline: Outline): EditorState {
  const hasChanged = getMaxCornerDistance(previous.quad, outline.quad) > 0
  return { outline, history: hasChanged ? [...history, previous] : history }
}

/** Replaces the outline, and keeps the side of the photo that is up. */
export function applyQuad(state: EditorState, quad: Quad): EditorState {
  const { quarterTurnCount } = state.outline
  const uprightQuad = rotateQuad(quad, quarterTurnCount - getQuarterTurnCount(quad))
  return pushOutline(state, { quad: uprightQuad, quarterTurnCount })
}

export function applyRotation(state: EditorState): EditorState {
  const { quad, quarterTurnCount, isPlaceholder } = state.outline
  return pushOutline(state, {
    quad: rotateQuad(quad, 1),
    quarterTurnCount: quarterTurnCount + 1,
    isPlaceholder,
  })
}

export function applyHalf(
  state: EditorState,
  { quad }: QuadHalf,
  halves: readonly QuadHalf[],
): EditorState {
  return pushOutline(state, { quad, quarterTurnCount: state.outline.quarterTurnCount, halves })
}

/** Replaces the outline, and turns the photo so that the top of `quad` is up. */
export function applyPage(state: EditorState, quad: Quad): EditorState {
  const fullTurnCount = Math.floor(state.outline.quarterTurnCount / 4)
  const quarterTurnCount = 4 * fullTurnCount + getQuarterTurnCount(quad)
  return pushOutline(state, { quad, quarterTurnCount })
}

export function applyMove(
  state: EditorState,
  { quad, handle, searchRadiusPx }: HandleMove,
): EditorState {
  const { quarterTurnCount } = state.outline
  const movedState = { ...pushOutline(state, { quad, quarterTurnCount }), movedHandle: handle }
  if (isSameHandle(handle, state.snappedHandle)) return { ...movedState, snappedHandle: handle }
  if (searchRadiusPx === undefined) return movedState
  return { ...movedState, snapRequest: { quad, handle, searchRadiusPx } }
}

/** Completes the last move, so one Undo reverts both the drag and its snap. */
export function applySnap({ outline, history, movedHandle }: EditorState, quad: Quad): EditorState {
  return { outline: { ...outline, quad }, history, movedHandle, snappedHandle: movedHandle }
}

export function undoChange(state: EditorState): EditorState {
  const outline = state.history.at(-1)
  return outline ? { outline, history: state.history.slice(0, -1) } : state
}
