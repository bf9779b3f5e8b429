import type { FakeServices } from '@dev/fakes/create-fake-services'
import { createTestServices } from '@test/create-test-services'
import { storeDocumentFixture } from '@test/document-fixtures'

import { createStores } from './create-stores'
import { startExportCleanup } from './export-cleanup'

const MINUTE_MS = 60_000
const FILE = { fileName: 'copy.jpg', mimeType: 'image/jpeg', bytes: Uint8Array.of(1) } as const

let services: FakeServices
let documentId: string

beforeEach(async () => {
  services = await createTestServices()
  documentId = storeDocumentFixture(services).id
  jest.useFakeTimers()
})
afterEach(() => jest.useRealTimers())

function launchApp() {
  const stores = createStores(services)
  const stopCleanup = startExportCleanup(services, stores)
  const openSheet = () => stores.exportStore.getState().shareExport(documentId, FILE)

  async function shareFile() {
    const sharing = openSheet()
    closeSheet()
    await sharing
  }

  return { stores, stopCleanup, openSheet, shareFile }
}

function closeSheet() {
  services.sharing.state.getState().sheet?.close()
}

function countFiles() {
  return services.exportFiles.listExportIds().length
}

describe('on iOS', () => {
  it('keeps the file after shareFile resolves, since the sheet may still be open', async () => {
    await launchApp().shareFile()

    expect(countFiles()).toBe(1)
  })

  it.each([false, true])('deletes the file on release when isDiskFull is %s', async isDiskFull => {
    const app = launchApp()
    await app.shareFile()
    services.keyValueStorage.state.setState({ isDiskFull })

    app.stores.exportStore.getState().releaseExports()

    expect(countFiles()).toBe(0)
  })

  it('keeps the file when the app returns to the foreground under the open sheet', () => {
    void launchApp().openSheet()

    services.appState.state.setState({ status: 'active' })

    expect(countFiles()).toBe(1)
  })

  it('deletes at launch a file that a crash left behind', () => {
    services.exportFiles.writeExport('orphan', FILE.fileName, FILE.bytes)

    launchApp()

    expect(countFiles()).toBe(0)
  })

  it('deletes the partial file of a failed write', async () => {
    services.exportFiles.state.setState({ isDiskFull: true })

    await expect(launchApp().openSheet()).rejects.toThrow('ENOSPC')

    expect(countFiles()).toBe(0)
  })
})

describe('on Android', () => {
  beforeEach(() => services.sharing.state.setState({ canReceiverReadLater: true }))

  it('deletes the file 10 minutes after the sheet closes', async () => {
    await launchApp().shareFile()

    jest.advanceTimersByTime(10 * MINUTE_MS)

    expect(countFiles()).toBe(0)
  })

  it('keeps the file on release', async () => {
    const app = launchApp()
    await app.shareFile()

    app.stores.exportStore.getState().releaseExports()

    expect(countFiles()).toBe(1)
  })

  it('keeps the file for 9 minutes after a sheet that was open for 30', async () => {
    const sharing = launchApp().openSheet()
    jest.advanceTimersByTime(30 * MINUTE_MS)
    closeSheet()
    await sharing

    jest.advanceTimersByTime(9 * MINUTE_MS)

    expect(countFiles()).toBe(1)
  })

  it('keeps the file when the app is ended under the open sheet and launched again', () => {
    const app = launchApp()
    void app.openSheet()
    app.stopCleanup()

    launchApp()

    expect(countFiles()).toBe(1)
  })

  it('deletes the file at a launch after 10 minutes', async () => {
    const app = launchApp()
    await app.shareFile()
    app.stopCleanup()
    services.clock.advanceTime(10 * MINUTE_MS)

    launchApp()

    expect(countFiles()).toBe(0)
  })

  it.each([10, -60])(
    'deletes the file on a foreground after a clock change of %d minutes',
    async minutes => {
      await launchApp().shareFile()
      services.clock.advanceTime(minutes * MINUTE_MS)

      services.appState.state.setState({ status: 'active' })

      expect(countFiles()).toBe(0)
    },
  )

  it('deletes the file with its document', async () => {
    const app = launchApp()
    await app.shareFile()

    app.stores.documentStore.getState().deleteDocument(documentId)

    expect(countFiles()).toBe(0)
  })

  it('gives two exports with the same file name different URIs', async () => {
    const app = launchApp()

    await app.shareFile()
    await app.shareFile()

    const uris = services.exportFiles.state.getState().files.map(file => file.uri)
    expect(new Set(uris).size).toBe(2)
  })
})
