import { randomUUID } from 'expo-crypto'
import { createStore, type StoreApi } from 'zustand/vanilla'

import {
  DOCUMENT_SCHEMA_VERSION,
  type DocumentDetails,
  type EncodedSide,
  type EncodedSides,
  getFormatForType,
  type StoredSide,
  type WalletDocument,
} from '@/domain/document'
import { canAddDocument, DocumentLimitError } from '@/domain/document-limit'
import type { Services } from '@/services/services'

import {
  eraseDocument,
  loadDocuments,
  type LoadedDocuments,
  writeDocument,
} from './document-repository'

/** Each action is atomic: when it throws, storage and state are unchanged. */
export interface DocumentState extends LoadedDocuments {
  /** Throws `DocumentLimitError` when the free tier is full. */
  createDocument(details: DocumentDetails, sides: EncodedSides): WalletDocument
  /** An omitted field or side is kept; `sides.back: null` removes the back. */
  updateDocument(id: string, details: Partial<DocumentDetails>, sides?: Partial<EncodedSides>): void
  deleteDocument(id: string): void
}

function addSideFile(files: Map<string, Uint8Array>, side: EncodedSide): StoredSide {
  const fileName = `${randomUUID()}.jpg`
  files.set(fileName, side.jpegBytes)
  return { fileName, orientation: side.orientation }
}

export function createDocumentStore(
  services: Pick<Services, 'clock' | 'imageFiles' | 'keyValueStorage'>,
  isPro: () => boolean,
): StoreApi<DocumentState> {
  return createStore<DocumentState>((set, get) => ({
    ...loadDocuments(services),

    createDocument(details, sides) {
      const { documents } = get()
      if (!canAddDocument(documents.length, isPro())) throw new DocumentLimitError(documents.length)

      const newFiles = new Map<string, Uint8Array>()
      const timestamp = services.clock.getNow().toISOString()
      const document: WalletDocument = {
        ...details,
        schemaVersion: DOCUMENT_SCHEMA_VERSION,
        id: randomUUID(),
        format: getFormatForType(details.type),
        front: addSideFile(newFiles, sides.front),
        back: sides.back && addSideFile(newFiles, sides.back),
        createdAt: timestamp,
        updatedAt: timestamp,
      }
      writeDocument(services, document, newFiles)
      set({ documents: [...documents, document] })
      return document
    },

    updateDocument(id, details, sides = {}) {
      const { documents } = get()
      const previous = documents.find(document => document.id === id)
      if (!previous) throw new Error(`no document has id ${id}`)

      const newFiles = new Map<string, Uint8Array>()
      const updated: WalletDocument = {
        ...previous,
        ...details,
        format: getFormatForType(details.type ?? previous.type),
        updatedAt: services.clock.getNow().toISOString(),
      }
      if (sides.front) updated.front = addSideFile(newFiles, sides.front)
      if (sides.back !== undefined) updated.back = sides.back && addSideFile(newFiles, sides.back)
      writeDocument(services, updated, newFiles)
      set({ documents: documents.map(document => (document === previous ? updated : document)) })
    },

    deleteDocument(id) {
      eraseDocument(services, id)
      set({ documents: get().documents.filter(document => document.id !== id) })
    },
  }))
}
