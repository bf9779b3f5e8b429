import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown'
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { clsx } from 'tailwind-variants/lite'

import { getExpiryStatus } from '@/domain/expiry'
import { formatExpiry } from '@/localization/format-expiry'
import { Icon } from '@/ui/Icon'
import { Text } from '@/ui/Text'
import { TONES } from '@/ui/tones'

const VARIANTS = {
  expiring: { icon: ClockCountdownIcon, ...TONES.warning },
  expired: { icon: WarningCircleIcon, ...TONES.danger },
}

interface ExpiryBannerProps {
  expiryDate: string
  today: string
}

/** Shown only for a document that has expired or expires soon. */
export function ExpiryBanner({ expiryDate, today }: ExpiryBannerProps): ReactNode {
  const status = getExpiryStatus(expiryDate, today)
  if (status !== 'expiring' && status !== 'expired') return null
  const { icon, backgroundClassName, color } = VARIANTS[status]
  return (
    <View
      className={clsx('flex-row items-center gap-3 rounded-notice px-4 py-3', backgroundClassName)}
    >
      <Icon icon={icon} color={color} weight='bold' />
      <Text variant='label' color={color} className='flex-1'>
        {formatExpiry(expiryDate, today)}
      </Text>
    </View>
  )
}
