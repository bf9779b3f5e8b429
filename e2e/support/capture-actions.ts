import { SPECIMEN_PHOTOS, type SpecimenPhotoName } from '@dev/specimens/specimen-catalog'

import type { PreviewPage } from './preview-page'

type Photo = SpecimenPhotoName | Buffer

/** Answers the photo picker with a specimen or a file's bytes. */
export async function pickPhoto(preview: PreviewPage, photo: Photo) {
  if (typeof photo === 'string') return preview.pressSystemButton(SPECIMEN_PHOTOS[photo].label)
  await preview.systemSheet
    .getByLabel('Choose a file')
    .setInputFiles({ name: 'photo', mimeType: 'application/octet-stream', buffer: photo })
}

/** Goes from the wallet to the photo picker. */
export async function startImport(preview: PreviewPage) {
  await preview.pressButton('Add document')
  await preview.pressButton(/Import photo/)
}

/** Goes from the photo picker to the review, with the detected corners. */
export async function reviewPhoto(preview: PreviewPage, photo: Photo) {
  await pickPhoto(preview, photo)
  await preview.pressButton('Continue')
  await preview.expectText('Retake')
}

/** Goes from the photo picker through the review. */
export async function importSide(preview: PreviewPage, photo: Photo) {
  await reviewPhoto(preview, photo)
  await preview.pressButton('Use')
}

/** Goes from the wallet to the details form of a card. Without `back` it skips the back. */
export async function importCard(
  preview: PreviewPage,
  front: Photo = 'id-card-front',
  back?: Photo,
) {
  await startImport(preview)
  await importSide(preview, front)
  await preview.pressButton(back ? 'Choose photo' : 'Skip')
  if (back) await importSide(preview, back)
  await preview.app.getByRole('heading', { name: 'Details' }).waitFor()
}
