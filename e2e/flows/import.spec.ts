import { readSpecimenSide } from '@dev/specimens/read-specimen-file'
import { expect } from '@playwright/test'
import { decodePixels, getMeanDifference, readImageMetadata } from '@test/image-pixels'
import { createTruncatedJpeg, openSpecimenPhoto } from '@test/photo-fixtures'

import {
  importCard,
  importSide,
  pickPhoto,
  reviewPhoto,
  startImport,
} from '../support/capture-actions'
import { test } from '../support/fixtures'

async function readDisplayedFront(preview) {
  const image = preview.app.locator('img').filter({ visible: true }).first()
  const dataUri = await image.getAttribute('src')
  return Buffer.from(dataUri.split(',')[1], 'base64')
}

test.beforeEach(({ preview }) => preview.installApp('empty'))

test('stores a sideways 12 MP photo as an upright card without metadata', async ({ preview }) => {
  const photo = await openSpecimenPhoto()
    .rotate(-90)
    .resize(4032)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .toBuffer()

  await importCard(preview, photo)
  await preview.pressButton('Save')
  await preview.expectText('Share a copy')

  const frontBytes = await readDisplayedFront(preview)
  const expectedImage = await decodePixels(readSpecimenSide('id-card-front'))
  expect(getMeanDifference(await decodePixels(frontBytes), expectedImage)).toBeLessThan(15)
  expect((await readImageMetadata(frontBytes)).exif).toBeUndefined()
  await expect(preview.panel.getByLabel('Photo copies in the cache')).toHaveText('0')
})

test('continues with a WebP after an incomplete file', async ({ preview }) => {
  await startImport(preview)
  await pickPhoto(preview, createTruncatedJpeg())
  await preview.expectText('This photo is incomplete')

  await preview.pressButton('Choose another')
  await reviewPhoto(preview, await openSpecimenPhoto().webp().toBuffer())

  await preview.expectText('Card · 85.6 × 54 mm')
})

test('a double tap on Use does not press Save', async ({ preview }) => {
  await startImport(preview)
  await importSide(preview, 'id-card-front')
  await preview.pressButton('Choose photo')
  await reviewPhoto(preview, 'id-card-back')

  await preview.app.getByRole('button', { name: 'Use' }).dblclick()
  await preview.app.getByLabel('Title').fill('Residence permit')
  await preview.pressButton('Save')

  await preview.expectText('Residence permit')
})
