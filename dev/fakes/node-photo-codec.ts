import sharp, { type Sharp } from 'sharp'

import type { PhotoCodec } from './fake-photo-picker'

function openImage({ buffer, byteOffset, byteLength }: Uint8Array): Sharp {
  // Like a phone's codecs, it has no pixel limit and decodes as much of a damaged file as it can.
  return sharp(Buffer.from(buffer, byteOffset, byteLength), {
    limitInputPixels: false,
    failOn: 'none',
  })
}

/** Uses libvips. */
export const nodePhotoCodec: PhotoCodec = {
  readSize: async bytes => (await openImage(bytes).metadata()).autoOrient,
  async convertBytes(bytes, { encoding, maxSizePx }) {
    const image = openImage(bytes)
      .autoOrient()
      .resize(maxSizePx, maxSizePx, { fit: 'inside', withoutEnlargement: true })
    const encoder = encoding === 'png' ? image.png() : image.jpeg({ quality: 95 })
    return new Uint8Array(await encoder.toBuffer())
  },
}
