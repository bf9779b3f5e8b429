import type { Canvas, Path } from 'canvaskit-wasm'

import type { Point, Rect } from '@/domain/geometry'

import { createPaint, type PaintStyle } from './paint'

export interface Transform extends Point {
  scale?: number
  rotationDegrees?: number
}

function parsePath(pathData: string): Path {
  const path = CanvasKit.Path.MakeFromSVGString(pathData)
  if (!path) throw new SyntaxError(`pathData "${pathData}" is not valid SVG path data`)
  return path
}

export function createRectPath({ x, y, width, height }: Rect, radius = 0): string {
  const arc = `A${radius} ${radius} 0 0 1`
  const right = x + width
  const bottom = y + height
  return [
    `M${x + radius} ${y}`,
    `H${right - radius} ${arc} ${right} ${y + radius}`,
    `V${bottom - radius} ${arc} ${right - radius} ${bottom}`,
    `H${x + radius} ${arc} ${x} ${bottom - radius}`,
    `V${y + radius} ${arc} ${x + radius} ${y}Z`,
  ].join(' ')
}

export function createEllipsePath(
  x: number,
  y: number,
  radiusX: number,
  radiusY = radiusX,
): string {
  const arc = `A${radiusX} ${radiusY} 0 0 1`
  return `M${x - radiusX} ${y} ${arc} ${x + radiusX} ${y} ${arc} ${x - radiusX} ${y}Z`
}

export function createPolylinePath(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`
}

export function drawPath(canvas: Canvas, pathData: string, style: PaintStyle): void {
  const path = parsePath(pathData)
  const paint = createPaint(style)
  canvas.drawPath(path, paint)
  paint.delete()
  path.delete()
}

export function drawClipped(canvas: Canvas, pathData: string, draw: () => void): void {
  const path = parsePath(pathData)
  canvas.save()
  canvas.clipPath(path, CanvasKit.ClipOp.Intersect, true)
  draw()
  canvas.restore()
  path.delete()
}

export function drawTransformed(canvas: Canvas, transform: Transform, draw: () => void): void {
  const { x, y, scale = 1, rotationDegrees = 0 } = transform
  canvas.save()
  canvas.translate(x, y)
  canvas.rotate(rotationDegrees, 0, 0)
  canvas.scale(scale, scale)
  draw()
  canvas.restore()
}
