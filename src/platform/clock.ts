import type { Clock } from '@/services/clock'

export function createDeviceClock(): Clock {
  return { getNow: () => new Date() }
}
