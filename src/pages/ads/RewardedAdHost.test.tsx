import { advanceTimers } from '@test/advance-timers'
import { createTestServices } from '@test/create-test-services'
import { storeProEntitlement } from '@test/pro-fixtures'
import { renderApp } from '@test/render-app'
import { storeSettings } from '@test/settings-fixtures'
import { pressButton, setAppStatus } from '@test/user-actions'
import { act, screen } from '@testing-library/react-native'

let services
beforeEach(async () => {
  services = await createTestServices()
  jest.useFakeTimers()
})
afterEach(() => jest.useRealTimers())

/** Returns a mock that receives the result of `showRewarded`. */
async function startAd() {
  const onResult = jest.fn()
  await renderApp(services)
  await act(async () => void services.ads.showRewarded().then(onResult))
  return onResult
}

describe('RewardedAdHost', () => {
  it('hides the screen below it from screen readers', async () => {
    await startAd()

    expect(screen.queryByRole('heading', { name: 'Wallet' })).toBeNull()
  })

  it.each([
    [0, 'Room for every card'],
    [3000, 'Never miss a renewal'],
    [6000, 'For your eyes only'],
    [9000, 'PDFs without the wait'],
    [15_000, 'All in Stampfold Pro'],
  ])('after %i ms shows "%s"', async (durationMs, expectedTitle) => {
    await startAd()

    await advanceTimers(durationMs)

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen()
  })

  it.each(['Get my PDF', 'Close ad'])('rewards on "%s" after 15 s', async buttonName => {
    const onResult = await startAd()
    await advanceTimers(15_000)

    await pressButton(buttonName)

    expect(onResult).toHaveBeenCalledWith('rewarded')
  })

  it('gives no reward when it is closed 1 ms before the end', async () => {
    const onResult = await startAd()
    await advanceTimers(14_999)

    await pressButton('Close ad')

    expect(onResult).toHaveBeenCalledWith('failed')
  })

  it('gives no reward on the Android back button', async () => {
    const onResult = await startAd()

    await act(async () => services.backButton.simulatePress())

    expect(onResult).toHaveBeenCalledWith('failed')
  })

  it('does not count the time in the background', async () => {
    await startAd()
    await advanceTimers(4000)

    await setAppStatus(services, 'background')
    await advanceTimers(20_000)
    await setAppStatus(services, 'active')
    await advanceTimers(1000)

    expect(screen.getByText('Your PDF unlocks in 10 s')).toBeOnTheScreen()
  })

  it('does not count the time behind the lock', async () => {
    storeProEntitlement(services)
    storeSettings(services, { lockEnabled: true })
    await startAd()

    await advanceTimers(20_000)
    await act(async () => services.authentication.state.getState().prompt.resolve('success'))

    expect(screen.getByText('Your PDF unlocks in 15 s')).toBeOnTheScreen()
  })
})
