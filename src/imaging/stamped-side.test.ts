import { readSpecimenSide } from '@dev/specimens/read-specimen-file'
import { ID_CARD_NUMBER_AREA, type SpecimenName, SPECIMENS } from '@dev/specimens/specimen-catalog'
import { getMaxCardLevel, MAX_ENCODED_BLACK_LEVEL } from '@test/copy-pixels'
import {
  decodePixels,
  getAreaPixels,
  getMeanDifference,
  getPixel,
  readImageMetadata,
} from '@test/image-pixels'
import { createSolidSide, createStampFixture } from '@test/stamp-fixtures'
import fc from 'fast-check'
import sharp from 'sharp'

import { createRedaction, type Redaction } from '@/domain/redaction'
import type { RgbaImage } from '@/services/card-scanner'

import { ImageDecodeError, readRgbaImage, runAndDispose } from './skia-image'
import {
  createStackedJpeg,
  createStampedSide,
  renderStampedImage,
  type SourceSide,
} from './stamped-side'

const FOOTER_COLOR = [27, 39, 64]
const PORTRAIT_CARD = { format: 'ID1', orientation: 'portrait' } as const

function readSide(name: SpecimenName): SourceSide {
  return { name: 'front', ...SPECIMENS[name].layout, sourceBytes: readSpecimenSide(name) }
}

/** Returns the pixels before JPEG encoding. */
async function renderPixels(side: SourceSide, redactions: Redaction[] = [], recipientName = '') {
  const stamp = await createStampFixture(recipientName)
  return runAndDispose(renderStampedImage(side, redactions, stamp), readRgbaImage)
}

function listColors(pixels: number[][]) {
  return [...new Set(pixels.map(pixel => pixel.join()))]
}

/** Returns the fraction of `area` that differs visibly from the grey `backgroundLevel`. */
function getMarkedRatio(image: RgbaImage, area: Redaction, backgroundLevel: number) {
  const pixels = getAreaPixels(image, area)
  const isMarked = (value: number) => value < backgroundLevel - 40 || value > backgroundLevel + 40
  return pixels.filter(pixel => pixel.some(isMarked)).length / pixels.length
}

/** Returns a lossless image in which every pixel that a box touches has the grey `level`. */
async function fillBoxes({ width, height, pixels }: RgbaImage, boxes: Redaction[], level: number) {
  const filledPixels = Buffer.from(pixels)
  const color = Buffer.from([level, level, level, 255])
  for (const box of boxes) {
    const left = Math.floor(box.x * width)
    const right = Math.min(Math.ceil(box.x * width + box.width * width), width)
    const bottom = Math.min(box.y * height + box.height * height, height)
    for (let y = Math.floor(box.y * height); y < bottom; y++) {
      filledPixels.fill(color, (y * width + left) * 4, (y * width + right) * 4)
    }
  }
  const image = sharp(filledPixels, { raw: { width, height, channels: 4 } })
  return new Uint8Array(await image.png({ compressionLevel: 0 }).toBuffer())
}

describe('redaction', () => {
  it('exports identical bytes for two sources that differ only inside the boxes', async () => {
    const stamp = await createStampFixture()
    const coordinate = fc.integer({ min: -1000, max: 11_000 }).map(value => value / 10_000)
    const point = fc.record({ x: coordinate, y: coordinate })
    const box = fc.tuple(point, point).map(([start, end]) => createRedaction(start, end))
    const specimenName = fc.constantFrom('id-card-front', 'employee-badge', 'passport-page')

    const property = fc.asyncProperty(
      specimenName,
      fc.array(box, { minLength: 1, maxLength: 4 }),
      async (name, boxes) => {
        const side = readSide(name)
        const source = await decodePixels(side.sourceBytes)
        const firstSide = { ...side, sourceBytes: await fillBoxes(source, boxes, 30) }
        const secondSide = { ...side, sourceBytes: await fillBoxes(source, boxes, 255) }

        const firstBytes = createStampedSide(firstSide, boxes, stamp).stampedJpegBytes
        const secondBytes = createStampedSide(secondSide, boxes, stamp).stampedJpegBytes

        expect(Buffer.compare(firstBytes, secondBytes)).toBe(0)
      },
    )
    await fc.assert(property, { seed: 1, numRuns: 12, endOnFailure: true })
  })

  it.each([
    ['left', { x: 0, y: 0.4, width: 0.05, height: 0.2 }],
    ['right', { x: 0.95, y: 0.4, width: 0.05, height: 0.2 }],
    ['top', { x: 0.4, y: 0, width: 0.2, height: 0.05 }],
    ['bottom', { x: 0.4, y: 0.95, width: 0.2, height: 0.05 }],
  ])('fills a box on the %s border with exact black', async (_border, box) => {
    const image = await renderPixels(await createSolidSide('white'), [box])

    expect(listColors(getAreaPixels({ ...image, height: 638 }, box))).toEqual(['0,0,0'])
  })

  it('clips the stamp out of a box on a portrait side', async () => {
    const box = { x: 0.4, y: 0.45, width: 0.2, height: 0.1 }

    const image = await renderPixels(readSide('employee-badge'), [box])

    expect(listColors(getAreaPixels({ ...image, height: 1011 }, box))).toEqual(['0,0,0'])
  })

  it.each([
    ['up to its edges', ID_CARD_NUMBER_AREA, MAX_ENCODED_BLACK_LEVEL],
    ['from 2 px inside', { x: 0.337, y: 0.613, width: 0.206, height: 0.064 }, 24],
  ])('stays black after JPEG encoding, %s', async (_extent, area, maxLevel) => {
    const side = createStampedSide(
      readSide('id-card-front'),
      [ID_CARD_NUMBER_AREA],
      await createStampFixture(),
    )

    const image = await decodePixels(side.stampedJpegBytes)

    expect(getMaxCardLevel(image, area)).toBeLessThanOrEqual(maxLevel)
  })
})

