import { ClockIcon } from 'phosphor-react-native/src/icons/Clock'
import { CreditCardIcon } from 'phosphor-react-native/src/icons/CreditCard'
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium'
import { InfoIcon } from 'phosphor-react-native/src/icons/Info'
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront'
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash'

import { i18n } from '@/localization/i18n'
import { playSuccessHaptic } from '@/ui/haptics'
import type { IconComponent } from '@/ui/Icon'
import { showToast } from '@/ui/Toast'
import type { Tone } from '@/ui/tones'

import type { StoreFailure } from './use-store-request'

/** An outcome that the app explains to the user. */
export type NoticeOutcome =
  StoreFailure | 'purchaseTimeout' | 'refused' | 'pending' | 'nothingToRestore'

export type StoreOutcome = NoticeOutcome | 'success' | 'cancelled'

export const NOTICE_STYLES: Record<NoticeOutcome, { icon: IconComponent; tone: Tone }> = {
  offline: { icon: WifiSlashIcon, tone: 'warning' },
  unreachable: { icon: StorefrontIcon, tone: 'warning' },
  timeout: { icon: ClockIcon, tone: 'warning' },
  purchaseTimeout: { icon: ClockIcon, tone: 'primary' },
  refused: { icon: CreditCardIcon, tone: 'danger' },
  pending: { icon: HourglassMediumIcon, tone: 'primary' },
  nothingToRestore: { icon: InfoIcon, tone: 'primary' },
}

export function showOutcomeToast(outcome: StoreOutcome): void {
  if (outcome === 'cancelled') return
  const { title, message } = i18n.t(`paywall.outcomes.${outcome}`, { returnObjects: true })
  if (outcome === 'success') {
    playSuccessHaptic()
    showToast('success', title, message)
  } else {
    showToast(NOTICE_STYLES[outcome].tone === 'primary' ? 'info' : 'error', title, message)
  }
}
