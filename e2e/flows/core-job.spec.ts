import { ID_CARD_NUMBER_AREA } from '@dev/specimens/specimen-catalog'
import { expect } from '@playwright/test'
import { getFooterTextRatio, getWatermarkRatio } from '@test/copy-pixels'

import { importCard } from '../support/capture-actions'
import { test } from '../support/fixtures'
import {
  dragAcrossArea,
  expectBlackArea,
  selectPurpose,
  shareImage,
} from '../support/share-actions'

test('imports a photo of a card and shares a stamped, redacted copy', async ({ preview }) => {
  await preview.installApp('empty')
  await importCard(preview, 'id-card-front')
  await preview.pressButton('Save')

  await preview.pressButton('Share a copy')
  await selectPurpose(preview, 'Hotel')
  await dragAcrossArea(preview, ID_CARD_NUMBER_AREA)
  const { fileName, image } = await shareImage(preview)

  expect(fileName).toMatch(/^copy-hotel-\d{4}-\d{2}-\d{2}\.jpg$/)
  expect([image.width, image.height]).toEqual([1011, 711])
  expectBlackArea(image, ID_CARD_NUMBER_AREA)
  expect(getWatermarkRatio(image)).toBeGreaterThan(0.25)
  expect(getFooterTextRatio(image)).toBeCloseTo(0.1, 1)
})
