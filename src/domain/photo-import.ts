import type { Size } from './geometry'

export const MAX_PHOTO_MEGAPIXELS = 250
export const MAX_PHOTO_MEGABYTES = 100
/** A bitmap of this size takes 100 MB. */
export const MAX_FULL_DECODE_MEGAPIXELS = 25

const MIN_PHOTO_SIDE_PX = 64
const MILLION = 1_000_000

/** `unavailable`: the system could not provide the file, as with a cloud photo when offline. */
export type ImportFailure =
  | 'tooFewPixels'
  | 'tooManyPixels'
  | 'tooManyPixelsForType'
  | 'fileTooLarge'
  | 'truncated'
  | 'unreadable'
  | 'unavailable'

export class PhotoImportError extends Error {
  override name = 'PhotoImportError'

  constructor(
    readonly failure: ImportFailure,
    message: string,
  ) {
    super(message)
  }
}

export function assertPhotoWithinLimits({
  width,
  height,
  byteLength,
}: Size & { byteLength: number }): void {
  if (width * height > MAX_PHOTO_MEGAPIXELS * MILLION) {
    const message = `size ${width}x${height} exceeds ${MAX_PHOTO_MEGAPIXELS} megapixels`
    throw new PhotoImportError('tooManyPixels', message)
  }
  if (byteLength > MAX_PHOTO_MEGABYTES * MILLION) {
    const message = `byteLength ${byteLength} exceeds ${MAX_PHOTO_MEGABYTES} MB`
    throw new PhotoImportError('fileTooLarge', message)
  }
}

/** For a file type that the system cannot reduce while it decodes. */
export function assertDecodableAtFullSize({ width, height }: Size): void {
  if (width * height > MAX_FULL_DECODE_MEGAPIXELS * MILLION) {
    const message = `size ${width}x${height} exceeds ${MAX_FULL_DECODE_MEGAPIXELS} megapixels`
    throw new PhotoImportError('tooManyPixelsForType', message)
  }
}

/** Rejects an image in which no outline can be placed, such as an icon or a thin strip. */
export function assertCroppableSize({ width, height }: Size): void {
  if (Math.min(width, height) < MIN_PHOTO_SIDE_PX) {
    const message = `size ${width}x${height} has a side below ${MIN_PHOTO_SIDE_PX} px`
    throw new PhotoImportError('tooFewPixels', message)
  }
}
