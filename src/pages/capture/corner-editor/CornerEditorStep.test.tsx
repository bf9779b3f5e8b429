import {
  CARD_QUAD,
  confirmCrop,
  DETECTED_CROP,
  dragCorner,
  renderEditor,
} from '@test/corner-editor-actions'
import { createQuad, createRectQuad, roundQuad } from '@test/quad-fixtures'
import { pressButton, pressControl } from '@test/user-actions'
import { screen } from '@testing-library/react-native'

import type { DocumentCrop } from '@/domain/document-format'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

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
    await dragCorner('Top left', { x: -6, y: -6 })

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
