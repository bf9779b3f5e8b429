import { inspectImageFile } from '@/domain/image-file'
import { assertPhotoWithinLimits, PhotoImportError } from '@/domain/photo-import'
import type { PhotoPicker, PickedPhoto } from '@/services/photo-picker'

import { decodeWorkingImage, MAX_WORKING_IMAGE_SIZE_PX, type WorkingImage } from './working-image'

/** Returns `photo` as a JPEG or PNG of at most the working size. */
async function readWorkingBytes(picker: PhotoPicker, photo: PickedPhoto): Promise<Uint8Array> {
  const file = inspectImageFile(
    (offset, byteCount) => picker.readBytes(photo, offset, byteCount),
    photo.byteLength,
  )
  if (file.isTruncated) {
    throw new PhotoImportError('truncated', `no end marker in ${photo.byteLength} bytes`)
  }

  // PNG is many times slower to encode, so it is used only to keep transparency.
  const encoding = file.canHaveAlpha ? 'png' : 'jpeg'
  const longSidePx = Math.max(photo.width, photo.height)
  const isWithinWorkingSize = longSidePx > 0 && longSidePx <= MAX_WORKING_IMAGE_SIZE_PX
  return file.encoding === encoding && isWithinWorkingSize
    ? picker.readBytes(photo, 0, photo.byteLength)
    : picker.convertPhoto(photo, { encoding, maxSizePx: MAX_WORKING_IMAGE_SIZE_PX })
}

/** Checks the limits before any decoding. */
export async function decodePickedPhoto(
  picker: PhotoPicker,
  photo: PickedPhoto,
): Promise<WorkingImage> {
  assertPhotoWithinLimits(photo)
  return decodeWorkingImage(await readWorkingBytes(picker, photo))
}
