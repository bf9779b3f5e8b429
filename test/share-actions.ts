import type { FakeServices } from '@dev/fakes/create-fake-services'
import { act, screen, waitFor } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import type { Point, Rect } from '@/domain/geometry'

import { storeDocumentFixture } from './document-fixtures'
import { renderApp } from './render-app'
import { pressButton, pressControl } from './user-actions'

/** Starts on the Wallet, and ends on the purpose step. */
export async function openComposer(documentTitle = 'National ID') {
  await pressButton(new RegExp(`^${documentTitle}`))
  await pressButton('Share a copy')
}

/** Starts on the purpose step, and ends on the redaction step. */
export async function selectPurpose(purpose = 'Hotel') {
  await pressControl('radio', purpose)
  await pressButton('Continue')
}

/** Converts `point` from fractions of the edited side to the editor's coordinates. */
export function getEditorPoint(point: Point) {
  const sideImage = screen.getByRole('img', { name: /^(Front|Back) side$/ })
  const { left, top, width, height } = StyleSheet.flatten(sideImage.props.style)
  return { x: left + point.x * width, y: top + point.y * height }
}

/** Drags from the top-left to the bottom-right corner of `area`, given in fractions of the side. */
export async function dragAcrossArea(area: Rect) {
  const start = getEditorPoint(area)
  const end = getEditorPoint({ x: area.x + area.width, y: area.y + area.height })
  await act(async () =>
    fireGestureHandler(getByGestureTestId('redaction-drag'), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      { state: State.ACTIVE, ...end },
      { state: State.END, ...end },
    ]),
  )
}

/** Presses Continue until the step with `title` shows. */
export async function continueToStep(title: string) {
  while (!screen.queryByRole('heading', { name: title })) await pressButton('Continue')
}

export function continueToFormatStep() {
  return continueToStep('How do you want to send it?')
}

/** Waits for the share sheet, closes it, and returns the file that it showed. */
export async function receiveSharedFile({ sharing }: FakeServices) {
  await waitFor(() => expect(sharing.state.getState().sheet !== null).toBe(true))
  const { file, mimeType, close } = sharing.state.getState().sheet!
  await act(async () => close())
  return { ...file, mimeType }
}

/** Presses a button of the format step, and returns the file that it shares. */
export async function shareFile(services: FakeServices, buttonName = 'Share') {
  await pressButton(buttonName)
  return receiveSharedFile(services)
}

/** Stores a document, starts the app and opens the composer. */
export async function renderComposer(
  services: FakeServices,
  fixture?: Parameters<typeof storeDocumentFixture>[1],
) {
  const { title } = storeDocumentFixture(services, fixture)
  await renderApp(services)
  await openComposer(title)
}

/** Like `renderComposer`, but continues to the format step with the purpose Hotel. */
export async function renderFormatStep(...parameters: Parameters<typeof renderComposer>) {
  await renderComposer(...parameters)
  await selectPurpose()
  await continueToFormatStep()
}
