/** All artwork is laid out in a square of this size, which is then scaled to fit. */
export const ARTWORK_SIZE = 320

export const SHADOW_STYLE = { boxShadow: '0 6px 24px rgba(0, 0, 0, 0.28)' }
