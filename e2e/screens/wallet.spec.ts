import { test } from '../support/fixtures'
import { restartApp } from '../support/restart-actions'

test('empty wallet', async ({ preview }) => {
  await preview.installApp('empty')
  await preview.inspectScreen('wallet-empty')

  await preview.pressButton('Add document')
  await preview.inspectScreen('wallet-add-sheet')
})

test('wallet with a search', async ({ preview }) => {
  await preview.installApp()
  await preview.inspectScreen('wallet-list')

  await preview.app.getByRole('searchbox').fill('pass')
  await preview.inspectScreen('wallet-search')

  await preview.app.getByRole('searchbox').fill('library')
  await preview.inspectScreen('wallet-no-results')
})

test('wallet with every expiry state, then with damaged storage', async ({ preview }) => {
  await preview.installApp('large')
  await preview.inspectScreen('wallet-large')

  await preview.app.getByRole('button', { name: /^National ID/ }).hover()
  await preview.page.mouse.wheel(0, 1000)
  await preview.inspectScreen('wallet-large-end')

  await restartApp(preview, 'Add an unreadable record')
  await preview.expectText('1 document can’t be opened')
  await restartApp(preview, 'Corrupt the image files')
  await preview.app.getByLabel('Image unavailable').first().waitFor()
  await preview.inspectScreen('wallet-damaged')
})
