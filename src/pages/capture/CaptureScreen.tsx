import { useIsFocused } from '@react-navigation/native'
import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { useFlowExit } from '@/pages/use-flow-exit'
import type { RootScreenProps } from '@/route-types'
import { getConfirmedSide } from '@/store/confirmed-side'
import { useDocument } from '@/store/stores-context'
import { ThemeScope } from '@/theme/ThemeScope'
import { ConfirmSheet } from '@/ui/ConfirmSheet'
import { DoubleTapGuard } from '@/ui/DoubleTapGuard'

import { DetailsStep } from './steps/DetailsStep'
import { SideStep } from './steps/SideStep'
import { useCapture } from './use-capture'
import { useCaptureForm } from './use-capture-form'

export function CaptureScreen({
  navigation,
  route: { params },
}: RootScreenProps<'Capture'>): ReactNode {
  const { t } = useTranslation()
  const { capture, step } = useCapture(params)
  const hasEarlierStep = capture.steps.length > 1
  const exit = useFlowExit({
    hasEarlierStep,
    hasUnsavedWork: capture.sides.front !== null || capture.sides.back !== null,
    onStepBack: capture.goBack,
  })
  const targetDocument = useDocument(params.target?.documentId ?? '')
  const front = getConfirmedSide(capture.sides.front)
  const form = useCaptureForm(front?.preview.crop.format)
  const headerProps = hasEarlierStep ? { onBack: exit.goBack } : { onClose: exit.goBack }

  // A tapped reminder cancels the picker and opens a screen on top, which must not be closed.
  const shouldClose = useIsFocused() && capture.steps.length === 0
  useEffect(() => {
    if (shouldClose) exit.closeScreen()
  }, [exit, shouldClose])

  return (
    <>
      {step.name === 'details' && front ? (
        <DetailsStep
          form={form}
          front={front}
          back={getConfirmedSide(capture.sides.back)}
          onBack={exit.goBack}
          onSaved={documentId =>
            exit.exitFlow(() => navigation.replace('Document', { documentId }))
          }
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
