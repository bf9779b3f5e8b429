import { createPurchaseFixture } from '@test/native-billing-fixtures'
import * as fc from 'fast-check'

import { isEntitlementActive } from '@/domain/entitlement'

import { convertPurchasesToEntitlement } from './billing-purchases'

const NOW = new Date('2027-06-01T12:00:00Z')

describe('convertPurchasesToEntitlement', () => {
  it.each([
    ['no purchase', []],
    ['a pending purchase', [createPurchaseFixture({ isPending: true })]],
    ['an unknown product', [createPurchaseFixture({ productId: 'unknown' })]],
  ])('grants nothing for %s', (_description, purchases) => {
    expect(convertPurchasesToEntitlement(purchases, NOW).isPro).toBe(false)
  })

  it('prefers lifetime to a subscription', () => {
    const purchases = [
      createPurchaseFixture(),
      createPurchaseFixture({ productId: 'pro_lifetime' }),
    ]

    expect(convertPurchasesToEntitlement(purchases, NOW)).toMatchObject({
      productId: 'pro_lifetime',
      expiresAt: null,
    })
  })

  it('uses the expiry that the App Store reports', () => {
    const purchase = createPurchaseFixture({ expirationTimeMs: Date.parse('2028-01-08T12:00:00Z') })

    expect(convertPurchasesToEntitlement([purchase], NOW)).toMatchObject({
      expiresAt: '2028-01-08T12:00:00.000Z',
      isExpiryEstimated: false,
    })
  })

  it('moves the expiry to the current time during a billing grace period', () => {
    const purchase = createPurchaseFixture({ expirationTimeMs: Date.parse('2027-05-20T12:00:00Z') })

    expect(convertPurchasesToEntitlement([purchase], NOW)).toMatchObject({
      expiresAt: '2027-06-01T12:00:00.000Z',
      isExpiryEstimated: true,
    })
  })

  it('keeps Pro for a cancelled subscription that the store still lists', () => {
    const purchase = createPurchaseFixture({ willRenew: false })

    expect(convertPurchasesToEntitlement([purchase], NOW)).toMatchObject({
      isPro: true,
      willRenew: false,
    })
  })

  it.each([
    ['2027-01-09', '2027-01-11T12:00:00.000Z'],
    ['2027-01-12', '2028-01-11T12:00:00.000Z'],
    ['2030-06-01', '2031-01-11T12:00:00.000Z'],
  ])('on %s estimates the expiry of a Google Play subscription as %s', (now, expiresAt) => {
    const entitlement = convertPurchasesToEntitlement([createPurchaseFixture()], new Date(now))

    expect(entitlement).toMatchObject({ expiresAt, isExpiryEstimated: true })
  })

  it('returns an active entitlement for any subscription that the store lists', () => {
    const timeMs = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2060, 0) })
    fc.assert(
      fc.property(timeMs, fc.option(timeMs), timeMs, (purchaseTimeMs, expirationTimeMs, nowMs) => {
        const now = new Date(nowMs)
        const purchase = createPurchaseFixture({ purchaseTimeMs, expirationTimeMs })

        expect(isEntitlementActive(convertPurchasesToEntitlement([purchase], now), now)).toBe(true)
      }),
      { seed: 1 },
    )
  })
})
