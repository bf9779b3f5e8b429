import type { PhotoCodec } from '@dev/fakes/fake-photo-picker'

/** Resolves once the header is read. The browser decodes the pixels when they are drawn. */
function loadImage(bytes: Uint8Array): Promise<HTMLImageElement> {
  const image = new Image()
  image.src = URL.createObjectURL(new Blob([new Uint8Array(bytes)]))
  return new Promise<HTMLImageElement>((resolve, reject) => {
    image.onload = () => resolve(image)
    image.onerror = () => reject(new Error(`cannot load an image from ${bytes.byteLength} bytes`))
  }).finally(() => URL.revokeObjectURL(image.src))
}

/** Uses the browser's codecs. Only Safari decodes HEIC. */
export const browserPhotoCodec: PhotoCodec = {
  async readSize(bytes) {
    const { width, height } = await loadImage(bytes)
    return { width, height }
  },
  async convertBytes(bytes, { encoding, maxSizePx }) {
    const image = await loadImage(bytes)
    const scale = Math.min(1, maxSizePx / Math.max(image.width, image.height))
    const canvas = new OffscreenCanvas(
      Math.round(image.width * scale),
      Math.round(image.height * scale),
    )
    const context = canvas.getContext('2d', { willReadFrequently: true })
    if (!context) throw new Error(`cannot create a canvas of ${canvas.width}x${canvas.height} px`)
    context.imageSmoothingQuality = 'high'
    context.drawImage(image, 0, 0, canvas.width, canvas.height)
    const blob = await canvas.convertToBlob({ type: `image/${encoding}`, quality: 0.95 })
    return new Uint8Array(await blob.arrayBuffer())
  },
}
