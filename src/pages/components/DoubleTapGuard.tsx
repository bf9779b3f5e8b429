import { type ReactNode, useEffect } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'

const DOUBLE_TAP_INTERVAL_MS = 400
const FOOTER_HEIGHT = 120

/**
 * Covers the footer for a moment after it mounts. The steps have their primary buttons in the same
 * position, so the second tap of a double tap would otherwise press the next step's button.
 */
export function DoubleTapGuard(): ReactNode {
  const height = useSharedValue(FOOTER_HEIGHT)
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }))

  useEffect(() => {
    const timer = setTimeout(() => height.set(0), DOUBLE_TAP_INTERVAL_MS)
    return () => clearTimeout(timer)
  }, [height])

  return <Animated.View style={[styles.cover, heightStyle]} />
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', right: 0, bottom: 0, left: 0 },
})
