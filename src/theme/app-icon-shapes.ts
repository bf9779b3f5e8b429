import { PALETTES } from './colors'

/** The side of the square in which all shapes are defined. */
export const APP_ICON_VIEW_BOX_SIZE = 100
export const APP_ICON_CORNER_RADIUS = 22.5

/** The background runs from the top-left to the bottom-right corner. */
export const APP_ICON_GRADIENT = { startColor: PALETTES.light['brand-light'], endColor: '#0A4A8A' }

/** A card with a folded corner, a stamp and a redaction, as SVG paths in drawing order. */
export const APP_ICON_SHAPES = {
  card: {
    color: PALETTES.light.white,
    path: 'M25.5 27.5H64.5L82.5 45.5V64.5a8 8 0 0 1-8 8H25.5a8 8 0 0 1-8-8V35.5a8 8 0 0 1 8-8Z',
  },
  fold: { color: '#A9D2F7', path: 'M64.5 27.5L82.5 45.5H71.5a7 7 0 0 1-7-7Z' },
  stamp: {
    color: PALETTES.light.brand,
    path: 'M25 44a9.5 9.5 0 0 1 19 0a9.5 9.5 0 0 1-19 0ZM28.5 44a6 6 0 0 0 12 0a6 6 0 0 0-12 0Z',
  },
  redaction: {
    color: PALETTES.light.foreground,
    path: 'M26.5 58h35a1.5 1.5 0 0 1 1.5 1.5v4.5a1.5 1.5 0 0 1-1.5 1.5h-35a1.5 1.5 0 0 1-1.5-1.5v-4.5a1.5 1.5 0 0 1 1.5-1.5Z',
  },
}
