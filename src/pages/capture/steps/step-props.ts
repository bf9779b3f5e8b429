import type { CaptureState } from '@/store/capture-store'

export interface StepProps {
  capture: CaptureState
  /** `onClose` on the first step, and `onBack` on later ones. */
  headerProps: { onBack?(): void; onClose?(): void }
}
