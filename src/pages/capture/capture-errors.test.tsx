import { importCard, pickPhoto, reviewPhoto, startImport } from '@test/capture-actions'
import { createTestServices } from '@test/create-test-services'
import { readStoredDocuments } from '@test/document-fixtures'
import {
  createJpegWithDeclaredSize,
  createTextFile,
  createTruncatedJpeg,
  openSpecimenPhoto,
} from '@test/photo-fixtures'
import { renderApp } from '@test/render-app'
import { pressButton } from '@test/user-actions'
import { screen } from '@testing-library/react-native'

let services

beforeEach(async () => {
  services = await createTestServices()
  await renderApp(services)
})

describe('a failed import', () => {
  beforeEach(startImport)

  it.each([
    ['a text file', 'Couldn’t open this file', createTextFile],
    ['an empty file', 'Couldn’t open this file', () => new Uint8Array()],
    ['a truncated JPEG', 'This photo is incomplete', createTruncatedJpeg],
    ['an icon', 'This photo is too small', () => openSpecimenPhoto().resize(32).toBuffer()],
    ['300 MP', 'This photo is too large', () => createJpegWithDeclaredSize(20_000, 15_000)],
    ['101 MB', 'This file is too large', () => new Uint8Array(101_000_000)],
  ])('of %s shows "%s"', async (_, expectedTitle, createFile) => {
    await pickPhoto(services, await createFile())

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen()
  })

  it('explains a photo that the library cannot provide', async () => {
    services.photoPicker.state.setState({ downloadBehavior: 'fails' })

    await pickPhoto(services, 'id-card-front')

    expect(await screen.findByText('Couldn’t get this photo')).toBeOnTheScreen()
  })

  it('leaves no file in the cache', async () => {
    await pickPhoto(services, createTextFile())
    await screen.findByText('Couldn’t open this file')

    expect(services.photoPicker.state.getState().cachedFiles.size).toBe(0)
  })

  it('continues with Choose another', async () => {
    await pickPhoto(services, createTextFile())

    await pressButton('Choose another')
    await pickPhoto(services, 'id-card-front')

    expect(await screen.findByText('Adjust corners')).toBeOnTheScreen()
  })

  it('keeps the previous photo on Retake', async () => {
    await reviewPhoto(services, 'id-card-front')
    await pressButton('Retake')
    await pickPhoto(services, createTruncatedJpeg())

    await pressButton('Go back')

    expect(screen.getByRole('img', { name: 'Front side' })).toBeOnTheScreen()
  })
})

describe('a failed rectification', () => {
  it('shows an error and stays in the corner editor', async () => {
    jest.spyOn(services.cardScanner, 'rectifyImage').mockRejectedValueOnce(new RangeError())
    await startImport()
    await pickPhoto(services, 'id-card-front')

    await pressButton('Continue')

    expect(await screen.findByText('Couldn’t straighten the picture')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled()
  })
})

describe('a full disk', () => {
  it('keeps the draft, so that a second Save succeeds', async () => {
    await importCard(services)
    services.imageFiles.state.setState({ isDiskFull: true })
    await pressButton('Save')
    await screen.findByText('Couldn’t save')

    services.imageFiles.state.setState({ isDiskFull: false })
    await pressButton('Save')
    await screen.findByRole('button', { name: 'Share a copy' })

    expect(readStoredDocuments(services)).toHaveLength(1)
  })
})
