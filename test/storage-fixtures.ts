import { createFakeClock } from '@dev/fakes/fake-clock'
import { createFakeFileStorage } from '@dev/fakes/fake-file-storage'
import { createFakeKeyValueStorage } from '@dev/fakes/fake-key-value-storage'

import { createDocumentStore } from '@/store/document-store'

/** Returns only the services that the document store uses. */
export function createStorage() {
  return {
    clock: createFakeClock(),
    imageFiles: createFakeFileStorage(),
    keyValueStorage: createFakeKeyValueStorage(),
  }
}

/** Returns a Pro user's document state after a launch. Calling it again simulates a restart. */
export function openDocumentStore(storage) {
  return createDocumentStore(storage, () => true).getState()
}

/** Returns a side whose file holds `text`, since storage does not decode images. */
export function createTextSide(text: string) {
  return { jpegBytes: Buffer.from(text), orientation: 'landscape' }
}
