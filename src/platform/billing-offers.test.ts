import { createTrialOffer, YEARLY_OFFER } from '@test/native-billing-fixtures'

import { convertOffersToProduct, selectOffer } from './billing-offers'

describe('selectOffer', () => {
  it('prefers the free trial', () => {
    expect(selectOffer([YEARLY_OFFER, createTrialOffer('P3D')])?.token).toBe('trial-token')
  })

  it('skips an offer with a discounted first period', () => {
    const discountPhase = { formattedPrice: '0,99 €', isFree: false, period: 'P1M' }
    const discountOffer = {
      token: 'discount-token',
      phases: [discountPhase, ...YEARLY_OFFER.phases],
    }

    expect(selectOffer([discountOffer, YEARLY_OFFER])?.token).toBe('yearly-token')
  })
})

describe('convertOffersToProduct', () => {
  it('takes the price from the phase after the trial', () => {
    expect(convertOffersToProduct('pro_yearly', [createTrialOffer('P3D')])?.price).toBe('9,99 €')
  })

  it.each([
    ['P3D', 3],
    ['P1W', 7],
    ['P4W2D', 30],
    ['P1M', 30],
  ])('converts the trial period %s to %i days', (period, expected) => {
    expect(convertOffersToProduct('pro_yearly', [createTrialOffer(period)])?.trialDays).toBe(
      expected,
    )
  })

  it('sets trialDays to null when the account has no trial offer', () => {
    expect(convertOffersToProduct('pro_yearly', [YEARLY_OFFER])?.trialDays).toBeNull()
  })

  it('throws on a malformed period', () => {
    expect(() => convertOffersToProduct('pro_yearly', [createTrialOffer('3 days')])).toThrow(
      'period "3 days" is not an ISO 8601 period',
    )
  })
})
