import '@/localization/i18n'

import { readSpecimenPhoto, readSpecimenPhotoQuad } from '@dev/specimens/read-specimen-file'
import { createTestServices } from '@test/create-test-services'
import { createQuad, createRectQuad, roundQuad } from '@test/quad-fixtures'
import { pressButton, pressControl } from '@test/user-actions'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { selectionAsync } from 'expo-haptics'
import { type ComponentProps, Profiler } from 'react'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { getAnimatedStyle } from 'react-native-reanimated'

import type { DocumentCrop } from '@/domain/document-format'
import { getDistance, type Point } from '@/domain/geometry'
import { decodeWorkingImage } from '@/imaging/working-image'
import { ServicesContext } from '@/services/services-context'
import { createStores } from '@/store/create-stores'
import { StoresContext } from '@/store/stores-context'

import { CornerEditorStep } from './CornerEditorStep'

jest.mock('expo-haptics')
jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

const PHOTO = decodeWorkingImage(readSpecimenPhoto('id-card-front'))
const CARD_QUAD = readSpecimenPhotoQuad('id-card-front')
const DETECTED_CROP: DocumentCrop = { quad: CARD_QUAD, format: 'ID1', orientation: 'landscape' }
const NEAR_OFFSET = { x: -6, y: -6 }
const FAR_OFFSET = { x: 40, y: -60 }

const handleConfirm = jest.fn()
const handleRender = jest.fn()
beforeEach(() => jest.clearAllMocks())

function finishAnimations() {
  return act(() => jest.advanceTimersByTimeAsync(1000))
}

