import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { getSideSizeMm } from '@/domain/document-format'
import { fitRect, type Size } from '@/domain/geometry'
import type { SidePreview, SideVariant } from '@/imaging/render-side'
import { ANIMATION_DURATIONS_MS, SCREEN_PADDING } from '@/theme/dimensions'
import { MAX_COMPACT_FONT_SCALE } from '@/theme/typography'
import { SideImage } from '@/ui/SideImage'
import { Text } from '@/ui/Text'
import { ZoomableView } from '@/ui/ZoomableView'

import { QuarterTurn } from './QuarterTurn'

const CAPTION_AREA_HEIGHT = 56

interface ReviewImageProps {
  preview: SidePreview
  variant: SideVariant
  label: string
  size: Size
}

/** The zoomable side and its physical size. Both variants stay mounted, so they cross-fade. */
export function ReviewImage({
  preview: { crop, uris },
  variant,
  label,
  size,
}: ReviewImageProps): ReactNode {
  const { t } = useTranslation()
  const maxSize = {
    width: size.width - 2 * SCREEN_PADDING,
    height: size.height - CAPTION_AREA_HEIGHT,
  }
  const sizeMm = getSideSizeMm(crop)
  // Only Rotate changes the crop while this component is mounted.
  const [initialCrop] = useState(crop)
  const rectBeforeTurn = fitRect({ width: sizeMm.height, height: sizeMm.width }, maxSize)
  const originalStyle = useAnimatedStyle(() => ({
    opacity: withTiming(variant === 'original' ? 1 : 0, {
      duration: ANIMATION_DURATIONS_MS.medium,
    }),
  }))

  return (
    <ZoomableView size={size}>
      <QuarterTurn
        key={crop.orientation}
        isEnabled={crop !== initialCrop}
        startScale={rectBeforeTurn.height / fitRect(sizeMm, maxSize).width}
      >
        <SideImage uri={uris.enhanced} layout={crop} maxSize={maxSize} label={label} />
        <Animated.View style={[StyleSheet.absoluteFill, originalStyle]}>
          <SideImage uri={uris.original} layout={crop} maxSize={maxSize} />
        </Animated.View>
      </QuarterTurn>
      <Text
        variant='caption'
        color='muted'
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className='pt-3'
      >
        {t(`common.formats.${crop.format}`)} · {t('common.sizeMm', { ...sizeMm })}
      </Text>
    </ZoomableView>
  )
}
