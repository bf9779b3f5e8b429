import { PixelRatio } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'

const MIN_REGULAR_SCREEN_HEIGHT = 700

/** On a short screen or with large text, the steps use smaller styles to leave room for the card. */
export function useIsCompactLayout(): boolean {
  return useSafeAreaFrame().height < MIN_REGULAR_SCREEN_HEIGHT * PixelRatio.getFontScale()
}
