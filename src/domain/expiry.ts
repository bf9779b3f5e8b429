import { millisecondsInDay, monthsInYear } from 'date-fns/constants'
import { differenceInMonths } from 'date-fns/differenceInMonths'
import { parseISO } from 'date-fns/parseISO'

const EXPIRY_WARNING_DAYS = 60
/** Below this count of a unit, the next smaller unit is more informative. */
const MIN_UNIT_COUNT = 2

type ExpiryStatus = 'none' | 'valid' | 'expiring' | 'expired'

interface Duration {
  unit: 'days' | 'months' | 'years'
  count: number
}

/** Both dates are yyyy-MM-dd, which parses as UTC, so every day is 24 hours long. */
export function getDaysUntilExpiry(expiryDate: string, today: string): number {
  return (Date.parse(expiryDate) - Date.parse(today)) / millisecondsInDay
}

export function getExpiryStatus(expiryDate: string | null, today: string): ExpiryStatus {
  if (expiryDate === null) return 'none'
  const dayCount = getDaysUntilExpiry(expiryDate, today)
  if (dayCount < 0) return 'expired'
  return dayCount <= EXPIRY_WARNING_DAYS ? 'expiring' : 'valid'
}

/** Returns the time until an upcoming `expiryDate`, rounded down to one unit. */
export function getDurationUntilExpiry(expiryDate: string, today: string): Duration {
  const dayCount = getDaysUntilExpiry(expiryDate, today)
  const monthCount = differenceInMonths(parseISO(expiryDate), parseISO(today))
  const yearCount = Math.floor(monthCount / monthsInYear)
  if (yearCount >= MIN_UNIT_COUNT) return { unit: 'years', count: yearCount }
  if (monthCount >= MIN_UNIT_COUNT && dayCount > EXPIRY_WARNING_DAYS) {
    return { unit: 'months', count: monthCount }
  }
  return { unit: 'days', count: dayCount }
}
