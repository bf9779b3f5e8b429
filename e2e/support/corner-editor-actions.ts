import type { SpecimenPhotoName } from '@dev/specimens/specimen-catalog'

import type { Point } from '@/domain/geometry'

import { pickPhoto, startImport } from './capture-actions'
import type { PreviewPage } from './preview-page'

type CornerName = 'Top left' | 'Top right' | 'Bottom right' | 'Bottom left'

export async function openCornerEditor(preview: PreviewPage, photo: SpecimenPhotoName) {
  await preview.installApp('empty')
  await startImport(preview)
  await pickPhoto(preview, photo)
  await preview.app.getByRole('button', { name: 'Top left corner' }).waitFor()
}

/** Returns the centre of a corner's handle on the page, once the animations have ended. */
export async function locateCorner(preview: PreviewPage, name: CornerName): Promise<Point> {
  await preview.waitForStableDom()
  const box = await preview.app.getByRole('button', { name: `${name} corner` }).boundingBox()
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 }
}

/** Presses at `start` and moves by `offset`, without releasing. */
export async function startDrag({ page }: PreviewPage, start: Point, offset: Point) {
  await page.mouse.move(start.x, start.y)
  await page.mouse.down()
  await page.mouse.move(start.x + offset.x, start.y + offset.y, { steps: 3 })
}

export async function dragPoint(preview: PreviewPage, start: Point, offset: Point) {
  await startDrag(preview, start, offset)
  await preview.page.mouse.up()
}
