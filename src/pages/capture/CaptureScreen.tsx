import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { RootScreenProps } from '@/route-types'
import { getConfirmedSide } from '@/store/confirmed-side'
import { useDocument } from '@/store/stores-context'
import { ThemeScope } from '@/theme/ThemeScope'
import { ConfirmSheet } from '@/ui/ConfirmSheet'

import { DoubleTapGuard } from './components/DoubleTapGuard'
import { DetailsStep } from './steps/DetailsStep'
import { SideStep } from './steps/SideStep'
import { useCapture } from './use-capture'
import { useCaptureExit } from './use-capture-exit'
import { useCaptureForm } from './use-capture-form'

export function CaptureScreen({ route: { params } }: RootScreenProps<'Capture'>): ReactNode {
  const { t } = useTranslation()
  const { capture, step } = useCapture(params)
  const exit = useCaptureExit(capture)
  const targetDocument = useDocument(params.target?.documentId ?? '')
  const front = getConfirmedSide(capture.sides.front)
  const form = useCaptureForm(front?.preview.crop.format)
  const headerProps = capture.steps.length > 1 ? { onBack: exit.goBack } : { onClose: exit.goBack }

  return (
    <>
      {step.name === 'details' && front ? (
        <DetailsStep
          form={form}
          front={front}
          back={getConfirmedSide(capture.sides.back)}
          onBack={exit.goBack}
          onSaved={exit.openDocument}
        />
      ) : (
        <ThemeScope scheme='dark'>
          <SideStep
            key={step.side}
            capture={capture}
            step={step}
            targetDocument={targetDocument}
            headerProps={headerProps}
            onSaved={exit.closeScreen}
          />
          <ConfirmSheet
            isOpen={exit.isConfirmingDiscard}
            title={t('capture.discard.title')}
            message={t(params.target ? 'capture.discard.rescanMessage' : 'capture.discard.message')}
            confirmLabel={t('capture.discard.confirm')}
            cancelLabel={t('capture.discard.cancel')}
            onConfirm={exit.closeScreen}
            onCancel={exit.cancelDiscard}
          />
        </ThemeScope>
      )}
      <DoubleTapGuard key={`${step.name}:${step.side}`} />
    </>
  )
}
