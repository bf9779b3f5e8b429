export type ColorScheme = 'light' | 'dark'

/** Colours that are the same in both schemes. */
const FIXED_COLORS = {
  white: '#FFFFFF',
  black: '#000000',
  'badge-warning': '#FF9A3D',
  'on-badge-warning': '#3A1A00',
  'badge-danger': '#D3203F',
  'brand-light': '#1180DC',
  brand: '#0A66B7',
  'brand-dark': '#0B3566',
}

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#F5F7FA',
  surface: '#FFFFFF',
  raised: '#FFFFFF',
  fill: '#EBEFF5',
  border: '#DCE2EB',
  foreground: '#1B2740',
  muted: '#5C677D',
  primary: '#0A66B7',
  'on-primary': '#FFFFFF',
  'primary-subtle': '#E4F0FB',
  warning: '#A84A00',
  'warning-subtle': '#FFEBD6',
  danger: '#C0183B',
  'danger-subtle': '#FDE7EB',
  success: '#14734F',
  'success-subtle': '#DFF5EB',
}

export type ColorName = keyof typeof LIGHT_COLORS
export type Palette = Record<ColorName, string>

const DARK_COLORS: Palette = {
  ...FIXED_COLORS,
  background: '#0E1116',
  surface: '#1B2029',
  raised: '#475163',
  fill: '#272E3A',
  border: '#323A48',
  foreground: '#EEF1F6',
  muted: '#9AA5B6',
  primary: '#62B0F5',
  'on-primary': '#06192B',
  'primary-subtle': '#15304A',
  warning: '#FFAD66',
  'warning-subtle': '#3D2812',
  danger: '#FF8098',
  'danger-subtle': '#431A24',
  success: '#62D6A8',
  'success-subtle': '#12352A',
}

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_COLORS, dark: DARK_COLORS }
