import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View, type ViewStyle } from 'react-native'
import Animated, {
  type DerivedValue,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated'

import type { Quad } from '@/domain/geometry'
import { getSide } from '@/domain/quad'
import { getHandlePosition } from '@/domain/quad-handles'
import { getLineAngle } from '@/domain/vector'
import { Text } from '@/ui/Text'

import { useOverlayOpacity } from '../use-overlay-opacity'
import type { Drag } from '../use-quad-drag'

const DISTANCE_FROM_SIDE_PT = 20
const BOX_SIZE_PT = 80

/** Centres the label on the view's origin, whatever the width of its text. */
const BOX_STYLE: ViewStyle = {
  position: 'absolute',
  left: -BOX_SIZE_PT / 2,
  top: -BOX_SIZE_PT / 2,
  width: BOX_SIZE_PT,
  height: BOX_SIZE_PT,
  alignItems: 'center',
  justifyContent: 'center',
  pointerEvents: 'none',
}

interface TopLabelProps {
  viewQuad: DerivedValue<Quad>
  drag: SharedValue<Drag | null>
  entranceProgress: SharedValue<number>
}

/** Marks the side of the outline that becomes the top of the scan. */
export function TopLabel({ viewQuad, drag, entranceProgress }: TopLabelProps): ReactNode {
  const { t } = useTranslation()
  const opacity = useOverlayOpacity(drag)
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = getHandlePosition(viewQuad.get(), { kind: 'edge', index: 0 })
    const angleRadians = getLineAngle(getSide(viewQuad.get(), 0))
    return {
      opacity: opacity.get() * entranceProgress.get(),
      transform: [
        { translateX: x },
        { translateY: y },
        { rotate: `${angleRadians.toFixed(4)}rad` },
        { translateY: -DISTANCE_FROM_SIDE_PT },
      ],
    }
  })

  return (
    <Animated.View aria-hidden style={[BOX_STYLE, animatedStyle]}>
      <View className='rounded-full bg-primary px-2 py-px'>
        <Text variant='badge' color='on-primary' allowFontScaling={false} selectable={false}>
          {t('cornerEditor.topLabel')}
        </Text>
      </View>
    </Animated.View>
  )
}
