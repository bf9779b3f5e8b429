import { createTestServices } from '@test/create-test-services'
import { storeDocumentFixture } from '@test/document-fixtures'
import { renderApp } from '@test/render-app'
import { pressButton } from '@test/user-actions'
import { screen } from '@testing-library/react-native'

async function renderCrashedApp() {
  const services = await createTestServices()
  storeDocumentFixture(services)
  jest.spyOn(console, 'error').mockImplementation(() => {})
  jest.spyOn(services.imageFiles, 'getFileUri').mockImplementation(() => {
    throw new Error('getFileUri failed')
  })
  await renderApp(services)
  return services
}

describe('ErrorBoundary', () => {
  it('shows a recovery screen when rendering throws', async () => {
    await renderCrashedApp()

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen()
  })

  it('renders the wallet again after "Reopen wallet"', async () => {
    const services = await renderCrashedApp()
    services.imageFiles.getFileUri.mockRestore()

    await pressButton('Reopen wallet')

    expect(await screen.findByText('National ID')).toBeOnTheScreen()
  })
})
