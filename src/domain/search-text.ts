/** Lower-case letters that have no Unicode decomposition, and what people type instead. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ς: 'σ',
}

const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g')
const QUOTES = /['"`´‘’“”„ʻʼ]/g
const ACCENTS_AND_INVISIBLE_CHARACTERS = /[\p{Mn}\p{Cf}]/gu
const SPACES_AND_DASHES = /[\s\p{Pd}]+/gu

/** Removes letter case, accents and quotes from `text`, and separates its words by one space. */
export function normalizeSearchText(text: string): string {
  return text
    .replace(QUOTES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_INVISIBLE_CHARACTERS, '')
    .replace(REPLACED_LETTERS, letter => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(SPACES_AND_DASHES, ' ')
    .trim()
}
