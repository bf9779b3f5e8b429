import type { SideLayout } from './document-format'
import { fitRect, type Rect, type Size } from './geometry'
import { getStampedSizePx } from './stamp'

const MIN_GAP_PX = 40
const JPEG_BLOCK_SIZE_PX = 16

type Direction = 'row' | 'column'

interface SideArrangement<Side> {
  size: Size
  placements: { side: Side; rect: Rect }[]
}

/** A JPEG that stays on its block grid is encoded again with almost no further loss. */
function alignToJpegBlock(offsetPx: number): number {
  return Math.ceil(offsetPx / JPEG_BLOCK_SIZE_PX) * JPEG_BLOCK_SIZE_PX
}

/** Places stamped sides one after another, each centred on the cross axis. The unit is pixels. */
export function arrangeSides<Side extends SideLayout>(
  sides: readonly Side[],
  direction: Direction,
): SideArrangement<Side> {
  const maxWidth = Math.max(...sides.map(side => getStampedSizePx(side).width))
  const maxHeight = Math.max(...sides.map(side => getStampedSizePx(side).height))
  const size = { width: maxWidth, height: maxHeight }
  const placements = []
  let offset = 0

  for (const side of sides) {
    const { width, height } = getStampedSizePx(side)
    const x = direction === 'row' ? offset : alignToJpegBlock((maxWidth - width) / 2)
    const y = direction === 'column' ? offset : alignToJpegBlock((maxHeight - height) / 2)
    placements.push({ side, rect: { x, y, width, height } })
    size.width = Math.max(size.width, x + width)
    size.height = Math.max(size.height, y + height)
    offset = alignToJpegBlock(offset + (direction === 'row' ? width : height) + MIN_GAP_PX)
  }
  return { size, placements }
}

/** Returns the direction in which `sides` fit an upright page or screen best. */
export function getPageDirection(sides: readonly SideLayout[]): Direction {
  return sides.every(side => side.orientation === 'portrait') ? 'row' : 'column'
}

export function scaleArrangement<Side>(
  { size, placements }: SideArrangement<Side>,
  scale: number,
): SideArrangement<Side> {
  return {
    size: { width: size.width * scale, height: size.height * scale },
    placements: placements.map(({ side, rect: { x, y, width, height } }) => ({
      side,
      rect: { x: x * scale, y: y * scale, width: width * scale, height: height * scale },
    })),
  }
}

export function fitArrangement<Side>(
  arrangement: SideArrangement<Side>,
  maxSize: Size,
): SideArrangement<Side> {
  const { size } = arrangement
  return scaleArrangement(arrangement, fitRect(size, maxSize).width / size.width)
}
