import { readSpecimenSide } from '@dev/specimens/read-specimen-file'
import { createTestServices } from '@test/create-test-services'
import { storeDocumentFixture, truncateSideFile } from '@test/document-fixtures'
import { decodePixels, getMeanDifference, readImageMetadata } from '@test/image-pixels'
import sharp from 'sharp'

import { convertStoredSides } from './convert-stored-sides'

async function storeDocument(fixture) {
  const services = await createTestServices()
  return { imageFiles: services.imageFiles, document: storeDocumentFixture(services, fixture) }
}

describe('convertStoredSides', () => {
  it('replaces no side when the format is unchanged', async () => {
    const { imageFiles, document } = await storeDocument()

    expect(await convertStoredSides(imageFiles, document, 'ID1')).toEqual({})
  })

  it.each([
    ['id_card', 'id-card-front', 'ID3', 1476, 1039],
    ['employee_badge', 'employee-badge', 'ID3', 1039, 1476],
    ['passport', 'passport-page', 'ID1', 1011, 638],
  ])('converts the %s side %s to %s at %ix%i px', async (type, front, format, width, height) => {
    const { imageFiles, document } = await storeDocument({ type, front })

    const sides = await convertStoredSides(imageFiles, document, format)

    expect(await readImageMetadata(sides.front.jpegBytes)).toMatchObject({
      width,
      height,
      density: 300,
    })
  })

  it('keeps the whole picture', async () => {
    const { imageFiles, document } = await storeDocument({ back: 'id-card-back' })
    const original = await decodePixels(readSpecimenSide('id-card-back'))

    const { back } = await convertStoredSides(imageFiles, document, 'ID3')

    const restoredBytes = await sharp(Buffer.from(back.jpegBytes))
      .resize(1011, 638, { fit: 'fill' })
      .png()
      .toBuffer()
    expect(getMeanDifference(await decodePixels(restoredBytes), original)).toBeLessThan(3)
  })

  it('omits a missing side', async () => {
    const { imageFiles, document } = await storeDocument({ back: 'id-card-back' })
    imageFiles.deleteFile(document.front.fileName)

    expect(Object.keys(await convertStoredSides(imageFiles, document, 'ID3'))).toEqual(['back'])
  })

  it('omits a corrupt side', async () => {
    const { imageFiles, document } = await storeDocument()
    imageFiles.writeFile(document.front.fileName, new Uint8Array(16))

    expect(await convertStoredSides(imageFiles, document, 'ID3')).toEqual({})
  })

  it('omits a truncated side', async () => {
    const { imageFiles, document } = await storeDocument()
    await truncateSideFile({ imageFiles }, document.front)

    expect(Object.keys(await convertStoredSides(imageFiles, document, 'ID3'))).toEqual([])
  })

  it('rejects when an existing side cannot be read', async () => {
    const { imageFiles, document } = await storeDocument()
    jest.spyOn(imageFiles, 'readFile').mockRejectedValue(new Error('EIO'))

    await expect(convertStoredSides(imageFiles, document, 'ID3')).rejects.toThrow('EIO')
  })
})
