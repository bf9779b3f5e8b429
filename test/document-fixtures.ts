import type { FakeServices } from '@dev/fakes/create-fake-services'
import { readSpecimenSide } from '@dev/specimens/read-specimen-file'
import { type SpecimenName, SPECIMENS } from '@dev/specimens/specimen-catalog'

import type { DocumentDetails, StoredSide } from '@/domain/document'
import { loadDocuments } from '@/store/document-repository'
import { createDocumentStore } from '@/store/document-store'

export function createDetailsFixture(overrides: Partial<DocumentDetails> = {}): DocumentDetails {
  return {
    type: 'id_card',
    title: 'National ID',
    holderName: 'Alex Specimen',
    number: 'X12345678',
    issueCountry: null,
    expiryDate: null,
    notes: null,
    ...overrides,
  }
}

function createSideFixture(name: SpecimenName) {
  return { jpegBytes: readSpecimenSide(name), orientation: SPECIMENS[name].layout.orientation }
}

type DocumentFixture = Partial<DocumentDetails> & { front?: SpecimenName; back?: SpecimenName }

/** Writes a document to storage, regardless of the free limit. Call it before `renderApp`. */
export function storeDocumentFixture(
  services: FakeServices,
  { front = 'id-card-front', back, ...details }: DocumentFixture = {},
) {
  const sides = { front: createSideFixture(front), back: back ? createSideFixture(back) : null }
  return createDocumentStore(services, () => true)
    .getState()
    .createDocument(createDetailsFixture(details), sides)
}

/** Removes the second half of the side's file. The rest still decodes. */
export async function truncateSideFile(
  { imageFiles }: Pick<FakeServices, 'imageFiles'>,
  { fileName }: StoredSide,
) {
  const bytes = await imageFiles.readFile(fileName)
  imageFiles.writeFile(fileName, bytes.slice(0, bytes.length / 2))
}

export function readStoredDocuments(services: FakeServices) {
  return loadDocuments(services).documents
}
