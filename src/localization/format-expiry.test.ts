import { formatExpiry } from './format-expiry'

describe('formatExpiry', () => {
  it.each([
    ['2027-01-06', 'Expired Jan 6, 2027'],
    ['2027-01-07', 'Expired yesterday'],
    ['2027-01-08', 'Expires today'],
    ['2027-01-09', 'Expires tomorrow'],
    ['2027-03-09', 'Expires in 60 days'],
    ['2027-03-10', 'Expires Mar 10, 2027'],
  ])('describes %s as "%s"', (expiryDate, expected) => {
    expect(formatExpiry(expiryDate, '2027-01-08')).toBe(expected)
  })
})
