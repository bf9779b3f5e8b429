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

function StatusBarIcons(): ReactNode {
  return (
    <svg width='50' height='12' viewBox='0 0 50 12' fill='currentColor'>
      <path d='M0 8h3v4H0zM4.500 5.500h3V12h-3zM9 3h3v9H9zM13.500 0h3v12h-3zM48 4h1.500v4H48z' />
      <rect x='25.5' y='0.5' width='21' height='11' rx='3' fill='none' stroke='currentColor' />
      <rect x='27.5' y='2.5' width='17' height='7' rx='1.5' />
    </svg>
  )
}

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
      <div aria-hidden className='phone-status-bar' style={{ height: insets.top }}>
        9:41
        <StatusBarIcons />
      </div>
      {hasNotch && <div className='phone-home-indicator' />}
    </div>
  )
}
