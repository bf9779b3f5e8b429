import { type ReactNode, useRef, useState } from 'react'
import { ScrollView, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

import { getDocumentSides, type WalletDocument } from '@/domain/document'
import type { SideName } from '@/domain/document-format'
import { SCREEN_PADDING } from '@/theme/dimensions'

import { SidePage } from './SidePage'
import { SidePicker } from './SidePicker'

/** Keeps a portrait side from pushing the details off the screen. */
const MAX_SIDE_TO_SCREEN_HEIGHT_RATIO = 0.4
const SCROLL_EVENT_INTERVAL_MS = 16

interface SideCarouselProps {
  document: WalletDocument
  onOpen(side: SideName): void
  onScan(side: SideName): void
}

/** The sides as pages that span the screen's width, and their thumbnails. */
export function SideCarousel({ document, onOpen, onScan }: SideCarouselProps): ReactNode {
  const { width: pageWidth, height: screenHeight } = useSafeAreaFrame()
  const shouldReduceMotion = useReducedMotion()
  const pagerRef = useRef<ScrollView>(null)
  const [pageIndex, setPageIndex] = useState(0)
  const sides = getDocumentSides(document)
  const maxSize = {
    width: pageWidth - 2 * SCREEN_PADDING,
    height: screenHeight * MAX_SIDE_TO_SCREEN_HEIGHT_RATIO,
  }

  function scrollToPage(index: number): void {
    pagerRef.current?.scrollTo({ x: index * pageWidth, animated: !shouldReduceMotion })
  }

  return (
    <View className='gap-2'>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        scrollEnabled={sides.length > 1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={event => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / pageWidth))}
        className='-mx-4'
      >
        {sides.map(side => (
          <View
            key={side.fileName}
            className='grow items-center justify-center'
            style={{ width: pageWidth }}
          >
            <SidePage side={side} maxSize={maxSize} onOpen={onOpen} onScan={onScan} />
          </View>
        ))}
      </ScrollView>
      <SidePicker
        sides={sides}
        selectedSide={sides[pageIndex] ?? sides[0]}
        onSelect={scrollToPage}
        onAddBack={() => onScan('back')}
      />
    </View>
  )
}
