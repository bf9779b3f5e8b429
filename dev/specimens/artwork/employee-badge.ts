import type { Canvas } from 'canvaskit-wasm'

import type { Size } from '@/domain/geometry'

import { createRectPath, drawPath } from '../drawing/paths'
import { drawText } from '../drawing/text'
import { SPECIMEN_DOCUMENTS, SPECIMEN_HOLDER } from '../specimen-catalog'
import { drawBarcode, drawEmblem, drawSpecimenMark, LABEL_COLOR, TEXT_COLOR } from './card-elements'
import { drawPortrait } from './portrait'
import { drawGuillocheBackground, drawRosette, type Palette } from './security-print'

const PALETTE: Palette = {
  background: ['#FFFFFF', '#F1F8F8', '#DDF0F0'],
  accent: '#0C6E78',
  pattern: '#7FD6D6',
}

export function drawEmployeeBadge(canvas: Canvas, size: Size): void {
  const x = size.width / 2
  const { number } = SPECIMEN_DOCUMENTS.employeeBadge
  drawGuillocheBackground(canvas, size, PALETTE)
  drawPath(canvas, `M0 0H${size.width}V330Q${x} 450 0 330Z`, {
    color: { colors: ['#12909A', '#0A4F5E'], start: [0, 0], end: [size.width, 390] },
  })
  drawRosette(canvas, { x, y: 410 }, 280, PALETTE.pattern)
  drawEmblem(canvas, { x: 140, y: 96, scale: 1.1 }, '#083F4B')
  drawText(canvas, 'UTOPIA PORTS', { x: 204, y: 96, size: 46, font: 'bold', color: '#FFFFFF' })
  drawText(canvas, 'STAFF PASS', { x: 206, y: 132, size: 23, letterSpacing: 6, color: '#CFF3F3' })
  drawPath(canvas, createRectPath({ x: x - 166, y: 202, width: 332, height: 416 }, 26), {
    color: '#FFFFFF',
  })
  drawPortrait(canvas, { x: x - 156, y: 212, scale: 1.2 })
  drawText(canvas, SPECIMEN_HOLDER.fullName, {
    x,
    y: 702,
    size: 58,
    font: 'bold',
    align: 'center',
    color: TEXT_COLOR,
  })
  drawText(canvas, `Operations · ${number}`, {
    x,
    y: 752,
    size: 30,
    align: 'center',
    color: LABEL_COLOR,
  })
  drawBarcode(canvas, { x: x - 210, y: 790, width: 420, height: 100 })
  drawSpecimenMark(canvas, { x, y: 944 }, PALETTE.accent)
}
