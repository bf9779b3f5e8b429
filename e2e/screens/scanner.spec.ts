import type { CameraSceneName } from '@dev/fakes/camera/camera-scenes'
import { expect } from '@playwright/test'

import { test } from '../support/fixtures'
import type { PreviewPage } from '../support/preview-page'
import { openScanner } from '../support/scanner-actions'

async function advanceScene(preview: PreviewPage, frameCount: number) {
  await expect(preview.panel.getByLabel('Camera session')).toHaveText('running')
  for (let index = 0; index < frameCount; index++)
    await preview.pressControlButton('Advance 600 ms')
}

async function inspectScene(preview: PreviewPage, scene: CameraSceneName, frameCount: number) {
  await preview.setControl('Camera scene', scene)
  await advanceScene(preview, frameCount)
  await preview.inspectScreen(`scanner-${scene}`)
}

test.beforeEach(async ({ preview }) => {
  await preview.installApp('empty')
  await preview.setControl('Pause the scene', true)
  await openScanner(preview)
})

test('the hints, the back side and the manual mode', async ({ preview }) => {
  await preview.pressSystemButton('Allow')
  await inspectScene(preview, 'empty-table', 1)
  await inspectScene(preview, 'distant', 1)
  await inspectScene(preview, 'clipped', 1)
  await inspectScene(preview, 'dim', 2)
  await inspectScene(preview, 'passport', 2)
  await inspectScene(preview, 'id-card-front', 3)

  await advanceScene(preview, 3)
  await preview.pressButton('Use')
  await advanceScene(preview, 1)
  await preview.inspectScreen('scanner-back')

  await preview.setControl('Camera scene', 'shaking')
  await advanceScene(preview, 18)
  await preview.inspectScreen('scanner-manual')

  await preview.setControl('Camera photo', 'fails')
  await preview.pressButton('Take photo')
  await preview.inspectScreen('scanner-capture-failed')
})

test('the states without a camera', async ({ preview }) => {
  await preview.expectText('Scan with your camera')
  await preview.inspectScreen('scanner-permission')
  await preview.pressSystemButton('Don’t allow')
  await preview.inspectScreen('scanner-denied')

  await preview.pressButton('Open Settings')
  await preview.setControl('Camera permission', 'granted')
  await preview.setControl('Camera status', 'failing')
  await preview.pressSystemButton('Return to Stampfold')
  await preview.inspectScreen('scanner-camera-failed')

  await preview.pressButton('Close')
  await preview.setControl('Camera status', 'missing')
  await openScanner(preview)
  await preview.inspectScreen('scanner-missing')
})
