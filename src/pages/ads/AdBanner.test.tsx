import { createTestServices } from '@test/create-test-services'
import { storeDocumentFixture } from '@test/document-fixtures'
import { storeProEntitlement } from '@test/pro-fixtures'
import { renderApp } from '@test/render-app'
import { pressButton, pressControl } from '@test/user-actions'
import { screen } from '@testing-library/react-native'

let services
beforeEach(async () => {
  services = await createTestServices()
  storeDocumentFixture(services)
})

describe('AdBanner', () => {
  it('is marked "Ad"', async () => {
    await renderApp(services)

    expect(screen.getByText('Ad')).toBeOnTheScreen()
  })

  it('opens the paywall', async () => {
    await renderApp(services)

    await pressButton(/Room for every card/)

    expect(screen.getByText('Go Pro and the ads are gone.')).toBeOnTheScreen()
  })

  it('shows the next feature on a return to the wallet', async () => {
    await renderApp(services)

    await pressControl('tab', 'Settings')
    await pressControl('tab', 'Wallet')

    expect(screen.getByText(/Never miss a renewal/)).toBeOnTheScreen()
  })

  it('is absent for a Pro user', async () => {
    storeProEntitlement(services)

    await renderApp(services)

    expect(screen.queryByText('Ad')).toBeNull()
  })

  it.each(['offline', 'failToLoad'])('is absent with the outcome "%s"', async outcome => {
    services.ads.state.setState({ outcome })

    await renderApp(services)

    expect(screen.queryByText('Ad')).toBeNull()
  })
})
