import { storeDocumentFixture } from '@test/document-fixtures'
import {
  answerAuthenticationPrompt,
  createLockedServices,
  renderUnlockedApp,
} from '@test/lock-actions'
import { renderApp } from '@test/render-app'
import { storeSettings } from '@test/settings-fixtures'
import { enterText, pressButton, pressControl, simulateBackground } from '@test/user-actions'
import { act, screen } from '@testing-library/react-native'

async function lockAndUnlockApp(services) {
  await simulateBackground(services, 61_000)
  await answerAuthenticationPrompt(services, 'success')
}

async function tapReminderWhileLocked() {
  const services = await createLockedServices()
  const { notifications } = services
  notifications.permission.state.setState({ status: 'granted' })
  storeSettings(services, { remindersEnabled: true })
  storeDocumentFixture(services, { title: 'Gym', expiryDate: '2027-04-08' })
  await renderApp(services)
  await act(async () => notifications.simulateTap(notifications.state.getState().pending[0].id))
  return services
}

describe('after an unlock', () => {
  it('returns from a document to the Wallet', async () => {
    const services = await renderUnlockedApp()
    await pressButton(/^National ID/)

    await lockAndUnlockApp(services)

    expect(screen.getByRole('heading', { name: 'Wallet' })).toBeVisible()
  })

  it('returns from Settings to the Wallet', async () => {
    const services = await renderUnlockedApp()
    await pressControl('tab', 'Settings')

    await lockAndUnlockApp(services)

    expect(screen.getByRole('heading', { name: 'Wallet' })).toBeVisible()
  })

  it('closes a sheet of the screen that it leaves', async () => {
    const services = await renderUnlockedApp()
    await pressControl('tab', 'Settings')
    await pressButton(/Appearance/)

    await lockAndUnlockApp(services)

    expect(screen.queryByRole('radio', { name: 'Dark' })).toBeNull()
  })

  it('resumes an unsaved form', async () => {
    const services = await renderUnlockedApp()
    await pressButton(/^National ID/)
    await pressButton('More actions')
    await pressButton(/Edit/)
    await enterText('Title', 'Residence permit')

    await lockAndUnlockApp(services)

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Residence permit')
  })
})

describe('a tapped reminder', () => {
  it('stays behind the lock', async () => {
    await tapReminderWhileLocked()

    expect(screen.queryByText('Gym')).toBeNull()
  })

  it('shows its document after the unlock', async () => {
    const services = await tapReminderWhileLocked()

    await answerAuthenticationPrompt(services, 'success')

    expect(screen.getByRole('heading', { name: 'Gym' })).toBeVisible()
  })

  it('does not affect the following unlock', async () => {
    const services = await tapReminderWhileLocked()
    await answerAuthenticationPrompt(services, 'success')

    await lockAndUnlockApp(services)

    expect(screen.getByRole('heading', { name: 'Wallet' })).toBeVisible()
  })
})
