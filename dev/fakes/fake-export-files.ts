import { createStore } from 'zustand/vanilla'

import type { ExportFiles } from '@/services/export-files'

import type { Fake } from './fake'

export interface FakeExportFile {
  exportId: string
  uri: string
  fileName: string
  bytes: Uint8Array
}

interface FakeExportFilesState {
  files: FakeExportFile[]
  isDiskFull: boolean
}

export type FakeExportFiles = Fake<ExportFiles, FakeExportFilesState>

export function createFakeExportFiles(): FakeExportFiles {
  const state = createStore<FakeExportFilesState>(() => ({ files: [], isDiskFull: false }))
  return {
    state,
    listExportIds: () => state.getState().files.map(file => file.exportId),
    writeExport(exportId, fileName, bytes) {
      const { files, isDiskFull } = state.getState()
      const uri = `file:///exports/${exportId}/${fileName}`
      const file = { exportId, uri, fileName, bytes: isDiskFull ? new Uint8Array() : bytes }
      state.setState({ files: [...files, file] })
      if (isDiskFull) throw new Error(`ENOSPC: no space left on device, uri ${uri}`)
      return uri
    },
    deleteExport(exportId) {
      state.setState(({ files }) => ({ files: files.filter(file => file.exportId !== exportId) }))
    },
  }
}
