import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View, type ViewStyle } from 'react-native'
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated'

import { SCREEN_PADDING } from '@/theme/dimensions'
import { MAX_COMPACT_FONT_SCALE } from '@/theme/typography'
import { Text } from '@/ui/Text'

import { useOverlayOpacity } from '../use-overlay-opacity'
import type { Drag } from '../use-quad-drag'

const POSITION_STYLE: ViewStyle = {
  position: 'absolute',
  top: 0,
  left: SCREEN_PADDING,
  right: SCREEN_PADDING,
  alignItems: 'center',
  pointerEvents: 'none',
}

export function NoDetectionHint({ drag }: { drag: SharedValue<Drag | null> }): ReactNode {
  const { t } = useTranslation()
  const opacity = useOverlayOpacity(drag)
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  return (
    <Animated.View style={[POSITION_STYLE, fadeStyle]}>
      <View accessible role='alert' className='items-center rounded-notice bg-fill px-4 py-2'>
        <Text variant='captionStrong' maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {t('cornerEditor.noDetection.title')}
        </Text>
        <Text
          variant='caption'
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className='text-center'
        >
          {t('cornerEditor.noDetection.message')}
        </Text>
      </View>
    </Animated.View>
  )
}
