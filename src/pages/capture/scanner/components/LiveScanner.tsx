import { LinearGradient } from 'expo-linear-gradient'
import { StatusBar } from 'expo-status-bar'
import { FlashlightIcon } from 'phosphor-react-native/src/icons/Flashlight'
import type { ComponentProps, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { CameraDevice } from '@/services/camera'
import type { CapturedPhoto } from '@/store/capture-store'
import { usePalette } from '@/theme/ThemeScope'
import { IconButton } from '@/ui/IconButton'
import { ScreenHeader } from '@/ui/ScreenHeader'
import { useLayoutSize } from '@/ui/use-layout-size'

import { useScannerState, useScannerStore } from '../scanner-context'
import { Viewfinder } from './Viewfinder'

const SCRIM_HEIGHT_PT = 120

/** Keeps the status bar and the title legible above a white table. */
function HeaderScrim(): ReactNode {
  const { background } = usePalette()
  const height = useSafeAreaInsets().top + SCRIM_HEIGHT_PT
  return (
    <LinearGradient
      colors={[`${background}C0`, `${background}A0`, `${background}30`, `${background}00`]}
      locations={[0, 0.48, 0.8, 1]}
      style={{ position: 'absolute', top: 0, left: 0, right: 0, height, pointerEvents: 'none' }}
    />
  )
}

function TorchButton(): ReactNode {
  const { t } = useTranslation()
  const store = useScannerStore()
  const isTorchOn = useScannerState(state => state.isTorchOn)
  return (
    <IconButton
      icon={FlashlightIcon}
      label={t(isTorchOn ? 'scanner.turnTorchOff' : 'scanner.turnTorchOn')}
      variant={isTorchOn ? 'primary' : 'neutral'}
      onPress={() => store.setState({ isTorchOn: !isTorchOn })}
    />
  )
}

interface LiveScannerProps {
  /** Absent while it is being looked up. */
  device?: CameraDevice
  headerProps: ComponentProps<typeof ScreenHeader>
  onCapture(capturedPhoto: CapturedPhoto): void
}

/** The viewfinder, which extends behind the header and the status bar. */
export function LiveScanner({ device, headerProps, onCapture }: LiveScannerProps): ReactNode {
  const insets = useSafeAreaInsets()
  const [size, handleLayout] = useLayoutSize()
  return (
    <View className='flex-1 bg-black' onLayout={handleLayout}>
      <StatusBar style='light' />
      {device && size && <Viewfinder device={device} size={size} onCapture={onCapture} />}
      <HeaderScrim />
      <View pointerEvents='box-none' style={{ paddingTop: insets.top }}>
        <ScreenHeader {...headerProps} action={device?.hasTorch && <TorchButton />} />
      </View>
    </View>
  )
}
