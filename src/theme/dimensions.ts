export const SCREEN_PADDING = 16

export const RADII = { sheet: 28, card: 24, notice: 16, control: 14 }

export const ANIMATION_DURATIONS_MS = { short: 150, medium: 220, long: 300 }
