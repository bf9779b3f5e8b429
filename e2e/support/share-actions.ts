import { readFile } from 'node:fs/promises'

import { expect } from '@playwright/test'
import { getMaxCardLevel, MAX_ENCODED_BLACK_LEVEL } from '@test/copy-pixels'
import { decodePixels } from '@test/image-pixels'

import type { Point, Rect } from '@/domain/geometry'
import type { RgbaImage } from '@/services/card-scanner'

import type { PreviewPage } from './preview-page'

/** Starts on the Wallet, and ends on the purpose step. */
export async function openComposer(preview: PreviewPage, documentTitle = 'National ID') {
  await preview.pressButton(new RegExp(`^${documentTitle}`))
  await preview.pressButton('Share a copy')
}

/** Starts on the purpose step, and ends on the redaction step. */
export async function selectPurpose(preview: PreviewPage, purpose = 'Hotel') {
  await preview.app.getByRole('radio', { name: purpose }).click()
  await preview.pressButton('Continue')
}

/** Converts `point` from fractions of the edited side to page coordinates, at the current zoom. */
async function getPagePoint(preview: PreviewPage, point: Point) {
  const sideImage = preview.app.getByRole('img', { name: /^(Front|Back) side$/ })
  const { x, y, width, height } = (await sideImage.boundingBox())!
  return { x: x + point.x * width, y: y + point.y * height }
}

/** Drags from the top-left to the bottom-right corner of `area`, given in fractions of the side. */
export async function dragAcrossArea(preview: PreviewPage, area: Rect) {
  const { mouse } = preview.page
  const start = await getPagePoint(preview, area)
  const end = await getPagePoint(preview, { x: area.x + area.width, y: area.y + area.height })
  await mouse.move(start.x, start.y)
  await mouse.down()
  await mouse.move(end.x, end.y, { steps: 6 })
  await mouse.up()
}

/** Starts on the redaction step. */
export async function continueToFormatStep(preview: PreviewPage) {
  const lastStep = preview.app.getByRole('progressbar', { name: 'Step 4 of 4' })
  while (!(await lastStep.isVisible())) await preview.pressButton('Continue')
}

/** Downloads the file that the share sheet shows, then closes the sheet. */
export async function downloadSharedFile(preview: PreviewPage) {
  const downloadLink = preview.systemSheet.getByRole('link', { name: 'Download' })
  const [download] = await Promise.all([
    preview.page.waitForEvent('download'),
    downloadLink.click(),
  ])
  const bytes = new Uint8Array(await readFile(await download.path()))
  await preview.pressSystemButton('Close')
  return { fileName: download.suggestedFilename(), bytes }
}

/** Starts on the redaction step, and returns the downloaded image. */
export async function shareImage(preview: PreviewPage) {
  await continueToFormatStep(preview)
  await preview.pressButton('Share')
  const { fileName, bytes } = await downloadSharedFile(preview)
  return { fileName, image: await decodePixels(bytes) }
}

/** Asserts that `area` of the first card is black, and that the card shows on each side of it. */
export function expectBlackArea(image: RgbaImage, area: Rect) {
  expect(getMaxCardLevel(image, area)).toBeLessThanOrEqual(MAX_ENCODED_BLACK_LEVEL)
  const shiftedAreas = [-0.01, 0.01].flatMap(offset => [
    { ...area, x: area.x + offset },
    { ...area, y: area.y + offset },
  ])
  for (const shiftedArea of shiftedAreas) {
    expect(getMaxCardLevel(image, shiftedArea)).toBeGreaterThan(MAX_ENCODED_BLACK_LEVEL)
  }
}
