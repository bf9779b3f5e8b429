import { createTestServices } from '@test/create-test-services'
import { storeDocumentFixture } from '@test/document-fixtures'
import { endProEntitlement, storeProEntitlement } from '@test/pro-fixtures'
import { renderApp } from '@test/render-app'
import { pressButton } from '@test/user-actions'
import { screen } from '@testing-library/react-native'

const LIMIT_MESSAGE = 'Your free wallet is full. Go Pro to add more.'

async function openWallet({ documentCount, isPro = false }) {
  const services = await createTestServices()
  for (let index = 0; index < documentCount; index++)
    storeDocumentFixture(services, { title: `Card ${index + 1}` })
  if (isPro) storeProEntitlement(services)
  await renderApp(services)
  return services
}

function queryScanButton() {
  return screen.queryByRole('button', { name: /Scan with camera/ })
}

describe('acceptance check 1: free limit', () => {
  it('shows the paywall and no scanner when a free user has 3 documents', async () => {
    await openWallet({ documentCount: 3 })

    await pressButton('Add document')

    expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen()
    expect(queryScanButton()).toBeNull()
  })

  it('offers the scanner when a free user has 2 documents', async () => {
    await openWallet({ documentCount: 2 })

    await pressButton('Add document')

    expect(queryScanButton()).toBeOnTheScreen()
  })

  it('offers the scanner when a Pro user has 3 documents', async () => {
    await openWallet({ documentCount: 3, isPro: true })

    await pressButton('Add document')

    expect(queryScanButton()).toBeOnTheScreen()
  })

  it('continues adding the document after a purchase', async () => {
    await openWallet({ documentCount: 3 })
    await pressButton('Add document')

    await pressButton('Start 3-day free trial')

    expect(await screen.findByRole('button', { name: /Scan with camera/ })).toBeOnTheScreen()
  })

  it('offers no scanner after the paywall is closed without a purchase', async () => {
    await openWallet({ documentCount: 3 })
    await pressButton('Add document')

    await pressButton('Close')

    expect(queryScanButton()).toBeNull()
  })

  it('blocks a new document after a lapse', async () => {
    await endProEntitlement(await openWallet({ documentCount: 4, isPro: true }))

    await pressButton('Add document')

    expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen()
  })

  it('keeps a document beyond the limit shareable after a lapse', async () => {
    await endProEntitlement(await openWallet({ documentCount: 4, isPro: true }))

    await pressButton(/^Card 4/)

    expect(await screen.findByRole('button', { name: 'Share a copy' })).toBeEnabled()
  })
})
