import { expect } from '@playwright/test'

import { test } from '../support/fixtures'
import { openScanner } from '../support/scanner-actions'

test('scans both sides of a card with no shutter press, and saves it', async ({ preview }) => {
  await preview.installApp('empty')
  await openScanner(preview)
  await preview.pressSystemButton('Allow')

  await preview.pressButton('Use')
  await preview.expectText('Back side')
  await preview.pressButton('Use')
  await preview.pressButton('Save')

  await preview.expectText('Share a copy')
  await expect(preview.panel.getByLabel('Camera session')).toHaveText('stopped')
})

test('captures a blurred card after a tap to focus', async ({ preview }) => {
  await preview.installApp('empty')
  await preview.setControl('Camera scene', 'out-of-focus')
  await openScanner(preview)
  await preview.pressSystemButton('Allow')
  await preview.expectText('Tap to focus, or move back')

  await preview.app.click()

  await preview.expectText('Retake')
})

test('drags a corner handle over the live picture', async ({ preview, page }) => {
  await preview.installApp('empty')
  await preview.setControl('Camera scene', 'empty-table')
  await openScanner(preview)
  await preview.pressSystemButton('Allow')
  await preview.expectText('Drag the corners to fit')
  const handle = preview.app.getByLabel('Top left corner')
  const { x, y, width, height } = (await handle.boundingBox())!

  await page.mouse.move(x + width / 2, y + height / 2)
  await page.mouse.down()
  await page.mouse.move(x + width / 2, y + height / 2 - 80, { steps: 4 })
  await page.mouse.up()

  await expect.poll(async () => y - (await handle.boundingBox())!.y).toBeGreaterThan(50)
})
