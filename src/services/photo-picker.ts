import type { Size } from '@/domain/geometry'

/** The picker's temporary copy of a photo. An unreadable header gives a size of 0 or less. */
export interface PickedPhoto extends Size {
  uri: string
  byteLength: number
  mimeType: string | null
}

export interface PhotoConversion {
  encoding: 'jpeg' | 'png'
  /** A photo with a longer side is reduced to this length. */
  maxSizePx: number
}

export interface PhotoPicker {
  /** Shows the system picker, which needs no permission. Returns null when the user cancels. */
  pickPhoto(): Promise<PickedPhoto | null>
  /** Returns, once, a photo that was picked while Android had destroyed the app's activity. */
  getPendingPhoto(): Promise<PickedPhoto | null>
  /** Reads up to `byteCount` bytes of the file, starting at `offset`. */
  readBytes(photo: PickedPhoto, offset: number, byteCount: number): Uint8Array
  /** Decodes with the system's codecs, applies the orientation, and encodes the result. */
  convertPhoto(photo: PickedPhoto, conversion: PhotoConversion): Promise<Uint8Array>
  /** Deletes every copy that picking and converting have made. */
  clearCache(): Promise<void>
}
