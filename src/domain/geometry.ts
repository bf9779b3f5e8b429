export interface Point {
  x: number
  y: number
}

export interface Size {
  width: number
  height: number
}

export type Rect = Point & Size

/** Four corners in clockwise order: top-left, top-right, bottom-right, bottom-left. */
export type Quad = readonly [Point, Point, Point, Point]

export function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet'
  return Math.min(Math.max(value, minimum), maximum)
}

export function getDistance(start: Point, end: Point): number {
  'worklet'
  return Math.hypot(end.x - start.x, end.y - start.y)
}

export function mapQuad(
  quad: Quad,
  mapCorner: (corner: Point, index: 0 | 1 | 2 | 3) => Point,
): Quad {
  'worklet'
  return [
    mapCorner(quad[0], 0),
    mapCorner(quad[1], 1),
    mapCorner(quad[2], 2),
    mapCorner(quad[3], 3),
  ]
}

export function createFullImageQuad({ width, height }: Size): Quad {
  'worklet'
  return [
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: width, y: height },
    { x: 0, y: height },
  ]
}

/** Returns the largest rectangle with the aspect ratio of `content`, centred in `container`. */
export function fitRect(content: Size, container: Size): Rect {
  'worklet'
  const scale = Math.min(container.width / content.width, container.height / content.height)
  const width = content.width * scale
  const height = content.height * scale
  return { x: (container.width - width) / 2, y: (container.height - height) / 2, width, height }
}
