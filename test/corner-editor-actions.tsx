import '@/localization/i18n'

import { readSpecimenPhoto, readSpecimenPhotoQuad } from '@dev/specimens/read-specimen-file'
import { act, render, screen } from '@testing-library/react-native'
import { type ComponentProps, Profiler } from 'react'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { getAnimatedStyle } from 'react-native-reanimated'

import type { DocumentCrop } from '@/domain/document-format'
import type { Point } from '@/domain/geometry'
import { decodeWorkingImage } from '@/imaging/working-image'
import { CornerEditorStep } from '@/pages/capture/corner-editor/CornerEditorStep'
import { ServicesContext } from '@/services/services-context'
import { createStores } from '@/store/create-stores'
import { StoresContext } from '@/store/stores-context'

import { createTestServices } from './create-test-services'
import { pressButton } from './user-actions'

const PHOTO = decodeWorkingImage(readSpecimenPhoto('id-card-front'))
export const CARD_QUAD = readSpecimenPhotoQuad('id-card-front')
export const DETECTED_CROP: DocumentCrop = {
  quad: CARD_QUAD,
  format: 'ID1',
  orientation: 'landscape',
}

const handleConfirm = jest.fn()
export const handleRender = jest.fn()

export function finishAnimations() {
  return act(() => jest.advanceTimersByTimeAsync(1000))
}

/** Requires Jest's fake timers. */
export async function renderEditor(props: Partial<ComponentProps<typeof CornerEditorStep>> = {}) {
  const services = await createTestServices()
  await render(
    <ServicesContext value={services}>
      <StoresContext value={createStores(services)}>
        <Profiler id='editor' onRender={handleRender}>
          <CornerEditorStep
            photo={PHOTO}
            detectedCrop={DETECTED_CROP}
            onConfirm={handleConfirm}
            {...props}
          />
        </Profiler>
      </StoresContext>
    </ServicesContext>,
  )
  await finishAnimations()
  return services
}

export function getCornerTarget(name: string) {
  return screen.getByRole('button', { name: `${name} corner` })
}

export async function dragCorner(
  name: string,
  offset: Point,
  { stepCount = 1, endState = State.END } = {},
) {
  const [{ translateX: x }, { translateY: y }] = getAnimatedStyle(getCornerTarget(name)).transform
  const moves = Array.from({ length: stepCount + 1 }, (_, step) => ({
    state: State.ACTIVE,
    translationX: (offset.x * step) / stepCount,
    translationY: (offset.y * step) / stepCount,
  }))
  const events = [{ state: State.BEGAN, x, y }, ...moves, { state: endState }]
  await act(async () => fireGestureHandler(getByGestureTestId('outline-drag'), events))
  await finishAnimations()
}

export async function confirmCrop(): Promise<DocumentCrop> {
  await pressButton('Continue')
  return handleConfirm.mock.lastCall[0]
}
