import { runInTimeZone } from '@test/time-zone'

import { getDurationUntilExpiry, getExpiryStatus } from './expiry'
import { formatLocalDate } from './local-date'

function getStatusAt(timeZone, instant, expiryDate) {
  return runInTimeZone(timeZone, () =>
    getExpiryStatus(expiryDate, formatLocalDate(new Date(instant))),
  )
}

describe('getExpiryStatus', () => {
  it('returns "none" without a date', () => {
    expect(getExpiryStatus(null, '2027-01-08')).toBe('none')
  })

  describe.each([
    ['UTC', '2027-01-08T12:00Z'],
    ['Pacific/Pago_Pago', '2027-01-08T00:00-11:00'],
    ['Pacific/Pago_Pago', '2027-01-08T23:59-11:00'],
    ['Pacific/Kiritimati', '2027-01-08T00:00+14:00'],
    ['Pacific/Kiritimati', '2027-01-08T23:59+14:00'],
  ])('in %s at %s', (timeZone, instant) => {
    it.each([
      ['expired', -1, '2027-01-07'],
      ['expiring', 0, '2027-01-08'],
      ['expiring', 60, '2027-03-09'],
      ['valid', 61, '2027-03-10'],
    ])('returns "%s" on day %i', (expected, _dayCount, expiryDate) => {
      expect(getStatusAt(timeZone, instant, expiryDate)).toBe(expected)
    })
  })

  describe.each([
    ['America/New_York', '2027-02-01T23:30-05:00', '2027-04-02', '2027-04-03'],
    ['Europe/Berlin', '2027-10-01T00:30+02:00', '2027-11-30', '2027-12-01'],
    // This day has no midnight: it starts at 01:00.
    ['America/Santiago', '2027-09-05T01:00-03:00', '2027-11-04', '2027-11-05'],
  ])('across a daylight-saving change in %s', (timeZone, instant, day60, day61) => {
    it('returns "expiring" on day 60', () => {
      expect(getStatusAt(timeZone, instant, day60)).toBe('expiring')
    })

    it('returns "valid" on day 61', () => {
      expect(getStatusAt(timeZone, instant, day61)).toBe('valid')
    })
  })
})

describe('getDurationUntilExpiry', () => {
  it.each([
    ['2027-01-08', 0, 'days'],
    ['2027-03-09', 60, 'days'],
    ['2027-03-10', 2, 'months'],
    ['2029-01-07', 23, 'months'],
    ['2029-01-08', 2, 'years'],
    ['2037-01-07', 9, 'years'],
  ])('rounds the time until %s down to %i %s', (expiryDate, count, unit) => {
    expect(getDurationUntilExpiry(expiryDate, '2027-01-08')).toEqual({ unit, count })
  })
})
