import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import type { DocumentFormat, SideName } from '@/domain/document-format'
import type { CroppedPhoto } from '@/imaging/compare-sides'
import type { CapturedPhoto } from '@/store/capture-store'
import { createScannerStore } from '@/store/scanner-store'

import { LiveScanner } from './components/LiveScanner'
import { ScannerFooter } from './components/ScannerFooter'
import { ScannerMessage } from './components/ScannerMessage'
import { ScannerContext } from './scanner-context'
import { useCameraAccess } from './use-camera-access'

interface ScannerStepProps {
  side: SideName
  lockedFormat?: DocumentFormat
  /** An automatic capture that shows this side again is rejected. */
  previousSide: CroppedPhoto | null
  /** Disables auto-capture until the outline is lost or the user taps. */
  shouldWaitForTurn: boolean
  onCapture(capturedPhoto: CapturedPhoto): void
  onImport(): void
  onSkip?(): void
  onBack?(): void
  onClose?(): void
}

export function ScannerStep({
  side,
  lockedFormat,
  previousSide,
  shouldWaitForTurn,
  onCapture,
  onImport,
  onSkip,
  ...exitProps
}: ScannerStepProps): ReactNode {
  const { t } = useTranslation()
  const [store] = useState(() =>
    createScannerStore({
      previousSide,
      fixedFormat: lockedFormat ?? null,
      isCaptureEnabled: !shouldWaitForTurn,
    }),
  )
  const status = useStore(store, state => state.status)
  const { device, problem } = useCameraAccess()
  const headerProps = { title: t(`scanner.titles.${side}`), ...exitProps }
  const messageProps = { headerProps, onImport, onSkip }

  function retryScan(): void {
    store.getState().dispatchEvent({ type: 'reset' })
    store.setState({ status: 'scanning' })
  }

  if (problem) return <ScannerMessage {...messageProps} {...problem} />
  if (status === 'cameraFailed' || status === 'captureFailed') {
    return <ScannerMessage {...messageProps} kind={status} onResolve={retryScan} />
  }
  return (
    <ScannerContext value={store}>
      <LiveScanner device={device} headerProps={headerProps} onCapture={onCapture} />
      <ScannerFooter canChangeFormat={!lockedFormat} onImport={onImport} onSkip={onSkip} />
    </ScannerContext>
  )
}
