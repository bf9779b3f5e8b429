import { getSpecimenPhotoPath, readSpecimenPhoto } from '@dev/specimens/read-specimen-file'
import type { SpecimenPhotoName } from '@dev/specimens/specimen-catalog'
import sharp from 'sharp'

const START_OF_FRAME_MARKER = Buffer.from([0xff, 0xc0])

/** How far `createBothSidesPhoto` moves the card of `id-card-back` down. */
export const BACK_CARD_OFFSET_PX = 750

/** Returns a sharp pipeline on a specimen photo of 1200x1600 px. */
export function openSpecimenPhoto(name: SpecimenPhotoName = 'id-card-front') {
  return sharp(getSpecimenPhotoPath(name))
}

/** Returns `id-card-front`, extended downwards by the part of `id-card-back` with the card. */
export async function createBothSidesPhoto() {
  const backRegion = await openSpecimenPhoto('id-card-back')
    .extract({ left: 0, top: 450, width: 1200, height: 900 })
    .toBuffer()
  return openSpecimenPhoto()
    .extend({ bottom: 500 })
    .composite([{ input: backRegion, left: 0, top: 450 + BACK_CARD_OFFSET_PX }])
    .jpeg({ quality: 95 })
    .toBuffer()
}

/** Returns a small JPEG whose header declares `width` and `height`. */
export async function createJpegWithDeclaredSize(width: number, height: number) {
  const bytes = await openSpecimenPhoto().resize(16).jpeg().toBuffer()
  const frameOffset = bytes.indexOf(START_OF_FRAME_MARKER)
  bytes.writeUInt16BE(height, frameOffset + 5)
  bytes.writeUInt16BE(width, frameOffset + 7)
  return bytes
}

export function createTruncatedJpeg() {
  return Buffer.from(readSpecimenPhoto('id-card-front').subarray(0, 80_000))
}

export function createTextFile() {
  return Buffer.from('This is not an image.')
}
