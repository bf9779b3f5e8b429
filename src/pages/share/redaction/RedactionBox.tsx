import type { ReactNode } from 'react'
import { View } from 'react-native'
import Animated, {
  type DerivedValue,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated'
import { clsx } from 'tailwind-variants/lite'

import type { Rect } from '@/domain/geometry'
import { getRedactionRect } from '@/domain/redaction'
import type { SideRedactions } from '@/domain/side-redactions'

import { getRectStyle } from '../get-rect-style'

const EMPTY_RECT = { x: 0, y: 0, width: 0, height: 0 }
const HANDLE_POSITION_CLASS_NAMES = [
  '-left-1.5 -top-1.5',
  '-right-1.5 -top-1.5',
  '-bottom-1.5 -right-1.5',
  '-bottom-1.5 -left-1.5',
]

interface RedactionBoxProps {
  /** The box has no size while `draft` has no redaction at this index. */
  index: number
  draft: SharedValue<SideRedactions>
  sideRect: Rect
  children: ReactNode
}

export function RedactionBox({ index, draft, sideRect, children }: RedactionBoxProps): ReactNode {
  const boxStyle = useAnimatedStyle(() =>
    getRectStyle(getRedactionRect(draft.get().redactions[index] ?? EMPTY_RECT, sideRect)),
  )
  return (
    <Animated.View style={boxStyle}>
      <View className='flex-1 bg-black'>{children}</View>
    </Animated.View>
  )
}

interface SelectionFrameProps {
  draft: SharedValue<SideRedactions>
  zoomedSideRect: DerivedValue<Rect>
}

/**
 * Not part of the zoomed content, so that its handles keep their size. Its border lies inside the
 * box, so that it hides nothing that the box leaves uncovered.
 */
export function SelectionFrame({ draft, zoomedSideRect }: SelectionFrameProps): ReactNode {
  const frameStyle = useAnimatedStyle(() => {
    const { redactions, selectedIndex } = draft.get()
    const redaction = selectedIndex === null ? undefined : redactions[selectedIndex]
    const rect = getRedactionRect(redaction ?? EMPTY_RECT, zoomedSideRect.get())
    return { ...getRectStyle(rect), opacity: redaction ? 1 : 0 }
  })
  return (
    <Animated.View style={[{ pointerEvents: 'none' }, frameStyle]}>
      <View className='absolute inset-0 border-2 border-primary' />
      {HANDLE_POSITION_CLASS_NAMES.map(className => (
        <View
          key={className}
          className={clsx(
            'absolute h-3.5 w-3.5 rounded-full border-2 border-primary bg-white',
            className,
          )}
        />
      ))}
    </Animated.View>
  )
}
