import { pressButton } from '@test/user-actions'
import { getListedTitles, openWallet, searchWallet } from '@test/wallet-actions'
import { screen } from '@testing-library/react-native'

const DOCUMENTS = [
  { title: 'Passport', holderName: 'Zoë Weiß', number: 'P45679021' },
  { title: 'Gym', holderName: 'Alex Specimen', number: '0042 7719' },
]

describe('acceptance 6: search', () => {
  it.each([
    ['title', 'gym', 'Gym'],
    ['holder name', 'zoe weiss', 'Passport'],
    ['masked part of the number', '00-42', 'Gym'],
  ])('by the %s "%s" shows only "%s"', async (_fieldName, query, expectedTitle) => {
    await openWallet(...DOCUMENTS)

    await searchWallet(query)

    expect(getListedTitles()).toEqual([expectedTitle])
  })

  it('says when nothing matches', async () => {
    await openWallet(...DOCUMENTS)

    await searchWallet('library')

    expect(screen.getByText('No documents found')).toBeOnTheScreen()
  })

  it.each(['Clear search', 'Show all documents'])('lists everything after "%s"', async name => {
    await openWallet(...DOCUMENTS)
    await searchWallet('library')

    await pressButton(name)

    expect(getListedTitles()).toHaveLength(2)
  })
})
