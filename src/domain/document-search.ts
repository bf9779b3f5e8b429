import type { WalletDocument } from './document'
import { normalizeSearchText } from './search-text'

const NUMBER_SEPARATORS = /[ ./]/g

type SearchableDocument = Pick<WalletDocument, 'title' | 'holderName' | 'number'>

interface SearchEntry<Item> {
  document: Item
  titleAndName: string
  number: string
}

function normalizeNumber(text: string): string {
  return normalizeSearchText(text).replace(NUMBER_SEPARATORS, '')
}

/** Normalizes the searchable fields in advance, so that a keystroke only compares strings. */
export function createSearchIndex<Item extends SearchableDocument>(
  documents: readonly Item[],
): SearchEntry<Item>[] {
  return documents.map(document => ({
    document,
    titleAndName: normalizeSearchText(`${document.title} ${document.holderName ?? ''}`),
    number: normalizeNumber(document.number ?? ''),
  }))
}

/**
 * Returns the documents whose number contains `query`, or whose title and holder name contain every
 * word of it. A blank `query` matches all of them.
 */
export function searchDocuments<Item>(index: readonly SearchEntry<Item>[], query: string): Item[] {
  const words = normalizeSearchText(query).split(' ')
  const numberQuery = normalizeNumber(query)
  return index
    .filter(
      ({ titleAndName, number }) =>
        words.every(word => titleAndName.includes(word)) ||
        (numberQuery !== '' && number.includes(numberQuery)),
    )
    .map(entry => entry.document)
}
