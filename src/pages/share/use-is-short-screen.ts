import { useSafeAreaFrame } from 'react-native-safe-area-context'

const MIN_REGULAR_SCREEN_HEIGHT = 700

/** On a short screen the steps shrink their text, to leave room for the card. */
export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height < MIN_REGULAR_SCREEN_HEIGHT
}
