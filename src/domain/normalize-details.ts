import type { DocumentDetails } from './document'

/** Includes the zero-width spaces and direction marks that come with copied text. */
const BLANK_CHARACTER = /[\s\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/

/** Returns `text` trimmed and with composed accents, or null when it is blank. */
function normalizeText(text: string | null): string | null {
  const characters = [...(text ?? '').normalize('NFC')]
  const isVisible = (character: string): boolean => !BLANK_CHARACTER.test(character)
  const startIndex = characters.findIndex(isVisible)
  if (startIndex === -1) return null
  return characters.slice(startIndex, characters.findLastIndex(isVisible) + 1).join('')
}

/** Converts details as they were typed to the form in which they are validated and stored. */
export function normalizeDetails(details: DocumentDetails): DocumentDetails {
  return {
    ...details,
    title: normalizeText(details.title) ?? '',
    holderName: normalizeText(details.holderName),
    number: normalizeText(details.number),
    notes: normalizeText(details.notes),
  }
}
