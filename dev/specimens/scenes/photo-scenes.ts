import type { Size } from '@/domain/geometry'

import type { SpecimenName, SpecimenPhotoName } from '../specimen-catalog'
import type { Scene, SceneEffects } from './compose-scene'
import type { SurfaceName } from './draw-surface'
import { type Pose, projectQuad } from './project-quad'

const PHOTO_SIZE: Size = { width: 1200, height: 1600 }
const DAYLIGHT_EFFECTS: SceneEffects = { noiseSigma: 1.5 }

function createScene(
  name: SpecimenName,
  surface: SurfaceName,
  pose: Pose,
  effects?: SceneEffects,
): Scene {
  return {
    size: PHOTO_SIZE,
    surface,
    specimen: { name, quad: projectQuad(name, PHOTO_SIZE, pose) },
    effects: { ...DAYLIGHT_EFFECTS, ...effects },
  }
}

export const PHOTO_SCENES: Record<SpecimenPhotoName, Scene> = {
  'id-card-front': createScene('id-card-front', 'wood', {
    widthRatio: 0.76,
    rotationDegrees: -7,
    tiltDegrees: 14,
  }),
  'id-card-back': createScene('id-card-back', 'wood', {
    widthRatio: 0.76,
    rotationDegrees: 5,
    tiltDegrees: 12,
  }),
  'passport-page': createScene('passport-page', 'dark-table', {
    widthRatio: 0.84,
    rotationDegrees: 3,
    tiltDegrees: 10,
  }),
  'passport-spread': createScene('passport-spread', 'wood', {
    widthRatio: 0.78,
    rotationDegrees: -2,
    tiltDegrees: 7,
    center: { x: 0.5, y: 0.48 },
  }),
  'driver-license': createScene('driver-license', 'clutter', {
    widthRatio: 0.7,
    rotationDegrees: 9,
    tiltDegrees: 12,
  }),
  'membership-card': createScene('membership-card', 'pale-table', {
    widthRatio: 0.72,
    rotationDegrees: -11,
    tiltDegrees: 18,
  }),
  'membership-card-back': createScene('membership-card-back', 'pale-table', {
    widthRatio: 0.74,
    rotationDegrees: 6,
    tiltDegrees: 15,
  }),
  'employee-badge': createScene('employee-badge', 'fabric', {
    widthRatio: 0.54,
    rotationDegrees: 6,
    tiltDegrees: 12,
  }),
  'id-card-shadow': createScene(
    'id-card-front',
    'wood',
    { widthRatio: 0.78, rotationDegrees: 4, tiltDegrees: 10 },
    { shadow: 'soft' },
  ),
  'id-card-blurred': createScene(
    'id-card-front',
    'wood',
    { widthRatio: 0.74, rotationDegrees: -4, tiltDegrees: 12 },
    { blurSigmaPx: 5 },
  ),
  'id-card-distant': createScene('id-card-front', 'wood', {
    widthRatio: 0.28,
    rotationDegrees: 16,
    tiltDegrees: 15,
    center: { x: 0.6, y: 0.42 },
  }),
  'empty-table': { size: PHOTO_SIZE, surface: 'wood', effects: DAYLIGHT_EFFECTS },
}
