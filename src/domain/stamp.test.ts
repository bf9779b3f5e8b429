import { createStampText } from './stamp'

const LABELS = {
  watermark: 'COPY',
  linePurpose: 'COPY FOR HOTEL',
  footerPurpose: 'For: Hotel',
  disclaimer: 'NOT VALID AS ID',
}

describe('createStampText', () => {
  it('keeps the recipient out of the footer', () => {
    expect(createStampText(LABELS, 'Ritz', '2027-01-08').footer).toBe(
      'For: Hotel · 2027-01-08 · NOT VALID AS ID',
    )
  })

  it('repeats everything that the footer says, and the recipient', () => {
    expect(createStampText(LABELS, 'Ritz', '2027-01-08').repeatedLine).toBe(
      ' · 2027-01-08 · NOT VALID AS ID · COPY FOR HOTEL · Ritz',
    )
  })

  it('omits a blank recipient', () => {
    expect(createStampText(LABELS, '  ', '2027-01-08').repeatedLine).toMatch(/COPY FOR HOTEL$/)
  })

  it('puts a pasted name on one line', () => {
    expect(createStampText(LABELS, ' Grand\n\tHotel\0 ', '2027-01-08').repeatedLine).toMatch(
      / · Grand Hotel$/,
    )
  })

  it('composes a decomposed accent', () => {
    expect(createStampText(LABELS, 'Ho\u0302tel', '2027-01-08').repeatedLine).toMatch(/H\u00f4tel$/)
  })
})
