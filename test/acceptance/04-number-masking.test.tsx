import { openDocument, openWallet, searchWallet } from '@test/wallet-actions'
import { screen } from '@testing-library/react-native'

describe('acceptance 4: number masking', () => {
  it('shows X12345678 as •••••5678 in the list', async () => {
    await openWallet({ number: 'X12345678' })

    expect(screen.getByText('•••••5678')).toBeOnTheScreen()
    expect(screen.queryByText(/X1234/)).toBeNull()
  })

  it('keeps the number masked in search results', async () => {
    await openWallet({ number: 'X12345678' })

    await searchWallet('X12345678')

    expect(screen.getByText('•••••5678')).toBeOnTheScreen()
    expect(screen.queryByText(/X1234/)).toBeNull()
  })

  it('gives screen readers only the last 4 characters', async () => {
    await openWallet({ number: 'X12345678' })

    expect(screen.getByRole('button', { name: /^National ID/ })).toHaveAccessibleName(
      'National ID, ID card, number ending in 5678',
    )
  })

  it('masks the number in the document view', async () => {
    await openDocument({ number: 'X12345678' })

    expect(
      screen.getByRole('button', { name: 'Reveal the number ending in 5678' }),
    ).toHaveTextContent(/•••••5678/)
  })
})
