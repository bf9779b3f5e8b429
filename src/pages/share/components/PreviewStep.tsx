import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Size } from '@/domain/geometry'
import { arrangeSides, fitArrangement, getPageDirection } from '@/domain/side-arrangement'
import type { StampedSide } from '@/imaging/stamped-side'
import { ANIMATION_DURATIONS_MS, SCREEN_PADDING } from '@/theme/dimensions'
import { Button } from '@/ui/Button'
import { useLayoutSize } from '@/ui/use-layout-size'
import { ZoomableView } from '@/ui/ZoomableView'

import type { LoadedSide } from '../use-source-sides'
import { StampAnimation } from './StampAnimation'
import { StepLayout } from './StepLayout'

interface PreviewSides {
  sides: readonly LoadedSide[]
  /** In the order of `sides`. Null while they render. */
  stampedSides: readonly StampedSide[] | null
}

function ZoomablePreview({
  sides,
  stampedSides,
  viewSize,
}: PreviewSides & { viewSize: Size }): ReactNode {
  const maxSize = { width: viewSize.width - 2 * SCREEN_PADDING, height: viewSize.height }
  const { size, placements } = fitArrangement(arrangeSides(sides, getPageDirection(sides)), maxSize)
  return (
    <View className='absolute'>
      <ZoomableView size={viewSize}>
        <View style={size}>
          {placements.map(({ side, rect }, index) => (
            <StampAnimation
              key={side.name}
              side={side}
              stampedSide={stampedSides?.[index]}
              rect={rect}
              delayMs={index * ANIMATION_DURATIONS_MS.short}
            />
          ))}
        </View>
      </ZoomableView>
    </View>
  )
}

export function PreviewStep({
  sides,
  stampedSides,
  onContinue,
}: PreviewSides & { onContinue(): void }): ReactNode {
  const { t } = useTranslation()
  const [viewSize, handleLayout] = useLayoutSize()
  return (
    <StepLayout
      title={t('share.preview.title')}
      subtitle={t('share.preview.subtitle')}
      footer={
        <Button
          label={t('common.continue')}
          isLoading={stampedSides === null}
          onPress={onContinue}
        />
      }
    >
      <View className='-mx-4 min-h-[240px] flex-1' onLayout={handleLayout}>
        {viewSize && (
          <ZoomablePreview sides={sides} stampedSides={stampedSides} viewSize={viewSize} />
        )}
      </View>
    </StepLayout>
  )
}
