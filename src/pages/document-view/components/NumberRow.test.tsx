import { advanceTimers } from '@test/advance-timers'
import { setAppStatus } from '@test/user-actions'
import { openDocument } from '@test/wallet-actions'
import { fireEvent, screen } from '@testing-library/react-native'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

function getNumberRow() {
  return screen.getByRole('button', { name: /^Reveal the number/ })
}

describe('the number', () => {
  it('stays masked after a tap', async () => {
    await openDocument()

    await fireEvent.press(getNumberRow())

    expect(screen.queryByText('X12345678')).toBeNull()
  })

  it.each([
    ['X12345678', 4999],
    ['•••••5678', 5000],
  ])('reads %s at %i ms after a hold', async (expectedText, elapsedMs) => {
    await openDocument()

    await fireEvent(getNumberRow(), 'longPress')
    await advanceTimers(elapsedMs)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it.each(['inactive', 'background'])('is masked when the app status becomes %s', async status => {
    const services = await openDocument()
    await fireEvent(getNumberRow(), 'longPress')

    await setAppStatus(services, status)

    expect(screen.queryByText('X12345678')).toBeNull()
  })

  it('is revealed by a screen reader’s activation', async () => {
    await openDocument()

    await fireEvent(getNumberRow(), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    })

    expect(screen.getByRole('button', { name: 'X12345678' })).toBeOnTheScreen()
  })
})
