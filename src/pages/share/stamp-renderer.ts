import type { Redaction } from '@/domain/redaction'
import type { StampText } from '@/domain/stamp'
import { loadStampFont } from '@/imaging/stamp-font'
import { createStampedSide, type SourceSide, type StampedSide } from '@/imaging/stamped-side'
import type { FontFiles } from '@/services/font-files'

export interface StampRequest {
  side: SourceSide
  redactions: readonly Redaction[]
  text: StampText
}

/** Returns a function that renders a side, unless its last result has the same inputs. */
export function createStampRenderer(
  fontFiles: FontFiles,
): (request: StampRequest) => Promise<StampedSide> {
  const cache = new WeakMap<SourceSide, { key: string; stampedSide: StampedSide }>()

  return async ({ side, redactions, text }) => {
    const font = await loadStampFont(fontFiles)
    const key = JSON.stringify([redactions, text])
    const entry = cache.get(side)
    if (entry?.key === key) return entry.stampedSide

    const stampedSide = createStampedSide(side, redactions, { text, font })
    cache.set(side, { key, stampedSide })
    return stampedSide
  }
}
