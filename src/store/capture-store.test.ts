import { readSpecimenPhoto, readSpecimenPhotoQuad } from '@dev/specimens/read-specimen-file'
import { createTestServices } from '@test/create-test-services'
import { decodePixels } from '@test/image-pixels'

import { createCaptureStore } from './capture-store'

const CROP = {
  quad: readSpecimenPhotoQuad('id-card-front'),
  format: 'ID1',
  orientation: 'landscape',
}

let services
let store

beforeEach(async () => {
  services = await createTestServices()
  store = createCaptureStore(services, { name: 'scanner', side: 'front' }, () => {})
})

function listSteps() {
  return store.getState().steps.map(({ side, name }) => `${side} ${name}`)
}

async function captureFront({ crop = CROP, shouldAdjustCorners = false } = {}) {
  const photo = await decodePixels(readSpecimenPhoto('id-card-front'))
  await store.getState().addCameraPhoto('front', { photo, crop, shouldAdjustCorners })
}

describe('addCameraPhoto', () => {
  it('opens the review', async () => {
    await captureFront()

    expect(listSteps()).toEqual(['front scanner', 'front review'])
  })

  it('opens the corner editor when shouldAdjustCorners is true', async () => {
    await captureFront({ shouldAdjustCorners: true })

    expect(listSteps()).toEqual(['front scanner', 'front corners'])
  })

  it('opens the corner editor when the crop cannot be rendered', async () => {
    jest.spyOn(services.cardScanner, 'rectifyImage').mockRejectedValueOnce(new RangeError())

    await captureFront()

    expect(listSteps()).toEqual(['front scanner', 'front corners'])
  })

  it('replaces the steps of the previous photo', async () => {
    await captureFront()
    store.getState().openStep('scanner', 'front')

    await captureFront()

    expect(listSteps()).toEqual(['front scanner', 'front review'])
  })
})

describe('acceptSide', () => {
  it.each([
    ['ID1', 'back scanner'],
    ['ID3', 'front details'],
  ])('after a scanned %s front opens "%s"', async (format, expectedStep) => {
    await captureFront({ crop: { ...CROP, format } })

    store.getState().acceptSide('front')

    expect(listSteps().at(-1)).toBe(expectedStep)
  })

  it('adds one step when it is called twice', async () => {
    await captureFront()

    store.getState().acceptSide('front')
    store.getState().acceptSide('front')

    expect(listSteps()).toEqual(['front scanner', 'front review', 'back scanner'])
  })
})

describe('openStep', () => {
  it('returns from an import error to the scanner that started the import', async () => {
    jest.spyOn(services.photoPicker, 'pickPhoto').mockRejectedValueOnce(new Error('offline'))
    await store.getState().importPhoto('front')

    store.getState().openStep('scanner', 'front')

    expect(listSteps()).toEqual(['front scanner'])
  })
})

describe('importPhoto', () => {
  it('opens one picker when it is called twice', () => {
    const pickPhoto = jest.spyOn(services.photoPicker, 'pickPhoto')

    store.getState().importPhoto('front')
    store.getState().importPhoto('front')

    expect(pickPhoto).toHaveBeenCalledTimes(1)
  })

  it('drops a photo that arrives after its step was left', async () => {
    const importPromise = store.getState().importPhoto('front')
    store.getState().goBack()

    services.photoPicker.state.getState().prompt.resolve(readSpecimenPhoto('id-card-front'))
    await importPromise

    expect(listSteps()).toEqual(['front scanner'])
    expect(services.photoPicker.state.getState().cachedFiles.size).toBe(0)
  })
})
