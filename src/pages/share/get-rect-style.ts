import type { Rect } from '@/domain/geometry'

interface RectStyle {
  position: 'absolute'
  left: number
  top: number
  width: number
  height: number
}

/** Returns the style that places a view at `rect` in its parent. */
export function getRectStyle({ x, y, width, height }: Rect): RectStyle {
  'worklet'
  return { position: 'absolute', left: x, top: y, width, height }
}
