import { type ReactNode, useEffect } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'

const DOUBLE_TAP_INTERVAL_MS = 400
const FOOTER_HEIGHT = 120

/**
 * Covers the bottom `height` of its parent for a moment after it mounts, so that the second tap of
 * a double tap cannot press a button that the first tap has revealed.
 */
export function DoubleTapGuard({ height = FOOTER_HEIGHT }: { height?: number }): ReactNode {
  const coveredHeight = useSharedValue(height)
  const heightStyle = useAnimatedStyle(() => ({ height: coveredHeight.get() }))

  useEffect(() => {
    const timer = setTimeout(() => coveredHeight.set(0), DOUBLE_TAP_INTERVAL_MS)
    return () => clearTimeout(timer)
  }, [coveredHeight])

  return <Animated.View style={[styles.cover, heightStyle]} />
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', right: 0, bottom: 0, left: 0 },
})
