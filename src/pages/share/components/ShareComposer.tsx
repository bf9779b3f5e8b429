import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { WalletDocument } from '@/domain/document'
import { ConfirmSheet } from '@/ui/ConfirmSheet'
import { DoubleTapGuard } from '@/ui/DoubleTapGuard'
import { Screen } from '@/ui/Screen'

import { useShareSteps } from '../use-share-steps'
import type { LoadedSide } from '../use-source-sides'
import { ComposerHeader } from './ComposerHeader'
import { ComposerStep } from './ComposerStep'

interface ShareComposerProps {
  document: WalletDocument
  /** Empty while they load. */
  sides: readonly LoadedSide[]
}

export function ShareComposer({ document, sides }: ShareComposerProps): ReactNode {
  const { t } = useTranslation()
  const steps = useShareSteps(sides.map(side => side.name))
  return (
    <Screen>
      <ComposerHeader
        stepNumber={steps.stepNumber}
        stepCount={steps.stepCount}
        onBack={steps.goBack}
        onClose={steps.requestClose}
      />
      <ComposerStep document={document} sides={sides} steps={steps} />
      <DoubleTapGuard key={steps.step} />
      <ConfirmSheet
        isOpen={steps.isConfirmingDiscard}
        title={t('share.discard.title')}
        message={t('share.discard.message')}
        confirmLabel={t('share.discard.confirm')}
        cancelLabel={t('share.discard.cancel')}
        onConfirm={steps.closeScreen}
        onCancel={steps.cancelDiscard}
      />
    </Screen>
  )
}
