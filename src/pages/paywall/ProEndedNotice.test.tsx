import { createTestServices } from '@test/create-test-services'
import { endProEntitlement, storeProEntitlement } from '@test/pro-fixtures'
import { renderApp } from '@test/render-app'
import { pressButton } from '@test/user-actions'
import { screen } from '@testing-library/react-native'

async function openWalletAfterLapse() {
  const services = await createTestServices()
  storeProEntitlement(services)
  await renderApp(services)
  await endProEntitlement(services)
  return services
}

describe('ProEndedNotice', () => {
  it('says that the lock and the reminders have ended', async () => {
    await openWalletAfterLapse()

    expect(screen.getByText(/App lock and expiry reminders/)).toBeOnTheScreen()
  })

  it('stays dismissed after a restart', async () => {
    const services = await openWalletAfterLapse()
    await pressButton('Dismiss')

    await screen.unmount()
    await renderApp(services)

    expect(screen.queryByText('Pro has ended')).toBeNull()
  })

  it('disappears after a new purchase', async () => {
    await openWalletAfterLapse()

    await pressButton('Get Pro again')
    await pressButton('Subscribe for $9.99 a year')

    expect(screen.getByRole('heading', { name: 'Wallet' })).toBeOnTheScreen()
    expect(screen.queryByText('Pro has ended')).toBeNull()
  })
})
