import { InfoIcon } from 'phosphor-react-native/src/icons/Info'
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle'
import { XIcon } from 'phosphor-react-native/src/icons/X'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { clsx } from 'tailwind-variants/lite'

import { Icon, type IconComponent } from './Icon'
import { IconButton } from './IconButton'
import { Text } from './Text'
import { type Tone, TONES } from './tones'

interface NoticeProps {
  message: string
  title?: string
  tone?: Tone
  icon?: IconComponent
  onDismiss?(): void
  /** Actions, shown below the message. */
  children?: ReactNode
}

export function Notice({
  message,
  title,
  tone = 'primary',
  icon,
  onDismiss,
  children,
}: NoticeProps): ReactNode {
  const { t } = useTranslation()
  const { backgroundClassName, color } = TONES[tone]
  const isAlert = tone === 'warning' || tone === 'danger'
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      className={clsx('flex-row gap-3 rounded-notice px-4 py-3.5', backgroundClassName)}
    >
      <Icon icon={icon ?? (isAlert ? WarningCircleIcon : InfoIcon)} color={color} />
      <View className='flex-1 justify-center gap-0.5'>
        {title !== undefined && <Text variant='label'>{title}</Text>}
        <Text variant='note'>{message}</Text>
        {children}
      </View>
      {onDismiss && (
        <View className='-m-3'>
          <IconButton
            icon={XIcon}
            label={t('common.dismiss')}
            variant='plain'
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  )
}
