import { getDaysUntilExpiry, getExpiryStatus } from '@/domain/expiry'

import { formatDisplayDate } from './format-date'
import { i18n } from './i18n'

/** Describes `expiryDate` as in "Expires in 34 days" or "Expired Feb 11, 2026". */
export function formatExpiry(expiryDate: string, today: string): string {
  const status = getExpiryStatus(expiryDate, today)
  const dayCount = getDaysUntilExpiry(expiryDate, today)
  if (status === 'expiring') return i18n.t('wallet.expiry.expiresIn', { count: dayCount })
  if (dayCount === -1) return i18n.t('wallet.expiry.expiredYesterday')
  const key = status === 'expired' ? 'wallet.expiry.expiredOn' : 'wallet.expiry.expiresOn'
  return i18n.t(key, { date: formatDisplayDate(expiryDate) })
}
