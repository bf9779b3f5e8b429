import { importCard, importSide, pickPhoto } from '@test/capture-actions'
import { createTestServices } from '@test/create-test-services'
import {
  readStoredDocuments,
  storeDocumentFixture,
  truncateSideFile,
} from '@test/document-fixtures'
import { renderApp } from '@test/render-app'
import { pressButton, pressControl } from '@test/user-actions'
import { openDocument, openWallet } from '@test/wallet-actions'
import { fireEvent, screen } from '@testing-library/react-native'

/** The width of the safe-area frame in Jest. */
const SCREEN_WIDTH = 320

function getFrontButton() {
  return screen.getByRole('button', { name: 'View the front full screen' })
}

async function selectAction(name) {
  await pressButton('More actions')
  await pressButton(name)
}

describe('the details', () => {
  it.each([
    [{ holderName: 'Zoë Weiß' }, 'Zoë Weiß'],
    [{ issueCountry: 'US' }, 'United States'],
    [{ expiryDate: '2031-05-02' }, 'May 2, 2031'],
    [{ expiryDate: '2027-02-11' }, 'Expires in 34 days'],
    [{ notes: '{{count}} $t(common.pro)' }, '{{count}} $t(common.pro)'],
  ])('show %j as "%s"', async (fixture, expectedText) => {
    await openDocument(fixture)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it('omit a field without a value', async () => {
    await openDocument({ number: null })

    expect(screen.queryByText('Number')).toBeNull()
  })
})

describe('the sides', () => {
  it.each([
    ['id_card', 'id-card-front', 85.6 / 54],
    ['id_card', 'employee-badge', 54 / 85.6],
    ['passport', 'passport-page', 125 / 88],
  ])('of type %s show %s at its true aspect ratio', async (type, front, expectedRatio) => {
    await openDocument({ type, front })

    const { width, height } = getFrontButton().children[0].props.style
    expect(width / height).toBeCloseTo(expectedRatio)
  })

  it('select the back’s thumbnail after a swipe', async () => {
    await openDocument({ back: 'id-card-back' })
    const [pager] = screen.container.queryAll(element => element.props.pagingEnabled)

    await fireEvent.scroll(pager, {
      nativeEvent: { contentOffset: { x: SCREEN_WIDTH, y: 0 } },
    })

    expect(screen.getByRole('radio', { name: 'Back' })).toBeChecked()
  })

  it('open full screen on a tap', async () => {
    await openDocument({ back: 'id-card-back' })

    await pressButton('View the back full screen')

    expect(screen.getByRole('img', { name: 'Back side' })).toBeOnTheScreen()
  })

  it('can be switched in the full-screen view', async () => {
    await openDocument({ back: 'id-card-back' })
    await pressButton('View the back full screen')

    await pressControl('radio', 'Front')

    expect(screen.getByRole('img', { name: 'Front side' })).toBeOnTheScreen()
  })

  it('offer a rescan when an image fails to decode', async () => {
    await openDocument()
    const [image] = getFrontButton().queryAll(element => 'onError' in element.props)

    await fireEvent(image, 'error', { nativeEvent: { error: 'decoding failed' } })

    expect(screen.getByRole('button', { name: 'Rescan the front' })).toBeOnTheScreen()
  })

  it('offer a rescan when a file is truncated', async () => {
    const services = await createTestServices()
    await truncateSideFile(services, storeDocumentFixture(services).front)
    await renderApp(services)

    await pressButton(/^National ID/)

    expect(await screen.findByRole('button', { name: 'Rescan the front' })).toBeOnTheScreen()
  })

  it('recover a missing image through a rescan', async () => {
    const services = await createTestServices()
    services.imageFiles.deleteFile(storeDocumentFixture(services).front.fileName)
    await renderApp(services)
    await pressButton(/^National ID/)

    await pressButton('Rescan the front')
    await pressButton(/Import photo/)
    await importSide(services, 'id-card-front')

    expect(
      await screen.findByRole('button', { name: 'View the front full screen' }),
    ).toBeOnTheScreen()
  })
})

describe('the actions', () => {
  it('add the back', async () => {
    const services = await openDocument()

    await pressButton('Add the back')
    await pressButton(/Import photo/)
    await importSide(services, 'id-card-back')

    expect(await screen.findByRole('radio', { name: 'Back' })).toBeOnTheScreen()
  })

  it('keep the old image after a cancelled rescan', async () => {
    const services = await openDocument({ back: 'id-card-back' })
    const documentsBefore = readStoredDocuments(services)

    await selectAction('Rescan the back')
    await pressButton(/Import photo/)
    await pickPhoto(services, null)

    await screen.findByRole('button', { name: 'Share a copy' })
    expect(readStoredDocuments(services)).toEqual(documentsBefore)
  })

  it('remove the back and its file after confirmation', async () => {
    const services = await openDocument({ back: 'id-card-back' })

    await selectAction('Remove the back')
    await pressButton('Remove')

    expect(screen.queryByRole('radio', { name: 'Back' })).toBeNull()
    expect(services.imageFiles.listFileNames()).toHaveLength(1)
  })

  it('delete the document and its files after confirmation', async () => {
    const services = await openDocument({ back: 'id-card-back' })

    await selectAction('Delete document')
    await pressButton('Delete')

    expect(screen.getByText('Scan your first document')).toBeOnTheScreen()
    expect(services.imageFiles.listFileNames()).toEqual([])
  })

  it('keep the document when its deletion is cancelled', async () => {
    const services = await openDocument()

    await selectAction('Delete document')
    await pressButton('Cancel')

    expect(readStoredDocuments(services)).toHaveLength(1)
  })

  it.each([
    ['Delete document', 'Delete', 'Couldn’t delete'],
    ['Remove the back', 'Remove', 'Couldn’t save'],
  ])('report a failure of "%s"', async (actionName, confirmLabel, expectedText) => {
    const services = await openDocument({ back: 'id-card-back' })
    services.keyValueStorage.state.setState({ isDiskFull: true })

    await selectAction(actionName)
    await pressButton(confirmLabel)

    expect(await screen.findByText(expectedText)).toBeOnTheScreen()
    expect(services.imageFiles.listFileNames()).toHaveLength(2)
  })
})

describe('the backup notice', () => {
  it('appears after the first save', async () => {
    await importCard(await openWallet())

    await pressButton('Save')

    expect(await screen.findByText(/aren’t in this phone’s backups/)).toBeOnTheScreen()
  })

  it('does not appear again after a restart', async () => {
    const services = await openDocument()
    await screen.unmount()
    await renderApp(services)

    await pressButton(/^National ID/)

    expect(screen.queryByText('Saved on this phone only')).toBeNull()
  })
})
