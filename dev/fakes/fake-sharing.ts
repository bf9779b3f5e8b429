import { createStore } from 'zustand/vanilla'

import type { ExportMimeType, Sharing } from '@/services/sharing'

import type { Fake } from './fake'
import type { FakeExportFile, FakeExportFiles } from './fake-export-files'

interface FakeSharingState {
  canReceiverReadLater: boolean
  shouldFail: boolean
  /** Set while the share sheet is showing. */
  sheet: { file: FakeExportFile; mimeType: ExportMimeType; close(): void } | null
}

export type FakeSharing = Fake<Sharing, FakeSharingState>

export function createFakeSharing(exportFiles: FakeExportFiles): FakeSharing {
  const state = createStore<FakeSharingState>(() => ({
    canReceiverReadLater: false,
    shouldFail: false,
    sheet: null,
  }))
  return {
    state,
    canReceiverReadLater: () => state.getState().canReceiverReadLater,
    async shareFile(fileUri, mimeType) {
      const file = exportFiles.state.getState().files.find(({ uri }) => uri === fileUri)
      if (!file) throw new Error(`ENOENT: no such file, fileUri ${fileUri}`)
      if (state.getState().shouldFail) throw new Error('the share sheet failed to open')
      await new Promise<void>(close => state.setState({ sheet: { file, mimeType, close } }))
      state.setState({ sheet: null })
    },
  }
}
