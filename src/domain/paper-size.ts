import type { Size } from './geometry'

export type PaperSize = 'A4' | 'Letter'

export const PAPER_SIZES_MM: Record<PaperSize, Size> = {
  A4: { width: 210, height: 297 },
  Letter: { width: 215.9, height: 279.4 },
}

/** The regions for which Unicode CLDR lists US Letter. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ')

export function getPaperSize(regionCode: string | null): PaperSize {
  return LETTER_REGION_CODES.some(code => code === regionCode) ? 'Letter' : 'A4'
}
