import { type ReactNode, useEffect } from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated'

import type { Point } from '@/domain/geometry'
import { ANIMATION_DURATIONS_MS } from '@/theme/dimensions'

import { DRAWING_COLORS } from '../../drawing-colors'

const RADIUS_PT = 34
const INITIAL_SCALE = 1.4
const VISIBLE_DURATION_MS = 900
const TIMING = { duration: ANIMATION_DURATIONS_MS.medium }

/** Contracts onto each new `point`, then fades out. */
export function FocusRing({ point }: { point: Point }): ReactNode {
  const scale = useSharedValue(INITIAL_SCALE)
  const opacity = useSharedValue(1)
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ scale: scale.get() }],
  }))

  useEffect(() => {
    scale.set(INITIAL_SCALE)
    scale.set(withTiming(1, TIMING))
    opacity.set(1)
    // Reduce Motion would skip the delay, and the ring would never show.
    opacity.set(withDelay(VISIBLE_DURATION_MS, withTiming(0, TIMING), ReduceMotion.Never))
  }, [opacity, point, scale])

  const position = { left: point.x - RADIUS_PT, top: point.y - RADIUS_PT }
  return <Animated.View style={[styles.ring, position, animatedStyle]} />
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    width: 2 * RADIUS_PT,
    height: 2 * RADIUS_PT,
    borderRadius: RADIUS_PT,
    borderWidth: 2,
    borderColor: DRAWING_COLORS.white,
    boxShadow: '0 0 4px rgba(0, 0, 0, 0.6)',
    pointerEvents: 'none',
  },
})
