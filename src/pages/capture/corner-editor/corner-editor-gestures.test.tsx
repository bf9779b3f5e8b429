import {
  CARD_QUAD,
  confirmCrop,
  DETECTED_CROP,
  dragCorner,
  finishAnimations,
  getCornerTarget,
  handleRender,
  renderEditor,
} from '@test/corner-editor-actions'
import { createQuad, createRectQuad, roundQuad } from '@test/quad-fixtures'
import { pressButton } from '@test/user-actions'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { selectionAsync } from 'expo-haptics'
import { State } from 'react-native-gesture-handler'

import { getDistance } from '@/domain/geometry'

jest.mock('expo-haptics')
jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

const NEAR_OFFSET = { x: -6, y: -6 }
const FAR_OFFSET = { x: 40, y: -60 }

beforeEach(() => jest.clearAllMocks())

async function getDistanceFromCard(cornerIndex: number) {
  return getDistance((await confirmCrop()).quad[cornerIndex], CARD_QUAD[cornerIndex])
}

describe('dragging', () => {
  it('renders once for a drag of 50 moves', async () => {
    await renderEditor()
    // After this snap, the next drag causes no second render for a snap of its own.
    await dragCorner('Top left', NEAR_OFFSET)
    handleRender.mockClear()

    await dragCorner('Top left', { x: 0, y: -20 }, { stepCount: 50 })

    expect(handleRender).toHaveBeenCalledTimes(1)
  })

  it('removes the hint after the first drag', async () => {
    await renderEditor({ detectedCrop: null })

    await dragCorner('Top left', FAR_OFFSET)

    expect(screen.queryByText('No document found')).toBeNull()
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
