import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Button } from '@/ui/Button'

import { useScannerState, useScannerStore } from '../scanner-context'
import { HintLabel } from './HintLabel'

function ShutterButton({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation()
  const isReady = useScannerState(({ status, frame }) => status === 'scanning' && frame !== null)
  return (
    <Pressable
      role='button'
      aria-label={t('scanner.takePhoto')}
      disabled={!isReady}
      onPress={() => void onPress()}
      className='h-[72px] w-[72px] rounded-full border-4 border-white p-1 active:opacity-60'
    >
      <View className='flex-1 rounded-full bg-white' style={{ opacity: isReady ? 1 : 0.4 }} />
    </Pressable>
  )
}

/** The button that resolves the current hint, where there is one. */
function HintAction({ hasTorch }: { hasTorch: boolean }): ReactNode {
  const { t } = useTranslation()
  const store = useScannerStore()
  const isAwaitingTurn = useScannerState(state => !state.isCaptureEnabled && state.outline !== null)
  const isTooDark = useScannerState(state => state.hint.value === 'moreLight' && !state.isTorchOn)

  if (isAwaitingTurn) {
    const enableCapture = (): void => store.getState().dispatchEvent({ type: 'tap' })
    return <Button label={t('scanner.scanThisSide')} size='small' onPress={enableCapture} />
  }
  if (isTooDark && hasTorch) {
    const enableTorch = (): void => store.setState({ isTorchOn: true })
    return (
      <Button label={t('scanner.useTorch')} variant='subtle' size='small' onPress={enableTorch} />
    )
  }
  return null
}

export function ViewfinderControls({
  hasTorch,
  onShutterPress,
}: {
  hasTorch: boolean
  onShutterPress(): void
}): ReactNode {
  const isManualAvailable = useScannerState(state => state.isManualAvailable)
  return (
    <View pointerEvents='box-none' className='absolute inset-x-4 bottom-5 items-center gap-3'>
      <HintLabel />
      {isManualAvailable ? (
        <ShutterButton onPress={onShutterPress} />
      ) : (
        <HintAction hasTorch={hasTorch} />
      )}
    </View>
  )
}
