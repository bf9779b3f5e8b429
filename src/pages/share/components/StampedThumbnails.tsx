import type { ReactNode } from 'react'
import { View } from 'react-native'
import { clsx } from 'tailwind-variants/lite'

import { arrangeSides, fitArrangement } from '@/domain/side-arrangement'
import type { StampedSide } from '@/imaging/stamped-side'
import { useLayoutSize } from '@/ui/use-layout-size'

import { getRectStyle } from '../get-rect-style'
import { StampedImage } from './StampedImage'

/** Takes the height that the format options leave. It is empty while `sides` is null. */
export function StampedThumbnails({ sides }: { sides: readonly StampedSide[] | null }): ReactNode {
  const [maxSize, handleLayout] = useLayoutSize()
  const arrangement = sides && maxSize && fitArrangement(arrangeSides(sides, 'row'), maxSize)
  const isWide = sides?.length === 2 && sides.every(side => side.orientation === 'landscape')
  return (
    <View
      className={clsx(
        'min-h-[88px] flex-1 rounded-card bg-fill px-4 py-3.5',
        isWide ? 'max-h-[148px]' : 'max-h-[230px]',
      )}
    >
      <View className='flex-1 items-center justify-center' onLayout={handleLayout}>
        {arrangement && (
          <View className='absolute' style={arrangement.size}>
            {arrangement.placements.map(({ side, rect }) => (
              <View key={side.name} style={getRectStyle(rect)}>
                <StampedImage side={side} />
              </View>
            ))}
          </View>
        )}
      </View>
    </View>
  )
}
