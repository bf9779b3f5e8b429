import type { Point } from './geometry'
import { applyDrag, findTappedIndex, startDrag } from './redaction-drag'
import type { SideRedactions } from './side-redactions'

const SIDE_RECT = { x: 0, y: 0, width: 400, height: 400 }
/** Covers the view from (100, 100) to (300, 200). */
const BOX = { x: 0.25, y: 0.25, width: 0.5, height: 0.25 }
const NO_BOXES = { redactions: [], selectedIndex: null }
const UNSELECTED_BOX = { redactions: [BOX], selectedIndex: null }
const SELECTED_BOX = { redactions: [BOX], selectedIndex: 0 }

function performDrag(initial: SideRedactions, start: Point, end: Point, sideRect = SIDE_RECT) {
  return applyDrag(startDrag(initial, start, sideRect), end, sideRect)
}

describe('a drag', () => {
  it('draws a box from an empty area', () => {
    expect(performDrag(NO_BOXES, { x: 100, y: 100 }, { x: 300, y: 200 })).toEqual(UNSELECTED_BOX)
  })

  it('draws at the position under the finger while zoomed', () => {
    const zoomedSideRect = { x: -100, y: -150, width: 800, height: 800 }

    const result = performDrag(NO_BOXES, { x: 100, y: 50 }, { x: 300, y: 150 }, zoomedSideRect)

    expect(result.redactions).toEqual([{ x: 0.25, y: 0.25, width: 0.25, height: 0.125 }])
  })

  it('draws up to the border when it starts outside the side', () => {
    const result = performDrag(NO_BOXES, { x: -10, y: -10 }, { x: 100, y: 100 })

    expect(result.redactions).toEqual([{ x: 0, y: 0, width: 0.25, height: 0.25 }])
  })

  it('draws nothing when it stays outside the side', () => {
    expect(performDrag(NO_BOXES, { x: 0, y: -40 }, { x: 200, y: -5 })).toEqual(NO_BOXES)
  })

  it('draws a second box from just outside the corner of an unselected one', () => {
    expect(startDrag(UNSELECTED_BOX, { x: 100, y: 205 }, SIDE_RECT).kind).toBe('draw')
  })

  it('moves and selects the box in which it starts', () => {
    const result = performDrag(UNSELECTED_BOX, { x: 200, y: 150 }, { x: 250, y: 250 })

    expect(result).toEqual({ redactions: [{ ...BOX, x: 0.375, y: 0.5 }], selectedIndex: 0 })
  })

  it('resizes the selected box from a corner', () => {
    const result = performDrag(SELECTED_BOX, { x: 100, y: 100 }, { x: 50, y: 0 })

    expect(result.redactions).toEqual([{ x: 0.125, y: 0, width: 0.625, height: 0.5 }])
  })

  it('flips the box when a corner crosses the opposite one', () => {
    const result = performDrag(SELECTED_BOX, { x: 300, y: 200 }, { x: 50, y: 50 })

    expect(result.redactions).toEqual([{ x: 0.125, y: 0.125, width: 0.125, height: 0.125 }])
  })

  it('takes a handle from 22 points away', () => {
    expect(startDrag(SELECTED_BOX, { x: 322, y: 200 }, SIDE_RECT).kind).toBe('resize')
  })

  it('moves a selected box that is smaller than its handles from its middle', () => {
    const initial = { redactions: [{ ...BOX, width: 0.05, height: 0.05 }], selectedIndex: 0 }

    expect(startDrag(initial, { x: 110, y: 110 }, SIDE_RECT).kind).toBe('move')
  })
})

describe('findTappedIndex', () => {
  it('finds a box from just outside it', () => {
    expect(findTappedIndex([BOX], { x: 200, y: 215 }, SIDE_RECT)).toBe(0)
  })

  it('returns null far from every box', () => {
    expect(findTappedIndex([BOX], { x: 200, y: 300 }, SIDE_RECT)).toBeNull()
  })

  it('finds a small box inside a larger one', () => {
    const smallBox = { x: 0.45, y: 0.35, width: 0.1, height: 0.05 }

    expect(findTappedIndex([BOX, smallBox], { x: 200, y: 150 }, SIDE_RECT)).toBe(1)
  })
})
