import { getListedTitles, openWallet } from '@test/wallet-actions'
import { screen } from '@testing-library/react-native'

// Today is 2027-01-08.
const DOCUMENTS = [
  { title: 'Undated', expiryDate: null },
  { title: 'Day -1', expiryDate: '2027-01-07' },
  { title: 'Day 60', expiryDate: '2027-03-09' },
  { title: 'Day 61', expiryDate: '2027-03-10' },
]

describe('acceptance 5: orange and expired badges', () => {
  it.each([
    ['Expires in 60 days', 'orange', 'rgba(255, 154, 61, 1)'],
    ['Expired yesterday', 'red', 'rgba(211, 32, 63, 1)'],
    ['Expires Mar 10, 2027', 'grey', 'rgba(235, 239, 245, 1)'],
  ])('shows "%s" on %s', async (label, _colorName, backgroundColor) => {
    await openWallet(...DOCUMENTS)

    expect(screen.getByText(label).parent).toHaveStyle({ backgroundColor })
  })

  it('lists the expired document after the upcoming ones', async () => {
    await openWallet(...DOCUMENTS)

    expect(getListedTitles()).toEqual(['Day 60', 'Day 61', 'Day -1', 'Undated'])
  })
})
