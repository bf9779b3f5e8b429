import type { DocumentCrop, SideName } from '@/domain/document-format'
import type { ImportFailure } from '@/domain/photo-import'
import type { SidePreview, SideVariant } from '@/imaging/render-side'
import type { WorkingImage } from '@/imaging/working-image'
import type { CaptureSource } from '@/route-types'

export type StepName = 'scanner' | 'importing' | 'corners' | 'review' | 'backPrompt' | 'details'

export type CaptureStep =
  | { name: StepName; side: SideName }
  | { name: 'importError'; side: SideName; failure: ImportFailure }

export interface SidePhoto {
  source: CaptureSource
  photo: WorkingImage
  detectedCrop: DocumentCrop | null
}

export interface SideDraft extends SidePhoto {
  /** Null until a crop is confirmed. */
  preview: SidePreview | null
  variant: SideVariant
}

/** A capture in progress. It exists only in memory, so nothing of it outlives the screen. */
export interface CaptureDraft {
  /** The steps that "back" returns through. The last is showing; none is left after a cancel. */
  steps: readonly CaptureStep[]
  sides: Record<SideName, SideDraft | null>
}

const PHOTO_STEP_NAMES: CaptureStep['name'][] = ['importing', 'corners', 'review']

/** Opens `step`, unless it is already showing. An import error is never returned to. */
export function pushStep({ steps, sides }: CaptureDraft, step: CaptureStep): CaptureDraft {
  const earlierSteps = steps.filter(({ name }) => name !== 'importError')
  const isAlreadyOpen = earlierSteps.at(-1)?.name === step.name
  return { steps: isAlreadyOpen ? earlierSteps : [...earlierSteps, step], sides }
}

export function popStep({ steps, sides }: CaptureDraft): CaptureDraft {
  return { steps: steps.slice(0, -1), sides }
}

export function updateSide(
  { steps, sides }: CaptureDraft,
  side: SideName,
  changes: Partial<SideDraft>,
): CaptureDraft {
  return { steps, sides: { ...sides, [side]: sides[side] && { ...sides[side], ...changes } } }
}

/** Replaces the photo of `side` and the steps that showed it, and opens the corner editor. */
export function setSidePhoto(
  { steps, sides }: CaptureDraft,
  side: SideName,
  sidePhoto: SidePhoto,
): CaptureDraft {
  const staleIndex = steps.findIndex(
    step => step.side === side && PHOTO_STEP_NAMES.includes(step.name),
  )
  const variant = sides.front?.variant ?? 'enhanced'
  return {
    steps: [...(staleIndex < 0 ? steps : steps.slice(0, staleIndex)), { name: 'corners', side }],
    sides: { ...sides, [side]: { ...sidePhoto, preview: null, variant } },
  }
}

/** Opens the review of `side`, or returns to it when it is an earlier step. */
export function showReview(
  draft: CaptureDraft,
  side: SideName,
  preview: SidePreview,
): CaptureDraft {
  const { steps, sides } = updateSide(draft, side, { preview })
  const reviewIndex = steps.findIndex(step => step.side === side && step.name === 'review')
  const earlierSteps = reviewIndex < 0 ? steps : steps.slice(0, reviewIndex)
  return { steps: [...earlierSteps, { name: 'review', side }], sides }
}

export function skipBackSide({ steps, sides }: CaptureDraft): CaptureDraft {
  return pushStep({ steps, sides: { ...sides, back: null } }, { name: 'details', side: 'front' })
}

/** Advances from the review of `side`. A passport has no back, so a card's earlier one is dropped. */
export function acceptSide(draft: CaptureDraft, side: SideName): CaptureDraft {
  const { front, back } = draft.sides
  if (side === 'back') return pushStep(draft, { name: 'details', side })
  if (front?.preview?.crop.format === 'ID3') return skipBackSide(draft)

  const name = front?.source === 'camera' ? 'scanner' : 'backPrompt'
  const promptDraft = pushStep(draft, { name, side: 'back' })
  return back?.preview ? pushStep(promptDraft, { name: 'review', side: 'back' }) : promptDraft
}
