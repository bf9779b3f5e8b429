import { test } from '../support/fixtures'
import type { PreviewPage } from '../support/preview-page'

async function openSettings(preview: PreviewPage) {
  await preview.installApp()
  await preview.app.getByRole('tab', { name: 'Settings' }).click()
}

test('paywall plans and purchase outcomes', async ({ page, preview }) => {
  await page.clock.install()
  await openSettings(preview)
  await preview.app.getByRole('switch', { name: /App lock/ }).click()
  await preview.expectText('$9.99')
  await preview.inspectScreen('paywall-trial')

  await preview.pressButton('Restore')
  await preview.expectText('Nothing to restore')
  await preview.inspectScreen('paywall-nothing-to-restore')

  await preview.app.getByRole('radio', { name: /Lifetime/ }).click()
  await preview.setControl('Purchase', 'dialog')
  await preview.pressButton('Buy for $24.99')
  await preview.pressSystemButton('Refuse')
  await preview.expectText('The store refused the purchase')
  await preview.inspectScreen('paywall-refused')

  await preview.setControl('Purchase', 'pending')
  await preview.pressButton('Buy for $24.99')
  await preview.expectText('Waiting for approval')
  await preview.inspectScreen('paywall-pending')

  await preview.setControl('Store', 'slow')
  await preview.pressButton('Buy for $24.99')
  await page.clock.fastForward(15_000)
  await preview.expectText('The store hasn’t answered yet')
  await preview.inspectScreen('paywall-purchase-timeout')

  await preview.pressButton('Buy for $24.99')
  await preview.inspectScreen('paywall-purchasing')
})

test('paywall without prices', async ({ page, preview }) => {
  await page.clock.install()
  await openSettings(preview)
  await preview.setControl('Offline', true)
  await preview.pressButton(/Get Stampfold Pro/)
  await preview.expectText('You’re offline')
  await preview.inspectScreen('paywall-offline')

  await preview.setControl('Offline', false)
  await preview.setControl('Store', 'unreachable')
  await preview.pressButton('Try again')
  await preview.expectText('Can’t reach the store')
  await preview.inspectScreen('paywall-unreachable')

  await preview.setControl('Store', 'slow')
  await preview.pressButton('Try again')
  await page.clock.fastForward(15_000)
  await preview.expectText('The store is taking too long')
  await preview.inspectScreen('paywall-timeout')

  await preview.pressButton('Close')
  await preview.pressButton(/Get Stampfold Pro/)
  await preview.inspectScreen('paywall-loading')
})

test('Pro status from purchase to lapse', async ({ preview }) => {
  await openSettings(preview)
  await preview.inspectScreen('paywall-status-free')

  await preview.pressButton(/Get Stampfold Pro/)
  await preview.pressButton('Start 3-day free trial')
  await preview.expectText('Pro is on')
  await preview.inspectScreen('paywall-success')
  await preview.app.getByRole('alert').waitFor({ state: 'hidden' })
  await preview.inspectScreen('paywall-status-yearly')

  await preview.pressControlButton('Make Pro (lifetime)')
  await preview.inspectScreen('paywall-status-lifetime')

  await preview.pressControlButton('End Pro')
  await preview.app.getByRole('tab', { name: 'Wallet' }).click()
  await preview.expectText('Pro has ended')
  await preview.inspectScreen('paywall-pro-ended')

  await preview.pressButton('Get Pro again')
  await preview.expectText('Billed once a year')
  await preview.inspectScreen('paywall-no-trial')
})
