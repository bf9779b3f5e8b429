import { createStore } from 'zustand/vanilla'

import type { Size } from '@/domain/geometry'
import type { PhotoConversion, PhotoPicker, PickedPhoto } from '@/services/photo-picker'

import type { Fake } from './fake'

const SLOW_DOWNLOAD_DURATION_MS = 5000
const UNKNOWN_SIZE = { width: 0, height: 0 }

export const PHOTO_DOWNLOAD_BEHAVIORS = ['succeeds', 'slow', 'fails'] as const

/** Stands in for the phone's image codecs. */
export interface PhotoCodec {
  readSize(bytes: Uint8Array): Promise<Size>
  convertBytes(bytes: Uint8Array, conversion: PhotoConversion): Promise<Uint8Array>
}

interface FakePhotoPickerState {
  /** Simulates a photo that the system first has to fetch from a cloud library. */
  downloadBehavior: (typeof PHOTO_DOWNLOAD_BEHAVIORS)[number]
  /** Set while the picker is showing. Resolve it with a file's bytes, or with null to cancel. */
  prompt: { resolve(bytes: Uint8Array | null): void } | null
  /** The temporary copies, by URI. */
  cachedFiles: Map<string, Uint8Array>
  /** The file that `getPendingPhoto` returns. */
  pendingBytes: Uint8Array | null
}

export type FakePhotoPicker = Fake<PhotoPicker, FakePhotoPickerState>

export function createFakePhotoPicker(codec: PhotoCodec): FakePhotoPicker {
  const state = createStore<FakePhotoPickerState>(() => ({
    downloadBehavior: 'succeeds',
    prompt: null,
    cachedFiles: new Map(),
    pendingBytes: null,
  }))
  let fileCount = 0

  function writeCachedFile(bytes: Uint8Array): string {
    const uri = `cache/photo-${++fileCount}`
    state.setState(({ cachedFiles }) => ({ cachedFiles: new Map(cachedFiles).set(uri, bytes) }))
    return uri
  }

  function readCachedFile(uri: string): Uint8Array {
    const bytes = state.getState().cachedFiles.get(uri)
    if (!bytes) throw new Error(`ENOENT: no such file, uri ${uri}`)
    return bytes
  }

  async function downloadPhoto(bytes: Uint8Array): Promise<PickedPhoto> {
    const { downloadBehavior } = state.getState()
    if (downloadBehavior === 'fails') throw new Error('the photo library did not provide the file')
    if (downloadBehavior === 'slow') {
      await new Promise(resolve => setTimeout(resolve, SLOW_DOWNLOAD_DURATION_MS))
    }
    const size = await codec.readSize(bytes).catch(() => UNKNOWN_SIZE)
    return { ...size, uri: writeCachedFile(bytes), byteLength: bytes.byteLength, mimeType: null }
  }

  return {
    state,
    async pickPhoto() {
      const bytes = await new Promise<Uint8Array | null>(resolve =>
        state.setState({ prompt: { resolve } }),
      )
      state.setState({ prompt: null })
      return bytes && downloadPhoto(bytes)
    },
    async getPendingPhoto() {
      const { pendingBytes } = state.getState()
      state.setState({ pendingBytes: null })
      return pendingBytes && downloadPhoto(pendingBytes)
    },
    readBytes: ({ uri }, offset, byteCount) =>
      readCachedFile(uri).slice(offset, offset + byteCount),
    async convertPhoto({ uri }, conversion) {
      const convertedBytes = await codec.convertBytes(readCachedFile(uri), conversion)
      writeCachedFile(convertedBytes)
      return convertedBytes
    },
    clearCache: async () => state.setState({ cachedFiles: new Map() }),
  }
}
