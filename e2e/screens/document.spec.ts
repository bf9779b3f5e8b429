import { importCard } from '../support/capture-actions'
import { test } from '../support/fixtures'
import { restartApp } from '../support/restart-actions'

test('document view and its sheets', async ({ preview }) => {
  await preview.installApp()
  await preview.pressButton(/^National ID/)
  await preview.inspectScreen('document-front')

  await preview.app.getByRole('radio', { name: 'Back' }).click()
  await preview.app.getByRole('button', { name: /^Reveal the number/ }).click({ delay: 900 })
  await preview.inspectScreen('document-back-revealed')

  await preview.pressButton('View the back full screen')
  await preview.inspectScreen('document-full-screen')
  await preview.pressButton('Close')

  await preview.pressButton('More actions')
  await preview.inspectScreen('document-actions')
  await preview.pressButton('Remove the back')
  await preview.inspectScreen('document-remove-back')
  await preview.pressButton('Remove')

  await preview.pressButton('More actions')
  await preview.pressButton('Delete document')
  await preview.inspectScreen('document-delete')
})

test('documents of other shapes and states', async ({ preview }) => {
  await preview.installApp('large')
  const titlesByState = { passport: 'My passport', expired: 'Gym', portrait: 'Work badge' }
  for (const [state, title] of Object.entries(titlesByState)) {
    await preview.app.getByRole('searchbox').fill(title)
    await preview.pressButton(new RegExp(`^${title}`))
    await preview.inspectScreen(`document-${state}`)
    await preview.pressButton('Go back')
  }

  await restartApp(preview, 'Corrupt the image files')
  await preview.pressButton(/^National ID/)
  await preview.expectText('This image is missing or damaged.')
  await preview.inspectScreen('document-corrupt')
})

test('details form', async ({ preview }) => {
  await preview.installApp()
  await preview.pressButton(/^National ID/)
  await preview.pressButton('Edit details')
  await preview.inspectScreen('form-filled')

  await preview.pressButton(/^Type/)
  await preview.inspectScreen('form-type')
  await preview.app.getByRole('radio', { name: 'Student ID' }).click()

  await preview.pressButton(/^Country/)
  await preview.inspectScreen('form-country')
  await preview.app.getByRole('searchbox').fill('utopia')
  await preview.inspectScreen('form-country-no-results')
  await preview.app.getByRole('searchbox').fill('uk')
  await preview.app.getByRole('radio', { name: 'United Kingdom' }).click()

  await preview.pressButton(/^Expiry date/)
  await preview.inspectScreen('form-date')
  await preview.pressSystemButton('Cancel')

  await preview.app.getByRole('textbox', { name: 'Title' }).fill('')
  await preview.app.getByRole('textbox', { name: 'Document number' }).fill('1'.repeat(31))
  await preview.pressButton('Save')
  await preview.inspectScreen('form-errors')

  await preview.pressButton('Go back')
  await preview.inspectScreen('form-discard')
})

test('first save', async ({ preview }) => {
  await preview.installApp('empty')
  await importCard(preview)
  await preview.inspectScreen('form-new')

  await preview.pressButton('Save')
  await preview.expectText('Saved on this phone only')
  await preview.inspectScreen('document-first-save')
})
