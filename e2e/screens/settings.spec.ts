import { test } from '../support/fixtures'

test('settings of a free user', async ({ preview }) => {
  await preview.installApp()
  await preview.app.getByRole('tab', { name: 'Settings' }).click()
  await preview.inspectScreen('settings-free')

  await preview.pressButton(/Appearance/)
  await preview.inspectScreen('settings-appearance')
  await preview.setControl('Disk full for records', true)
  await preview.app.getByRole('radio', { name: 'Dark' }).click()
  await preview.inspectScreen('settings-save-error')
})

for (const title of ['Privacy', 'Terms']) {
  test(`${title} page`, async ({ preview }) => {
    await preview.installApp()
    await preview.app.getByRole('tab', { name: 'Settings' }).click()
    await preview.pressButton(new RegExp(title))
    await preview.inspectScreen(`settings-${title.toLowerCase()}`)
  })
}
