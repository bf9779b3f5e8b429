import type { FakeServices } from '@dev/fakes/create-fake-services'
import { readSpecimenPhoto } from '@dev/specimens/read-specimen-file'
import type { SpecimenPhotoName } from '@dev/specimens/specimen-catalog'
import { act, screen, waitFor } from '@testing-library/react-native'

import { pressButton } from './user-actions'

type Photo = SpecimenPhotoName | Uint8Array

/** Answers the photo picker with a specimen or a file's bytes. Null cancels it. */
export async function pickPhoto({ photoPicker }: FakeServices, photo: Photo | null) {
  await waitFor(() => expect(photoPicker.state.getState().prompt).not.toBeNull())
  const bytes = typeof photo === 'string' ? readSpecimenPhoto(photo) : photo
  await act(async () => photoPicker.state.getState().prompt.resolve(bytes))
  await waitFor(() => expect(screen.queryByText('Opening your photo…')).not.toBeOnTheScreen())
}

/** Goes from the wallet to the photo picker. */
export async function startImport() {
  await pressButton('Add document')
  await pressButton(/Import photo/)
}

/** Goes from the photo picker to the review, with the detected corners. */
export async function reviewPhoto(services: FakeServices, photo: Photo) {
  await pickPhoto(services, photo)
  await pressButton('Continue')
  await screen.findByRole('button', { name: 'Use' })
}

/** Goes from the photo picker through the review. */
export async function importSide(services: FakeServices, photo: Photo) {
  await reviewPhoto(services, photo)
  await pressButton('Use')
}

/** Goes from the wallet to the details form of a card. Without `back` it skips the back. */
export async function importCard(
  services: FakeServices,
  front: Photo = 'id-card-front',
  back?: Photo,
) {
  await startImport()
  await importSide(services, front)
  await pressButton(back ? 'Choose photo' : 'Skip')
  if (back) await importSide(services, back)
  await screen.findByRole('heading', { name: 'Details' })
}
