import type { Rect } from './geometry'
import { createRedaction, getRedactionRect, type Redaction } from './redaction'

/** In fractions of the visible area. Successive boxes take successive rows. */
const DEFAULT_BOX = { x: 0.32, y: 0.36, width: 0.36, height: 0.12 }
const DEFAULT_BOX_ROW_SPACING = 0.14
const DEFAULT_BOX_ROW_COUNT = 4

export interface SideRedactions {
  redactions: readonly Redaction[]
  selectedIndex: number | null
}

/** Adds and selects a box inside `visibleArea`, which is in fractions of the side's size. */
export function addDefaultRedaction(
  redactions: readonly Redaction[],
  visibleArea: Rect,
): SideRedactions {
  const rowOffset = (redactions.length % DEFAULT_BOX_ROW_COUNT) * DEFAULT_BOX_ROW_SPACING
  const rect = getRedactionRect({ ...DEFAULT_BOX, y: DEFAULT_BOX.y + rowOffset }, visibleArea)
  const redaction = createRedaction(rect, { x: rect.x + rect.width, y: rect.y + rect.height })
  return { redactions: [...redactions, redaction], selectedIndex: redactions.length }
}

/** Replaces and selects the box at `selectedIndex`. */
export function replaceRedaction(
  redactions: readonly Redaction[],
  selectedIndex: number,
  replacement: Redaction,
): SideRedactions {
  'worklet'
  return {
    redactions: redactions.map((redaction, index) =>
      index === selectedIndex ? replacement : redaction,
    ),
    selectedIndex,
  }
}

export function deleteRedaction(
  redactions: readonly Redaction[],
  deletedIndex: number | null,
): SideRedactions {
  return {
    redactions: redactions.filter((_, index) => index !== deletedIndex),
    selectedIndex: null,
  }
}
