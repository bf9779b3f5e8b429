import type { ReactNode } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { clsx } from 'tailwind-variants/lite'

import { ANIMATION_DURATIONS_MS } from '@/theme/dimensions'

const THUMB_TRAVEL = 20

/** Unlike the system switch, it moves only after `isOn` changes, which may need a prompt first. */
export function SwitchMark({ isOn }: { isOn: boolean }): ReactNode {
  const thumbStyle = useAnimatedStyle(() => {
    const translateX = withTiming(isOn ? THUMB_TRAVEL : 0, {
      duration: ANIMATION_DURATIONS_MS.short,
    })
    return { transform: [{ translateX }] }
  })
  return (
    <View
      className={clsx(
        'h-7 w-12 items-start rounded-full p-[3px]',
        isOn ? 'bg-primary' : 'bg-muted/50',
      )}
    >
      <Animated.View style={thumbStyle}>
        <View className='h-[22px] w-[22px] rounded-full bg-white' />
      </Animated.View>
    </View>
  )
}
