import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getPaperSize } from '@/domain/paper-size'
import { IMAGE_LAYOUTS } from '@/domain/share-job'
import { useServices } from '@/services/services-context'
import { countIncludedRedactions } from '@/store/share-job-store'
import { useIsPro } from '@/store/stores-context'
import { Badge } from '@/ui/Badge'
import { Button } from '@/ui/Button'
import { SegmentedControl } from '@/ui/SegmentedControl'

import { useShareJob } from '../share-job-context'
import type { StampedCopy } from '../use-share-copy'
import { FormatOption } from './FormatOption'
import { ShareButtons } from './ShareButtons'
import { StampedThumbnails } from './StampedThumbnails'
import { StepLayout } from './StepLayout'

function ImageLayoutControl(): ReactNode {
  const { t } = useTranslation()
  const imageLayout = useShareJob(job => job.imageLayout)
  const setFileOptions = useShareJob(job => job.setFileOptions)
  return (
    <SegmentedControl
      label={t('share.format.imageLayoutLabel')}
      options={IMAGE_LAYOUTS.map(value => ({
        value,
        label: t(`share.format.imageLayouts.${value}`),
      }))}
      value={imageLayout}
      onChange={value => setFileOptions({ format: 'image', imageLayout: value })}
      className='mx-3.5 mb-3.5'
    />
  )
}

function PdfAccessBadge(): ReactNode {
  const { t } = useTranslation()
  const isPro = useIsPro()
  const hasPdfReward = useShareJob(job => job.hasPdfReward)
  if (isPro) return null
  const label = hasPdfReward ? t('share.format.pdfUnlocked') : t('share.format.pdfLocked')
  return <Badge tone='primary' label={label} />
}

export function FormatStep({ copy, onDone }: { copy: StampedCopy; onDone(): void }): ReactNode {
  const { t } = useTranslation()
  const paperSize = getPaperSize(useServices().region.getRegionCode())
  const redactionCount = useShareJob(countIncludedRedactions)
  const isShared = useShareJob(job => job.isShared)
  const purposeLabel = t(`share.purposes.${copy.purpose}`)

  const footer = (
    <>
      <ShareButtons copy={copy} paperSize={paperSize} />
      {isShared && <Button label={t('common.done')} variant='neutral' onPress={onDone} />}
    </>
  )
  return (
    <StepLayout
      title={t('share.format.title')}
      subtitle={t('share.format.summary', { purpose: purposeLabel, count: redactionCount })}
      footer={footer}
    >
      <StampedThumbnails sides={copy.stampedSides} />
      <View role='radiogroup' aria-label={t('share.format.title')} className='gap-3'>
        <FormatOption
          format='image'
          description={t('share.format.imageDescription')}
          footer={copy.stampedSides?.length === 2 && <ImageLayoutControl />}
        />
        <FormatOption
          format='pdf'
          description={t('share.format.pdfDescription', { paperSize })}
          badge={<PdfAccessBadge />}
        />
      </View>
    </StepLayout>
  )
}