async function renderEditor(props: Partial<ComponentProps<typeof CornerEditorStep>> = {}) {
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

function getCornerTarget(name: string) {
  return screen.getByRole('button', { name: `${name} corner` })
}

async function dragCorner(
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

async function confirmCrop(): Promise<DocumentCrop> {
  await pressButton('Continue')
  return handleConfirm.mock.lastCall[0]
}

async function getDistanceFromCard(cornerIndex: number) {
  return getDistance((await confirmCrop()).quad[cornerIndex], CARD_QUAD[cornerIndex])
}

describe('opening', () => {
  it('proposes the detected crop', async () => {
    await renderEditor()

    expect(await confirmCrop()).toEqual(DETECTED_CROP)
  })

  it('prefers initialCrop to the detected crop', async () => {
    const initialCrop: DocumentCrop = {
      quad: createRectQuad(100, 100, 500, 700),
      format: 'ID3',
      orientation: 'portrait',
    }
    await renderEditor({ initialCrop })

    expect(await confirmCrop()).toEqual(initialCrop)
  })

  it('shows a hint and a centred outline when nothing was detected', async () => {
    await renderEditor({ detectedCrop: null })

    expect(screen.getByText('No document found')).toBeOnTheScreen()
    expect(roundQuad((await confirmCrop()).quad)).toEqual(createRectQuad(180, 535, 1020, 1065))
  })

  it('removes the hint after the first drag', async () => {
    await renderEditor({ detectedCrop: null })

    await dragCorner('Top left', FAR_OFFSET)

    expect(screen.queryByText('No document found')).toBeNull()
  })
})

describe('dragging', () => {
  it('renders once for a drag of 50 moves', async () => {
    await renderEditor()
    // After this snap, the next drag causes no second render for a snap of its own.
    await dragCorner('Top left', NEAR_OFFSET)
    handleRender.mockClear()

    await dragCorner('Top left', { x: 0, y: -20 }, { stepCount: 50 })

    expect(handleRender).toHaveBeenCalledTimes(1)
  })

  it('reverts a drag that the system cancels', async () => {
    await renderEditor()

    await dragCorner('Top left', FAR_OFFSET, { endState: State.CANCELLED })

    expect(await confirmCrop()).toEqual(DETECTED_CROP)
  })

  it('nudges a corner in the screen’s direction, also in a rotated photo', async () => {
    await renderEditor()
    await pressButton('Whole photo')
    await pressButton('Rotate')
    await finishAnimations()

    await fireEvent(getCornerTarget('Top left'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    })

    expect(roundQuad((await confirmCrop()).quad)[0]).toEqual({ x: 22, y: 1600 })
  })
})

describe('snapping', () => {
  it('moves a corner released near the card onto it, with a haptic tick', async () => {
    await renderEditor()

    await dragCorner('Top left', NEAR_OFFSET)

    expect(await getDistanceFromCard(0)).toBeLessThan(3)
    expect(selectionAsync).toHaveBeenCalledTimes(1)
  })

  it('snaps a corner whose neighbours are far from the card', async () => {
    const quad = createQuad([135, 587], [990, 380], [1112, 1034], [30, 1156])
    await renderEditor({ initialCrop: { ...DETECTED_CROP, quad } })

    await dragCorner('Top left', { x: 3, y: 3 })

    expect(await getDistanceFromCard(0)).toBeLessThan(3)
  })

  it('plays no haptic tick when no edge is near', async () => {
    const { cardScanner } = await renderEditor()
    jest.spyOn(cardScanner, 'refineQuad').mockImplementationOnce(async (_, quad) => quad)

    await dragCorner('Top left', FAR_OFFSET)

    expect(selectionAsync).not.toHaveBeenCalled()
  })

  it('leaves a corner that is dragged again right after its snap', async () => {
    await renderEditor()
    await dragCorner('Top left', NEAR_OFFSET)

    await dragCorner('Top left', NEAR_OFFSET)

    expect(await getDistanceFromCard(0)).toBeGreaterThan(25)
  })

  it('still snaps another corner', async () => {
    await renderEditor()
    await dragCorner('Top left', NEAR_OFFSET)

    await dragCorner('Top right', NEAR_OFFSET)

    expect(await getDistanceFromCard(1)).toBeLessThan(3)
  })

  it('drops a result that arrives after a later change', async () => {
    const { cardScanner } = await renderEditor()
    let finishSearch
    jest
      .spyOn(cardScanner, 'refineQuad')
      .mockReturnValueOnce(new Promise(resolve => (finishSearch = resolve)))
    await dragCorner('Top left', NEAR_OFFSET)
    await pressButton('Whole photo')

    await act(async () => finishSearch(CARD_QUAD))

    expect((await confirmCrop()).quad).toEqual(createRectQuad(0, 0, 1200, 1600))
  })

  it('keeps the drag when the search fails', async () => {
    const { cardScanner } = await renderEditor()
    jest.spyOn(cardScanner, 'refineQuad').mockRejectedValueOnce(new Error('out of memory'))

    await dragCorner('Top left', NEAR_OFFSET)

    expect(await getDistanceFromCard(0)).toBeGreaterThan(25)
  })
})

describe('tools', () => {
  it('selects the whole photo, in the photo’s orientation', async () => {
    await renderEditor()

    await pressButton('Whole photo')

    expect(await confirmCrop()).toEqual({
      quad: createRectQuad(0, 0, 1200, 1600),
      format: 'ID1',
      orientation: 'portrait',
    })
  })

  it('restores the detected outline with Auto', async () => {
    await renderEditor()
    await pressButton('Whole photo')

    await pressButton('Auto')

    expect(await confirmCrop()).toEqual(DETECTED_CROP)
  })

  it('turns the result clockwise with Rotate', async () => {
    await renderEditor()

    await pressButton('Rotate')

    expect(await confirmCrop()).toEqual({
      quad: [CARD_QUAD[3], CARD_QUAD[0], CARD_QUAD[1], CARD_QUAD[2]],
      format: 'ID1',
      orientation: 'portrait',
    })
  })

  it('keeps the rotation when the outline is replaced', async () => {
    await renderEditor()
    await pressButton('Rotate')

    await pressButton('Whole photo')

    expect((await confirmCrop()).quad).toEqual(
      createQuad([0, 1600], [0, 0], [1200, 0], [1200, 1600]),
    )
  })

  it('reverts a drag and its snap with one Undo', async () => {
    await renderEditor()
    await dragCorner('Top left', NEAR_OFFSET)

    await pressButton('Undo')

    expect(await confirmCrop()).toEqual(DETECTED_CROP)
  })

  it('has nothing to undo after a tool that changed nothing', async () => {
    await renderEditor()

    await pressButton('Auto')

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled()
  })
})

describe('format', () => {
  it('follows the switch', async () => {
    await renderEditor()

    await pressControl('radio', 'Passport')

    expect((await confirmCrop()).format).toBe('ID3')
  })

  it('has no switch, and overrides the detection, when it is locked', async () => {
    await renderEditor({ lockedFormat: 'ID3' })

    expect(screen.queryByRole('radio', { name: 'Card' })).toBeNull()
    expect((await confirmCrop()).format).toBe('ID3')
  })
})

describe('an open passport', () => {
  const upperPageCrop: DocumentCrop = {
    quad: createQuad([1000, 800], [200, 800], [200, 240], [1000, 240]),
    format: 'ID3',
    orientation: 'landscape',
  }

  it('selects the facing page with Other page', async () => {
    await renderEditor({ detectedCrop: upperPageCrop })

    await pressButton('Other page')

    expect(roundQuad((await confirmCrop()).quad)).toEqual(createRectQuad(200, 800, 1000, 1360))
  })

  it('returns to the detected page with a second press', async () => {
    await renderEditor({ detectedCrop: upperPageCrop })
    await pressButton('Other page')

    await pressButton('Other page')

    expect(await confirmCrop()).toEqual(upperPageCrop)
  })

  it('offers no halves in Card mode', async () => {
    await renderEditor()

    expect(screen.queryByText('Two pages?')).toBeNull()
  })

  it('keeps one half of an open passport as a landscape page', async () => {
    await renderEditor({ lockedFormat: 'ID3' })
    await pressButton('Whole photo')

    await pressControl('radio', 'Keep bottom half')

    expect(await confirmCrop()).toEqual({
      quad: createRectQuad(0, 800, 1200, 1600),
      format: 'ID3',
      orientation: 'landscape',
    })
  })

  it('switches to the other half instead of halving again', async () => {
    await renderEditor({ lockedFormat: 'ID3' })
    await pressButton('Whole photo')
    await pressControl('radio', 'Keep bottom half')

    await pressControl('radio', 'Keep top half')

    expect((await confirmCrop()).quad).toEqual(createRectQuad(0, 0, 1200, 800))
  })
})
