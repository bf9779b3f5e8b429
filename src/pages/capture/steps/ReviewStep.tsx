import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise'
import { CropIcon } from 'phosphor-react-native/src/icons/Crop'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { rotateCrop } from '@/domain/crop'
import type { SideName } from '@/domain/document-format'
import { SIDE_VARIANTS } from '@/imaging/render-side'
import type { ConfirmedSide } from '@/store/confirmed-side'
import { Button } from '@/ui/Button'
import { Notice } from '@/ui/Notice'
import { Screen } from '@/ui/Screen'
import { ScreenFooter } from '@/ui/ScreenFooter'
import { ScreenHeader } from '@/ui/ScreenHeader'
import { SegmentedControl } from '@/ui/SegmentedControl'
import { ToolButton } from '@/ui/ToolButton'
import { useLayoutSize } from '@/ui/use-layout-size'

import { ReviewImage } from '../components/ReviewImage'
import type { StepProps } from './step-props'
import { useApplyCrop } from './use-apply-crop'

interface ReviewStepProps extends StepProps {
  side: SideName
  draft: ConfirmedSide
  isSaving: boolean
  onUse(): void
}

function ReviewControls({ capture, side, draft, isSaving, onUse }: ReviewStepProps): ReactNode {
  const { t } = useTranslation()
  const applyCrop = useApplyCrop(capture, side)

  function retakePhoto(): void {
    if (draft.source === 'camera') capture.openStep('scanner', side)
    else void capture.importPhoto(side)
  }

  return (
    <ScreenFooter>
      <SegmentedControl
        label={t('capture.review.variantLabel')}
        options={SIDE_VARIANTS.map(value => ({
          value,
          label: t(`capture.review.variants.${value}`),
        }))}
        value={draft.variant}
        onChange={variant => capture.setVariant(side, variant)}
      />
      <View className='flex-row gap-3'>
        <ToolButton
          icon={CropIcon}
          label={t('capture.review.corners')}
          onPress={() => capture.openStep('corners', side)}
        />
        <ToolButton
          icon={ArrowClockwiseIcon}
          label={t('capture.review.rotate')}
          onPress={() => applyCrop(rotateCrop(draft.preview.crop))}
        />
      </View>
      <View className='flex-row gap-3'>
        <Button
          label={t('capture.review.retake')}
          variant='neutral'
          onPress={retakePhoto}
          className='flex-1'
        />
        <Button
          label={t('capture.review.use')}
          isLoading={isSaving}
          onPress={onUse}
          className='flex-1'
        />
      </View>
    </ScreenFooter>
  )
}

export function ReviewStep(props: ReviewStepProps): ReactNode {
  const { t } = useTranslation()
  const [imageAreaSize, handleLayout] = useLayoutSize()
  const { preview, variant } = props.draft
  const title = t(`common.sideTitles.${props.side}`)

  return (
    <Screen>
      <ScreenHeader title={title} {...props.headerProps} />
      <ScrollView contentContainerClassName='grow' alwaysBounceVertical={false}>
        <View className='min-h-[170px] grow' onLayout={handleLayout}>
          {imageAreaSize && (
            <View className='absolute'>
              <ReviewImage preview={preview} variant={variant} label={title} size={imageAreaSize} />
            </View>
          )}
        </View>
        {preview.warning && (
          <View className='px-4'>
            <Notice
              tone='warning'
              title={t(`capture.review.warnings.${preview.warning}.title`)}
              message={t(`capture.review.warnings.${preview.warning}.message`)}
            />
          </View>
        )}
      </ScrollView>
      <ReviewControls {...props} />
    </Screen>
  )
}
