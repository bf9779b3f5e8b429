import type { SideName } from './document-format'

export const SHARE_PURPOSES = ['bank', 'hotel', 'renting', 'job'] as const
export type SharePurpose = (typeof SHARE_PURPOSES)[number]

export const MAX_RECIPIENT_NAME_LENGTH = 40

export type ExportFormat = 'image' | 'pdf'

export const IMAGE_LAYOUTS = ['stacked', 'separate'] as const

/** What the copy shows, apart from its redactions. */
export interface CopyOptions {
  /** Null until the user has chosen one: a default would put a wrong purpose on the stamp. */
  purpose: SharePurpose | null
  recipientName: string
  isBackIncluded: boolean
}

/** How the copy is put into files. */
export interface FileOptions {
  format: ExportFormat
  imageLayout: (typeof IMAGE_LAYOUTS)[number]
}

export const DEFAULT_SHARE_OPTIONS: CopyOptions & FileOptions = {
  purpose: null,
  recipientName: '',
  isBackIncluded: true,
  format: 'image',
  imageLayout: 'stacked',
}

/** Describes one exported file. It holds no field of the document. */
export interface ExportRequest {
  purpose: SharePurpose
  /** The local date as yyyy-MM-dd. */
  stampDate: string
  format: ExportFormat
  /** Set when each side is shared as its own file. */
  sideName?: SideName
}

export function getExportFileName({ purpose, stampDate, format, sideName }: ExportRequest): string {
  const sideSuffix = sideName ? `-${sideName}` : ''
  return `copy-${purpose}-${stampDate}${sideSuffix}.${format === 'pdf' ? 'pdf' : 'jpg'}`
}
