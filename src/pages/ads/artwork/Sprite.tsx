import { type ReactNode, useEffect } from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
  clamp,
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated'

/** `x` and `y` are offsets from the centre of the parent view. */
interface Transform {
  x: number
  y: number
  scale: number
  degrees: number
}

const IDENTITY: Transform = { x: 0, y: 0, scale: 1, degrees: 0 }
const CENTERED_STYLE = { alignItems: 'center', justifyContent: 'center' } as const
const OVERSHOOT_EASING = Easing.bezier(0.2, 1.25, 0.4, 1)
const FADE_IN_END_PROGRESS = 0.6

interface SpriteProps {
  /** An omitted value equals its value in `to`. */
  from: Partial<Transform>
  to?: Partial<Transform>
  delayMs?: number
  durationMs?: number
  children: ReactNode
}

/** Fades in and moves once, after mounting. With Reduce Motion it appears at `to` at once. */
export function Sprite({
  from,
  to,
  delayMs = 0,
  durationMs = 700,
  children,
}: SpriteProps): ReactNode {
  const end = { ...IDENTITY, ...to }
  const start = { ...end, ...from }
  const progress = useSharedValue(0)

  useEffect(() => {
    progress.set(
      withDelay(delayMs, withTiming(1, { duration: durationMs, easing: OVERSHOOT_EASING })),
    )
  }, [delayMs, durationMs, progress])

  const animatedStyle = useAnimatedStyle(() => {
    const getValue = (key: keyof Transform): number =>
      interpolate(progress.get(), [0, 1], [start[key], end[key]])
    return {
      opacity: clamp(progress.get() / FADE_IN_END_PROGRESS, 0, 1),
      transform: [
        { translateX: getValue('x') },
        { translateY: getValue('y') },
        { rotate: `${getValue('degrees')}deg` },
        { scale: getValue('scale') },
      ],
    }
  })

  return (
    <Animated.View style={[StyleSheet.absoluteFill, CENTERED_STYLE, animatedStyle]}>
      {children}
    </Animated.View>
  )
}
