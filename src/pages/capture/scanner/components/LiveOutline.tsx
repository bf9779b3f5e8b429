import { Canvas, Fill, Group, Path } from '@shopify/react-native-skia'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { interpolate, useDerivedValue } from 'react-native-reanimated'

import { getStableProgress } from '@/domain/auto-capture'
import type { Size } from '@/domain/geometry'
import type { ScannerState } from '@/store/scanner-store'

import { DRAWING_COLORS } from '../../drawing-colors'
import { createBracketsPath, createRoundedQuadPath } from '../outline-paths'
import { useAnimatedOutline } from '../use-animated-outline'
import { useAnimatedState } from '../use-animated-state'

function getOutlineOpacity({ outline, isCaptureEnabled }: ScannerState): number {
  return isCaptureEnabled && outline?.framing === 'acceptable' ? 1 : 0
}

function getTintOpacity(state: ScannerState): number {
  if (state.status === 'captured') return 0
  return getOutlineOpacity(state) * interpolate(getStableProgress(state), [0, 1], [0.1, 0.3])
}

function getDimOpacity(state: ScannerState): number {
  return state.status === 'captured' ? 0.8 : 0.3 * getStableProgress(state)
}

/** Corner brackets that move onto the document, and close into an outline once it is framed. */
export function LiveOutline({ size }: { size: Size }): ReactNode {
  const quad = useAnimatedOutline(size)
  const outlinePath = useDerivedValue(() => createRoundedQuadPath(quad.get()))
  const bracketsPath = useDerivedValue(() => createBracketsPath(quad.get()))
  const outlineOpacity = useAnimatedState(getOutlineOpacity)
  const bracketsOpacity = useDerivedValue(() => 1 - outlineOpacity.get())
  const tintOpacity = useAnimatedState(getTintOpacity)
  const dimOpacity = useAnimatedState(getDimOpacity)

  return (
    <View className='absolute inset-0'>
      <Canvas style={size}>
        <Group clip={outlinePath} invertClip>
          <Fill color={DRAWING_COLORS.background} opacity={dimOpacity} />
        </Group>
        <Group color={DRAWING_COLORS.primary}>
          <Path path={outlinePath} opacity={tintOpacity} />
          <Path path={outlinePath} opacity={outlineOpacity} style='stroke' strokeWidth={3.5} />
        </Group>
        <Group opacity={bracketsOpacity} style='stroke' strokeCap='round'>
          {/* The dark edge keeps the brackets visible on a white table. */}
          <Path path={bracketsPath} color={DRAWING_COLORS.black} opacity={0.25} strokeWidth={6} />
          <Path path={bracketsPath} color={DRAWING_COLORS.white} strokeWidth={4} />
        </Group>
      </Canvas>
    </View>
  )
}
