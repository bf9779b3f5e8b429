import { expect, type Page } from '@playwright/test'

import { getDistance, type Point } from '@/domain/geometry'
import { addPoints, interpolatePoints } from '@/domain/vector'

import {
  dragPoint,
  locateCorner,
  openCornerEditor,
  startDrag,
} from '../support/corner-editor-actions'
import { test } from '../support/fixtures'

const TOLERANCE_PT = 1.5
const PINCH_STEP_PT = 20

function expectNear(actual: Point, expected: Point) {
  expect(getDistance(actual, expected)).toBeLessThan(TOLERANCE_PT)
}

/** Touches `anchor`, adds a second finger 60 pt to its right, and moves that one to 300 pt. */
async function spreadFingers(page: Page, anchor: Point) {
  const session = await page.context().newCDPSession(page)
  const dispatchTouches = (type: 'touchStart' | 'touchMove' | 'touchEnd', offsetsPt: number[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsetsPt.map((offsetPt, id) => ({ id, x: anchor.x + offsetPt, y: anchor.y })),
    })

  await dispatchTouches('touchStart', [0])
  await dispatchTouches('touchMove', [3])
  await dispatchTouches('touchStart', [3, 60])
  for (let offsetPt = 60; offsetPt <= 300; offsetPt += PINCH_STEP_PT) {
    await dispatchTouches('touchMove', [3, offsetPt])
  }
  await dispatchTouches('touchEnd', [])
}

test.use({ hasTouch: true })
test.beforeEach(({ preview }) => openCornerEditor(preview, 'id-card-front'))

test('dragging the handles', async ({ preview, page }) => {
  const corner = await locateCorner(preview, 'Top left')

  await test.step('a corner held off centre follows the finger with no jump', async () => {
    await startDrag(preview, addPoints(corner, { x: 20, y: -20 }), { x: 10, y: -50 })

    expectNear(await locateCorner(preview, 'Top left'), addPoints(corner, { x: 10, y: -50 }))
    await page.mouse.up()
  })

  await test.step('Undo reverts the drag', async () => {
    await preview.pressButton('Undo')

    expectNear(await locateCorner(preview, 'Top left'), corner)
  })

  await test.step('a corner released near the card snaps onto it', async () => {
    await dragPoint(preview, corner, { x: -6, y: -7 })

    expectNear(await locateCorner(preview, 'Top left'), corner)
  })

  await test.step('the same drag right after the snap does not snap', async () => {
    await dragPoint(preview, corner, { x: -6, y: -7 })

    expectNear(await locateCorner(preview, 'Top left'), addPoints(corner, { x: -6, y: -7 }))
  })

  await test.step('an edge moves both of its corners, and snaps back', async () => {
    await preview.pressButton('Auto')
    const rightCorner = await locateCorner(preview, 'Top right')

    await startDrag(preview, interpolatePoints(corner, rightCorner, 0.5), { x: 0, y: -8 })
    expect((await locateCorner(preview, 'Top left')).y).toBeLessThan(corner.y - 6)
    expect((await locateCorner(preview, 'Top right')).y).toBeLessThan(rightCorner.y - 6)

    await page.mouse.up()
    expectNear(await locateCorner(preview, 'Top right'), rightCorner)
  })

  await test.step('a corner released at the screen’s edge moves clear of the back gesture', async () => {
    await dragPoint(preview, corner, { x: 2 - corner.x, y: -40 })

    expect((await locateCorner(preview, 'Top left')).x).toBeGreaterThanOrEqual(36)
  })
})

test('a pinch that starts on a handle zooms the photo and leaves the outline', async ({
  preview,
  page,
}) => {
  const corner = await locateCorner(preview, 'Top left')
  const widthPt = getDistance(corner, await locateCorner(preview, 'Top right'))

  await spreadFingers(page, corner)

  const zoomedCorner = await locateCorner(preview, 'Top left')
  const zoomedWidthPt = getDistance(zoomedCorner, await locateCorner(preview, 'Top right'))
  expect(zoomedWidthPt / widthPt).toBeGreaterThan(1.5)
  await expect(preview.app.getByRole('button', { name: 'Undo' })).toBeDisabled()

  await test.step('one finger then pans the photo', async () => {
    await dragPoint(preview, { x: 200, y: 400 }, { x: -40, y: 30 })

    expectNear(await locateCorner(preview, 'Top left'), addPoints(zoomedCorner, { x: -40, y: 30 }))
  })
})
