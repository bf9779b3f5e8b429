import { createTestServices } from '@test/create-test-services'
import { dragAcrossArea, getEditorPoint, renderComposer, selectPurpose } from '@test/share-actions'
import { pressButton, pressControl } from '@test/user-actions'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

const AREA = { x: 0.2, y: 0.3, width: 0.4, height: 0.2 }
const AREA_LABEL = 'Box 1, 20% from the left, 30% from the top, 40% wide, 20% high'

beforeEach(async () => {
  await renderComposer(await createTestServices(), { back: 'id-card-back' })
  await selectPurpose()
  await dragAcrossArea(AREA)
})

function queryBox() {
  return screen.queryByRole('button', { name: /^Box \d/ })
}

async function tapBox() {
  const point = getEditorPoint({ x: 0.4, y: 0.4 })
  await act(async () =>
    fireGestureHandler(getByGestureTestId('redaction-tap'), [
      { state: State.BEGAN, ...point },
      { state: State.ACTIVE, ...point },
      { state: State.END, ...point },
    ]),
  )
}

async function performAccessibilityAction(actionName: string) {
  await fireEvent(queryBox()!, 'accessibilityAction', { nativeEvent: { actionName } })
}

describe('RedactionStep', () => {
  it('counts the boxes on the side’s tab', () => {
    expect(screen.getByRole('radio', { name: 'Front · 1' })).toBeChecked()
  })

  it('shows only the boxes of the selected side', async () => {
    await pressControl('radio', 'Back')

    expect(queryBox()).toBeNull()
  })

  it('deletes the box that was tapped', async () => {
    await tapBox()

    await pressButton('Delete')

    expect(queryBox()).toBeNull()
  })

  it('undoes a move', async () => {
    await dragAcrossArea({ x: 0.4, y: 0.4, width: 0.1, height: 0.1 })

    await pressButton('Undo')

    expect(queryBox()).toHaveAccessibleName(AREA_LABEL)
  })

  it('undoes a deletion', async () => {
    await performAccessibilityAction('delete')

    await pressButton('Undo')

    expect(queryBox()).toHaveAccessibleName(AREA_LABEL)
  })

  it('does not count a selection as a change to undo', async () => {
    await tapBox()

    await pressButton('Undo')

    expect(queryBox()).toBeNull()
  })

  it.each([
    ['moveRight', /23% from the left/],
    ['increaseHeight', /23% high/],
  ])('adjusts a box with the accessibility action %s', async (actionName, expectedLabel) => {
    await performAccessibilityAction(actionName)

    expect(queryBox()).toHaveAccessibleName(expectedLabel)
  })
})
