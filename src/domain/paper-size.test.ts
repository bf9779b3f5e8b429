import { getPaperSize } from './paper-size'

describe('getPaperSize', () => {
  it.each([
    ['US', 'Letter'],
    ['MX', 'Letter'],
    ['PH', 'Letter'],
    ['GB', 'A4'],
    ['BR', 'A4'],
    [null, 'A4'],
  ])('maps region %s to %s', (regionCode, expected) => {
    expect(getPaperSize(regionCode)).toBe(expected)
  })
})
