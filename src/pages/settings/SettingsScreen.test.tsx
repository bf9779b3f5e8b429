import { createTestServices } from '@test/create-test-services'
import { renderApp } from '@test/render-app'
import { readStoredSettings } from '@test/settings-fixtures'
import { pressButton, pressControl } from '@test/user-actions'
import { act, screen } from '@testing-library/react-native'

async function openSettings() {
  const services = await createTestServices()
  await renderApp(services)
  await pressControl('tab', 'Settings')
  return services
}

describe('SettingsScreen', () => {
  it('shows the independence statement', async () => {
    await openSettings()

    expect(screen.getByText(/not linked to any government/)).toBeOnTheScreen()
  })

  it('opens the privacy summary', async () => {
    await openSettings()

    await pressButton(/Privacy/)

    expect(screen.getByText('Your documents stay on this phone')).toBeOnTheScreen()
  })

  it('stores the selected appearance', async () => {
    const services = await openSettings()

    await pressButton(/Appearance/)
    await pressControl('radio', 'Dark')

    expect(readStoredSettings(services).appearance).toBe('dark')
  })

  it('shows an error when a setting cannot be written', async () => {
    const services = await openSettings()
    services.keyValueStorage.state.setState({ isDiskFull: true })

    await pressButton(/Appearance/)
    await pressControl('radio', 'Dark')

    expect(await screen.findByText('Couldn’t save')).toBeOnTheScreen()
  })

  it('closes an open sheet on the Android back button', async () => {
    const services = await openSettings()
    await pressButton(/Appearance/)

    await act(async () => services.backButton.simulatePress())

    expect(screen.queryByRole('radio', { name: 'Dark' })).toBeNull()
  })
})
