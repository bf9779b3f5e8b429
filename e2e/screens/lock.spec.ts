import { test } from '../support/fixtures'

test('settings of a Pro user, and the lock screen', async ({ preview }) => {
  await preview.installApp()
  await preview.pressControlButton('Make Pro (yearly)')
  await preview.app.getByRole('tab', { name: 'Settings' }).click()

  await preview.app.getByRole('switch', { name: /Expiry reminders/ }).click()
  await preview.pressSystemButton('Don’t allow')
  await preview.inspectScreen('settings-notifications-denied')
  await preview.pressButton('Allow in settings')
  await preview.setControl('Notification permission', 'granted')
  await preview.pressSystemButton('Return to Stampfold')

  await preview.setControl('Has a passcode', false)
  await preview.app.getByRole('switch', { name: /App lock/ }).click()
  await preview.inspectScreen('settings-no-passcode')
  await preview.pressButton('Got it')
  await preview.setControl('Has a passcode', true)
  await preview.app.getByRole('switch', { name: /App lock/ }).click()
  await preview.pressSystemButton('Authenticate')
  await preview.inspectScreen('settings-pro')

  await preview.pressControlButton('Background for 61 s')
  await preview.pressSystemButton('Cancel')
  await preview.inspectScreen('lock')
  await preview.pressButton('Unlock')
  await preview.pressSystemButton('Fail')
  await preview.inspectScreen('lock-failed')
})
