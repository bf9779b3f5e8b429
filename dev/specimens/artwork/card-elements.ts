import type { Canvas } from 'canvaskit-wasm'

import type { Point, Rect } from '@/domain/geometry'

import {
  createEllipsePath,
  createRectPath,
  drawPath,
  drawTransformed,
  type Transform,
} from '../drawing/paths'
import { drawText } from '../drawing/text'
import { createRandomSampler } from '../seeded-random'
import { drawMicroprint } from './security-print'

export const TEXT_COLOR = '#1B2740'
export const LABEL_COLOR = '#4F5B73'

const BARCODE_MODULE_WIDTH_PX = 3
const BARCODE_MARGIN_PX = 14
const EMBLEM_RAYS_PATH = 'M0-19V-28M-13-14L-19-21M13-14L19-21M-20-3L-28-6M20-3L28-6'
const EMBLEM_WAVES_PATH = 'M-27 12Q-18 5-9 12T9 12T27 12M-18 23Q-13 26-9 22Q0 29 9 22Q13 19 18 21'
const CHIP_CONTACTS_PATH = 'M0 32H40M0 62H40M80 32H120M80 62H120M60 0V20M60 74V94M40 20H80V74H40Z'
const SIGNATURE_PATH =
  'M0 62C20 40 34 4 44 2C52 4 44 46 52 62M14 42C40 34 62 34 72 14C76 0 62 16 66 52C70 66 88 48 88 40' +
  'C78 38 80 66 102 52L118 36M102 36L118 58M176 10C150 0 138 22 160 34C182 50 150 72 138 56' +
  'C132 42 190 34 262 18M186 59h1.5M40 80C120 70 220 68 296 60'

interface Field extends Point {
  label: string
  value: string
}

/** Converts `yyyy-MM-dd` to `dd MM yyyy`. */
export function formatPrintedDate(date: string): string {
  return date.split('-').reverse().join(' ')
}

/** Each field's `y` is the baseline of its value. */
export function drawFields(canvas: Canvas, size: number, fields: Field[]): void {
  for (const { x, y, label, value } of fields) {
    drawText(canvas, label, { x, y: y - size * 1.1, size: size * 0.56, color: LABEL_COLOR })
    drawText(canvas, value.toUpperCase(), { x, y, size, font: 'bold', color: TEXT_COLOR })
  }
}

/** Draws the national emblem, a sun over the sea, centred on the transform's origin. */
export function drawEmblem(canvas: Canvas, transform: Transform, color: string): void {
  drawTransformed(canvas, transform, () => {
    drawPath(canvas, createEllipsePath(0, 0, 42), { color })
    drawPath(canvas, createEllipsePath(0, 0, 37), { color: '#FFFFFF', strokeWidth: 1.2 })
    drawPath(canvas, 'M-14 2A14 14 0 0 1 14 2Z', { color: '#FFD67A' })
    drawPath(canvas, EMBLEM_RAYS_PATH, { color: '#FFD67A', strokeWidth: 3 })
    drawPath(canvas, EMBLEM_WAVES_PATH, { color: '#FFFFFF', strokeWidth: 3 })
  })
}

export function drawIssuerHeader(canvas: Canvas, title: string, color: string): void {
  drawEmblem(canvas, { x: 88, y: 76 }, color)
  drawText(canvas, 'REPUBLIC OF UTOPIA', { x: 148, y: 74, size: 42, font: 'bold', color })
  drawText(canvas, title, { x: 150, y: 110, size: 23, letterSpacing: 5, color })
  drawMicroprint(canvas, 142, color)
}

export function drawSpecimenMark(canvas: Canvas, center: Point, color: string): void {
  drawTransformed(canvas, center, () => {
    const outline = createRectPath({ x: -92, y: -22, width: 184, height: 44 }, 8)
    drawPath(canvas, outline, { color, strokeWidth: 2.5 })
    drawText(canvas, 'SPECIMEN', {
      x: 0,
      y: 9,
      size: 25,
      font: 'bold',
      letterSpacing: 3,
      align: 'center',
      color,
    })
  })
}

export function drawChip(canvas: Canvas, transform: Transform): void {
  drawTransformed(canvas, transform, () => {
    const outline = createRectPath({ x: 0, y: 0, width: 120, height: 94 }, 16)
    drawPath(canvas, outline, {
      color: {
        colors: ['#F4E1A6', '#D6B25E', '#EBD28C', '#BE9645'],
        start: [0, 0],
        end: [120, 94],
      },
    })
    drawPath(canvas, outline + CHIP_CONTACTS_PATH, { color: '#8C6C2A', strokeWidth: 1.8 })
  })
}

export function drawSignature(canvas: Canvas, transform: Transform): void {
  drawTransformed(canvas, transform, () => {
    drawPath(canvas, SIGNATURE_PATH, { color: '#17234D', strokeWidth: 2.8 })
  })
}

/** Draws seeded bars that resemble Code 128 and encode nothing. */
export function drawBarcode(canvas: Canvas, area: Rect): void {
  const sampleRandom = createRandomSampler(area.width)
  const sampleBarWidth = (): number => Math.floor(sampleRandom(1, 3.6)) * BARCODE_MODULE_WIDTH_PX
  const y = area.y + BARCODE_MARGIN_PX
  const height = area.height - 2 * BARCODE_MARGIN_PX

  drawPath(canvas, createRectPath(area, 8), { color: '#FFFFFF' })
  let x = area.x + BARCODE_MARGIN_PX
  while (x < area.x + area.width - 1.5 * BARCODE_MARGIN_PX) {
    const width = sampleBarWidth()
    drawPath(canvas, createRectPath({ x, y, width, height }), { color: '#14171F' })
    x += width + sampleBarWidth()
  }
}
