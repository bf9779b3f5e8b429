import { expect, type Locator } from '@playwright/test'

import { test } from '../support/fixtures'
import type { PreviewPage } from '../support/preview-page'
import {
  dragAcrossArea,
  expectBlackArea,
  openComposer,
  selectPurpose,
  shareImage,
} from '../support/share-actions'

const CENTRAL_AREA = { x: 0.42, y: 0.45, width: 0.16, height: 0.1 }

async function getCenter(target: Locator) {
  const { x, y, width, height } = (await target.boundingBox())!
  return { x: x + width / 2, y: y + height / 2 }
}

/** Asserts that `target` has become more than twice as wide as the screen. */
async function expectZoomed(target: Locator) {
  await expect.poll(async () => (await target.boundingBox())?.width).toBeGreaterThan(780)
}

/** Spreads two fingers on the centre of `target`. The first one slides before the second lands. */
async function pinchToZoom(target: Locator) {
  const center = await getCenter(target)
  const session = await target.page().context().newCDPSession(target.page())
  const sendTouches = (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    offsets: number[],
    y = center.y,
  ) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: center.x + offset, y })),
    })

  await sendTouches('touchStart', [0])
  for (const offset of [-20, -30]) await sendTouches('touchMove', [offset])
  await sendTouches('touchStart', [-30, 30])
  for (let offset = 35; offset <= 120; offset += 5) {
    await sendTouches('touchMove', [-offset, offset])
  }
  // In a browser the focal point is in page coordinates, so the fingers pan the centre back.
  const endY = 2 * center.y - (await getCenter(target)).y
  for (let y = center.y; y < endY; y += 20) await sendTouches('touchMove', [-120, 120], y)
  await sendTouches('touchEnd', [])
}

async function doubleTapContinue(preview: PreviewPage) {
  await preview.app.getByRole('button', { name: 'Continue' }).dblclick()
  await preview.waitForStableDom()
}

test.use({ hasTouch: true })

test.beforeEach(async ({ preview }) => {
  await preview.installApp()
  await openComposer(preview)
  await selectPurpose(preview)
})

test('exports a box that was drawn while zoomed at its position', async ({ preview }) => {
  const front = preview.app.getByRole('img', { name: 'Front side' })
  await pinchToZoom(front)
  await expectZoomed(front)

  await dragAcrossArea(preview, CENTRAL_AREA)

  expectBlackArea((await shareImage(preview)).image, CENTRAL_AREA)
})

test('zooms the editor on a double tap', async ({ preview }) => {
  const front = preview.app.getByRole('img', { name: 'Front side' })

  await front.dblclick()

  await expectZoomed(front)
})

test('draws no box during a pinch', async ({ preview }) => {
  const front = preview.app.getByRole('img', { name: 'Front side' })

  await pinchToZoom(front)

  await expectZoomed(front)
  await expect(preview.app.getByRole('button', { name: 'Undo' })).toBeDisabled()
})

test('adds a box inside the zoomed view', async ({ preview }) => {
  await pinchToZoom(preview.app.getByRole('img', { name: 'Front side' }))

  await preview.pressButton('Add box')

  await expect(preview.app.getByRole('button', { name: /^Box 1/ })).toBeInViewport({ ratio: 0.99 })
})

test('exports a box that was drawn backwards, moved and resized', async ({ preview }) => {
  await dragAcrossArea(preview, { x: 0.6, y: 0.4, width: -0.3, height: -0.2 })
  await dragAcrossArea(preview, { x: 0.45, y: 0.3, width: 0.1, height: 0.2 })
  await dragAcrossArea(preview, { x: 0.7, y: 0.6, width: 0.2, height: 0.1 })

  expectBlackArea((await shareImage(preview)).image, { x: 0.4, y: 0.4, width: 0.5, height: 0.3 })
})

test('stops at the back after a double tap on Continue', async ({ preview }) => {
  await doubleTapContinue(preview)

  await expect(preview.app.getByRole('img', { name: 'Back side' })).toBeVisible()
})

test('stops at the preview after a double tap on Continue', async ({ preview }) => {
  await preview.pressButton('Continue')

  await doubleTapContinue(preview)

  await preview.expectText('This is what they get')
})

test('opens no share sheet after a double tap on Continue', async ({ preview }) => {
  await preview.pressButton('Continue')
  await preview.pressButton('Continue')

  await doubleTapContinue(preview)

  await preview.expectText('How do you want to send it?')
  await expect(preview.systemSheet).toBeHidden()
})

test('zooms the stamp preview', async ({ preview }) => {
  await preview.pressButton('Continue')
  await preview.pressButton('Continue')
  const stampedFront = preview.app.getByRole('img', { name: 'Stamped front' })

  await pinchToZoom(stampedFront)

  await expectZoomed(stampedFront)
})
