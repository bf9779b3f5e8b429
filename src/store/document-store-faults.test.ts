import { createDetailsFixture } from '@test/document-fixtures'
import { createStorage, createTextSide, openDocumentStore } from '@test/storage-fixtures'

import { getDocumentSides } from '@/domain/document'

const INJECTED_ERROR = new Error('injected fault')

const NEW_FRONT = createTextSide('new front')
const NEW_BACK = createTextSide('new back')
const NEW_SIDES = { front: NEW_FRONT, back: NEW_BACK }

const CARD = { title: 'Card', format: 'ID1', sides: ['card front', 'card back'] }
const BADGE = { title: 'Badge', format: 'ID1', sides: ['badge front'] }
const OLD_CONTENTS = [CARD, BADGE]

const ACTIONS = [
  {
    name: 'creating a document',
    runAction: store => store.createDocument(createDetailsFixture({ title: 'New' }), NEW_SIDES),
    newContents: [CARD, BADGE, { title: 'New', format: 'ID1', sides: ['new front', 'new back'] }],
  },
  {
    name: 'editing the details',
    runAction: store => store.updateDocument(store.documents[0].id, { title: 'New' }),
    newContents: [{ ...CARD, title: 'New' }, BADGE],
  },
  {
    name: 'changing the format',
    runAction: store =>
      store.updateDocument(store.documents[0].id, { type: 'passport' }, NEW_SIDES),
    newContents: [{ ...CARD, format: 'ID3', sides: ['new front', 'new back'] }, BADGE],
  },
  {
    name: 'rescanning the front',
    runAction: store => store.updateDocument(store.documents[0].id, {}, { front: NEW_FRONT }),
    newContents: [{ ...CARD, sides: ['new front', 'card back'] }, BADGE],
  },
  {
    name: 'adding the back',
    runAction: store => store.updateDocument(store.documents[1].id, {}, { back: NEW_BACK }),
    newContents: [CARD, { ...BADGE, sides: ['badge front', 'new back'] }],
  },
  {
    name: 'removing the back',
    runAction: store => store.updateDocument(store.documents[0].id, {}, { back: null }),
    newContents: [{ ...CARD, sides: ['card front'] }, BADGE],
  },
  {
    name: 'deleting a document',
    runAction: store => store.deleteDocument(store.documents[0].id),
    newContents: [BADGE],
  },
]

/** Each returns whether the write with `writeIndex` fails. After a crash, no write takes effect. */
const FAULTS = {
  'an error': (writeIndex, faultIndex) => writeIndex === faultIndex,
  'a crash': (writeIndex, faultIndex) => writeIndex >= faultIndex,
}

function createOldStorage() {
  const storage = createStorage()
  for (const { title, sides } of OLD_CONTENTS) {
    const [front, back = null] = sides.map(createTextSide)
    openDocumentStore(storage).createDocument(createDetailsFixture({ title }), { front, back })
  }
  return storage
}

/** Numbers every write and delete on `storage`, and throws where `shouldFail` returns true. */
function injectFaults({ clock, imageFiles, keyValueStorage }, shouldFail) {
  let writeIndex = 0
  const wrapWrite =
    write =>
    (...parameters) => {
      if (shouldFail(writeIndex++)) throw INJECTED_ERROR
      write(...parameters)
    }
  const writeBytes = wrapWrite(imageFiles.writeFile)
  return {
    clock,
    imageFiles: {
      ...imageFiles,
      deleteFile: wrapWrite(imageFiles.deleteFile),
      // Two writes, so that a fault can also leave a partial file.
      writeFile(fileName, bytes) {
        writeBytes(fileName, bytes.subarray(0, 2))
        writeBytes(fileName, bytes)
      },
    },
    keyValueStorage: {
      ...keyValueStorage,
      setValue: wrapWrite(keyValueStorage.setValue),
      deleteValue: wrapWrite(keyValueStorage.deleteValue),
    },
  }
}

function runWithFaults(runAction, shouldFail) {
  const storage = createOldStorage()
  try {
    runAction(openDocumentStore(injectFaults(storage, shouldFail)))
    return { storage, hasThrown: false }
  } catch (error) {
    if (error !== INJECTED_ERROR) throw error
    return { storage, hasThrown: true }
  }
}

function listWriteIndices(runAction) {
  const shouldFail = jest.fn(() => false)
  runWithFaults(runAction, shouldFail)
  return shouldFail.mock.calls.flat()
}

/** Restarts, then returns the documents' contents, and the files and keys that belong to none. */
function inspectAfterRestart(storage) {
  const { documents } = openDocumentStore(storage)
  const { files } = storage.imageFiles.state.getState()
  const usedNames = [
    ...documents.map(({ id }) => `document:${id}`),
    ...documents.flatMap(getDocumentSides).map(side => side.fileName),
  ]
  const storedNames = [...storage.keyValueStorage.getKeys(), ...files.keys()]
  return {
    contents: documents.map(document => ({
      title: document.title,
      format: document.format,
      sides: getDocumentSides(document).map(side => files.get(side.fileName)?.toString()),
    })),
    orphanNames: storedNames.filter(name => !usedNames.includes(name)),
  }
}

describe.each(ACTIONS)('$name', ({ runAction, newContents }) => {
  it('stores the new contents without a fault', () => {
    const { storage } = runWithFaults(runAction, () => false)

    expect(inspectAfterRestart(storage)).toEqual({ contents: newContents, orphanNames: [] })
  })

  describe.each(Object.entries(FAULTS))('with %s', (_faultName, isFailing) => {
    it.each(listWriteIndices(runAction))('at write %i is atomic', faultIndex => {
      const { storage, hasThrown } = runWithFaults(runAction, index => isFailing(index, faultIndex))

      expect(inspectAfterRestart(storage)).toEqual({
        contents: hasThrown ? OLD_CONTENTS : newContents,
        orphanNames: [],
      })
    })
  })
})

describe('the cleanup at launch', () => {
  it.each([0, 1, 2, 3])('resumes after a crash at write %i', faultIndex => {
    const deleteCard = store => store.deleteDocument(store.documents[0].id)
    // Writes 0 to 2 journal both files and delete the record.
    const { storage } = runWithFaults(deleteCard, index => index > 2)

    openDocumentStore(injectFaults(storage, index => index >= faultIndex))

    expect(inspectAfterRestart(storage)).toEqual({ contents: [BADGE], orphanNames: [] })
  })
})
