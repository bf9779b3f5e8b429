import {
  AlphaType,
  ColorType,
  type ImageInfo,
  type SkCanvas,
  type SkData,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia'

import type { Size } from '@/domain/geometry'
import type { RgbaImage } from '@/services/card-scanner'

export const BYTES_PER_PIXEL = 4

export class ImageDecodeError extends Error {
  override name = 'ImageDecodeError'

  constructor(byteLength: number) {
    super(`cannot decode an image from ${byteLength} bytes`)
  }
}

/** Calls the synchronous `operation`, then disposes `resource`, also when it throws. */
export function runAndDispose<Resource extends { dispose(): void }, Result>(
  resource: Resource,
  operation: (resource: Resource) => Result,
): Result {
  try {
    return operation(resource)
  } finally {
    resource.dispose()
  }
}

export function createSkiaData(bytes: Uint8Array): SkData {
  // On a phone, `fromBytes` reads the whole underlying buffer and ignores the view's range.
  const isWholeBuffer = bytes.byteLength === bytes.buffer.byteLength
  return Skia.Data.fromBytes(isWholeBuffer ? bytes : new Uint8Array(bytes))
}

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() }
}

/** Decodes a JPEG or PNG and applies its EXIF orientation. The caller disposes the result. */
export function decodeImage(bytes: Uint8Array): SkImage {
  const image = runAndDispose(createSkiaData(bytes), data => Skia.Image.MakeImageFromEncoded(data))
  if (!image) throw new ImageDecodeError(bytes.byteLength)
  return image
}

/** Calls `draw` with a white raster canvas of `size`. The caller disposes the result. */
export function renderImage({ width, height }: Size, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = Skia.Surface.Make(width, height)
  if (!surface) throw new RangeError(`cannot allocate a surface of ${width}x${height} px`)
  return runAndDispose(surface, () => {
    const canvas = surface.getCanvas()
    canvas.clear(Skia.Color('white'))
    draw(canvas)
    return surface.makeImageSnapshot()
  })
}

function createRgbaInfo({ width, height }: Size): ImageInfo {
  return { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque }
}

/** Copies the pixels of an opaque `image`. */
export function readRgbaImage(image: SkImage): RgbaImage {
  const size = getImageSize(image)
  const pixels = image.readPixels(0, 0, createRgbaInfo(size))
  if (!pixels) throw new Error(`readPixels failed for an image of ${size.width}x${size.height} px`)
  return { ...size, pixels: pixels as Uint8Array }
}

/** Copies `rgba` into a Skia image. The caller disposes the result. */
export function createSkiaImage(rgba: RgbaImage): SkImage {
  const image = runAndDispose(createSkiaData(rgba.pixels), data =>
    Skia.Image.MakeImage(createRgbaInfo(rgba), data, rgba.width * BYTES_PER_PIXEL),
  )
  if (!image) throw new RangeError(`cannot create an image of ${rgba.width}x${rgba.height} px`)
  return image
}
