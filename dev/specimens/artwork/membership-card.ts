import type { Canvas } from 'canvaskit-wasm'

import type { Size } from '@/domain/geometry'

import { createRectPath, drawPath } from '../drawing/paths'
import { drawText } from '../drawing/text'
import { SPECIMEN_DOCUMENTS, SPECIMEN_HOLDER } from '../specimen-catalog'
import { drawBarcode, drawSignature, drawSpecimenMark } from './card-elements'
import { drawGuillocheBackground, drawRosette, type Palette } from './security-print'

const PALETTE: Palette = {
  background: ['#191A3C', '#2C2670', '#4B36A6'],
  accent: '#8F86E8',
  pattern: '#B9A8FF',
}
const CAPTION_COLOR = '#CBC6F5'
const PULSE_COLOR = '#5CF2C4'
const PULSE_PATH = 'M66 350H520L552 306L590 396L648 222L706 446L746 324L772 350H945'
const { number } = SPECIMEN_DOCUMENTS.membershipCard

export function drawMembershipCardFront(canvas: Canvas, size: Size): void {
  drawGuillocheBackground(canvas, size, PALETTE)
  drawRosette(canvas, { x: 900, y: 560 }, 290, PALETTE.pattern)
  drawText(canvas, 'PULSE', { x: 60, y: 156, size: 120, font: 'italic', color: '#FFFFFF' })
  drawText(canvas, 'FITNESS CLUB', {
    x: 64,
    y: 210,
    size: 30,
    letterSpacing: 12,
    color: CAPTION_COLOR,
  })
  drawSpecimenMark(canvas, { x: 856, y: 90 }, CAPTION_COLOR)
  drawPath(canvas, PULSE_PATH, { color: PULSE_COLOR, strokeWidth: 14, blurSigma: 12, opacity: 0.5 })
  drawPath(canvas, PULSE_PATH, { color: PULSE_COLOR, strokeWidth: 7 })
  drawText(canvas, number, { x: 62, y: 516, size: 54, font: 'mono', color: '#FFFFFF' })
  drawText(canvas, SPECIMEN_HOLDER.fullName.toUpperCase(), {
    x: 64,
    y: 570,
    size: 30,
    letterSpacing: 4,
    color: CAPTION_COLOR,
  })
}

export function drawMembershipCardBack(canvas: Canvas, size: Size): void {
  const magneticStripe = createRectPath({ x: 0, y: 48, width: size.width, height: 140 })
  const signaturePanel = createRectPath({ x: 62, y: 236, width: 600, height: 96 }, 8)
  const captionStyle = { x: 62, size: 24, color: CAPTION_COLOR }
  drawGuillocheBackground(canvas, size, PALETTE)
  drawPath(canvas, magneticStripe, {
    color: { colors: ['#08080B', '#1E1D24', '#08080B'], start: [0, 0], end: [size.width, 0] },
  })
  drawPath(canvas, signaturePanel, { color: '#F3F1EA' })
  drawSignature(canvas, { x: 96, y: 248, scale: 0.92 })
  drawSpecimenMark(canvas, { x: 856, y: 284 }, CAPTION_COLOR)
  drawText(canvas, number, { x: 62, y: 466, size: 40, font: 'mono', color: '#FFFFFF' })
  drawText(canvas, 'Personal and not transferable.', { ...captionStyle, y: 524 })
  drawText(canvas, 'Pulse Fitness Club, Amaurot, Utopia', { ...captionStyle, y: 562 })
  drawBarcode(canvas, { x: 568, y: 430, width: 380, height: 136 })
}
