import {
  clampNumber,
  createFullImageQuad,
  getDistance,
  mapQuad,
  type Point,
  type Quad,
  type Rect,
} from './geometry'
import { addPoints } from './vector'

export function getBoundingRect(points: readonly Point[]): Rect {
  const xValues = points.map(point => point.x)
  const yValues = points.map(point => point.y)
  const x = Math.min(...xValues)
  const y = Math.min(...yValues)
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y }
}

export function getRectCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 }
}

export function getRectCorners(rect: Rect): Quad {
  'worklet'
  return mapQuad(createFullImageQuad(rect), corner => addPoints(corner, rect))
}

export function clampPoint(point: Point, { x, y, width, height }: Rect): Point {
  'worklet'
  return { x: clampNumber(point.x, x, x + width), y: clampNumber(point.y, y, y + height) }
}

/** Returns 0 for a point inside `rect`. */
export function getDistanceToRect(point: Point, rect: Rect): number {
  'worklet'
  return getDistance(point, clampPoint(point, rect))
}
