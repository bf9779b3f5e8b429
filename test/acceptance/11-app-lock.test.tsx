import { answerAuthenticationPrompt, renderUnlockedApp } from '@test/lock-actions'
import { simulateBackground } from '@test/user-actions'
import { screen } from '@testing-library/react-native'

describe('after 61 s in the background, as Pro with the lock on', () => {
  it('shows the biometric prompt', async () => {
    const services = await renderUnlockedApp()

    await simulateBackground(services, 61_000)

    expect(services.authentication.state.getState().prompt?.message).toBe('Unlock Stampfold')
  })

  it('keeps the content hidden when the prompt is cancelled', async () => {
    const services = await renderUnlockedApp()
    await simulateBackground(services, 61_000)

    await answerAuthenticationPrompt(services, 'cancelled')

    expect(screen.getByText('Stampfold is locked')).toBeVisible()
    expect(screen.getByText('National ID', { includeHiddenElements: true })).not.toBeVisible()
  })

  it('shows the wallet when the prompt succeeds', async () => {
    const services = await renderUnlockedApp()
    await simulateBackground(services, 61_000)

    await answerAuthenticationPrompt(services, 'success')

    expect(screen.getByText('National ID')).toBeVisible()
  })
})
