import { readSpecimenSide } from '@dev/specimens/read-specimen-file'
import { importCard, importSide, pickPhoto, reviewPhoto, startImport } from '@test/capture-actions'
import { createTestServices } from '@test/create-test-services'
import { readStoredDocuments } from '@test/document-fixtures'
import { decodePixels, getMeanDifference, readImageMetadata } from '@test/image-pixels'
import { createBothSidesPhoto } from '@test/photo-fixtures'
import { renderApp } from '@test/render-app'
import { pressButton, pressControl } from '@test/user-actions'
import { screen } from '@testing-library/react-native'

let services

beforeEach(async () => {
  services = await createTestServices()
  await renderApp(services)
})

async function saveDocument() {
  await pressButton('Save')
  await screen.findByRole('button', { name: 'Share a copy' })
  return readStoredDocuments(services)[0]
}

async function skipBackAndSave() {
  await pressButton('Use')
  await pressButton('Skip')
  return saveDocument()
}

async function readSideMetadata({ fileName }) {
  return readImageMetadata(await services.imageFiles.readFile(fileName))
}

async function compareWithSpecimen({ fileName }, specimenName) {
  const actual = await decodePixels(await services.imageFiles.readFile(fileName))
  return getMeanDifference(actual, await decodePixels(readSpecimenSide(specimenName)))
}

describe('importing a document', () => {
  it('stores a card as a JPEG of 1011x638 px at 300 dpi', async () => {
    await importCard(services)

    const { front } = await saveDocument()

    expect(await readSideMetadata(front)).toMatchObject({
      format: 'jpeg',
      width: 1011,
      height: 638,
      density: 300,
    })
  })

  it('stores a passport at 1476x1039 px without asking for a back', async () => {
    await startImport()
    await importSide(services, 'passport-page')

    const { type, front } = await saveDocument()

    expect(type).toBe('passport')
    expect(await readSideMetadata(front)).toMatchObject({ width: 1476, height: 1039 })
  })

  it('stores a portrait badge upright', async () => {
    await importCard(services, 'employee-badge')

    const { front } = await saveDocument()

    expect(front.orientation).toBe('portrait')
    expect(await compareWithSpecimen(front, 'employee-badge')).toBeLessThan(15)
  })

  it('stores the back from another photo', async () => {
    await importCard(services, 'id-card-front', 'id-card-back')

    const { back } = await saveDocument()

    expect(await compareWithSpecimen(back, 'id-card-back')).toBeLessThan(15)
  })

  it('stores both cards of a photo that is used for both sides', async () => {
    await startImport()
    await importSide(services, await createBothSidesPhoto())

    await pressButton(/Use the same photo/)
    await pressButton('Continue')
    await pressButton('Use')
    const { front, back } = await saveDocument()

    expect(await compareWithSpecimen(front, 'id-card-front')).toBeLessThan(15)
    expect(await compareWithSpecimen(back, 'id-card-back')).toBeLessThan(15)
  })

  it('renders both sides at passport size when the type changes to passport', async () => {
    await importCard(services, 'id-card-front', 'id-card-back')

    await pressButton(/^Type/)
    await pressControl('radio', 'Passport')
    const { front, back } = await saveDocument()

    expect(await readSideMetadata(front)).toMatchObject({ width: 1476, height: 1039 })
    expect(await readSideMetadata(back)).toMatchObject({ width: 1476, height: 1039 })
  })

  it('runs the detector once for the front', async () => {
    const detectQuad = jest.spyOn(services.cardScanner, 'detectQuad')

    await importCard(services)

    expect(detectQuad).toHaveBeenCalledTimes(1)
  })

  it('holds no file of the photo before Save', async () => {
    await importCard(services)

    expect(services.photoPicker.state.getState().cachedFiles.size).toBe(0)
    expect(services.imageFiles.listFileNames()).toEqual([])
  })
})

describe('the review', () => {
  beforeEach(startImport)

  it('shows the physical size and no warning for a sharp photo', async () => {
    await reviewPhoto(services, 'id-card-front')

    expect(screen.getByText('Card · 85.6 × 54 mm')).toBeOnTheScreen()
    expect(screen.queryByText(/Retake it/)).toBeNull()
  })

  it.each([
    ['id-card-distant', 'Too small to read well'],
    ['id-card-blurred', 'This looks blurred'],
  ])('warns about %s', async (photoName, expectedWarning) => {
    await reviewPhoto(services, photoName)

    expect(screen.getByText(expectedWarning)).toBeOnTheScreen()
  })

  it('removes a shadow by default', async () => {
    await reviewPhoto(services, 'id-card-shadow')

    const { front } = await skipBackAndSave()

    expect(await compareWithSpecimen(front, 'id-card-front')).toBeLessThan(15)
  })

  it('keeps a shadow when Original is selected', async () => {
    await reviewPhoto(services, 'id-card-shadow')

    await pressControl('radio', 'Original')
    const { front } = await skipBackAndSave()

    expect(await compareWithSpecimen(front, 'id-card-front')).toBeGreaterThan(20)
  })

  it('stores a rotated card as 638x1011 px', async () => {
    await reviewPhoto(services, 'id-card-front')

    await pressButton('Rotate')
    await screen.findByText('Card · 54 × 85.6 mm')
    const { front } = await skipBackAndSave()

    expect(await readSideMetadata(front)).toMatchObject({ width: 638, height: 1011 })
  })

  it('replaces the photo on Retake', async () => {
    await reviewPhoto(services, 'id-card-front')

    await pressButton('Retake')
    await reviewPhoto(services, 'membership-card')
    const { front } = await skipBackAndSave()

    expect(await compareWithSpecimen(front, 'membership-card')).toBeLessThan(15)
  })

  it('stays when the picker is cancelled on Retake', async () => {
    await reviewPhoto(services, 'id-card-front')

    await pressButton('Retake')
    await pickPhoto(services, null)

    expect(await screen.findByRole('img', { name: 'Front side' })).toBeOnTheScreen()
  })
})
