import { Image } from 'expo-image'
import { ImageManipulator } from 'expo-image-manipulator'
import { Platform } from 'react-native'

import { convertPhoto } from './convert-photo'

jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ bytes: jest.fn() })) }))
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(() => ({ release: jest.fn() })) } }))
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => ({ uri: 'converted' }), release: jest.fn() }
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() }
  return { ImageManipulator: { manipulate: jest.fn(() => context) }, SaveFormat: {} }
})

const CONVERSION = { encoding: 'jpeg', maxSizePx: 3072 }
const PHOTO_48_MP = { uri: 'picked', width: 8000, height: 6000 }

beforeEach(() => jest.clearAllMocks())

describe('convertPhoto', () => {
  it.each([
    ['image/avif', 'ios'],
    ['image/gif', 'ios'],
    ['image/heic', 'android'],
  ])('decodes %s on %s straight to maxSizePx', async (mimeType, platform) => {
    jest.replaceProperty(Platform, 'OS', platform)

    await convertPhoto({ ...PHOTO_48_MP, mimeType }, CONVERSION)

    expect(Image.loadAsync).toHaveBeenCalledWith('picked', { maxWidth: 3072, maxHeight: 3072 })
  })

  it('passes a 12 MP AVIF file to the manipulator on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android')
    const photo = { uri: 'picked', width: 4000, height: 3000, mimeType: 'image/avif' }

    await convertPhoto(photo, CONVERSION)

    expect(ImageManipulator.manipulate).toHaveBeenCalledWith('picked')
  })

  it('rejects a 48 MP AVIF file on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android')

    const conversion = convertPhoto({ ...PHOTO_48_MP, mimeType: 'image/avif' }, CONVERSION)

    await expect(conversion).rejects.toMatchObject({ failure: 'tooManyPixelsForType' })
  })
})
