const MASK_CHARACTER = '•'
const VISIBLE_CHARACTER_COUNT = 4

/**
 * Matches one user-perceived character: a flag, or a code point with its accents, modifiers and
 * joined emoji. Hermes has no Intl.Segmenter.
 */
const CHARACTER_PATTERN = /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:\p{M}|[\u{1f3fb}-\u{1f3ff}]|\u200d.)*/gsu

/** Masks all but the last 4 characters, or all but the last one of a number with 4 or fewer. */
export function maskDocumentNumber(number: string): string {
  const characters = number.match(CHARACTER_PATTERN) ?? []
  const visibleCount = characters.length > VISIBLE_CHARACTER_COUNT ? VISIBLE_CHARACTER_COUNT : 1
  return [...characters].fill(MASK_CHARACTER, 0, -visibleCount).join('')
}

/** Returns the characters that `maskDocumentNumber` leaves visible. */
export function getUnmaskedSuffix(number: string): string {
  return maskDocumentNumber(number).replaceAll(MASK_CHARACTER, '')
}
