import { createFakeClock } from '@dev/fakes/fake-clock'
import { createFakeKeyValueStorage } from '@dev/fakes/fake-key-value-storage'

import { createFreeEntitlement, createYearlyEntitlement } from '@/domain/entitlement'

import { createEntitlementStore } from './entitlement-store'

const NOW = new Date(2027, 0, 8)
const FREE = createFreeEntitlement(NOW)
const YEARLY = createYearlyEntitlement(NOW, new Date(2028, 0, 8))

function createContext() {
  const services = { clock: createFakeClock(), keyValueStorage: createFakeKeyValueStorage() }
  services.clock.setTime(NOW)
  return { services, getState: createEntitlementStore(services).getState }
}

describe('entitlement store', () => {
  it('starts as free on a fresh install', () => {
    expect(createContext().getState()).toMatchObject({ isPro: false, hasProEnded: false })
  })

  it('starts as free when the cache is unreadable', () => {
    const { services } = createContext()
    services.keyValueStorage.setValue('entitlement', '{"entitlement":')

    expect(createEntitlementStore(services).getState().isPro).toBe(false)
  })

  it('reads Pro from the cache after a restart', () => {
    const { services, getState } = createContext()

    getState().applyEntitlement(YEARLY)

    expect(createEntitlementStore(services).getState().isPro).toBe(true)
  })

  it('grants Pro when the cache cannot be written', () => {
    const { services, getState } = createContext()
    services.keyValueStorage.state.setState({ isDiskFull: true })

    getState().applyEntitlement(YEARLY)

    expect(getState().isPro).toBe(true)
  })

  it('keeps trialUsed after the store stops listing the subscription', () => {
    const { getState } = createContext()
    getState().applyEntitlement(YEARLY)

    getState().applyEntitlement(FREE)

    expect(getState().entitlement.trialUsed).toBe(true)
  })

  it('sets hasProEnded when checkExpiry runs after the grace period', () => {
    const { services, getState } = createContext()
    getState().applyEntitlement(YEARLY)
    services.clock.setTime(new Date(2028, 0, 16))

    getState().checkExpiry()

    expect(getState().hasProEnded).toBe(true)
  })

  it('sets hasProEnded again after a second lapse', () => {
    const { getState } = createContext()
    getState().applyEntitlement(YEARLY)
    getState().applyEntitlement(FREE)
    getState().dismissProEndedNotice()

    getState().applyEntitlement(YEARLY)
    getState().applyEntitlement(FREE)

    expect(getState().hasProEnded).toBe(true)
  })
})
