import type { Pose } from '@dev/specimens/scenes/project-quad'
import type { SpecimenName } from '@dev/specimens/specimen-catalog'

import { clampNumber } from '@/domain/geometry'

const ARRIVAL_DURATION_MS = 1000
const WOBBLE_DURATION_MS = 2000
/** A side is in view for long enough to be captured, and captured again after a retake. */
const TURN_INTERVAL_MS = 6000
const TURN_DURATION_MS = 1200
const WIDTH_RATIO = 0.56

export const SCENE_SPECIMENS = [
  'id-card-front',
  'id-card-back',
  'passport-page',
] as const satisfies SpecimenName[]

export type SceneSpecimen = (typeof SCENE_SPECIMENS)[number]

/** What the camera sees at one instant. */
export interface SceneState {
  card?: { specimen: SceneSpecimen; pose: Pose }
  isDim?: boolean
  isBlurred?: boolean
}

interface SceneInput {
  timeMs: number
  isTorchOn: boolean
  hasFocusPoint: boolean
}

/** Returns a hand-held pose. `wobble` and `displacement` are 0 at rest, and 1 at their largest. */
function createPose(timeMs: number, wobble = 0, displacement = 0): Pose {
  const amplitude = 0.001 + 0.05 * wobble
  return {
    center: {
      x: 0.495 + 0.5 * amplitude * Math.sin(timeMs / 130),
      y: 0.52 + amplitude * Math.cos(timeMs / 170) + 0.8 * displacement,
    },
    widthRatio: WIDTH_RATIO,
    rotationDegrees: -5 + 6 * wobble * Math.sin(timeMs / 210),
    tiltDegrees: 14,
  }
}

/** The specimen slides in from the bottom, wobbles and settles. */
function getArrivalState(specimen: SceneSpecimen, timeMs: number): SceneState {
  const wobble = Math.max(0, 1 - timeMs / WOBBLE_DURATION_MS)
  const displacement = Math.max(0, 1 - timeMs / ARRIVAL_DURATION_MS) ** 2
  return { card: { specimen, pose: createPose(timeMs, wobble, displacement) } }
}

/** At each interval the card tips onto its edge and leaves the view, then returns turned over. */
function getTurningState(timeMs: number): SceneState {
  const turnCount = Math.floor(timeMs / TURN_INTERVAL_MS)
  const specimen = turnCount % 2 === 0 ? 'id-card-front' : 'id-card-back'
  const sideTimeMs = timeMs % TURN_INTERVAL_MS
  const progress = clampNumber(1 - (TURN_INTERVAL_MS - sideTimeMs) / TURN_DURATION_MS, 0, 1)
  if (progress === 0) return getArrivalState(specimen, sideTimeMs)
  const pose = { ...createPose(sideTimeMs, 0, progress ** 2), tiltDegrees: 14 + 72 * progress }
  return { card: { specimen, pose } }
}

function getFrontState(pose: Pose): SceneState {
  return { card: { specimen: 'id-card-front', pose } }
}

export const CAMERA_SCENES = {
  'id-card': ({ timeMs }) => getTurningState(timeMs),
  'id-card-front': ({ timeMs }) => getArrivalState('id-card-front', timeMs),
  'id-card-back': ({ timeMs }) => getArrivalState('id-card-back', timeMs),
  passport: ({ timeMs }) => getArrivalState('passport-page', timeMs),
  'empty-table': () => ({}),
  shaking: ({ timeMs }) => getFrontState(createPose(timeMs, 0.8)),
  distant: ({ timeMs }) => getFrontState({ ...createPose(timeMs), widthRatio: 0.33 }),
  tilted: ({ timeMs }) => getFrontState({ ...createPose(timeMs), tiltDegrees: 45 }),
  clipped: ({ timeMs }) => getFrontState({ ...createPose(timeMs), center: { x: 0.66, y: 0.52 } }),
  dim: ({ timeMs, isTorchOn }) => ({
    ...getFrontState(createPose(timeMs)),
    isDim: !isTorchOn,
    isBlurred: !isTorchOn,
  }),
  'out-of-focus': ({ timeMs, hasFocusPoint }) => ({
    ...getFrontState(createPose(timeMs)),
    isBlurred: !hasFocusPoint,
  }),
} satisfies Record<string, (input: SceneInput) => SceneState>

export type CameraSceneName = keyof typeof CAMERA_SCENES
export const CAMERA_SCENE_NAMES = Object.keys(CAMERA_SCENES) as CameraSceneName[]
