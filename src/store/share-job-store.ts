import { createStore, type StoreApi } from 'zustand/vanilla'

import type { SideName } from '@/domain/document-format'
import type { Redaction } from '@/domain/redaction'
import { type CopyOptions, DEFAULT_SHARE_OPTIONS, type FileOptions } from '@/domain/share-job'
import type { SideRedactions } from '@/domain/side-redactions'

interface SideState extends SideRedactions {
  /** The earlier values of `redactions`, most recent last. */
  undoStack: readonly (readonly Redaction[])[]
}

const INITIAL_SIDE_STATE: SideState = { redactions: [], selectedIndex: null, undoStack: [] }

export interface ShareJobState extends CopyOptions, FileOptions {
  sides: Record<SideName, SideState>
  /** True once an ad has been watched to its end for this job. */
  hasPdfReward: boolean
  /** True when the share sheet has been shown since the copy last changed. */
  isShared: boolean
  setCopyOptions(options: Partial<CopyOptions>): void
  setFileOptions(options: Partial<FileOptions>): void
  /** A change of `redactions` can be undone. A change of only `selectedIndex` cannot. */
  setSideRedactions(sideName: SideName, next: SideRedactions): void
  undoRedactionChange(sideName: SideName): void
  grantPdfReward(): void
  markShared(): void
}

export function hasUnsharedWork({ isShared, recipientName, sides }: ShareJobState): boolean {
  const hasRedactions = Object.values(sides).some(side => side.redactions.length > 0)
  return !isShared && (hasRedactions || recipientName.trim() !== '')
}

export function countIncludedRedactions({ isBackIncluded, sides }: ShareJobState): number {
  return sides.front.redactions.length + (isBackIncluded ? sides.back.redactions.length : 0)
}

/** Creates the state of one open composer. It is never written to storage. */
export function createShareJobStore(): StoreApi<ShareJobState> {
  return createStore<ShareJobState>((set, get) => ({
    ...DEFAULT_SHARE_OPTIONS,
    sides: { front: INITIAL_SIDE_STATE, back: INITIAL_SIDE_STATE },
    hasPdfReward: false,
    isShared: false,

    setCopyOptions: options => set({ ...options, isShared: false }),
    setFileOptions: options => set(options),

    setSideRedactions(sideName, { redactions, selectedIndex }) {
      const { sides } = get()
      const side = sides[sideName]
      // Compared by value, because the UI thread sends copies.
      if (JSON.stringify(redactions) === JSON.stringify(side.redactions)) {
        return set({ sides: { ...sides, [sideName]: { ...side, selectedIndex } } })
      }
      const nextSide = {
        redactions,
        selectedIndex,
        undoStack: [...side.undoStack, side.redactions],
      }
      set({ sides: { ...sides, [sideName]: nextSide }, isShared: false })
    },

    undoRedactionChange(sideName) {
      const { sides } = get()
      const { undoStack } = sides[sideName]
      const redactions = undoStack.at(-1)
      if (!redactions) return
      const nextSide = { redactions, selectedIndex: null, undoStack: undoStack.slice(0, -1) }
      set({ sides: { ...sides, [sideName]: nextSide }, isShared: false })
    },

    grantPdfReward: () => set({ hasPdfReward: true }),
    markShared: () => set({ isShared: true }),
  }))
}
