import { test } from '../support/fixtures'
import { continueToFormatStep, openComposer, selectPurpose } from '../support/share-actions'

const SCENE_MESSAGES = {
  documents: /Keep as many as you carry/,
  reminders: /A heads-up 60 days/,
  lock: /Lock your wallet/,
  pdf: /Copies that print at real size/,
}

test('banner and rewarded ad', async ({ preview }) => {
  await preview.installApp()
  await preview.expectText(/Room for every card/)
  await preview.inspectScreen('ads-banner')

  await openComposer(preview)
  await selectPurpose(preview)
  await continueToFormatStep(preview)
  await preview.app.getByRole('radio', { name: /^PDF/ }).click()
  await preview.pressButton('Watch ad')

  // The countdown pauses while the app is inactive, which holds each scene for its inspection.
  for (const [name, message] of Object.entries(SCENE_MESSAGES)) {
    await preview.expectText(message)
    await preview.setControl('App state', 'inactive')
    await preview.inspectScreen(`ads-${name}`)
    await preview.setControl('App state', 'active')
  }
  await preview.expectText('Get my PDF')
  await preview.inspectScreen('ads-ended')
})
