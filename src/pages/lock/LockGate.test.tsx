import {
  answerAuthenticationPrompt,
  createLockedServices,
  renderUnlockedApp,
} from '@test/lock-actions'
import { endProEntitlement } from '@test/pro-fixtures'
import { renderApp } from '@test/render-app'
import { pressButton, setAppStatus, simulateBackground } from '@test/user-actions'
import { screen } from '@testing-library/react-native'
import { millisecondsInDay } from 'date-fns/constants'

const LOCK_TITLE = 'Stampfold is locked'

async function renderLockedApp() {
  const services = await createLockedServices()
  await renderApp(services)
  return services
}

describe('LockGate', () => {
  it('hides the wallet from screen readers on a cold start', async () => {
    await renderLockedApp()

    expect(screen.queryByText('National ID')).toBeNull()
  })

  it('stays unlocked after 30 s in the background', async () => {
    const services = await renderUnlockedApp()

    await simulateBackground(services, 30_000)

    expect(screen.getByText('National ID')).toBeVisible()
  })

  it('locks when the clock has moved backwards', async () => {
    const services = await renderUnlockedApp()

    await simulateBackground(services, -600_000)

    expect(screen.getByText(LOCK_TITLE)).toBeVisible()
  })

  it('locks when the clock is set past the subscription while offline', async () => {
    const services = await createLockedServices()
    services.network.state.setState({ isOffline: true })
    services.clock.advanceTime(730 * millisecondsInDay)

    await renderApp(services)

    expect(screen.getByText(LOCK_TITLE)).toBeVisible()
  })

  it('does not lock after the store reports the end of Pro', async () => {
    const services = await renderUnlockedApp()
    await endProEntitlement(services)

    await simulateBackground(services, 61_000)

    expect(screen.queryByText(LOCK_TITLE)).toBeNull()
  })

  it('hides an open sheet', async () => {
    const services = await renderUnlockedApp()
    await pressButton('Add document')

    await simulateBackground(services, 61_000)

    expect(screen.getByText('Import photo', { includeHiddenElements: true })).not.toBeVisible()
  })

  it('hides the content in the app switcher', async () => {
    const services = await renderUnlockedApp()

    await setAppStatus(services, 'inactive')

    expect(screen.getByText('National ID', { includeHiddenElements: true })).not.toBeVisible()
  })

  it('enables the system’s app switcher protection', async () => {
    const services = await renderLockedApp()

    expect(services.screenPrivacy.state.getState().isProtectionEnabled).toBe(true)
  })

  it('exits the app on the Android back button', async () => {
    const services = await renderLockedApp()

    services.backButton.simulatePress()

    expect(services.backButton.state.getState().hasExitedApp).toBe(true)
  })

  it('does not prompt again when the prompt itself backgrounds the app', async () => {
    const services = await renderLockedApp()

    await setAppStatus(services, 'background')
    await answerAuthenticationPrompt(services, 'cancelled')
    await setAppStatus(services, 'active')

    expect(services.authentication.state.getState().promptCount).toBe(1)
  })

  it('stays unlocked when entering the passcode took longer than the lock timeout', async () => {
    const services = await renderLockedApp()

    await setAppStatus(services, 'background')
    services.clock.advanceTime(90_000)
    await answerAuthenticationPrompt(services, 'success')
    await setAppStatus(services, 'active')

    expect(screen.getByText('National ID')).toBeVisible()
  })

  it('prompts again when Unlock is pressed after a failure', async () => {
    const services = await renderLockedApp()
    await answerAuthenticationPrompt(services, 'failed')

    await pressButton('Unlock')

    expect(services.authentication.state.getState().promptCount).toBe(2)
  })

  it('opens with an explanation when the phone no longer has a passcode', async () => {
    const services = await createLockedServices()
    services.authentication.state.setState({ hasPasscode: false })

    await renderApp(services)

    expect(await screen.findByText(/This phone has no passcode/)).toBeOnTheScreen()
    expect(screen.getByText('National ID')).toBeVisible()
  })
})
