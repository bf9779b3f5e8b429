import { nativeStoreBilling } from '@modules/store-billing/src'
import {
  createPurchaseFixture,
  createTrialOffer,
  LIFETIME_OFFER,
  YEARLY_OFFER,
} from '@test/native-billing-fixtures'

import { createDeviceBilling } from './billing'

jest.mock('@modules/store-billing/src', () => ({ nativeStoreBilling: {} }))

const OFFERS = { subscription: [YEARLY_OFFER, createTrialOffer('P3D')], oneTime: [LIFETIME_OFFER] }

function createBilling({ offers = OFFERS, purchases = [], purchaseStatus = 'success' } = {}) {
  Object.assign(nativeStoreBilling, {
    getOffers: async (_productId, productType) => offers[productType],
    getPurchases: jest.fn(async () => purchases),
    requestPurchase: jest.fn(async () => purchaseStatus),
    acknowledgePurchase: jest.fn(async () => {}),
    syncPurchases: jest.fn(async () => true),
    addListener: jest.fn(),
  })
  return createDeviceBilling({ getNow: () => new Date(2027, 5, 1) })
}

describe('getProducts', () => {
  it('returns the prices and the trial that the store reports', async () => {
    expect(await createBilling().getProducts()).toEqual([
      { id: 'pro_yearly', price: '9,99 €', trialDays: 3 },
      { id: 'pro_lifetime', price: '24,99 €', trialDays: null },
    ])
  })

  it('omits a product that the store does not sell', async () => {
    const billing = createBilling({ offers: { ...OFFERS, subscription: [] } })

    expect(await billing.getProducts()).toMatchObject([{ id: 'pro_lifetime' }])
  })

  it('rejects when the store sells no product', async () => {
    const billing = createBilling({ offers: { subscription: [], oneTime: [] } })

    await expect(billing.getProducts()).rejects.toThrow('the store sells none of')
  })
})

describe('purchase', () => {
  it('requests the trial offer', async () => {
    await createBilling().purchase('pro_yearly')

    expect(nativeStoreBilling.requestPurchase).toHaveBeenCalledWith(
      'pro_yearly',
      'subscription',
      'trial-token',
    )
  })

  it.each(['success', 'alreadyOwned'])('completes on the status "%s"', async purchaseStatus => {
    const billing = createBilling({ purchaseStatus, purchases: [createPurchaseFixture()] })

    expect(await billing.purchase('pro_yearly')).toMatchObject({
      status: 'completed',
      entitlement: { isPro: true },
    })
  })

  it.each(['cancelled', 'pending', 'refused'])('returns the status "%s"', async status => {
    expect(await createBilling({ purchaseStatus: status }).purchase('pro_yearly')).toEqual({
      status,
    })
  })

  it('returns "pending" when the dialog succeeds with an unpaid purchase', async () => {
    const billing = createBilling({ purchases: [createPurchaseFixture({ isPending: true })] })

    expect(await billing.purchase('pro_yearly')).toEqual({ status: 'pending' })
  })
})

describe('getEntitlement', () => {
  it('acknowledges only purchases that are paid and unacknowledged', async () => {
    const purchases = [
      createPurchaseFixture({ id: 'acknowledged' }),
      createPurchaseFixture({ id: 'pending', isAcknowledged: false, isPending: true }),
      createPurchaseFixture({ id: 'paid', isAcknowledged: false }),
    ]

    await createBilling({ purchases }).getEntitlement()

    expect(nativeStoreBilling.acknowledgePurchase.mock.calls).toEqual([['paid']])
  })

  it('grants Pro when the acknowledgement fails', async () => {
    const billing = createBilling({ purchases: [createPurchaseFixture({ isAcknowledged: false })] })
    nativeStoreBilling.acknowledgePurchase.mockRejectedValue(new Error('responseCode 2'))

    expect((await billing.getEntitlement()).isPro).toBe(true)
  })

  it('rejects on a store error', async () => {
    const billing = createBilling()
    nativeStoreBilling.getPurchases.mockRejectedValue(new Error('responseCode 2'))

    await expect(billing.getEntitlement()).rejects.toThrow('responseCode 2')
  })

  it('does not call syncPurchases, which prompts for sign-in', async () => {
    await createBilling().getEntitlement()

    expect(nativeStoreBilling.syncPurchases).not.toHaveBeenCalled()
  })
})

describe('restore', () => {
  it('returns the entitlement of the account', async () => {
    const billing = createBilling({ purchases: [createPurchaseFixture()] })

    expect(await billing.restore()).toMatchObject({ entitlement: { productId: 'pro_yearly' } })
  })

  it('returns "cancelled" when the user dismisses the sign-in dialog', async () => {
    const billing = createBilling()
    nativeStoreBilling.syncPurchases.mockResolvedValue(false)

    expect(await billing.restore()).toEqual({ status: 'cancelled' })
  })
})

describe('onEntitlementChange', () => {
  it('reports the entitlement after a native event', async () => {
    const billing = createBilling({ purchases: [createPurchaseFixture()] })
    const change = new Promise(resolve => billing.onEntitlementChange(resolve))
    const [[, emitEvent]] = nativeStoreBilling.addListener.mock.calls

    emitEvent()

    expect(await change).toMatchObject({ isPro: true })
  })
})
