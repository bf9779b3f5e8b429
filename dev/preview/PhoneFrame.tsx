import type { ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context'

/** Equal to the breakpoint in preview.css. */
const MIN_FRAMED_WINDOW_WIDTH = 760
const FRAME_MARGIN = 24
const PHONE_SIZE = { width: 390, height: 844 }
const MIN_NOTCHED_PHONE_HEIGHT = 700
const NOTCHED_PHONE_INSETS = { top: 47, right: 0, bottom: 30, left: 0 }
const SMALL_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 }

interface PhoneFrameProps {
  children: ReactNode
  overlays: ReactNode
}

/** A phone's screen and safe area: framed in a wide window, and filling a narrow one. */
export function PhoneFrame({ children, overlays }: PhoneFrameProps): ReactNode {
  const windowSize = useWindowDimensions()
  const framedHeight = Math.min(PHONE_SIZE.height, windowSize.height - 2 * FRAME_MARGIN)
  const isFramed = windowSize.width >= MIN_FRAMED_WINDOW_WIDTH
  const { width, height } = isFramed ? { ...PHONE_SIZE, height: framedHeight } : windowSize
  const hasNotch = isFramed || height >= MIN_NOTCHED_PHONE_HEIGHT
  const insets = hasNotch ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS

  return (
    <div className='phone' style={{ width, height }}>
      <div className='phone-app'>
        <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
          <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </div>
      {overlays}
      <div className='phone-status-bar' style={{ height: insets.top }} />
      {hasNotch && <div className='phone-home-indicator' />}
    </div>
  )
}
