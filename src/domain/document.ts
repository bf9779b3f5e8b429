import * as z from 'zod/mini'

import {
  DOCUMENT_FORMATS,
  type DocumentFormat,
  SIDE_ORIENTATIONS,
  type SideLayout,
  type SideName,
  type SideOrientation,
} from './document-format'

export const DOCUMENT_SCHEMA_VERSION = 1

export const DOCUMENT_TYPES = [
  'id_card',
  'passport',
  'driver_license',
  'business_card',
  'student_id',
  'employee_badge',
  'membership_card',
  'other',
] as const
export type DocumentType = (typeof DOCUMENT_TYPES)[number]

export const MAX_FIELD_LENGTHS = { title: 60, holderName: 80, number: 30, notes: 500 }

export const documentDetailsSchema = z.object({
  type: z.enum(DOCUMENT_TYPES),
  title: z.string().check(z.minLength(1), z.maxLength(MAX_FIELD_LENGTHS.title)),
  holderName: z.nullable(z.string().check(z.maxLength(MAX_FIELD_LENGTHS.holderName))),
  number: z.nullable(z.string().check(z.maxLength(MAX_FIELD_LENGTHS.number))),
  /** ISO 3166-1 alpha-2 code. */
  issueCountry: z.nullable(z.string().check(z.regex(/^[A-Z]{2}$/))),
  /** Calendar date as yyyy-MM-dd. It has no time zone. */
  expiryDate: z.nullable(z.iso.date()),
  notes: z.nullable(z.string().check(z.maxLength(MAX_FIELD_LENGTHS.notes))),
})

const storedSideSchema = z.object({
  fileName: z.string().check(z.regex(/^[\w-]+\.jpg$/)),
  orientation: z.enum(SIDE_ORIENTATIONS),
})

export const walletDocumentSchema = z.extend(documentDetailsSchema, {
  schemaVersion: z.literal(DOCUMENT_SCHEMA_VERSION),
  id: z.uuid(),
  format: z.enum(DOCUMENT_FORMATS),
  front: storedSideSchema,
  back: z.nullable(storedSideSchema),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
})

export type DocumentDetails = z.infer<typeof documentDetailsSchema>
export type StoredSide = z.infer<typeof storedSideSchema>
export type WalletDocument = z.infer<typeof walletDocumentSchema>

/** A side that is ready to be written to disk. */
export interface EncodedSide {
  jpegBytes: Uint8Array
  orientation: SideOrientation
}

export interface EncodedSides {
  front: EncodedSide
  back: EncodedSide | null
}

export interface DocumentSide extends SideLayout {
  name: SideName
  fileName: string
}

export function getFormatForType(type: DocumentType): DocumentFormat {
  return type === 'passport' ? 'ID3' : 'ID1'
}

/** Returns the front, followed by the back when there is one. */
export function getDocumentSides({
  format,
  front,
  back,
}: WalletDocument): [DocumentSide, ...DocumentSide[]] {
  const frontSide: DocumentSide = { name: 'front', format, ...front }
  return back ? [frontSide, { name: 'back', format, ...back }] : [frontSide]
}
