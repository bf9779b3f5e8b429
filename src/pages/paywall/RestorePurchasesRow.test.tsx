import { createTestServices } from '@test/create-test-services'
import { storeProEntitlement } from '@test/pro-fixtures'
import { renderApp } from '@test/render-app'
import { pressButton, pressControl } from '@test/user-actions'
import { screen } from '@testing-library/react-native'

async function restorePurchases(services) {
  await renderApp(services)
  await pressControl('tab', 'Settings')
  await pressButton('Restore purchases')
}

describe('RestorePurchasesRow', () => {
  it('confirms a restored purchase', async () => {
    const services = await createTestServices()
    storeProEntitlement(services)

    await restorePurchases(services)

    expect(screen.getByText('Pro is on')).toBeOnTheScreen()
  })

  it('says when there is nothing to restore', async () => {
    await restorePurchases(await createTestServices())

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen()
  })

  it('says that the phone is offline', async () => {
    const services = await createTestServices()
    services.network.state.setState({ isOffline: true })

    await restorePurchases(services)

    expect(screen.getByText('You’re offline')).toBeOnTheScreen()
  })
})
