import { advanceTimers } from '@test/advance-timers'
import { createTestServices } from '@test/create-test-services'
import { openPaywall } from '@test/paywall-actions'
import { pressButton, setAppStatus } from '@test/user-actions'
import { screen } from '@testing-library/react-native'

const PURCHASE_TIMEOUT_TITLE = 'The store hasn’t answered yet'
const PRO_STATUS = 'Yearly · renews Jan 11, 2027'

let services
beforeEach(async () => {
  services = await createTestServices()
  // Without store updates, only the result of `purchase` can grant Pro.
  services.billing.onEntitlementChange = () => () => {}
  jest.useFakeTimers()
})
afterEach(() => jest.useRealTimers())

/** The slow store responds after 20 s. */
async function startSlowPurchase() {
  await openPaywall(services)
  services.billing.state.setState({ availability: 'slow' })
  await pressButton('Start 3-day free trial')
}

describe('slow prices', () => {
  it.each([
    [14_999, 'Getting prices'],
    [15_000, 'The store is taking too long'],
    [20_000, 'Start 3-day free trial'],
  ])('after %i ms shows "%s"', async (durationMs, expectedText) => {
    services.billing.state.setState({ availability: 'slow' })
    await openPaywall(services)

    await advanceTimers(durationMs)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })
})

describe('slow purchase', () => {
  it('disables the purchase button while it waits', async () => {
    await startSlowPurchase()

    expect(screen.getByRole('button', { name: 'Waiting for the store' })).toBeDisabled()
  })

  it('times out after 15 s', async () => {
    await startSlowPurchase()

    await advanceTimers(15_000)

    expect(screen.getByText(PURCHASE_TIMEOUT_TITLE)).toBeOnTheScreen()
  })

  it('grants Pro when it completes after the timeout', async () => {
    await startSlowPurchase()
    await advanceTimers(15_000)

    await advanceTimers(5000)

    expect(screen.getByText(PRO_STATUS)).toBeOnTheScreen()
  })

  it('grants Pro when it completes after the paywall has closed', async () => {
    await startSlowPurchase()
    await pressButton('Close')

    await advanceTimers(20_000)

    expect(screen.getByText(PRO_STATUS)).toBeOnTheScreen()
  })

  it('removes the timeout notice after a late cancellation', async () => {
    services.billing.state.setState({ purchaseOutcome: 'cancelled' })
    await startSlowPurchase()
    await advanceTimers(15_000)

    await advanceTimers(5000)

    expect(screen.queryByText(PURCHASE_TIMEOUT_TITLE)).toBeNull()
  })

  it.each(['inactive', 'background'])(
    'does not count the time in a dialog that sets the app status to "%s"',
    async status => {
      await startSlowPurchase()

      await setAppStatus(services, status)
      await advanceTimers(16_000)
      await setAppStatus(services, 'active')
      await advanceTimers(3000)

      expect(screen.getByText('Waiting for the store')).toBeOnTheScreen()
    },
  )
})
