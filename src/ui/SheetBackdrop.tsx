import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet } from 'react-native'
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated'

interface SheetBackdropProps {
  /** From -1 when the sheet is closed to 0 when it is open. */
  snapIndex: SharedValue<number>
  onPress(): void
}

export function SheetBackdrop({ snapIndex, onPress }: SheetBackdropProps): ReactNode {
  const { t } = useTranslation()
  const opacityStyle = useAnimatedStyle(() => ({ opacity: snapIndex.get() + 1 }))
  return (
    <Animated.View style={[StyleSheet.absoluteFill, opacityStyle]}>
      <Pressable
        role='button'
        aria-label={t('common.close')}
        onPress={() => onPress()}
        className='flex-1 bg-black/50'
      />
    </Animated.View>
  )
}
