import { ID_CARD_NUMBER_AREA } from '@dev/specimens/specimen-catalog'

import { test } from '../support/fixtures'
import { restartApp } from '../support/restart-actions'
import {
  continueToFormatStep,
  downloadSharedFile,
  dragAcrossArea,
  openComposer,
  selectPurpose,
} from '../support/share-actions'

const SIGNATURE_AREA = { x: 0.335, y: 0.73, width: 0.32, height: 0.15 }
const BARCODE_AREA = { x: 0.58, y: 0.41, width: 0.38, height: 0.18 }
const CODE_LINES_AREA = { x: 0.03, y: 0.67, width: 0.94, height: 0.3 }

test('share steps of a card with two sides', async ({ preview }) => {
  await preview.installApp()
  await openComposer(preview)
  await preview.inspectScreen('share-purpose-empty')
  await preview.app.getByRole('radio', { name: 'Hotel' }).click()
  await preview.app.getByLabel('Their name').fill('Grand Hôtel Amaurot')
  await preview.app.getByLabel('Their name').blur()
  await preview.inspectScreen('share-purpose')

  await preview.pressButton('Continue')
  await dragAcrossArea(preview, ID_CARD_NUMBER_AREA)
  await dragAcrossArea(preview, SIGNATURE_AREA)
  await preview.pressButton(/^Box 2/)
  await preview.inspectScreen('share-redaction')

  await preview.pressButton('Continue')
  await dragAcrossArea(preview, BARCODE_AREA)
  await dragAcrossArea(preview, CODE_LINES_AREA)
  await preview.inspectScreen('share-redaction-back')
  await preview.pressButton('Leave out')
  await preview.expectText('The back is left out of this copy')
  await preview.inspectScreen('share-redaction-left-out')
  await preview.pressButton('Include')

  await preview.pressButton('Continue')
  await preview.app.getByRole('img', { name: 'Stamped back' }).waitFor()
  await preview.inspectScreen('share-preview')
  await preview.pressButton('Continue')
  await preview.inspectScreen('share-format')

  await preview.pressButton('Share')
  await preview.systemSheet.waitFor()
  await preview.inspectScreen('share-sheet')
  await preview.pressSystemButton('Close')
  await preview.app.getByRole('radio', { name: 'One per side' }).click()
  await preview.inspectScreen('share-format-per-side')

  await preview.setControl('Disk full for exports', true)
  await preview.pressButton('Share front')
  await preview.inspectScreen('share-failed')
})

test('PDF gate, with a portrait badge', async ({ preview }) => {
  await preview.installApp('large')
  await openComposer(preview, 'Work badge')
  await selectPurpose(preview, 'Job')
  await preview.pressButton('Add box')
  await preview.inspectScreen('share-redaction-portrait')

  await continueToFormatStep(preview)
  await preview.app.getByRole('radio', { name: /PDF/ }).click()
  await preview.setControl('Offline', true)
  await preview.pressButton('Watch ad')
  await preview.inspectScreen('share-pdf-ad-unavailable')

  await preview.setControl('Offline', false)
  await preview.setControl('Ads', 'grant')
  await preview.pressButton('Watch ad')
  await downloadSharedFile(preview)
  await preview.app.getByRole('alert').waitFor({ state: 'hidden' })
  await preview.inspectScreen('share-pdf-unlocked')
})

test('expired document, discarding, and corrupt images', async ({ preview }) => {
  await preview.installApp('large')
  await openComposer(preview, 'Gym')
  await preview.app.getByRole('radio', { name: 'Bank' }).click()
  await preview.inspectScreen('share-expired')

  await preview.app.getByLabel('Their name').fill('Bank of Utopia')
  await preview.pressButton('Close')
  await preview.inspectScreen('share-discard')

  await restartApp(preview, 'Corrupt the image files')
  await openComposer(preview)
  await preview.inspectScreen('share-unavailable')
})

test('damaged back, and a failure to render', async ({ preview }) => {
  await preview.installApp()
  await restartApp(preview, 'Truncate the back images')
  await openComposer(preview)
  await preview.expectText('so only the front is shared')
  await preview.inspectScreen('share-damaged-back')

  // The stamp's font loads on the first render.
  await preview.page.route(/NotoSans_700Bold/, route => route.fulfill({ body: 'not a font' }))
  await selectPurpose(preview)
  await preview.pressButton('Continue')
  await preview.expectText('Couldn’t make the copy')
  await preview.inspectScreen('share-render-failed')
})
