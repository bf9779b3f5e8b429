import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle'
import { InfoIcon } from 'phosphor-react-native/src/icons/Info'
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle'
import type { ReactNode } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message'

import { IconChip } from './IconChip'
import { Text } from './Text'

const TOAST_KINDS = {
  success: { icon: CheckCircleIcon, tone: 'success', durationMs: 2500 },
  info: { icon: InfoIcon, tone: 'primary', durationMs: 5000 },
  error: { icon: WarningCircleIcon, tone: 'danger', durationMs: 6000 },
} as const

type ToastKind = keyof typeof TOAST_KINDS

/** Keeps the toast below the header, whose buttons must stay reachable. */
const HEADER_HEIGHT = 60

export function showToast(kind: ToastKind, title: string, message?: string): void {
  Toast.show({
    type: kind,
    text1: title,
    text2: message,
    visibilityTime: TOAST_KINDS[kind].durationMs,
  })
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title)
}

function renderToast({ type, text1, text2, isVisible }: ToastConfigParams<unknown>): ReactNode {
  if (!text1) return null
  const { icon, tone } = TOAST_KINDS[type as ToastKind]
  return (
    <View aria-hidden={!isVisible} className='w-full px-4'>
      <View
        role='alert'
        className='flex-row items-center gap-3 rounded-[20px] border border-border bg-surface p-3'
        style={{ boxShadow: '0 8px 24px rgba(0, 0, 0, 0.18)' }}
      >
        <IconChip icon={icon} tone={tone} size={40} />
        <View className='flex-1'>
          <Text variant='label'>{text1}</Text>
          {text2 !== undefined && (
            <Text variant='caption' color='muted'>
              {text2}
            </Text>
          )}
        </View>
      </View>
    </View>
  )
}

const TOAST_CONFIG: ToastConfig = { success: renderToast, info: renderToast, error: renderToast }

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets()
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + HEADER_HEIGHT} />
}
