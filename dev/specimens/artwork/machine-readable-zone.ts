import type { Canvas } from 'canvaskit-wasm'

import type { Rect } from '@/domain/geometry'

import { createRectPath, drawPath } from '../drawing/paths'
import { drawText } from '../drawing/text'
import { SPECIMEN_DOCUMENTS, SPECIMEN_HOLDER } from '../specimen-catalog'

const CHECK_DIGIT_WEIGHTS = [7, 3, 1]
const LINE_HEIGHT_PX = 54
const NAME_FIELD = `${SPECIMEN_HOLDER.surname}<<${SPECIMEN_HOLDER.givenName}`.toUpperCase()

/** Implements ICAO Doc 9303, part 3: A to Z count as 10 to 35, and the filler `<` as 0. */
function computeCheckDigit(field: string): number {
  const weightedValues = [...field].map(
    (character, index) => (parseInt(character, 36) || 0) * (CHECK_DIGIT_WEIGHTS[index % 3] ?? 0),
  )
  return weightedValues.reduce((sum, value) => sum + value, 0) % 10
}

function appendCheckDigit(field: string): string {
  return `${field}${computeCheckDigit(field)}`
}

function encodeDate(date: string): string {
  return appendCheckDigit(date.slice(2).replaceAll('-', ''))
}

/** Returns the three 30-character lines of the TD1 format. */
export function createIdCardLines(): string[] {
  const { number, expiryDate } = SPECIMEN_DOCUMENTS.idCard
  const numberField = appendCheckDigit(number).padEnd(25, '<')
  const birthField = encodeDate(SPECIMEN_HOLDER.birthDate)
  const expiryField = encodeDate(expiryDate)
  const compositeDigit = computeCheckDigit(numberField + birthField + expiryField)
  return [
    `I<UTO${numberField}`,
    `${birthField}<${expiryField}UTO`.padEnd(29, '<') + compositeDigit,
    NAME_FIELD.padEnd(30, '<'),
  ]
}

/** Returns the two 44-character lines of the TD3 format. */
export function createPassportLines(): string[] {
  const { number, expiryDate } = SPECIMEN_DOCUMENTS.passport
  const numberField = appendCheckDigit(number)
  const birthField = encodeDate(SPECIMEN_HOLDER.birthDate)
  const expiryField = encodeDate(expiryDate)
  const compositeDigit = computeCheckDigit(numberField + birthField + expiryField)
  return [
    `P<UTO${NAME_FIELD}`.padEnd(44, '<'),
    `${numberField}UTO${birthField}<${expiryField}`.padEnd(43, '<') + compositeDigit,
  ]
}

export function drawMachineReadableZone(canvas: Canvas, area: Rect, lines: string[]): void {
  const firstBaseline = area.y + (area.height - (lines.length - 1) * LINE_HEIGHT_PX) / 2 + 12
  drawPath(canvas, createRectPath(area), { color: '#FFFFFF', opacity: 0.7 })
  lines.forEach((line, index) => {
    drawText(canvas, line, {
      x: area.x + area.width / 2,
      y: firstBaseline + index * LINE_HEIGHT_PX,
      size: 42,
      font: 'mono',
      letterSpacing: 5,
      align: 'center',
      color: '#14171F',
    })
  })
}
