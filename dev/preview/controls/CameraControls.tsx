import { CAMERA_SCENE_NAMES } from '@dev/fakes/camera/camera-scenes'
import { CAMERA_STATUSES, type FakeCamera, PHOTO_BEHAVIORS } from '@dev/fakes/fake-camera'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import { CheckboxControl, ControlSection, SelectControl } from './controls'
import { PermissionControl } from './PermissionControl'

const STEP_DURATION_MS = 600

export function CameraControls({ camera }: { camera: FakeCamera }): ReactNode {
  const { state } = camera
  const isRunning = useStore(state, ({ frameListener }) => frameListener !== null)
  return (
    <ControlSection title='Camera'>
      <SelectControl
        label='Camera scene'
        state={state}
        field='scene'
        options={CAMERA_SCENE_NAMES}
      />
      <CheckboxControl label='Pause the scene' state={state} field='isPaused' />
      <button onClick={() => camera.advanceScene(STEP_DURATION_MS)}>
        Advance {STEP_DURATION_MS} ms
      </button>
      <button onClick={camera.restartScene}>Restart the scene</button>
      <PermissionControl label='Camera permission' permission={camera.permission} />
      <SelectControl label='Camera status' state={state} field='status' options={CAMERA_STATUSES} />
      <SelectControl
        label='Camera photo'
        state={state}
        field='photoBehavior'
        options={PHOTO_BEHAVIORS}
      />
      <label>
        Camera session
        <output>{isRunning ? 'running' : 'stopped'}</output>
      </label>
    </ControlSection>
  )
}
