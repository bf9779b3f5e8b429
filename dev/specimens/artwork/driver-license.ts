import type { Canvas } from 'canvaskit-wasm'

import type { Size } from '@/domain/geometry'

import { SPECIMEN_DOCUMENTS, SPECIMEN_HOLDER } from '../specimen-catalog'
import {
  drawBarcode,
  drawFields,
  drawIssuerHeader,
  drawSignature,
  drawSpecimenMark,
  formatPrintedDate,
} from './card-elements'
import { drawPortrait } from './portrait'
import { drawGuillocheBackground, drawRosette, type Palette } from './security-print'

const PALETTE: Palette = {
  background: ['#FAD9E3', '#FBE3E0', '#FDEBD3'],
  accent: '#AD2A57',
  pattern: '#D9772B',
}
const { number, issueDate, expiryDate } = SPECIMEN_DOCUMENTS.driverLicense

export function drawDriverLicense(canvas: Canvas, size: Size): void {
  drawGuillocheBackground(canvas, size, PALETTE)
  drawRosette(canvas, { x: 830, y: 350 }, 195, PALETTE.pattern)
  drawIssuerHeader(canvas, 'DRIVER’S LICENSE', PALETTE.accent)
  drawSpecimenMark(canvas, { x: 872, y: 76 }, PALETTE.accent)
  drawPortrait(canvas, { x: 46, y: 176 })
  drawSignature(canvas, { x: 56, y: 528, scale: 0.78 })
  drawFields(canvas, 35, [
    { x: 346, y: 232, label: '1. Surname', value: SPECIMEN_HOLDER.surname },
    { x: 346, y: 334, label: '2. Given name', value: SPECIMEN_HOLDER.givenName },
    {
      x: 346,
      y: 436,
      label: '3. Date of birth',
      value: formatPrintedDate(SPECIMEN_HOLDER.birthDate),
    },
    { x: 630, y: 232, label: '4a. Issued', value: formatPrintedDate(issueDate) },
    { x: 630, y: 334, label: '4b. Expires', value: formatPrintedDate(expiryDate) },
    { x: 630, y: 436, label: '5. License no.', value: number },
    { x: 346, y: 566, label: '9. Classes', value: 'AM · A1 · B' },
  ])
  drawBarcode(canvas, { x: 630, y: 500, width: 334, height: 86 })
}
