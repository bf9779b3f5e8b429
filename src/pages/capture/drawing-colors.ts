import { PALETTES } from '@/theme/colors'

/** React context does not reach a Canvas's children. The editor and the scanner are always dark. */
export const DRAWING_COLORS = PALETTES.dark
