import { type ComponentType, type ReactNode, useEffect, useImperativeHandle } from 'react'
import { createStore, useStore } from 'zustand'

import type { Point, Size } from '@/domain/geometry'
import type { Camera, CameraController, CameraPreviewProps } from '@/services/camera'
import type { RgbaImage } from '@/services/card-scanner'

import { CAMERA_SCENES, type CameraSceneName, type SceneState } from './camera/camera-scenes'
import {
  FRAME_LAYOUT,
  loadSceneRenderer,
  type SceneFiles,
  type SceneRenderer,
} from './camera/scene-renderer'
import { createYuvFrame } from './card-scanner/create-yuv-frame'
import type { WasmCardScanner } from './card-scanner/wasm-card-scanner'
import type { Fake } from './fake'
import { createFakePermission, type FakePermission } from './fake-permission'

export const CAMERA_STATUSES = ['working', 'noTorch', 'interrupted', 'failing', 'missing'] as const
/** With `missesCard`, the card has left the view by the time that the photo is exposed. */
export const PHOTO_BEHAVIORS = ['succeeds', 'missesCard', 'fails'] as const

interface FakeCameraState {
  status: (typeof CAMERA_STATUSES)[number]
  photoBehavior: (typeof PHOTO_BEHAVIORS)[number]
  scene: CameraSceneName
  /** Stops the preview's player, so that the scene can be advanced in steps. */
  isPaused: boolean
  isTorchOn: boolean
  focusPoint: Point | null
  /** Set while the camera is running. */
  frameListener: CameraPreviewProps['onFrame'] | null
  frameImage: RgbaImage | null
}

export type FakeCamera = Fake<Camera, FakeCameraState> & {
  permission: FakePermission
  /** Moves the scene on by `durationMs` and delivers one frame, if the camera is running. */
  advanceScene(durationMs: number): void
  restartScene(): void
}

/** The parts that differ between the browser and Node. */
export interface CameraHost extends SceneFiles {
  Player: ComponentType<{ camera: FakeCamera; size: Size }>
}

const STOPPED_STATE = { isTorchOn: false, focusPoint: null, frameImage: null }

/** Draws moving specimens, and runs the real detector on every frame. */
export function createFakeCamera(cardScanner: WasmCardScanner, host: CameraHost): FakeCamera {
  const state = createStore<FakeCameraState>(() => ({
    ...STOPPED_STATE,
    status: 'working',
    photoBehavior: 'succeeds',
    scene: 'id-card',
    isPaused: false,
    frameListener: null,
  }))
  // Loaded by `findDevice`, which precedes every other use.
  let renderer: SceneRenderer
  let timeMs = 0
  let sceneStartTimeMs = 0

  function getSceneState(): SceneState {
    const { scene, isTorchOn, focusPoint } = state.getState()
    const hasFocusPoint = focusPoint !== null
    return CAMERA_SCENES[scene]({ timeMs: timeMs - sceneStartTimeMs, isTorchOn, hasFocusPoint })
  }

  const controller: CameraController = {
    async capturePhoto() {
      const { photoBehavior } = state.getState()
      if (photoBehavior === 'fails') throw new Error('photoBehavior is "fails"')
      return renderer.renderPhoto(photoBehavior === 'missesCard' ? {} : getSceneState())
    },
    setFocusPoint: async focusPoint => state.setState({ focusPoint }),
    setTorchEnabled: async isTorchOn => state.setState({ isTorchOn }),
  }

  function Preview({ ref, size, ...sessionProps }: CameraPreviewProps): ReactNode {
    useImperativeHandle(ref, () => controller)
    useFakeSession(camera, sessionProps)
    return <host.Player camera={camera} size={size} />
  }

  const camera: FakeCamera = {
    state,
    permission: createFakePermission('requestable'),
    async findDevice() {
      const { status } = state.getState()
      if (status === 'missing') return null
      renderer ??= await loadSceneRenderer(host)
      return { hasTorch: status !== 'noTorch', Preview }
    },
    advanceScene(durationMs) {
      const { frameListener } = state.getState()
      if (!frameListener) return
      timeMs += durationMs
      const frameImage = renderer.renderFrame(getSceneState())
      state.setState({ frameImage })
      const analysis = cardScanner.analyzeFrame(createYuvFrame(frameImage))
      frameListener({ ...analysis, ...FRAME_LAYOUT, timeMs })
    },
    restartScene() {
      sceneStartTimeMs = timeMs
    },
  }

  state.subscribe(({ scene }, previous) => {
    if (scene !== previous.scene) camera.restartScene()
  })
  return camera
}

function useFakeSession(
  { state }: FakeCamera,
  { isActive, onFrame, onInterruption, onError }: Omit<CameraPreviewProps, 'ref' | 'size'>,
): void {
  const status = useStore(state, current => current.status)
  const isRunning = isActive && (status === 'working' || status === 'noTorch')

  useEffect(() => {
    if (status === 'interrupted') onInterruption()
    if (status === 'failing') onError(new Error('camera status is "failing"'))
  }, [onError, onInterruption, status])

  useEffect(() => {
    if (isRunning) state.setState({ frameListener: onFrame })
    return () => state.setState({ frameListener: null })
  }, [isRunning, onFrame, state])

  useEffect(() => () => state.setState(STOPPED_STATE), [isRunning, state])
}
