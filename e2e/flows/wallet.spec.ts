import { expect } from '@playwright/test'

import { importCard } from '../support/capture-actions'
import { test } from '../support/fixtures'
import { restartApp } from '../support/restart-actions'

function getField(preview, name) {
  return preview.app.getByRole('textbox', { name })
}

test('a new document survives a restart', async ({ preview }) => {
  await preview.installApp('empty')
  await importCard(preview)
  await getField(preview, 'Title').fill('Søren’s ID')
  await preview.pressButton(/^Expiry date/)
  await preview.systemSheet.getByLabel('Date', { exact: true }).fill('2099-05-02')
  await preview.pressSystemButton('OK')
  await preview.pressButton('Save')
  await preview.expectText('Share a copy')

  await restartApp(preview)
  await preview.pressButton('Søren’s ID, ID card, Expires May 2, 2099')

  const front = preview.app.getByRole('button', { name: 'View the front full screen' })
  await expect(front.locator('img')).toHaveJSProperty('naturalWidth', 1011)
})

test('a double tap on Save creates one document', async ({ preview }) => {
  await preview.installApp('empty')
  await importCard(preview)

  await preview.app.getByRole('button', { name: 'Save' }).evaluate(button => {
    button.click()
    button.click()
  })
  await preview.expectText('Share a copy')
  await preview.pressButton('Go back')

  await expect(preview.app.getByRole('button', { name: /^ID card/ })).toHaveCount(1)
})

test('a deleted document stays deleted after a restart', async ({ preview }) => {
  await preview.installApp()
  await preview.pressButton(/^National ID/)
  await preview.pressButton('More actions')
  await preview.pressButton('Delete document')
  await preview.pressButton('Delete')

  await restartApp(preview)

  await preview.expectText('My passport')
  await expect(preview.app.getByText('National ID')).toHaveCount(0)
})

test('a double tap on "Remove the back" does not confirm the removal', async ({ preview }) => {
  await preview.installApp()
  await preview.pressButton(/^National ID/)
  await preview.pressButton('More actions')

  await preview.app.getByRole('button', { name: 'Remove the back' }).dblclick()
  await preview.pressButton('Cancel')

  await expect(preview.app.getByRole('radio', { name: 'Back' })).toBeVisible()
})

test('a thumbnail scrolls to its side', async ({ preview }) => {
  await preview.installApp()
  await preview.pressButton(/^National ID/)

  await preview.app.getByRole('radio', { name: 'Back' }).click()

  const back = preview.app.getByRole('button', { name: 'View the back full screen' })
  await expect(back).toBeInViewport({ ratio: 0.99 })
})

test('the Next key moves through the text fields', async ({ preview, page }) => {
  await preview.installApp()
  await preview.pressButton(/^National ID/)
  await preview.pressButton('Edit details')
  await getField(preview, 'Title').click()

  for (const name of ['Name on document', 'Document number', 'Notes']) {
    await page.keyboard.press('Enter')
    await expect(getField(preview, name)).toBeFocused()
  }
})
