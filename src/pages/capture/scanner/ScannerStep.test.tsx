import { importSide, pickPhoto } from '@test/capture-actions'
import { playScene, renderScanner, scanSide } from '@test/scanner-actions'
import { pressButton } from '@test/user-actions'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

async function tapViewfinder() {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('viewfinder-tap'), [{ x: 190, y: 250 }]),
  )
}

async function renderBackScanner() {
  const services = await renderScanner('id-card-front')
  await scanSide(services)
  await pressButton('Use')
  return services
}

async function renderManualScanner() {
  const services = await renderScanner('empty-table')
  await playScene(services, 10_000, 5000)
  return services
}

describe('hints', () => {
  it.each([
    ['empty-table', 'Point at your card'],
    ['distant', 'Move closer'],
    ['tilted', 'Hold your phone above it'],
    ['dim', 'More light needed'],
    ['shaking', 'Hold still…'],
    ['out-of-focus', 'Tap to focus, or move back'],
  ] as const)('in the scene "%s" shows and announces "%s"', async (scene, hint) => {
    const services = await renderScanner(scene)

    await playScene(services, 2000)

    expect(screen.getByText(hint)).toBeVisible()
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(hint)
  })
})

describe('controls', () => {
  it('focuses on the tapped point', async () => {
    const { camera } = await renderScanner('out-of-focus')

    await tapViewfinder()

    expect(camera.state.getState().focusPoint).toEqual({ x: 190, y: 250 })
  })

  it('offers the torch in dim light', async () => {
    const services = await renderScanner('dim')
    await playScene(services, 0)

    await pressButton('Use the flashlight')

    expect(services.camera.state.getState().isTorchOn).toBe(true)
  })

  it('moves the switch to Passport when one is detected', async () => {
    const services = await renderScanner('passport')

    await playScene(services, 1500)

    expect(screen.getByRole('radio', { name: 'Passport' })).toBeChecked()
  })
})

describe('the photo', () => {
  it('opens in the corner editor when it has no detection', async () => {
    const services = await renderScanner('id-card-front')
    services.camera.state.setState({ photoBehavior: 'missesCard' })

    await playScene(services, 4000)

    expect(await screen.findByRole('heading', { name: 'Adjust corners' })).toBeVisible()
  })

  it('is taken again after Retake', async () => {
    const services = await renderScanner('id-card-front')
    await scanSide(services)

    await pressButton('Retake')
    await playScene(services, 1000)

    expect(await screen.findByRole('button', { name: 'Use' })).toBeVisible()
  })
})

describe('the back side', () => {
  it('does not capture the front again', async () => {
    const services = await renderBackScanner()

    await playScene(services, 3000)

    expect(screen.getByText('Turn the card over')).toBeVisible()
  })

  it('rejects the front when it leaves the view and returns', async () => {
    const services = await renderBackScanner()
    services.camera.state.setState({ scene: 'empty-table' })
    await playScene(services, 1500, 1500)

    services.camera.state.setState({ scene: 'id-card-front' })
    await playScene(services, 4000)

    expect(await screen.findByText('That looks like the front again')).toBeOnTheScreen()
    expect(screen.getByText('Turn the card over')).toBeVisible()
  })

  it.each([
    ['a tap', tapViewfinder],
    ['the button', () => pressButton('Already turned? Scan it')],
  ])('captures the card in view after %s', async (_, enableCapture) => {
    const services = await renderBackScanner()
    await playScene(services, 0)

    await enableCapture()
    await scanSide(services)

    expect(screen.getByRole('heading', { name: 'Back side' })).toBeVisible()
  })

  it('captures a card that was turned during the review and then comes into view', async () => {
    const services = await renderBackScanner()
    services.camera.state.setState({ scene: 'empty-table' })
    await playScene(services, 500)

    services.camera.state.setState({ scene: 'id-card-back' })
    await scanSide(services)

    expect(screen.getByRole('heading', { name: 'Back side' })).toBeVisible()
  })

  it('still waits for the turn after an abandoned import', async () => {
    const services = await renderBackScanner()
    await pressButton('Import photo')
    await pickPhoto(services, 'id-card-back')

    await pressButton('Go back')
    await playScene(services, 3000)

    expect(screen.getByText('Turn the card over')).toBeVisible()
  })

  it('rejects a front that was imported', async () => {
    const services = await renderScanner('id-card-front')
    await pressButton('Import photo')
    await importSide(services, 'id-card-front')

    await pressButton(/Scan with camera/)
    await playScene(services, 4000)

    expect(await screen.findByText('That looks like the front again')).toBeOnTheScreen()
  })

  it('can be skipped', async () => {
    await renderBackScanner()

    await pressButton('Skip')

    expect(await screen.findByRole('heading', { name: 'Details' })).toBeVisible()
  })

  it('can be imported', async () => {
    const services = await renderBackScanner()

    await pressButton('Import photo')
    await importSide(services, 'id-card-back')

    expect(await screen.findByRole('heading', { name: 'Details' })).toBeVisible()
  })
})

describe('manual mode', () => {
  it('has no shutter before 10 s', async () => {
    const services = await renderScanner('empty-table')

    await playScene(services, 9000, 3000)

    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull()
  })

  it('opens the corner editor from the shutter', async () => {
    await renderManualScanner()

    await pressButton('Take photo')

    expect(await screen.findByRole('heading', { name: 'Adjust corners' })).toBeVisible()
  })

  it('still captures a card that arrives', async () => {
    const services = await renderManualScanner()

    services.camera.state.setState({ scene: 'id-card-front' })
    await playScene(services, 4000)

    expect(await screen.findByRole('button', { name: 'Use' })).toBeVisible()
  })

  it('waits for the shutter once a handle has been moved', async () => {
    const services = await renderManualScanner()
    const handle = screen.getByLabelText(/top.left corner/i)
    const actionName = handle.props.accessibilityActions[0].name

    await fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName } })
    services.camera.state.setState({ scene: 'id-card-front' })
    await playScene(services, 4000)

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled()
  })
})
