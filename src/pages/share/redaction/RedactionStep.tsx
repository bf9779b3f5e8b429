import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { SideName } from '@/domain/document-format'
import { Button } from '@/ui/Button'
import { Notice } from '@/ui/Notice'
import { SegmentedControl } from '@/ui/SegmentedControl'

import { StepLayout } from '../components/StepLayout'
import { useShareJob } from '../share-job-context'
import { useIsCompactLayout } from '../use-is-compact-layout'
import type { LoadedSide } from '../use-source-sides'
import { RedactionEditor } from './RedactionEditor'

interface RedactionStepProps {
  side: LoadedSide
  /** Every side that can be shared. */
  sideNames: readonly SideName[]
  onSideChange(sideName: SideName): void
  onContinue(): void
}

export function RedactionStep({
  side,
  sideNames,
  onSideChange,
  onContinue,
}: RedactionStepProps): ReactNode {
  const { t } = useTranslation()
  const isCompact = useIsCompactLayout()
  const sideStates = useShareJob(job => job.sides)
  const isBackIncluded = useShareJob(job => job.isBackIncluded)
  const hasTwoSides = sideNames.length === 2
  const hasRedactions = sideStates[side.name].redactions.length > 0
  const gestureHint = hasRedactions
    ? t('share.redaction.adjustHint')
    : t('share.redaction.drawHint')

  function getSideLabel(sideName: SideName): string {
    if (sideName === 'back' && !isBackIncluded) return t('share.redaction.excludedBackTab')
    const label = t(`common.sides.${sideName}`)
    const count = sideStates[sideName].redactions.length
    return count > 0 ? t('share.redaction.sideWithCount', { side: label, count }) : label
  }

  return (
    <StepLayout
      title={t('share.redaction.title')}
      subtitle={isCompact ? t('share.redaction.combinedHint') : gestureHint}
      // The key drops a second tap that hit the front's button before the back was drawn.
      footer={<Button key={side.name} label={t('common.continue')} onPress={onContinue} />}
    >
      {hasTwoSides && (
        <SegmentedControl
          label={t('share.redaction.sideLabel')}
          options={sideNames.map(value => ({ value, label: getSideLabel(value) }))}
          value={side.name}
          onChange={onSideChange}
        />
      )}
      <RedactionEditor
        key={side.name}
        side={side}
        canExclude={hasTwoSides && side.name === 'back'}
      />
      {!isCompact && <Notice message={t('share.redaction.codeHint')} />}
    </StepLayout>
  )
}
