import { PhotoImportError } from '@/domain/photo-import'
import { decodePickedPhoto } from '@/imaging/decode-picked-photo'
import { detectSecondCard } from '@/imaging/detect-second-card'
import type { PickedPhoto } from '@/services/photo-picker'
import type { Services } from '@/services/services'

import type { SideDraft, SidePhoto } from './capture-draft'

export type CaptureServices = Pick<Services, 'cardScanner' | 'photoPicker'>

function rejectAsUnavailable(error: unknown): never {
  throw new PhotoImportError('unavailable', `pickPhoto failed: ${String(error)}`)
}

/** Shows the picker, unless `pendingPhoto` is given. Returns null when the user cancels. */
export async function loadPickedPhoto(
  { cardScanner, photoPicker }: CaptureServices,
  pendingPhoto?: PickedPhoto,
): Promise<SidePhoto | null> {
  const pickedPhoto = pendingPhoto ?? (await photoPicker.pickPhoto().catch(rejectAsUnavailable))
  if (!pickedPhoto) return null
  const photo = await decodePickedPhoto(photoPicker, pickedPhoto)
  return { source: 'import', photo, detectedCrop: await cardScanner.detectQuad(photo) }
}

/** Returns the front's photo for the back. Its detected crop is never the front's own card. */
export async function reuseFrontPhoto(
  { cardScanner }: CaptureServices,
  front: SideDraft | null,
): Promise<SidePhoto | null> {
  if (!front?.preview) return null
  const detectedCrop = await detectSecondCard(cardScanner, front.photo, front.preview.crop.quad)
  return { source: front.source, photo: front.photo, detectedCrop }
}
