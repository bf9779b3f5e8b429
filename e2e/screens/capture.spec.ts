import { createJpegWithDeclaredSize, createTextFile } from '@test/photo-fixtures'

import { importSide, pickPhoto, reviewPhoto, startImport } from '../support/capture-actions'
import { test } from '../support/fixtures'

test('importing both sides of a card', async ({ preview }) => {
  await preview.installApp('empty')
  await startImport(preview)
  await preview.inspectScreen('capture-picker')

  await reviewPhoto(preview, 'id-card-front')
  await preview.inspectScreen('capture-review')
  await preview.pressButton('Use')
  await preview.inspectScreen('capture-back-prompt')

  await preview.pressButton('Choose photo')
  await importSide(preview, 'id-card-back')
  await preview.inspectScreen('capture-details')

  await preview.pressButton('Go back')
  await preview.pressButton('Go back')
  await preview.pressButton('Go back')
  await preview.inspectScreen('capture-back-prompt-with-back')
})

test('review of portrait and poor photos', async ({ preview }) => {
  await preview.installApp('empty')
  await startImport(preview)
  await reviewPhoto(preview, 'employee-badge')
  await preview.inspectScreen('capture-review-portrait')

  await preview.pressButton('Retake')
  await reviewPhoto(preview, 'id-card-blurred')
  await preview.inspectScreen('capture-review-blurred')

  await preview.pressButton('Retake')
  await reviewPhoto(preview, 'id-card-distant')
  await preview.inspectScreen('capture-review-too-small')

  await preview.pressButton('Go back')
  await preview.pressButton('Close')
  await preview.inspectScreen('capture-discard')
})

test('loading and import errors', async ({ preview }) => {
  await preview.installApp('empty')
  await preview.setControl('Photo download', 'slow')
  await startImport(preview)
  await pickPhoto(preview, createTextFile())
  await preview.inspectScreen('capture-loading')
  await preview.expectText('Couldn’t open this file')
  await preview.inspectScreen('capture-unreadable')

  await preview.setControl('Photo download', 'succeeds')
  await preview.pressButton('Choose another')
  await pickPhoto(preview, await createJpegWithDeclaredSize(20_000, 15_000))
  await preview.expectText('This photo is too large')
  await preview.inspectScreen('capture-too-large')

  await preview.setControl('Photo download', 'fails')
  await preview.pressButton('Choose another')
  await pickPhoto(preview, 'id-card-front')
  await preview.expectText('Couldn’t get this photo')
  await preview.inspectScreen('capture-unavailable')
})
