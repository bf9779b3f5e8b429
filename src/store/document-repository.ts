import { getDocumentSides, type WalletDocument, walletDocumentSchema } from '@/domain/document'
import type { Services } from '@/services/services'

import { readStoredValue, writeStoredValue } from './stored-value'

const DOCUMENT_KEY_PREFIX = 'document:'
/** `journal:<fileName>` holds the id of the document whose write or delete is in progress. */
const JOURNAL_KEY_PREFIX = 'journal:'

type Storage = Pick<Services, 'keyValueStorage' | 'imageFiles'>

export interface LoadedDocuments {
  documents: readonly WalletDocument[]
  unreadableCount: number
}

function listKeySuffixes({ keyValueStorage }: Storage, prefix: string): string[] {
  const keys = keyValueStorage.getKeys().filter(key => key.startsWith(prefix))
  return keys.map(key => key.slice(prefix.length))
}

/** A record whose id differs from its key is unreadable: a write would go to another key. */
function readDocument({ keyValueStorage }: Storage, id: string): WalletDocument | null {
  const record = readStoredValue(keyValueStorage, DOCUMENT_KEY_PREFIX + id, walletDocumentSchema)
  return record?.id === id ? record : null
}

function listFileNames(document: WalletDocument | null): string[] {
  return document ? getDocumentSides(document).map(side => side.fileName) : []
}

/** Returns true also when a damaged `documentId` or record makes it impossible to tell. */
function isFileInUse(storage: Storage, fileName: string, documentId: string): boolean {
  if (!walletDocumentSchema.shape.id.safeParse(documentId).success) return true
  const hasRecord = storage.keyValueStorage.getValue(DOCUMENT_KEY_PREFIX + documentId) !== undefined
  const document = readDocument(storage, documentId)
  const isRecordUnreadable = hasRecord && document === null
  return isRecordUnreadable || listFileNames(document).includes(fileName)
}

/** Deletes the journaled file unless its document's record uses it, then removes the entry. */
function resolveJournalEntry(storage: Storage, fileName: string): void {
  const documentId = storage.keyValueStorage.getValue(JOURNAL_KEY_PREFIX + fileName)
  if (documentId === undefined) return
  try {
    if (!isFileInUse(storage, fileName, documentId)) storage.imageFiles.deleteFile(fileName)
    storage.keyValueStorage.deleteValue(JOURNAL_KEY_PREFIX + fileName)
  } catch {
    // The entry remains, so the next launch retries the cleanup.
  }
}

function runJournaled(
  storage: Storage,
  documentId: string,
  fileNames: string[],
  commit: () => void,
): void {
  try {
    for (const fileName of fileNames) {
      storage.keyValueStorage.setValue(JOURNAL_KEY_PREFIX + fileName, documentId)
    }
    commit()
  } finally {
    for (const fileName of fileNames) resolveJournalEntry(storage, fileName)
  }
}

/** Completes any interrupted cleanup, then reads every record. */
export function loadDocuments(storage: Storage): LoadedDocuments {
  for (const fileName of listKeySuffixes(storage, JOURNAL_KEY_PREFIX)) {
    resolveJournalEntry(storage, fileName)
  }
  const records = listKeySuffixes(storage, DOCUMENT_KEY_PREFIX).map(id => readDocument(storage, id))
  const documents = records.filter(record => record !== null)
  return { documents, unreadableCount: records.length - documents.length }
}

/** Writes `newFiles`, commits the record, then deletes the files that it no longer uses. */
export function writeDocument(
  storage: Storage,
  document: WalletDocument,
  newFiles: ReadonlyMap<string, Uint8Array>,
): void {
  const record = walletDocumentSchema.parse(document)
  const replacedFileNames = listFileNames(readDocument(storage, record.id)).filter(
    fileName => !listFileNames(record).includes(fileName),
  )
  runJournaled(storage, record.id, [...newFiles.keys(), ...replacedFileNames], () => {
    for (const [fileName, bytes] of newFiles) storage.imageFiles.writeFile(fileName, bytes)
    writeStoredValue(storage.keyValueStorage, DOCUMENT_KEY_PREFIX + record.id, record)
  })
}

/** Deletes the record, then its files. */
export function eraseDocument(storage: Storage, id: string): void {
  runJournaled(storage, id, listFileNames(readDocument(storage, id)), () =>
    storage.keyValueStorage.deleteValue(DOCUMENT_KEY_PREFIX + id),
  )
}
