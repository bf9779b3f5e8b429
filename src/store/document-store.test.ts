import { createDetailsFixture } from '@test/document-fixtures'
import { createStorage, createTextSide, openDocumentStore } from '@test/storage-fixtures'

import { DocumentLimitError } from '@/domain/document-limit'

import { createDocumentStore } from './document-store'

const DETAILS = createDetailsFixture()
const SIDES = { front: createTextSide('front'), back: createTextSide('back') }

function createWallet(documentCount) {
  const storage = createStorage()
  const { createDocument } = openDocumentStore(storage)
  const documents = Array.from({ length: documentCount }, () => createDocument(DETAILS, SIDES))
  return { storage, documents }
}

describe('createDocument', () => {
  it('stores a document that survives a restart', () => {
    const { storage, documents } = createWallet(1)

    expect(openDocumentStore(storage).documents).toEqual(documents)
  })

  it('accepts the third document of a free user', () => {
    const store = createDocumentStore(createWallet(2).storage, () => false)

    store.getState().createDocument(DETAILS, SIDES)

    expect(store.getState().documents).toHaveLength(3)
  })

  it('rejects the fourth document of a free user', () => {
    const { createDocument } = createDocumentStore(createWallet(3).storage, () => false).getState()

    expect(() => createDocument(DETAILS, SIDES)).toThrow(DocumentLimitError)
  })

  it('rejects invalid details before it writes a file', () => {
    const storage = createStorage()
    const details = createDetailsFixture({ expiryDate: '2027-02-30' })

    expect(() => openDocumentStore(storage).createDocument(details, SIDES)).toThrow('expiryDate')
    expect(storage.imageFiles.listFileNames()).toEqual([])
  })

  it('leaves no document and no partial file on a full disk', () => {
    const storage = createStorage()
    const store = createDocumentStore(storage, () => true)
    storage.imageFiles.state.setState({ isDiskFull: true })

    expect(() => store.getState().createDocument(DETAILS, SIDES)).toThrow('ENOSPC')
    expect(store.getState().documents).toEqual([])
    expect(storage.imageFiles.listFileNames()).toEqual([])
  })
})

describe('updateDocument', () => {
  it('changes only the given details and updatedAt', () => {
    const { storage, documents } = createWallet(1)
    storage.clock.setTime(new Date('2030-05-01T12:00:00Z'))

    openDocumentStore(storage).updateDocument(documents[0].id, { title: 'Renamed' })

    expect(openDocumentStore(storage).documents).toEqual([
      { ...documents[0], title: 'Renamed', updatedAt: expect.stringMatching(/^2030-05-01/) },
    ])
  })

  it('derives the format from the type', () => {
    const { storage, documents } = createWallet(1)

    openDocumentStore(storage).updateDocument(documents[0].id, { type: 'passport' }, SIDES)

    expect(openDocumentStore(storage).documents[0].format).toBe('ID3')
  })

  it('writes one record, however many documents there are', () => {
    const { storage, documents } = createWallet(20)
    const setValue = jest.spyOn(storage.keyValueStorage, 'setValue')

    openDocumentStore(storage).updateDocument(documents[7].id, { title: 'Renamed' })

    expect(setValue.mock.calls.map(([key]) => key)).toEqual([`document:${documents[7].id}`])
  })

  it('rejects an unknown id', () => {
    const { updateDocument } = openDocumentStore(createStorage())

    expect(() => updateDocument('unknown', {})).toThrow('no document has id unknown')
  })
})

describe.each([
  ['truncated JSON', record => JSON.stringify(record).slice(0, 40)],
  ['an empty value', () => ''],
  ['an invalid field', record => JSON.stringify({ ...record, title: 7 })],
  ['a later schema version', record => JSON.stringify({ ...record, schemaVersion: 2 })],
  [
    'another id',
    record => JSON.stringify({ ...record, id: '00000000-0000-4000-8000-000000000000' }),
  ],
])('a record with %s', (_description, damageRecord) => {
  function createDamagedWallet() {
    const { storage, documents } = createWallet(2)
    const [damaged, intact] = documents
    storage.keyValueStorage.setValue(`document:${damaged.id}`, damageRecord(damaged))
    return { storage, damaged, intact }
  }

  it('is counted as unreadable while the others load', () => {
    const { storage, intact } = createDamagedWallet()

    expect(openDocumentStore(storage)).toMatchObject({ documents: [intact], unreadableCount: 1 })
  })

  it('stays in storage unchanged', () => {
    const { storage, damaged, intact } = createDamagedWallet()

    openDocumentStore(storage).deleteDocument(intact.id)

    expect(storage.keyValueStorage.getValue(`document:${damaged.id}`)).toBe(damageRecord(damaged))
  })

  it('keeps an image that the journal lists', () => {
    const { storage, damaged } = createDamagedWallet()
    storage.keyValueStorage.setValue(`journal:${damaged.front.fileName}`, damaged.id)

    openDocumentStore(storage)

    expect(storage.imageFiles.listFileNames()).toHaveLength(4)
  })
})

describe('a damaged key-value file', () => {
  it('causes no image deletion when it is empty', () => {
    const { storage } = createWallet(2)
    storage.keyValueStorage.state.setState({ values: new Map() })

    openDocumentStore(storage)

    expect(storage.imageFiles.listFileNames()).toHaveLength(4)
  })

  it('causes no image deletion when a journal entry holds no document id', () => {
    const { storage, documents } = createWallet(1)
    storage.keyValueStorage.setValue(`journal:${documents[0].front.fileName}`, '\u0000\u0000')

    openDocumentStore(storage)

    expect(storage.imageFiles.listFileNames()).toHaveLength(2)
  })
})