describe('stamp', () => {
  it.each([
    ['white', 255],
    ['black', 0],
  ])('shows the watermark on a %s card', async (color, level) => {
    const image = await renderPixels(await createSolidSide(color))

    const center = { x: 0.35, y: 0.3, width: 0.3, height: 0.3 }
    expect(getMarkedRatio(image, center, level)).toBeGreaterThan(0.3)
  })

  it.each([
    ['white', 255],
    ['black', 0],
  ])('shows the repeated lines in every corner of a %s card', async (color, level) => {
    const card = { ...(await renderPixels(await createSolidSide(color))), height: 638 }

    const corners = [0, 0.85].flatMap(x =>
      [0, 0.85].map(y => ({ x, y, width: 0.15, height: 0.15 })),
    )
    const markedRatios = corners.map(corner => getMarkedRatio(card, corner, level))
    expect(Math.min(...markedRatios)).toBeGreaterThan(0.02)
  })

  it('starts the footer band on the first row below the card', async () => {
    const image = await renderPixels(await createSolidSide('white'), [
      { x: 0, y: 0, width: 1, height: 1 },
    ])

    expect([getPixel(image, 0, 637), getPixel(image, 0, 638)]).toEqual([[0, 0, 0], FOOTER_COLOR])
  })

  it('fits the longest footer in the narrowest band', async () => {
    const image = await renderPixels(await createSolidSide('white', PORTRAIT_CARD))

    const leftMargin = getAreaPixels(image, { x: 0, y: 0.96, width: 0.05, height: 0.04 })
    expect(listColors(leftMargin)).toEqual([FOOTER_COLOR.join()])
  })

  // Characters that the font lacks would all draw as the same placeholder glyph.
  it.each([
    ['Latin with accents', 'ôéñ', 'łőş'],
    ['Greek', 'Αθήνα', 'Ρόδος'],
    ['Cyrillic', 'Львів', 'София'],
  ])('draws distinct glyphs for a recipient name in %s', async (_script, firstName, secondName) => {
    const side = await createSolidSide('white')

    const firstImage = await renderPixels(side, [], firstName)
    const secondImage = await renderPixels(side, [], secondName)

    expect(Buffer.compare(firstImage.pixels, secondImage.pixels)).not.toBe(0)
  })
})

describe('createStampedSide', () => {
  it('writes no EXIF data', async () => {
    const side = await createSolidSide('white')
    const source = sharp(Buffer.from(side.sourceBytes)).withExif({
      IFD0: { Artist: 'Alex Specimen' },
    })
    const sourceBytes = new Uint8Array(await source.toBuffer())

    const { stampedJpegBytes } = createStampedSide(
      { ...side, sourceBytes },
      [],
      await createStampFixture(),
    )

    expect((await readImageMetadata(stampedJpegBytes)).exif).toBeUndefined()
  })

  it('throws when the source is not an image', async () => {
    const side = { ...readSide('id-card-front'), sourceBytes: new Uint8Array(16) }
    const stamp = await createStampFixture()

    expect(() => createStampedSide(side, [], stamp)).toThrow(ImageDecodeError)
  })
})

describe('createStackedJpeg', () => {
  it('holds the second side, almost unchanged, below the first', async () => {
    const stamp = await createStampFixture()
    const front = createStampedSide(readSide('id-card-front'), [], stamp)
    const back = createStampedSide(readSide('id-card-back'), [], stamp)

    const stacked = await decodePixels(createStackedJpeg([front, back]))

    const expected = await decodePixels(back.stampedJpegBytes)
    const actual = { ...expected, pixels: stacked.pixels.slice(-expected.pixels.length) }
    expect(getMeanDifference(actual, expected)).toBeLessThan(1)
  })
})
