import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SCREEN_PADDING } from '@/theme/dimensions'

const GAP_ABOVE_SYSTEM_BAR = 4

/** Returns the distance that content keeps from the bottom edge of the screen. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + GAP_ABOVE_SYSTEM_BAR, SCREEN_PADDING)
}
