import { importCard } from '@test/capture-actions'
import { createTestServices } from '@test/create-test-services'
import { readStoredDocuments, storeDocumentFixture } from '@test/document-fixtures'
import { endProEntitlement, storeProEntitlement } from '@test/pro-fixtures'
import { renderApp } from '@test/render-app'
import { enterText, pressButton, pressControl } from '@test/user-actions'
import { screen } from '@testing-library/react-native'

let services

describe('saving a fourth document after Pro has lapsed', () => {
  beforeEach(async () => {
    services = await createTestServices()
    storeProEntitlement(services)
    for (const title of ['First', 'Second', 'Third']) storeDocumentFixture(services, { title })
    await renderApp(services)
    await importCard(services)
    await enterText('Title', 'Fourth')
    await endProEntitlement(services)
    await pressButton('Save')
    await screen.findByText(/Your free wallet is full/)
  })

  it('keeps the draft when the paywall is closed', async () => {
    await pressButton('Close')

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Fourth')
    expect(readStoredDocuments(services)).toHaveLength(3)
  })

  it('saves the draft after a purchase', async () => {
    await pressControl('radio', /Lifetime/)
    await pressButton(/^Buy for/)
    await screen.findByRole('button', { name: 'Share a copy' })

    expect(readStoredDocuments(services).map(({ title }) => title)).toContain('Fourth')
  })
})
