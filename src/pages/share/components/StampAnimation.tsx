import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { Rect, Size } from '@/domain/geometry'
import { getRedactionRect } from '@/domain/redaction'
import { getSideHeightRatio, getWatermarkFontSize, STAMP_ANGLE_DEGREES } from '@/domain/stamp'
import type { StampedSide } from '@/imaging/stamped-side'
import { ANIMATION_DURATIONS_MS } from '@/theme/dimensions'
import { playCaptureHaptic } from '@/ui/haptics'
import { Text } from '@/ui/Text'

import { getRectStyle } from '../get-rect-style'
import { useShareJob } from '../share-job-context'
import type { LoadedSide } from '../use-source-sides'
import { FullResolutionImage } from './FullResolutionImage'
import { StampedImage } from './StampedImage'

const APPROACH_TIMING = { duration: ANIMATION_DURATIONS_MS.medium, easing: Easing.in(Easing.quad) }
const IMPACT_TIMING = { duration: ANIMATION_DURATIONS_MS.long, easing: Easing.out(Easing.quad) }

/** The side as the redaction step left it. It shows until the stamped JPEG covers it. */
function UnstampedSide({ side, size }: { side: LoadedSide; size: Size }): ReactNode {
  const redactions = useShareJob(job => job.sides[side.name].redactions)
  return (
    <View aria-hidden style={size}>
      <FullResolutionImage uri={side.sourceUri} />
      {redactions.map((redaction, index) => (
        <View
          key={index}
          className='bg-black'
          style={getRectStyle(getRedactionRect(redaction, { x: 0, y: 0, ...size }))}
        />
      ))}
    </View>
  )
}

function Watermark({ sideSize }: { sideSize: Size }): ReactNode {
  const { t } = useTranslation()
  const fontSize = getWatermarkFontSize(sideSize)
  return (
    <View aria-hidden className='items-center justify-center' style={sideSize}>
      <Text
        variant='display'
        color='badge-danger'
        allowFontScaling={false}
        numberOfLines={1}
        style={{ fontSize, lineHeight: sideSize.height, letterSpacing: 0 }}
      >
        {t('share.stamp.watermark')}
      </Text>
    </View>
  )
}

interface StampAnimationProps {
  side: LoadedSide
  /** Undefined while it renders. */
  stampedSide: StampedSide | undefined
  /** The position of the side, with its footer band, in the parent. */
  rect: Rect
  delayMs: number
}

/** Drops the watermark onto a side, and replaces both with the exported JPEG on impact. */
export function StampAnimation({
  side,
  stampedSide,
  rect,
  delayMs,
}: StampAnimationProps): ReactNode {
  const approachProgress = useSharedValue(0)
  const impactProgress = useSharedValue(0)
  const sideSize = { width: rect.width, height: rect.height * getSideHeightRatio(side) }

  const sideStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(impactProgress.get(), [0, 0.4, 1], [1, 0.965, 1]) }],
  }))
  const stampedStyle = useAnimatedStyle(() => ({ opacity: impactProgress.get() }))
  const watermarkStyle = useAnimatedStyle(() => ({
    opacity: interpolate(approachProgress.get() + impactProgress.get(), [0, 1, 2], [0, 0.6, 0]),
    transform: [
      { rotate: `${STAMP_ANGLE_DEGREES}deg` },
      { scale: interpolate(approachProgress.get(), [0, 1], [2.2, 1]) },
    ],
  }))

  function startAnimation(): void {
    const approach = withTiming(1, APPROACH_TIMING, isFinished => {
      if (!isFinished) return
      impactProgress.set(withTiming(1, IMPACT_TIMING))
      scheduleOnRN(playCaptureHaptic)
    })
    approachProgress.set(withDelay(delayMs, approach))
  }

  return (
    <Animated.View style={[getRectStyle(rect), sideStyle]}>
      <UnstampedSide side={side} size={sideSize} />
      <Animated.View style={[StyleSheet.absoluteFill, stampedStyle]}>
        {stampedSide && <StampedImage side={stampedSide} onLoad={startAnimation} />}
      </Animated.View>
      <Animated.View style={[{ position: 'absolute', pointerEvents: 'none' }, watermarkStyle]}>
        <Watermark sideSize={sideSize} />
      </Animated.View>
    </Animated.View>
  )
}
