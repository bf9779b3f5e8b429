import type { FakeServices } from '@dev/fakes/create-fake-services'
import { pickPhoto } from '@test/capture-actions'
import { createTestServices } from '@test/create-test-services'
import { renderUnlockedApp } from '@test/lock-actions'
import { renderApp } from '@test/render-app'
import {
  isCameraRunning,
  openScanner,
  playScene,
  renderScanner,
  scanSide,
  waitForCamera,
} from '@test/scanner-actions'
import { pressButton, setAppStatus, simulateBackground } from '@test/user-actions'
import { act, screen } from '@testing-library/react-native'

import type { PermissionStatus } from '@/services/permission'

async function renderFirstScan(status: 'working' | 'noTorch' | 'missing' = 'working') {
  const services = await createTestServices()
  services.camera.state.setState({ status })
  await renderApp(services)
  await openScanner()
  return services
}

async function answerPermissionPrompt({ camera }: FakeServices, status: PermissionStatus) {
  await screen.findByRole('heading', { name: 'Scan with your camera' })
  await act(async () => camera.permission.state.getState().answerPrompt!(status))
}

describe('permission', () => {
  it('starts the camera once the prompt is accepted', async () => {
    const services = await renderFirstScan()

    await answerPermissionPrompt(services, 'granted')

    expect(isCameraRunning(services)).toBe(true)
  })

  it('does not repeat the prompt after a refusal that leaves it requestable', async () => {
    const services = await renderFirstScan()

    await answerPermissionPrompt(services, 'requestable')

    expect(services.camera.permission.state.getState().answerPrompt).toBeNull()
    expect(screen.getByRole('button', { name: 'Turn on the camera' })).toBeVisible()
  })

  it('offers import when it is denied', async () => {
    const services = await renderFirstScan()
    await answerPermissionPrompt(services, 'denied')

    await pressButton('Import instead')
    await pickPhoto(services, 'id-card-front')

    expect(await screen.findByRole('heading', { name: 'Adjust corners' })).toBeVisible()
  })

  it('starts the camera on the return from granting it in Settings', async () => {
    const services = await renderFirstScan()
    await answerPermissionPrompt(services, 'denied')

    await pressButton('Open Settings')
    services.camera.permission.state.setState({ status: 'granted' })
    await setAppStatus(services, 'active')

    expect(isCameraRunning(services)).toBe(true)
  })
})

describe('hardware', () => {
  it('says that there is no camera, and asks for no permission', async () => {
    const { camera } = await renderFirstScan('missing')

    expect(await screen.findByRole('heading', { name: 'No camera found' })).toBeVisible()
    expect(camera.permission.state.getState().answerPrompt).toBeNull()
  })

  it('has no torch button without a torch', async () => {
    const services = await renderFirstScan('noTorch')

    await answerPermissionPrompt(services, 'granted')

    expect(screen.queryByRole('button', { name: /flashlight/ })).toBeNull()
  })

  it('restarts a failed camera on Retry', async () => {
    const services = await renderScanner('empty-table')
    await act(async () => services.camera.state.setState({ status: 'failing' }))
    await screen.findByRole('heading', { name: 'The camera isn’t responding' })

    services.camera.state.setState({ status: 'working' })
    await pressButton('Retry')

    expect(isCameraRunning(services)).toBe(true)
  })

  it('captures again on Retry after a failed photo', async () => {
    const services = await renderScanner('id-card-front')
    services.camera.state.setState({ photoBehavior: 'fails' })
    await playScene(services, 4000)
    await screen.findByRole('heading', { name: 'Couldn’t take the photo' })

    services.camera.state.setState({ photoBehavior: 'succeeds' })
    await pressButton('Retry')
    await playScene(services, 1000)

    expect(await screen.findByRole('button', { name: 'Use' })).toBeVisible()
  })
})

describe('the camera session', () => {
  it('stops in the background', async () => {
    const services = await renderScanner('empty-table')

    await setAppStatus(services, 'background')

    expect(isCameraRunning(services)).toBe(false)
  })

  it('stays stopped under the lock', async () => {
    const services = await renderUnlockedApp()
    await openScanner()
    await answerPermissionPrompt(services, 'granted')

    await simulateBackground(services, 61_000)

    expect(isCameraRunning(services)).toBe(false)
  })

  it('stops under the discard sheet', async () => {
    const services = await renderScanner('id-card-front')
    await scanSide(services)
    await pressButton('Go back')
    await waitForCamera(services)

    await pressButton('Close')

    expect(isCameraRunning(services)).toBe(false)
  })

  it('switches the torch on again after the background', async () => {
    const services = await renderScanner('empty-table')
    await pressButton('Turn the flashlight on')
    await playScene(services, 0)

    await simulateBackground(services, 1000)
    await playScene(services, 0)

    expect(services.camera.state.getState().isTorchOn).toBe(true)
  })
})
