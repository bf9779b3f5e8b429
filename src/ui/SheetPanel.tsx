import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { type ReactNode, type RefObject, useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { Easing, useSharedValue } from 'react-native-reanimated'
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context'

import { ANIMATION_DURATIONS_MS, RADII } from '@/theme/dimensions'
import { usePalette } from '@/theme/ThemeScope'

import { DoubleTapGuard } from './DoubleTapGuard'
import { SheetBackdrop } from './SheetBackdrop'
import { Text } from './Text'
import { useBottomPadding } from './use-bottom-padding'

const MARGIN = 8
/** Makes the panel's rounded corners cover the footer button behind it. */
const FOOTER_OVERLAP = 4
const FULL_HEIGHT_SNAP_POINTS = ['100%']
const ANIMATION_CONFIG = {
  duration: ANIMATION_DURATIONS_MS.medium,
  easing: Easing.out(Easing.cubic),
}

export interface SheetProps {
  isOpen: boolean
  /** Called when the user drags the sheet down, taps outside it or presses the back button. */
  onClose(): void
  title: string
  /** By default the sheet fits and scrolls its children. At full height they scroll themselves. */
  isFullHeight?: boolean
  children: ReactNode
}

/** Makes the library's imperative sheet follow `isOpen`. */
function useControlledSheet(
  isOpen: boolean,
  onClose: () => void,
): { sheetRef: RefObject<BottomSheet | null>; handleClosed(): void } {
  const sheetRef = useRef<BottomSheet>(null)
  const isOpenRef = useRef(isOpen)

  useEffect(() => {
    isOpenRef.current = isOpen
    if (isOpen) sheetRef.current?.snapToIndex(0)
    else sheetRef.current?.forceClose()
  }, [isOpen])

  // The library also calls this after `forceClose`, with the callback of an earlier render.
  function handleClosed(): void {
    if (isOpenRef.current) onClose()
  }

  return { sheetRef, handleClosed }
}

/** The visible part of `Sheet`: the backdrop and the draggable panel. */
export function SheetPanel({
  isOpen,
  onClose,
  title,
  isFullHeight = false,
  children,
}: SheetProps): ReactNode {
  const palette = usePalette()
  const topInset = useSafeAreaInsets().top + MARGIN
  const bottomInset = useBottomPadding() - FOOTER_OVERLAP
  const screenHeight = useSafeAreaFrame().height
  const { sheetRef, handleClosed } = useControlledSheet(isOpen, onClose)
  const snapIndex = useSharedValue(-1)

  const heading = (
    <Text role='heading' variant='title' className='pb-2'>
      {title}
    </Text>
  )
  return (
    <>
      <SheetBackdrop snapIndex={snapIndex} onPress={onClose} />
      <BottomSheet
        ref={sheetRef}
        detached
        enablePanDownToClose
        // The defaults merge the whole sheet into one "adjustable" accessibility element.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        animatedIndex={snapIndex}
        animationConfigs={ANIMATION_CONFIG}
        enableDynamicSizing={!isFullHeight}
        enableContentPanningGesture={!isFullHeight}
        snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
        maxDynamicContentSize={screenHeight - topInset - bottomInset}
        topInset={topInset}
        bottomInset={bottomInset}
        onClose={handleClosed}
        style={[styles.panel, { backgroundColor: palette.surface }]}
      >
        {isFullHeight ? (
          <View className='flex-1 px-5'>
            {heading}
            {children}
          </View>
        ) : (
          <BottomSheetScrollView bounces={false}>
            <View className='px-5 pb-5'>
              {heading}
              {children}
            </View>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
      {isOpen && <DoubleTapGuard height={screenHeight} />}
    </>
  )
}

function SheetHandle(): ReactNode {
  return (
    <View className='items-center pb-4 pt-2.5'>
      <View className='h-1 w-9 rounded-full bg-border' />
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { marginHorizontal: MARGIN, borderRadius: RADII.sheet, overflow: 'hidden' },
})
