import { createTestServices } from '@test/create-test-services'
import { answerAuthenticationPrompt, renderUnlockedApp } from '@test/lock-actions'
import { storeProEntitlement } from '@test/pro-fixtures'
import { renderApp } from '@test/render-app'
import { pressButton, pressControl, setAppStatus } from '@test/user-actions'
import { screen } from '@testing-library/react-native'

async function openSettings({ isPro = true, permissionStatus = 'granted' } = {}) {
  const services = await createTestServices()
  if (isPro) storeProEntitlement(services)
  services.notifications.permission.state.setState({ status: permissionStatus })
  await renderApp(services)
  await pressControl('tab', 'Settings')
  return services
}

it.each([/App lock/, /Expiry reminders/])(
  'opens the paywall from %s for a free user',
  async name => {
    await openSettings({ isPro: false })

    await pressControl('switch', name)

    expect(await screen.findByRole('radio', { name: /Lifetime/ })).toBeOnTheScreen()
  },
)

describe('the lock toggle', () => {
  it('turns on after authentication', async () => {
    const services = await openSettings()

    await pressControl('switch', /App lock/)
    await answerAuthenticationPrompt(services, 'success')

    expect(screen.getByRole('switch', { name: /App lock/ })).toBeChecked()
  })

  it.each(['cancelled', 'failed'])(
    'stays on when the authentication result is %s',
    async result => {
      const services = await renderUnlockedApp()
      await pressControl('tab', 'Settings')

      await pressControl('switch', /App lock/)
      await answerAuthenticationPrompt(services, result)

      expect(screen.getByRole('switch', { name: /App lock/ })).toBeChecked()
    },
  )

  it('explains that the phone needs a passcode', async () => {
    const services = await openSettings()
    services.authentication.state.setState({ hasPasscode: false })

    await pressControl('switch', /App lock/)

    expect(await screen.findByText('Set a passcode first')).toBeOnTheScreen()
  })
})

describe('the reminders toggle, with the permission denied', () => {
  it('opens system settings from "Allow in settings"', async () => {
    const services = await openSettings({ permissionStatus: 'denied' })
    await pressControl('switch', /Expiry reminders/)

    await pressButton('Allow in settings')

    expect(services.systemSettings.state.getState().lastOpenedPage).toBe('app')
  })

  it('shows a permission that was granted in system settings', async () => {
    const services = await openSettings({ permissionStatus: 'denied' })
    await setAppStatus(services, 'background')

    services.notifications.permission.state.setState({ status: 'granted' })
    await setAppStatus(services, 'active')

    expect(await screen.findByText('Notifications allowed')).toBeOnTheScreen()
  })
})
