import { type ReactNode, useEffect } from 'react'
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'

import { ANIMATION_DURATIONS_MS } from '@/theme/dimensions'

interface QuarterTurnProps {
  isEnabled: boolean
  startScale: number
  children: ReactNode
}

/** On mount, turns `children` 90° clockwise into their position. */
export function QuarterTurn({ isEnabled, startScale, children }: QuarterTurnProps): ReactNode {
  const progress = useSharedValue(isEnabled ? 0 : 1)
  useEffect(() => {
    progress.set(withTiming(1, { duration: ANIMATION_DURATIONS_MS.medium }))
  }, [progress])

  const turnStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${interpolate(progress.get(), [0, 1], [-90, 0])}deg` },
      { scale: interpolate(progress.get(), [0, 1], [startScale, 1]) },
    ],
  }))
  return <Animated.View style={turnStyle}>{children}</Animated.View>
}
