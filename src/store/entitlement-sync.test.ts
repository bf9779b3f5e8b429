import { setImmediate as flushPromises } from 'node:timers/promises'

import { createTestServices } from '@test/create-test-services'
import { storeProEntitlement } from '@test/pro-fixtures'

import { createFreeEntitlement, createLifetimeEntitlement } from '@/domain/entitlement'

import { createStores } from './create-stores'
import { startEntitlementSync } from './entitlement-sync'

const FREE = createFreeEntitlement(new Date(2027, 0, 8))

/** The subscription expires at noon on 2028-01-08. */
async function createProServices(productId = 'pro_yearly') {
  const services = await createTestServices()
  storeProEntitlement(services, productId)
  return services
}

async function startSync(services) {
  const stores = createStores(services)
  startEntitlementSync(services, stores)
  await flushPromises()
  return stores.entitlementStore
}

async function enterForegroundAt(services, time) {
  services.clock.setTime(time)
  services.appState.state.setState({ status: 'active' })
  await flushPromises()
}

describe('startEntitlementSync', () => {
  it('finds an earlier purchase after a reinstall', async () => {
    const services = await createTestServices()
    services.billing.account.grantProduct('pro_lifetime')

    const store = await startSync(services)

    expect(store.getState().isPro).toBe(true)
  })

  it('reads a renewal on the next foreground', async () => {
    const services = await createProServices()
    const store = await startSync(services)

    await enterForegroundAt(services, new Date(2028, 0, 9))

    expect(store.getState().entitlement.expiresAt).toMatch(/^2029-01/)
  })

  it('keeps isPro true throughout a launch months after a renewal', async () => {
    const services = await createProServices()
    services.clock.setTime(new Date(2028, 5, 1))
    const stores = createStores(services)
    const isProValues = [stores.entitlementStore.getState().isPro]
    stores.entitlementStore.subscribe(({ isPro }) => isProValues.push(isPro))

    startEntitlementSync(services, stores)
    await flushPromises()

    expect(isProValues).not.toContain(false)
  })

  it('revokes Pro without a grace period when the store confirms the expiry', async () => {
    const services = await createProServices()
    services.billing.account.state.setState({ willRenew: false })
    const store = await startSync(services)

    await enterForegroundAt(services, new Date(2028, 0, 9))

    expect(store.getState().isPro).toBe(false)
  })

  it('revokes lifetime after a refund', async () => {
    const services = await createProServices('pro_lifetime')
    const store = await startSync(services)

    services.billing.account.revokeProduct()
    await flushPromises()

    expect(store.getState().isPro).toBe(false)
  })

  it.each([
    ['pro_yearly', new Date(2028, 0, 15, 11), true],
    ['pro_yearly', new Date(2028, 0, 15, 13), false],
    ['pro_lifetime', new Date(2077, 0, 1), true],
  ])('offline, with %s at %p, sets isPro to %s', async (productId, time, expected) => {
    const services = await createProServices(productId)
    services.network.state.setState({ isOffline: true })
    const store = await startSync(services)

    await enterForegroundAt(services, time)

    expect(store.getState().isPro).toBe(expected)
  })

  it('keeps Pro when getEntitlement rejects', async () => {
    const services = await createProServices()
    services.billing.state.setState({ availability: 'unreachable' })

    const store = await startSync(services)

    expect(store.getState().isPro).toBe(true)
  })

  it('keeps Pro when an unreachable store reports no purchase from its cache', async () => {
    const services = await createProServices()
    services.billing.state.setState({ availability: 'unreachable' })
    services.billing.getEntitlement = async () => FREE

    const store = await startSync(services)

    expect(store.getState().isPro).toBe(true)
  })

  it('keeps Pro offline when the store answers every request from its cache', async () => {
    const services = await createProServices()
    services.network.state.setState({ isOffline: true })
    services.billing.getEntitlement = async () => FREE
    services.billing.getProducts = async () => []

    const store = await startSync(services)

    expect(store.getState().isPro).toBe(true)
  })

  it('ignores a response that was requested before a purchase', async () => {
    const services = await createTestServices()
    let resolveRequest
    services.billing.getEntitlement = () => new Promise(resolve => (resolveRequest = resolve))
    const store = await startSync(services)

    store.getState().applyEntitlement(createLifetimeEntitlement(services.clock.getNow()))
    resolveRequest(FREE)
    await flushPromises()

    expect(store.getState().isPro).toBe(true)
  })
})
