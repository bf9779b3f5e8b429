import { PDFDocument } from '@cantoo/pdf-lib'
import { expectLengthMm, findRegionsMm, isGreen, rasterizePdf } from '@test/pdf-pages'
import { createSolidSide, createStampFixture } from '@test/stamp-fixtures'

import type { SideLayout } from '@/domain/document-format'
import type { PaperSize } from '@/domain/paper-size'

import { createPdf } from './pdf'
import { createStampedSide, type StampedSide } from './stamped-side'

const CARD = { format: 'ID1', orientation: 'landscape' } as const
const PORTRAIT_CARD = { format: 'ID1', orientation: 'portrait' } as const
const PASSPORT = { format: 'ID3', orientation: 'landscape' } as const
const PORTRAIT_PASSPORT = { format: 'ID3', orientation: 'portrait' } as const

const isInk = (_red: number, _green: number, blue: number) => blue < 200

async function createSide(layout: SideLayout, color = 'lime') {
  return createStampedSide(await createSolidSide(color, layout), [], await createStampFixture())
}

function createPdfFixture(sides: StampedSide[], paperSize: PaperSize = 'A4') {
  return createPdf(sides, { paperSize, printNote: 'Print at 100%' })
}

describe('createPdf', () => {
  it.each([
    ['portrait card', PORTRAIT_CARD, 54, 85.6],
    ['passport page', PASSPORT, 125, 88],
    ['portrait passport page', PORTRAIT_PASSPORT, 88, 125],
  ])('prints the second %s at its physical size', async (_name, layout, widthMm, heightMm) => {
    const pdfBytes = await createPdfFixture([
      await createSide(layout, 'gray'),
      await createSide(layout),
    ])

    const [region] = findRegionsMm(await rasterizePdf(pdfBytes), isGreen)

    expectLengthMm(region?.width, widthMm)
    expectLengthMm(region?.height, heightMm)
  })

  it('keeps the tallest pair of sides clear of the note on Letter', async () => {
    const pdfBytes = await createPdfFixture(
      [await createSide(PASSPORT), await createSide(PORTRAIT_PASSPORT)],
      'Letter',
    )

    const [, back, note] = findRegionsMm(await rasterizePdf(pdfBytes), isInk)

    expect(note!.y - (back!.y + back!.height)).toBeGreaterThan(5)
  })

  it('draws a ruler that is 50 mm long', async () => {
    const pdfBytes = await createPdfFixture([await createSide(CARD)])

    const [, , ruler] = findRegionsMm(await rasterizePdf(pdfBytes), isInk)

    expectLengthMm(ruler?.width, 50)
  })

  it.each([
    ['A4', 595.28, 841.89],
    ['Letter', 612, 792],
  ] as const)('has exactly one %s page', async (paperSize, width, height) => {
    const pdf = await PDFDocument.load(await createPdfFixture([await createSide(CARD)], paperSize))

    expect(pdf.getPages().map(page => page.getSize())).toEqual([
      { width: expect.closeTo(width), height: expect.closeTo(height) },
    ])
  })

  it('asks the viewer not to scale the print', async () => {
    const pdfBytes = await createPdfFixture([await createSide(CARD)])

    expect(Buffer.from(pdfBytes).includes('/PrintScaling /None')).toBe(true)
  })

  it('has no metadata', async () => {
    const pdfBytes = await createPdfFixture([await createSide(CARD)])

    expect(
      Buffer.from(pdfBytes)
        .toString('latin1')
        .match(/\/(Info|Metadata)\b/),
    ).toBeNull()
  })

  it('embeds the stamped JPEG unchanged', async () => {
    const side = await createSide(CARD)

    const pdfBuffer = Buffer.from(await createPdfFixture([side]))

    expect(pdfBuffer.includes(Buffer.from(side.stampedJpegBytes))).toBe(true)
  })

  it('embeds only one image for a side', async () => {
    const pdfBuffer = Buffer.from(await createPdfFixture([await createSide(CARD)]))

    expect(pdfBuffer.toString('latin1').match(/\/Subtype \/Image/g)).toHaveLength(1)
  })
})
