import { importCard } from '@test/capture-actions'
import { createTestServices } from '@test/create-test-services'
import { storeDocumentFixture } from '@test/document-fixtures'
import { endProEntitlement, storeProEntitlement } from '@test/pro-fixtures'
import { renderApp } from '@test/render-app'
import { pressButton, simulateBackground } from '@test/user-actions'
import { getListedTitles, openWallet, searchWallet } from '@test/wallet-actions'
import { screen } from '@testing-library/react-native'
import { millisecondsInDay } from 'date-fns/constants'

async function openWalletWithUnreadableRecord() {
  const services = await createTestServices()
  storeDocumentFixture(services)
  services.keyValueStorage.setValue('document:first', '{')
  await renderApp(services)
  return services
}

describe('the empty wallet', () => {
  it('invites the first scan', async () => {
    await openWallet()

    expect(screen.getByRole('heading', { name: 'Scan your first document' })).toBeOnTheScreen()
  })

  it('opens the photo picker from "Import photo"', async () => {
    const { photoPicker } = await openWallet()

    await pressButton('Import photo')

    expect(photoPicker.state.getState().prompt).not.toBeNull()
  })
})

describe('"Add document"', () => {
  it('offers both sources below the free limit', async () => {
    await openWallet({}, {})

    await pressButton('Add document')

    expect(screen.getByRole('button', { name: /Scan with camera/ })).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: /Import photo/ })).toBeOnTheScreen()
  })

  it('continues from the paywall to the sources after a purchase', async () => {
    await openWallet({}, {}, {})

    await pressButton('Add document')
    await pressButton('Start 3-day free trial')

    expect(await screen.findByRole('heading', { name: 'Add a document' })).toBeOnTheScreen()
  })

  it('offers no source after the paywall is closed', async () => {
    await openWallet({}, {}, {})

    await pressButton('Add document')
    await pressButton('Close')

    expect(screen.queryByRole('heading', { name: 'Add a document' })).toBeNull()
  })
})

describe('"Expiring next"', () => {
  it('shows the time left for the 3 nearest documents', async () => {
    const expiryDates = ['2035-01-01', '2031-05-02', '2027-02-11', '2027-09-14']

    await openWallet(...expiryDates.map(expiryDate => ({ expiryDate })))

    const durations = screen.getAllByText(/^\d+ (days|months|years)$/)
    expect(durations.map(text => text.props.children)).toEqual(['34 days', '8 months', '4 years'])
  })

  it('opens the document of a tile', async () => {
    await openWallet({ expiryDate: '2027-02-11' })

    await pressButton('Expires in 34 days: National ID')

    expect(screen.getByRole('heading', { name: 'National ID' })).toBeOnTheScreen()
  })

  it('is hidden without an upcoming document', async () => {
    await openWallet({ expiryDate: '2027-01-07' }, { expiryDate: null })

    expect(screen.queryByText('Expiring next')).toBeNull()
  })

  it('is hidden during a search', async () => {
    await openWallet({ expiryDate: '2027-02-11' })

    await searchWallet('national')

    expect(screen.queryByText('Expiring next')).toBeNull()
  })
})

describe('the document list', () => {
  it('updates a badge on return to the app', async () => {
    const services = await openWallet({ expiryDate: '2027-01-08' })

    await simulateBackground(services, millisecondsInDay)

    expect(screen.getByText('Expired yesterday')).toBeOnTheScreen()
  })

  it('shows a document that was added during a search', async () => {
    const services = await openWallet({ title: 'Gym' })
    await searchWallet('library')

    await importCard(services)
    await pressButton('Save')
    await screen.findByRole('button', { name: 'Share a copy' })
    await pressButton('Go back')

    expect(getListedTitles()).toEqual(['ID card', 'Gym'])
  })

  it('renders only the rows near the viewport', async () => {
    await openWallet(...Array(50).fill({}))

    expect(screen.getByText('50')).toBeOnTheScreen()
    expect(getListedTitles().length).toBeLessThan(20)
  })

  it('shows a placeholder for a missing image', async () => {
    const services = await createTestServices()
    services.imageFiles.deleteFile(storeDocumentFixture(services).front.fileName)

    await renderApp(services)

    expect(screen.getByLabelText('Image unavailable', { hidden: true })).toBeOnTheScreen()
  })

  it('keeps more than 3 documents after Pro ends', async () => {
    const services = await createTestServices()
    storeProEntitlement(services)
    for (const title of ['A', 'B', 'C', 'D']) storeDocumentFixture(services, { title })
    await renderApp(services)

    await endProEntitlement(services)

    expect(getListedTitles()).toHaveLength(4)
  })
})

describe('the notice of an unreadable record', () => {
  it('appears above the other documents', async () => {
    await openWalletWithUnreadableRecord()

    expect(screen.getByText('1 document can’t be opened')).toBeOnTheScreen()
    expect(getListedTitles()).toEqual(['National ID'])
  })

  it('stays dismissed after a restart', async () => {
    const services = await openWalletWithUnreadableRecord()
    await pressButton('Dismiss')
    await screen.unmount()

    await renderApp(services)

    expect(screen.queryByText(/can’t be opened/)).toBeNull()
  })

  it('returns when another record becomes unreadable', async () => {
    const services = await openWalletWithUnreadableRecord()
    await pressButton('Dismiss')
    await screen.unmount()
    services.keyValueStorage.setValue('document:second', '{')

    await renderApp(services)

    expect(screen.getByText('2 documents can’t be opened')).toBeOnTheScreen()
  })
})
