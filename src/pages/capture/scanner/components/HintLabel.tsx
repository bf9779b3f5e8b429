import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise'
import { BoundingBoxIcon } from 'phosphor-react-native/src/icons/BoundingBox'
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera'
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle'
import { CornersOutIcon } from 'phosphor-react-native/src/icons/CornersOut'
import { DeviceMobileCameraIcon } from 'phosphor-react-native/src/icons/DeviceMobileCamera'
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe'
import { HandTapIcon } from 'phosphor-react-native/src/icons/HandTap'
import { IdentificationCardIcon } from 'phosphor-react-native/src/icons/IdentificationCard'
import { MagnifyingGlassPlusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassPlus'
import { SunIcon } from 'phosphor-react-native/src/icons/Sun'
import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, View } from 'react-native'

import { getShownFormat, type ScannerState } from '@/store/scanner-store'
import { MAX_COMPACT_FONT_SCALE } from '@/theme/typography'
import { Icon } from '@/ui/Icon'
import { Text } from '@/ui/Text'

import { useScannerState } from '../scanner-context'
import { ProgressRing } from './ProgressRing'

const SYMBOLS = {
  starting: <Icon icon={CameraIcon} color='muted' />,
  turnOver: <Icon icon={ArrowsClockwiseIcon} color='primary' />,
  pointAtCard: <Icon icon={IdentificationCardIcon} color='primary' />,
  pointAtPassport: <Icon icon={GlobeIcon} color='primary' />,
  showCorners: <Icon icon={CornersOutIcon} color='warning' />,
  moveCloser: <Icon icon={MagnifyingGlassPlusIcon} color='warning' />,
  reduceTilt: <Icon icon={DeviceMobileCameraIcon} color='warning' />,
  moreLight: <Icon icon={SunIcon} color='warning' />,
  refocus: <Icon icon={HandTapIcon} color='warning' />,
  holdStill: <ProgressRing />,
  manual: <Icon icon={BoundingBoxIcon} color='primary' />,
  captured: <Icon icon={CheckCircleIcon} color='success' weight='fill' />,
}

function getShownHint(state: ScannerState): keyof typeof SYMBOLS {
  const { status, hint, frame, manualQuad, isManualAvailable } = state
  if (status === 'captured') return 'captured'
  if (status === 'exposing') return 'holdStill'
  if (frame && manualQuad) return 'manual'
  if (hint.value !== 'pointAtCard') return hint.value
  if (isManualAvailable) return 'manual'
  return getShownFormat(state) === 'ID3' ? 'pointAtPassport' : 'pointAtCard'
}

/** Shows one hint at a time, and announces it to screen readers. */
export function HintLabel(): ReactNode {
  const { t } = useTranslation()
  const hint = useScannerState(getShownHint)
  const text = t(`scanner.hints.${hint}`)

  useEffect(() => {
    // 'starting' also shows while a sheet or the lock covers the scanner.
    if (hint !== 'starting') AccessibilityInfo.announceForAccessibility(text)
  }, [hint, text])

  return (
    <View
      pointerEvents='none'
      className='min-h-12 max-w-full flex-row items-center gap-2.5 rounded-card border border-white/10 bg-background/90 py-2 pl-3.5 pr-5'
    >
      {SYMBOLS[hint]}
      <Text variant='label' maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} className='shrink'>
        {text}
      </Text>
    </View>
  )
}
