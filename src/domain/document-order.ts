import type { WalletDocument } from './document'

const MAX_EXPIRING_NEXT_COUNT = 3

type SortableDocument = Pick<WalletDocument, 'expiryDate' | 'createdAt'>

export type Dated<Item> = Item & { expiryDate: string }

/** ISO 8601 strings sort chronologically by code unit. */
function compareDates(first: string, second: string): number {
  if (first === second) return 0
  return first < second ? -1 : 1
}

function hasExpiryDate<Item extends SortableDocument>(document: Item): document is Dated<Item> {
  return document.expiryDate !== null
}

/**
 * Returns the upcoming documents nearest first, then the expired ones most recent first, then the
 * undated ones. Among equals, the newest document comes first.
 */
export function sortDocuments<Item extends SortableDocument>(
  documents: readonly Item[],
  today: string,
): Item[] {
  const newestFirst = [...documents].sort((first, second) =>
    compareDates(second.createdAt, first.createdAt),
  )
  const dated = newestFirst.filter(hasExpiryDate)
  const upcoming = dated
    .filter(({ expiryDate }) => expiryDate >= today)
    .sort((first, second) => compareDates(first.expiryDate, second.expiryDate))
  const expired = dated
    .filter(({ expiryDate }) => expiryDate < today)
    .sort((first, second) => compareDates(second.expiryDate, first.expiryDate))
  const undated = newestFirst.filter(({ expiryDate }) => expiryDate === null)
  return [...upcoming, ...expired, ...undated]
}

/** `sortedDocuments` is the result of `sortDocuments`. */
export function getExpiringNext<Item extends SortableDocument>(
  sortedDocuments: readonly Item[],
  today: string,
): Dated<Item>[] {
  return sortedDocuments
    .slice(0, MAX_EXPIRING_NEXT_COUNT)
    .filter(hasExpiryDate)
    .filter(({ expiryDate }) => expiryDate >= today)
}
