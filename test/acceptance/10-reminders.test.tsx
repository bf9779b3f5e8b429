import { createTestServices } from '@test/create-test-services'
import { storeDocumentFixture } from '@test/document-fixtures'
import { storeProEntitlement } from '@test/pro-fixtures'
import { renderApp } from '@test/render-app'
import { pressControl } from '@test/user-actions'
import { act } from '@testing-library/react-native'

it('schedules exactly 3 reminders, 60, 14 and 0 days before an expiry in 90 days', async () => {
  const services = await createTestServices()
  const { notifications } = services
  storeProEntitlement(services)
  storeDocumentFixture(services, { expiryDate: '2027-04-08' })
  await renderApp(services)

  await pressControl('tab', 'Settings')
  await pressControl('switch', /Expiry reminders/)
  await act(async () => notifications.permission.state.getState().answerPrompt('granted'))

  expect(notifications.state.getState().pending).toMatchObject([
    { fireAt: new Date(2027, 1, 7, 9), title: 'Your ID card expires in 60 days' },
    { fireAt: new Date(2027, 2, 25, 9), title: 'Your ID card expires in 14 days' },
    { fireAt: new Date(2027, 3, 8, 9), title: 'Your ID card expires today' },
  ])
})
