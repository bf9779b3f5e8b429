import { File } from 'expo-file-system'
import { Image } from 'expo-image'
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator'
import { Platform } from 'react-native'

import { assertDecodableAtFullSize } from '@/domain/photo-import'
import type { PhotoConversion, PickedPhoto } from '@/services/photo-picker'

const SAVE_OPTIONS = {
  jpeg: { format: SaveFormat.JPEG, compress: 0.95 },
  png: { format: SaveFormat.PNG },
}

/** On Android, expo-image loads these as animations, which the manipulator rejects. */
const ANIMATION_MIME_TYPES = new Set<string | null>(['image/avif', 'image/gif'])

/** Releases `context`. */
async function encodeContext(
  context: ImageManipulatorContext,
  encoding: PhotoConversion['encoding'],
): Promise<Uint8Array> {
  const image = await context.renderAsync().finally(() => context.release())
  const { uri } = await image.saveAsync(SAVE_OPTIONS[encoding]).finally(() => image.release())
  return new File(uri).bytes()
}

/** Decodes straight to `maxSizePx`, so that the bitmap does not grow with the photo. */
async function convertAtBoundedSize(
  { uri }: PickedPhoto,
  { encoding, maxSizePx }: PhotoConversion,
): Promise<Uint8Array> {
  const image = await Image.loadAsync(uri, { maxWidth: maxSizePx, maxHeight: maxSizePx })
  try {
    return await encodeContext(ImageManipulator.manipulate(image), encoding)
  } finally {
    image.release()
  }
}

async function convertAtFullSize(
  { uri, width, height }: PickedPhoto,
  { encoding, maxSizePx }: PhotoConversion,
): Promise<Uint8Array> {
  assertDecodableAtFullSize({ width, height })
  const context = ImageManipulator.manipulate(uri)
  if (Math.max(width, height) > maxSizePx) {
    context.resize(width > height ? { width: maxSizePx } : { height: maxSizePx })
  }
  return encodeContext(context, encoding)
}

export function convertPhoto(photo: PickedPhoto, conversion: PhotoConversion): Promise<Uint8Array> {
  return Platform.OS === 'android' && ANIMATION_MIME_TYPES.has(photo.mimeType)
    ? convertAtFullSize(photo, conversion)
    : convertAtBoundedSize(photo, conversion)
}
