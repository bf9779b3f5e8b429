import { Canvas, Group, Path } from '@shopify/react-native-skia'
import type { ReactNode } from 'react'

import { getStableProgress } from '@/domain/auto-capture'
import type { ScannerState } from '@/store/scanner-store'

import { DRAWING_COLORS } from '../../drawing-colors'
import { useAnimatedState } from '../use-animated-state'

const CANVAS_SIZE = { width: 24, height: 24 }
/** A circle that starts at the top and runs clockwise. */
const RING_PATH = 'M12 2a10 10 0 0 1 0 20a10 10 0 0 1 0-20'

function getProgress(state: ScannerState): number {
  return state.status === 'scanning' ? getStableProgress(state) : 1
}

/** Fills while the document is stable. */
export function ProgressRing(): ReactNode {
  const progress = useAnimatedState(getProgress)
  return (
    <Canvas style={CANVAS_SIZE}>
      <Group style='stroke' strokeWidth={3} strokeCap='round'>
        <Path path={RING_PATH} color={DRAWING_COLORS.raised} />
        <Path path={RING_PATH} color={DRAWING_COLORS.primary} end={progress} />
      </Group>
    </Canvas>
  )
}
