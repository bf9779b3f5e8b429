import type { CameraSceneName } from '@dev/fakes/camera/camera-scenes'
import type { FakeServices } from '@dev/fakes/create-fake-services'
import { act, screen, waitFor } from '@testing-library/react-native'

import { createTestServices } from './create-test-services'
import { renderApp } from './render-app'
import { pressButton } from './user-actions'

const FRAME_INTERVAL_MS = 250
const MAX_SCAN_DURATION_MS = 9000

export function isCameraRunning({ camera }: FakeServices) {
  return camera.state.getState().frameListener !== null
}

export function waitForCamera(services: FakeServices) {
  return waitFor(() => expect(isCameraRunning(services)).toBe(true))
}

/** Goes from the wallet to the scanner. */
export async function openScanner() {
  await pressButton('Add document')
  await pressButton(/Scan with camera/)
}

/** Starts a fresh install with camera permission, and opens the scanner on `scene`. */
export async function renderScanner(scene: CameraSceneName) {
  const services = await createTestServices()
  services.camera.permission.state.setState({ status: 'granted' })
  services.camera.state.setState({ scene })
  await renderApp(services)
  await openScanner()
  await waitForCamera(services)
  return services
}

/** Plays `durationMs` of the scene without waiting. Frames after a capture are not delivered. */
export async function playScene(
  services: FakeServices,
  durationMs: number,
  frameIntervalMs = FRAME_INTERVAL_MS,
) {
  await waitForCamera(services)
  for (let timeMs = 0; timeMs <= durationMs; timeMs += frameIntervalMs) {
    await act(async () => services.camera.advanceScene(frameIntervalMs))
  }
}

/** Plays the scene until it is captured, and ends on the review. */
export async function scanSide(services: FakeServices) {
  await playScene(services, MAX_SCAN_DURATION_MS)
  await screen.findByRole('button', { name: 'Use' })
}
