import type { Canvas } from 'canvaskit-wasm'

import { getSideSizePx } from '@/domain/document-format'
import type { Size } from '@/domain/geometry'

import { createRectPath, drawClipped, drawPath, drawTransformed } from '../drawing/paths'
import { drawText } from '../drawing/text'
import { SPECIMEN_DOCUMENTS, SPECIMEN_HOLDER } from '../specimen-catalog'
import {
  drawEmblem,
  drawFields,
  drawIssuerHeader,
  drawSignature,
  drawSpecimenMark,
  formatPrintedDate,
  LABEL_COLOR,
} from './card-elements'
import { createPassportLines, drawMachineReadableZone } from './machine-readable-zone'
import { drawPortrait } from './portrait'
import {
  drawGuillocheBackground,
  drawMicroprint,
  drawRosette,
  type Palette,
} from './security-print'

const PALETTE: Palette = {
  background: ['#D8EEDF', '#E9F0DC', '#F7EDD3'],
  accent: '#1C6B4E',
  pattern: '#B4862E',
}
const HEADER_SCALE = 1.3
const { number, issueDate, expiryDate } = SPECIMEN_DOCUMENTS.passport

export function drawPassportPage(canvas: Canvas, size: Size): void {
  drawGuillocheBackground(canvas, size, PALETTE)
  drawRosette(canvas, { x: 1090, y: 490 }, 280, PALETTE.pattern)
  drawTransformed(canvas, { x: 16, y: 6, scale: HEADER_SCALE }, () => {
    drawIssuerHeader(canvas, 'PASSPORT', PALETTE.accent)
    drawSpecimenMark(canvas, { x: 972, y: 76 }, PALETTE.accent)
  })
  drawPortrait(canvas, { x: 76, y: 240, scale: 1.5 })
  drawFields(canvas, 41, [
    { x: 516, y: 302, label: 'Surname', value: SPECIMEN_HOLDER.surname },
    { x: 516, y: 410, label: 'Given name', value: SPECIMEN_HOLDER.givenName },
    { x: 516, y: 518, label: 'Date of birth', value: formatPrintedDate(SPECIMEN_HOLDER.birthDate) },
    { x: 516, y: 626, label: 'Issued', value: formatPrintedDate(issueDate) },
    { x: 516, y: 734, label: 'Expires', value: formatPrintedDate(expiryDate) },
    { x: 860, y: 302, label: 'Passport no.', value: number },
    { x: 860, y: 410, label: 'Nationality', value: 'Utopian' },
    { x: 860, y: 518, label: 'Place of birth', value: 'Amaurot' },
    { x: 1220, y: 302, label: 'Type', value: 'P' },
    { x: 1314, y: 302, label: 'Code', value: 'UTO' },
  ])
  drawSignature(canvas, { x: 862, y: 636, scale: 1.1 })
  drawPortrait(canvas, { x: 1256, y: 554, scale: 0.55 }, 0.45)
  drawMicroprint(canvas, 798, PALETTE.accent)
  drawMachineReadableZone(
    canvas,
    { x: 0, y: 809, width: size.width, height: 230 },
    createPassportLines(),
  )
}

function drawFacingPage(canvas: Canvas, size: Size): void {
  const x = size.width / 2
  const captionStyle = { x, size: 28, align: 'center', color: LABEL_COLOR } as const
  drawGuillocheBackground(canvas, size, PALETTE)
  drawRosette(canvas, { x, y: 340 }, 270, PALETTE.pattern)
  drawEmblem(canvas, { x, y: 340, scale: 2.6 }, PALETTE.accent)
  drawSpecimenMark(canvas, { x: 1308, y: 96 }, PALETTE.accent)
  drawText(canvas, 'REPUBLIC OF UTOPIA', {
    x,
    y: 690,
    size: 58,
    font: 'bold',
    align: 'center',
    color: PALETTE.accent,
  })
  drawText(canvas, 'This specimen is not valid for travel.', { ...captionStyle, y: 742 })
  drawSignature(canvas, { x: x - 186, y: 800, scale: 1.2 })
  drawPath(canvas, `M${x - 280} 896h560`, { color: LABEL_COLOR, strokeWidth: 1.5 })
  drawText(canvas, 'Signature of holder', { ...captionStyle, y: 936 })
}

/** Draws the facing page above the data page, with the fold at half of `size.height`. */
export function drawPassportSpread(canvas: Canvas, size: Size): void {
  const pageSize = getSideSizePx({ format: 'ID3', orientation: 'landscape' })
  canvas.scale(size.width / pageSize.width, size.height / (2 * pageSize.height))
  drawFacingPage(canvas, pageSize)
  canvas.translate(0, pageSize.height)
  drawClipped(canvas, createRectPath({ x: 0, y: 0, ...pageSize }), () =>
    drawPassportPage(canvas, pageSize),
  )

  const foldPath = `M0 0H${pageSize.width}`
  drawPath(canvas, foldPath, { color: '#2B2A1C', strokeWidth: 30, blurSigma: 24, opacity: 0.45 })
  drawPath(canvas, foldPath, { color: '#2B2A1C', strokeWidth: 4, blurSigma: 1.5, opacity: 0.55 })
}
