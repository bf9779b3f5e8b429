import { readSpecimenSide } from '@dev/specimens/read-specimen-file'
import { ID_CARD_NUMBER_AREA } from '@dev/specimens/specimen-catalog'
import {
  getFooterTextRatio,
  getMaxCardLevel,
  getWatermarkRatio,
  MAX_ENCODED_BLACK_LEVEL,
} from '@test/copy-pixels'
import { createTestServices } from '@test/create-test-services'
import { decodePixels } from '@test/image-pixels'
import {
  continueToFormatStep,
  dragAcrossArea,
  renderComposer,
  selectPurpose,
  shareFile,
} from '@test/share-actions'

import * as stampFontModule from '@/imaging/stamp-font'

async function shareHotelCopy() {
  const services = await createTestServices()
  await renderComposer(services)
  await selectPurpose('Hotel')
  await dragAcrossArea(ID_CARD_NUMBER_AREA)
  await continueToFormatStep()
  const file = await shareFile(services)
  return { ...file, image: await decodePixels(file.bytes) }
}

describe('a copy for a hotel, with the number blacked out', () => {
  it('is solid black over the number', async () => {
    const { image } = await shareHotelCopy()

    expect(getMaxCardLevel(image, ID_CARD_NUMBER_AREA)).toBeLessThanOrEqual(MAX_ENCODED_BLACK_LEVEL)
  })

  it('has the watermark across the card, which the stored side lacks', async () => {
    const storedSide = await decodePixels(readSpecimenSide('id-card-front'))

    const { image } = await shareHotelCopy()

    expect(getWatermarkRatio(storedSide)).toBeLessThan(0.05)
    expect(getWatermarkRatio(image)).toBeGreaterThan(0.25)
  })

  it('has a footer with the purpose, today’s date and NOT VALID AS ID', async () => {
    const textSpy = jest.spyOn(stampFontModule, 'createTextLine')

    const { image } = await shareHotelCopy()

    expect(textSpy.mock.calls.map(([text]) => text)).toContain(
      'For: Hotel · 2027-01-08 · NOT VALID AS ID',
    )
    expect(getFooterTextRatio(image)).toBeCloseTo(0.1, 1)
  })

  it('is a JPEG that is named after the purpose and the date only', async () => {
    const { fileName, mimeType } = await shareHotelCopy()

    expect([fileName, mimeType]).toEqual(['copy-hotel-2027-01-08.jpg', 'image/jpeg'])
  })
})
