import { importSide, reviewPhoto } from '@test/capture-actions'
import { createTestServices } from '@test/create-test-services'
import { readStoredDocuments, storeDocumentFixture } from '@test/document-fixtures'
import { readImageMetadata } from '@test/image-pixels'
import { renderApp } from '@test/render-app'
import { pressButton } from '@test/user-actions'
import { screen } from '@testing-library/react-native'

let services
let storedDocument

beforeEach(async () => {
  services = await createTestServices()
  storedDocument = storeDocumentFixture(services)
  await renderApp(services)
  await pressButton(/^National ID/)
  await pressButton('More actions')
})

async function startSideImport(actionName) {
  await pressButton(actionName)
  await pressButton(/Import photo/)
}

describe('capturing one side of a stored document', () => {
  it('replaces the front and returns to the document', async () => {
    await startSideImport(/Rescan the front/)

    await importSide(services, 'employee-badge')
    await screen.findByRole('button', { name: 'Share a copy' })

    const [{ front }] = readStoredDocuments(services)
    expect(front.fileName).not.toBe(storedDocument.front.fileName)
    expect(services.imageFiles.listFileNames()).toEqual([front.fileName])
  })

  it('adds the back and keeps the front', async () => {
    await startSideImport(/Add the back/)

    await importSide(services, 'membership-card-back')
    await screen.findByText('Back side saved')

    expect(readStoredDocuments(services)).toMatchObject([
      { front: storedDocument.front, back: { orientation: 'landscape' } },
    ])
  })

  it('uses the format of the document, not the detected one', async () => {
    await startSideImport(/Rescan the front/)

    await importSide(services, 'passport-page')
    await screen.findByText('Front side saved')

    const [{ front }] = readStoredDocuments(services)
    const bytes = await services.imageFiles.readFile(front.fileName)
    expect(await readImageMetadata(bytes)).toMatchObject({ width: 1011, height: 638 })
  })

  it('keeps the old image on Discard', async () => {
    await startSideImport(/Rescan the front/)
    await reviewPhoto(services, 'employee-badge')

    await pressButton('Go back')
    await pressButton('Close')
    await pressButton('Discard')
    await screen.findByRole('button', { name: 'Share a copy' })

    expect(readStoredDocuments(services)).toEqual([storedDocument])
  })

  it('keeps the old image and the review when the disk is full', async () => {
    await startSideImport(/Rescan the front/)
    services.imageFiles.state.setState({ isDiskFull: true })

    await importSide(services, 'employee-badge')
    await screen.findByText('Couldn’t save')

    expect(services.imageFiles.listFileNames()).toEqual([storedDocument.front.fileName])
    expect(screen.getByRole('button', { name: 'Use' })).toBeEnabled()
  })
})
