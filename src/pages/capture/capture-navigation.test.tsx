import { readSpecimenPhoto } from '@dev/specimens/read-specimen-file'
import { importCard, importSide, pickPhoto, reviewPhoto, startImport } from '@test/capture-actions'
import { createTestServices } from '@test/create-test-services'
import { readStoredDocuments } from '@test/document-fixtures'
import { renderApp } from '@test/render-app'
import { enterText, pressButton } from '@test/user-actions'
import { act, screen } from '@testing-library/react-native'

let services

beforeEach(async () => {
  services = await createTestServices()
})

async function pressBackButton(pressCount = 1) {
  for (let index = 0; index < pressCount; index++) {
    await act(async () => services.backButton.simulatePress())
  }
}

function findHeading(name) {
  return screen.findByRole('heading', { name })
}

describe('going back', () => {
  beforeEach(() => renderApp(services))

  it('returns to the wallet when the first picker is cancelled', async () => {
    await startImport()

    await pickPhoto(services, null)

    expect(await findHeading('Wallet')).toBeOnTheScreen()
  })

  it('returns from the review to the corner editor', async () => {
    await startImport()
    await reviewPhoto(services, 'id-card-front')

    await pressBackButton()

    expect(await findHeading('Adjust corners')).toBeOnTheScreen()
  })

  it('returns from the Corners tool to the review', async () => {
    await startImport()
    await reviewPhoto(services, 'id-card-front')
    await pressButton('Corners')

    await pressButton('Go back')

    expect(await findHeading('Front side')).toBeOnTheScreen()
  })

  it('keeps typed details', async () => {
    await importCard(services)
    await enterText('Name on document', 'Alex Specimen')

    await pressButton('Go back')
    await pressButton('Skip')

    expect(screen.getByLabelText('Name on document')).toHaveDisplayValue('Alex Specimen')
  })

  it('keeps the back when the front is reviewed again', async () => {
    await importCard(services, 'id-card-front', 'id-card-back')

    await pressBackButton(4)
    await pressButton('Use')

    expect(screen.getByRole('img', { name: 'Back side' })).toBeOnTheScreen()
  })

  it('drops a captured back on Skip', async () => {
    await importCard(services, 'id-card-front', 'id-card-back')

    await pressBackButton(3)
    await pressButton('Skip')
    await pressButton('Save')
    await screen.findByRole('button', { name: 'Share a copy' })

    expect(readStoredDocuments(services)[0].back).toBeNull()
  })

  it('drops the back of a card when its front is replaced by a passport', async () => {
    await importCard(services, 'id-card-front', 'id-card-back')
    await pressBackButton(4)

    await pressButton('Retake')
    await importSide(services, 'passport-page')
    await pressButton('Save')
    await screen.findByRole('button', { name: 'Share a copy' })

    expect(readStoredDocuments(services)[0]).toMatchObject({ type: 'passport', back: null })
  })

  it('stays in the corner editor on Keep editing', async () => {
    await startImport()
    await pickPhoto(services, 'id-card-front')

    await pressBackButton()
    await pressButton('Keep editing')

    expect(await findHeading('Adjust corners')).toBeOnTheScreen()
  })

  it('leaves no file after Discard', async () => {
    await startImport()
    await pickPhoto(services, 'id-card-front')

    await pressButton('Close')
    await pressButton('Discard')
    await findHeading('Wallet')

    expect(services.photoPicker.state.getState().cachedFiles.size).toBe(0)
    expect(services.imageFiles.listFileNames()).toEqual([])
  })
})

describe('at launch', () => {
  it('resumes with a photo that was picked while the activity was destroyed', async () => {
    services.photoPicker.state.setState({ pendingBytes: readSpecimenPhoto('id-card-front') })

    await renderApp(services)

    expect(await findHeading('Adjust corners')).toBeOnTheScreen()
  })

  it('deletes the copies that a crash left in the cache', async () => {
    const cachedFiles = new Map([['cache/leftover', readSpecimenPhoto('id-card-front')]])
    services.photoPicker.state.setState({ cachedFiles })

    await renderApp(services)

    expect(services.photoPicker.state.getState().cachedFiles.size).toBe(0)
  })
})
