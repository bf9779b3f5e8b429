import type { Canvas } from 'canvaskit-wasm'

import type { Size } from '@/domain/geometry'

import { SPECIMEN_DOCUMENTS, SPECIMEN_HOLDER } from '../specimen-catalog'
import {
  drawBarcode,
  drawChip,
  drawFields,
  drawIssuerHeader,
  drawSignature,
  drawSpecimenMark,
  formatPrintedDate,
} from './card-elements'
import { createIdCardLines, drawMachineReadableZone } from './machine-readable-zone'
import { drawPortrait } from './portrait'
import {
  drawGuillocheBackground,
  drawMicroprint,
  drawRosette,
  type Palette,
} from './security-print'

const PALETTE: Palette = {
  background: ['#D3E7F9', '#E6E8F7', '#F6DFE9'],
  accent: '#1660A8',
  pattern: '#9A5FB5',
}
const { number, issueDate, expiryDate } = SPECIMEN_DOCUMENTS.idCard

export function drawIdCardFront(canvas: Canvas, size: Size): void {
  drawGuillocheBackground(canvas, size, PALETTE)
  drawRosette(canvas, { x: 760, y: 376 }, 215, PALETTE.pattern)
  drawIssuerHeader(canvas, 'IDENTITY CARD', PALETTE.accent)
  drawSpecimenMark(canvas, { x: 872, y: 76 }, PALETTE.accent)
  drawPortrait(canvas, { x: 46, y: 180, scale: 1.04 })
  drawFields(canvas, 35, [
    { x: 346, y: 236, label: 'Surname', value: SPECIMEN_HOLDER.surname },
    { x: 346, y: 330, label: 'Given name', value: SPECIMEN_HOLDER.givenName },
    { x: 346, y: 424, label: 'Document no.', value: number },
    { x: 630, y: 236, label: 'Nationality', value: 'Utopian' },
    { x: 630, y: 330, label: 'Date of birth', value: formatPrintedDate(SPECIMEN_HOLDER.birthDate) },
    { x: 630, y: 424, label: 'Expires', value: formatPrintedDate(expiryDate) },
  ])
  drawChip(canvas, { x: 844, y: 184 })
  drawSignature(canvas, { x: 350, y: 474 })
  drawPortrait(canvas, { x: 864, y: 446, scale: 0.385 }, 0.45)
  drawMicroprint(canvas, 602, PALETTE.accent)
}

export function drawIdCardBack(canvas: Canvas, size: Size): void {
  drawGuillocheBackground(canvas, size, PALETTE)
  drawRosette(canvas, { x: 770, y: 205 }, 180, PALETTE.pattern)
  drawSpecimenMark(canvas, { x: 866, y: 76 }, PALETTE.accent)
  drawFields(canvas, 33, [
    { x: 56, y: 106, label: 'Address', value: '1 Sample Street, Amaurot' },
    { x: 56, y: 222, label: 'Personal no.', value: '000 111 222' },
    { x: 330, y: 222, label: 'Authority', value: 'Civil Registry' },
    { x: 56, y: 338, label: 'Issued', value: formatPrintedDate(issueDate) },
    { x: 330, y: 338, label: 'Height', value: '172 cm' },
  ])
  drawBarcode(canvas, { x: 598, y: 270, width: 360, height: 96 })
  drawMicroprint(canvas, 408, PALETTE.accent)
  drawMachineReadableZone(
    canvas,
    { x: 0, y: 418, width: size.width, height: 220 },
    createIdCardLines(),
  )
}
