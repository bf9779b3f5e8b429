import { locateCorner, openCornerEditor, startDrag } from '../support/corner-editor-actions'
import { test } from '../support/fixtures'

test('corner editor with a detected card', async ({ preview, page }) => {
  await openCornerEditor(preview, 'id-card-front')
  await preview.inspectScreen('corner-editor-detected')

  await startDrag(preview, await locateCorner(preview, 'Top left'), { x: 0, y: 0 })
  await preview.inspectScreen('corner-editor-magnifier')
  await page.mouse.up()

  await preview.pressButton('Rotate')
  await preview.inspectScreen('corner-editor-rotated')
})

test('corner editor with a distant card', async ({ preview }) => {
  await openCornerEditor(preview, 'id-card-distant')
  await preview.inspectScreen('corner-editor-distant')
})

test('corner editor with an open passport', async ({ preview }) => {
  await openCornerEditor(preview, 'passport-spread')
  await preview.inspectScreen('corner-editor-passport')

  await preview.pressButton('Other page')
  await preview.inspectScreen('corner-editor-other-page')
  await preview.pressButton('Undo')

  await preview.pressButton('Whole photo')
  await preview.inspectScreen('corner-editor-whole-photo')

  await preview.app.getByRole('radio', { name: 'Keep bottom half' }).click()
  await preview.inspectScreen('corner-editor-half')
})

test('corner editor with no detection', async ({ preview }) => {
  await openCornerEditor(preview, 'empty-table')
  await preview.inspectScreen('corner-editor-no-detection')
})
