import { createTestServices } from '@test/create-test-services'
import { openPaywall } from '@test/paywall-actions'
import { renderApp } from '@test/render-app'
import { pressButton, pressControl } from '@test/user-actions'
import { act, screen } from '@testing-library/react-native'

const TRIAL_BUTTON = 'Start 3-day free trial'

let services
beforeEach(async () => {
  services = await createTestServices()
})

describe('plans', () => {
  it('shows the prices of the store, with the yearly plan selected', async () => {
    await openPaywall(services)

    expect(screen.getByRole('radio', { name: /Yearly.*\$9\.99/ })).toBeChecked()
    expect(screen.getByRole('radio', { name: /Lifetime.*\$24\.99/ })).not.toBeChecked()
  })

  it('states the renewal terms', async () => {
    await openPaywall(services)

    expect(screen.getByText('Then $9.99 a year. Renews until you cancel.')).toBeOnTheScreen()
  })

  it('offers no trial to an account that has used it', async () => {
    services.billing.account.state.setState({ trialUsed: true })

    await openPaywall(services)

    expect(screen.getByRole('button', { name: 'Subscribe for $9.99 a year' })).toBeEnabled()
  })

  it.each([
    [/App lock/, 'App lock is part of Pro.'],
    [/Expiry reminders/, 'Expiry reminders are part of Pro.'],
  ])('says that the switch %s opened it', async (switchName, expectedReason) => {
    await renderApp(services)
    await pressControl('tab', 'Settings')

    await pressControl('switch', switchName)

    expect(screen.getByText(expectedReason)).toBeOnTheScreen()
  })

  it.each(['Terms', 'Privacy'])('opens the %s page', async name => {
    await openPaywall(services)

    await pressControl('link', name)

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen()
  })

  it('says that the phone is offline', async () => {
    services.network.state.setState({ isOffline: true })

    await openPaywall(services)

    expect(screen.getByText('You’re offline')).toBeOnTheScreen()
  })

  it('loads the prices on "Try again" after the store was unreachable', async () => {
    services.billing.state.setState({ availability: 'unreachable' })
    await openPaywall(services)
    services.billing.state.setState({ availability: 'available' })

    await pressButton('Try again')

    expect(screen.getByRole('button', { name: TRIAL_BUTTON })).toBeEnabled()
  })
})

describe('purchase', () => {
  it('buys the selected plan and returns to the previous screen', async () => {
    await openPaywall(services)

    await pressControl('radio', /Lifetime/)
    await pressButton('Buy for $24.99')

    expect(screen.getByText('Lifetime · yours to keep')).toBeOnTheScreen()
  })

  it.each([
    [{ purchaseOutcome: 'refused' }, 'The store refused the purchase'],
    [{ purchaseOutcome: 'pending' }, 'Waiting for approval'],
    [{ availability: 'unreachable' }, 'Can’t reach the store'],
  ])('with %j stays open and shows "%s"', async (billingState, expectedTitle) => {
    await openPaywall(services)
    services.billing.state.setState(billingState)

    await pressButton(TRIAL_BUTTON)

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen()
  })

  it('shows no error after a cancellation', async () => {
    services.billing.state.setState({ purchaseOutcome: 'cancelled' })
    await openPaywall(services)

    await pressButton(TRIAL_BUTTON)

    expect(screen.getByRole('button', { name: TRIAL_BUTTON })).toBeEnabled()
    expect(screen.queryByText(/the store/i)).toBeNull()
  })

  it('grants Pro when a pending purchase is approved', async () => {
    services.billing.state.setState({ purchaseOutcome: 'pending' })
    await openPaywall(services)
    await pressButton(TRIAL_BUTTON)

    await act(async () => services.billing.approvePendingPurchase())

    expect(screen.getByText('Pro is on')).toBeOnTheScreen()
  })

  it('grants Pro when the disk is full', async () => {
    await openPaywall(services)
    services.keyValueStorage.state.setState({ isDiskFull: true })

    await pressButton(TRIAL_BUTTON)

    expect(screen.getByText('Yearly · renews Jan 11, 2027')).toBeOnTheScreen()
  })
})

describe('restore', () => {
  it('says when there is nothing to restore', async () => {
    await openPaywall(services)

    await pressButton('Restore')

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen()
  })

  it('grants a purchase that the app could not read at launch', async () => {
    services.billing.account.grantProduct('pro_lifetime')
    services.billing.state.setState({ availability: 'unreachable' })
    await openPaywall(services)
    services.billing.state.setState({ availability: 'available' })

    await pressButton('Restore')

    expect(screen.getByText('Lifetime · yours to keep')).toBeOnTheScreen()
  })
})
