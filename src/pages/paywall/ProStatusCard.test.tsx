import { createTestServices } from '@test/create-test-services'
import { storeProEntitlement } from '@test/pro-fixtures'
import { renderApp } from '@test/render-app'
import { pressControl } from '@test/user-actions'
import { screen } from '@testing-library/react-native'

let services
beforeEach(async () => {
  services = await createTestServices()
  storeProEntitlement(services)
})

async function openSettings() {
  await renderApp(services)
  await pressControl('tab', 'Settings')
}

describe('ProStatusCard', () => {
  it.each([
    [true, 'Yearly · renews Jan 8, 2028'],
    [false, 'Yearly · ends Jan 8, 2028'],
  ])('with willRenew %s shows "%s"', async (willRenew, expectedText) => {
    services.billing.account.state.setState({ willRenew })

    await openSettings()

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it('shows no date when the expiry is estimated', async () => {
    const entitlement = { ...services.billing.account.getEntitlement(), isExpiryEstimated: true }
    services.billing.getEntitlement = async () => entitlement

    await openSettings()

    expect(screen.getByText('Yearly · renews automatically')).toBeOnTheScreen()
  })

  it('opens the subscription settings of the store', async () => {
    await openSettings()

    await pressControl('link', 'Manage subscription')

    expect(services.systemSettings.state.getState().lastOpenedPage).toBe('subscriptions')
  })

  it('has no subscription link for lifetime', async () => {
    storeProEntitlement(services, 'pro_lifetime')

    await openSettings()

    expect(screen.queryByRole('link', { name: 'Manage subscription' })).toBeNull()
  })
})
