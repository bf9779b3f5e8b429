import { advanceTimers } from '@test/advance-timers'
import { createTestServices } from '@test/create-test-services'
import { simulateBackground } from '@test/user-actions'
import { renderHook } from '@testing-library/react-native'
import { millisecondsInHour } from 'date-fns/constants'

import { ServicesContext } from '@/services/services-context'

import { useToday } from './use-today'

jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'requestAnimationFrame'] })

/** Renders the hook at noon on 2027-01-08. */
async function renderToday() {
  const services = await createTestServices()
  const { result } = await renderHook(useToday, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  })
  return { services, result }
}

describe('useToday', () => {
  it.each([
    ['2027-01-08', 11],
    ['2027-01-09', 12],
    ['2027-01-10', 36],
  ])('returns %s after %i hours', async (expected, hourCount) => {
    const { result } = await renderToday()

    await advanceTimers(hourCount * millisecondsInHour)

    expect(result.current).toBe(expected)
  })

  it('updates at midnight after its timer was paused in the background', async () => {
    const { services, result } = await renderToday()
    await simulateBackground(services, 11 * millisecondsInHour)

    await advanceTimers(millisecondsInHour)

    expect(result.current).toBe('2027-01-09')
  })
})
