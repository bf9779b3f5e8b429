export const FREE_DOCUMENT_LIMIT = 3

export class DocumentLimitError extends Error {
  override name = 'DocumentLimitError'

  constructor(documentCount: number) {
    super(`documentCount ${documentCount} has reached the free limit of ${FREE_DOCUMENT_LIMIT}`)
  }
}

export function canAddDocument(documentCount: number, isPro: boolean): boolean {
  return isPro || documentCount < FREE_DOCUMENT_LIMIT
}
