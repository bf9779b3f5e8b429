import { readFileSync } from 'node:fs'
import path from 'node:path'

import type { DocumentFormat } from '@/domain/document-format'
import type { Quad, Size } from '@/domain/geometry'

import type { SpecimenName, SpecimenPhotoName } from './specimen-catalog'

/** One entry of `photos/labels.json`. `format` and `corners` are null without a document. */
export interface PhotoLabel extends Size {
  file: string
  scene: string
  format: DocumentFormat | null
  corners: [x: number, y: number][] | null
}

export const PHOTO_LABELS_PATH = path.join(__dirname, 'photos', 'labels.json')

export function getSpecimenSidePath(name: SpecimenName): string {
  return path.join(__dirname, 'sides', `${name}.jpg`)
}

export function getSpecimenPhotoPath(name: SpecimenPhotoName): string {
  return path.join(__dirname, 'photos', `${name}.jpg`)
}

export function readSpecimenSide(name: SpecimenName): Uint8Array {
  return new Uint8Array(readFileSync(getSpecimenSidePath(name)))
}

export function readSpecimenPhoto(name: SpecimenPhotoName): Uint8Array {
  return new Uint8Array(readFileSync(getSpecimenPhotoPath(name)))
}

/** Returns the document's corners in photo pixels. For `passport-spread`, the data page's. */
export function readSpecimenPhotoQuad(name: SpecimenPhotoName): Quad {
  const labels: PhotoLabel[] = JSON.parse(readFileSync(PHOTO_LABELS_PATH, 'utf8'))
  const corners = labels.find(label => label.file === `${name}.jpg`)?.corners ?? []
  const [topLeft, topRight, bottomRight, bottomLeft] = corners.map(([x, y]) => ({ x, y }))
  if (!topLeft || !topRight || !bottomRight || !bottomLeft) {
    throw new Error(`photo "${name}" has no corners in labels.json`)
  }
  return [topLeft, topRight, bottomRight, bottomLeft]
}
