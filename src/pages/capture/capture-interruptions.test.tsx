import { readSpecimenPhoto } from '@dev/specimens/read-specimen-file'
import { pickPhoto, startImport } from '@test/capture-actions'
import { createTestServices } from '@test/create-test-services'
import { storeDocumentFixture } from '@test/document-fixtures'
import {
  answerAuthenticationPrompt,
  createLockedServices,
  renderUnlockedApp,
} from '@test/lock-actions'
import { storeProEntitlement } from '@test/pro-fixtures'
import { renderApp } from '@test/render-app'
import { storeSettings } from '@test/settings-fixtures'
import { pressButton, simulateBackground } from '@test/user-actions'
import { act, screen } from '@testing-library/react-native'

describe('with the lock on', () => {
  it('resumes the import after 61 s in the picker', async () => {
    const services = await renderUnlockedApp()
    await startImport()
    await simulateBackground(services, 61_000)
    await pickPhoto(services, 'id-card-front')

    await answerAuthenticationPrompt(services, 'success')

    expect(await screen.findByRole('heading', { name: 'Adjust corners' })).toBeVisible()
  })

  it('resumes the import after Android has destroyed the activity', async () => {
    const services = await createLockedServices()
    services.photoPicker.state.setState({ pendingBytes: readSpecimenPhoto('id-card-front') })
    await renderApp(services)

    await answerAuthenticationPrompt(services, 'success')

    expect(await screen.findByRole('heading', { name: 'Adjust corners' })).toBeVisible()
  })
})

describe('a reminder that is tapped while the picker is open', () => {
  it('leads back to the wallet from its document', async () => {
    const services = await createTestServices()
    const { notifications } = services
    notifications.permission.state.setState({ status: 'granted' })
    storeProEntitlement(services)
    storeSettings(services, { remindersEnabled: true })
    storeDocumentFixture(services, { expiryDate: '2027-04-08' })
    await renderApp(services)
    await startImport()

    await act(async () => notifications.simulateTap(notifications.state.getState().pending[0].id))
    await pickPhoto(services, null)
    await pressButton('Go back')

    expect(await screen.findByRole('heading', { name: 'Wallet' })).toBeVisible()
  })
})
