import {
  createFreeEntitlement,
  createLifetimeEntitlement,
  createYearlyEntitlement,
  isEntitlementActive,
} from './entitlement'

const CHECKED_AT = new Date('2027-01-08T12:00:00Z')

describe('isEntitlementActive', () => {
  it.each([
    ['before expiresAt', '2028-01-07T12:00:00Z', true],
    ['7 days past expiresAt', '2028-01-15T12:00:00Z', true],
    ['7 days and 1 ms past expiresAt', '2028-01-15T12:00:00.001Z', false],
  ])('for a subscription %s (%s) returns %s', (_description, now, expected) => {
    const entitlement = createYearlyEntitlement(CHECKED_AT, new Date('2028-01-08T12:00:00Z'))

    expect(isEntitlementActive(entitlement, new Date(now))).toBe(expected)
  })

  it('returns true for lifetime 50 years after checkedAt', () => {
    expect(isEntitlementActive(createLifetimeEntitlement(CHECKED_AT), new Date(2077, 0))).toBe(true)
  })

  it('returns false for a free entitlement', () => {
    expect(isEntitlementActive(createFreeEntitlement(CHECKED_AT), CHECKED_AT)).toBe(false)
  })
})
