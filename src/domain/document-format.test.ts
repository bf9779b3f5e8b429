import { getSideSizePx } from './document-format'

describe('getSideSizePx', () => {
  it.each([
    ['ID1', 'landscape', 1011, 638],
    ['ID1', 'portrait', 638, 1011],
    ['ID3', 'landscape', 1476, 1039],
    ['ID3', 'portrait', 1039, 1476],
  ])('returns the 300 dpi size of a %s %s side', (format, orientation, width, height) => {
    expect(getSideSizePx({ format, orientation })).toEqual({ width, height })
  })
})
