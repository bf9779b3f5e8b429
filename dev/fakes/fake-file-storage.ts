import { createStore } from 'zustand/vanilla'

import { encodeBase64 } from '@/domain/base64'
import type { FileStorage } from '@/services/file-storage'

import type { Fake } from './fake'

const NO_BYTES = new Uint8Array()

interface FakeFileStorageState {
  files: Map<string, Uint8Array>
  isDiskFull: boolean
}

export type FakeFileStorage = Fake<FileStorage, FakeFileStorageState>

const base64ByBytes = new WeakMap<Uint8Array, string>()

function createDataUri(fileName: string, bytes: Uint8Array): string {
  if (!base64ByBytes.has(bytes)) base64ByBytes.set(bytes, encodeBase64(bytes))
  return `data:image/jpeg;name=${fileName};base64,${base64ByBytes.get(bytes)}`
}

/** Keeps files in memory. Its URIs are data URIs, with the file name in the `name` parameter. */
export function createFakeFileStorage(): FakeFileStorage {
  const state = createStore<FakeFileStorageState>(() => ({ files: new Map(), isDiskFull: false }))
  return {
    state,
    listFileNames: () => [...state.getState().files.keys()],
    hasFile: fileName => state.getState().files.has(fileName),
    getFileUri: fileName =>
      createDataUri(fileName, state.getState().files.get(fileName) ?? NO_BYTES),
    async readFile(fileName) {
      const bytes = state.getState().files.get(fileName)
      if (!bytes) throw new Error(`ENOENT: no such file, fileName ${fileName}`)
      return bytes
    },
    writeFile(fileName, bytes) {
      const { files, isDiskFull } = state.getState()
      const writtenBytes = isDiskFull ? bytes.slice(0, bytes.length / 2) : bytes
      state.setState({ files: files.set(fileName, writtenBytes) })
      if (isDiskFull) throw new Error(`ENOSPC: no space left on device, fileName ${fileName}`)
    },
    deleteFile(fileName) {
      const { files } = state.getState()
      files.delete(fileName)
      state.setState({ files })
    },
  }
}
