import type { FakeServices } from '@dev/fakes/create-fake-services'
import { createTestServices } from '@test/create-test-services'
import { storeDocumentFixture, truncateSideFile } from '@test/document-fixtures'
import { readImageMetadata } from '@test/image-pixels'
import { answerAuthenticationPrompt, renderUnlockedApp } from '@test/lock-actions'
import { renderApp } from '@test/render-app'
import {
  continueToFormatStep,
  continueToStep,
  openComposer,
  receiveSharedFile,
  renderComposer,
  renderFormatStep,
  selectPurpose,
  shareFile,
} from '@test/share-actions'
import { enterText, pressButton, pressControl, simulateBackground } from '@test/user-actions'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { millisecondsInDay } from 'date-fns/constants'

import * as stampedSideModule from '@/imaging/stamped-side'

import * as exportFileModule from './create-export-file'

const TWO_SIDES = { back: 'id-card-back' } as const

let services: FakeServices

beforeEach(async () => {
  services = await createTestServices()
})
afterEach(() => jest.restoreAllMocks())

describe('purpose step', () => {
  it('disables Continue until a purpose is chosen', async () => {
    await renderComposer(services)

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled()
  })

  it('gives advice for the chosen purpose', async () => {
    await renderComposer(services)

    await pressControl('radio', 'Bank')

    expect(screen.getByText(/Banks often need everything visible/)).toBeOnTheScreen()
  })

  it('warns that the document has expired', async () => {
    await renderComposer(services, { expiryDate: '2027-01-07' })

    expect(screen.getByText(/This document expired on Jan 7, 2027/)).toBeOnTheScreen()
  })
})

describe('unavailable images', () => {
  it('shares only the front when the file of the back is missing', async () => {
    services.imageFiles.deleteFile(storeDocumentFixture(services, TWO_SIDES).back!.fileName)
    await renderApp(services)
    await openComposer()
    await screen.findByText(/so only the front is shared/)
    await selectPurpose()
    await continueToFormatStep()

    const { bytes } = await shareFile(services)

    expect(await readImageMetadata(bytes)).toMatchObject({ width: 1011, height: 711 })
  })

  it('offers nothing to share when the only file is truncated', async () => {
    await truncateSideFile(services, storeDocumentFixture(services).front)
    await renderApp(services)

    await openComposer()

    expect(await screen.findByText('There’s no image to share')).toBeOnTheScreen()
  })
})

describe('navigation', () => {
  it('continues from the front to the back', async () => {
    await renderComposer(services, TWO_SIDES)
    await selectPurpose()

    await pressButton('Continue')

    expect(screen.getByRole('radio', { name: 'Back' })).toBeChecked()
  })

  it('goes back one step on the Android back button, and keeps the name', async () => {
    await renderComposer(services)
    await enterText('Their name', 'Ritz')
    await selectPurpose()

    await act(async () => services.backButton.simulatePress())

    expect(screen.getByLabelText('Their name')).toHaveDisplayValue('Ritz')
  })

  it('keeps the boxes when discarding is cancelled', async () => {
    await renderComposer(services)
    await selectPurpose()
    await pressButton('Add box')
    await pressButton('Go back')

    await pressButton('Close')
    await pressButton('Keep editing')
    await pressButton('Continue')

    expect(screen.getByRole('button', { name: /^Box 1/ })).toBeOnTheScreen()
  })

  it('keeps the boxes while the app is locked', async () => {
    services = await renderUnlockedApp()
    await openComposer()
    await selectPurpose()
    await pressButton('Add box')

    await simulateBackground(services, 61_000)
    await answerAuthenticationPrompt(services, 'success')

    expect(await screen.findByRole('button', { name: /^Box 1/ })).toBeOnTheScreen()
  })

  it('returns to the document when discarding is confirmed', async () => {
    await renderComposer(services)
    await selectPurpose()
    await pressButton('Add box')

    await pressButton('Close')
    await pressButton('Discard')

    expect(await screen.findByRole('button', { name: 'Share a copy' })).toBeOnTheScreen()
  })

  it('returns to the document on Done', async () => {
    await renderFormatStep(services)
    await shareFile(services)

    await pressButton('Done')

    expect(await screen.findByRole('button', { name: 'Share a copy' })).toBeOnTheScreen()
  })
})

describe('rendering', () => {
  it('renders again only the side that has changed', async () => {
    const renderSpy = jest.spyOn(stampedSideModule, 'createStampedSide')
    await renderComposer(services, TWO_SIDES)
    await selectPurpose()
    await continueToStep('This is what they get')

    await pressButton('Go back')
    await pressButton('Add box')
    await continueToFormatStep()
    await shareFile(services)

    expect(renderSpy.mock.calls.map(([side]) => side.name)).toEqual(['front', 'back', 'back'])
  })

  it('keeps the job when rendering fails and is retried', async () => {
    jest.spyOn(stampedSideModule, 'createStampedSide').mockImplementationOnce(() => {
      throw new RangeError('cannot allocate a surface')
    })
    await renderComposer(services)
    await selectPurpose()
    await pressButton('Add box')
    await continueToStep('Couldn’t make the copy')

    await pressButton('Try again')
    await continueToFormatStep()

    expect(screen.getByText('For: Hotel · 1 area blacked out')).toBeOnTheScreen()
  })

  it('stamps the new date after midnight', async () => {
    await renderFormatStep(services)
    const renderSpy = jest.spyOn(stampedSideModule, 'createStampedSide')

    await simulateBackground(services, millisecondsInDay)

    const footers = renderSpy.mock.calls.map(([, , stamp]) => stamp.text.footer)
    expect(footers).toEqual(['For: Hotel · 2027-01-09 · NOT VALID AS ID'])
  })
})

describe('a pending export', () => {
  it('is not shared after the user has gone back to add a box', async () => {
    let finishExport
    const file = { fileName: 'copy.jpg', mimeType: 'image/jpeg', bytes: Uint8Array.of(1) }
    jest
      .spyOn(exportFileModule, 'createExportFile')
      .mockReturnValue(new Promise(resolve => (finishExport = resolve)))
    await renderFormatStep(services)
    await pressButton('Share')

    await pressButton('Go back')
    await pressButton('Go back')
    await pressButton('Add box')
    await act(async () => finishExport(file))

    expect(services.exportFiles.listExportIds()).toEqual([])
  })
})

describe('image export', () => {
  it('stacks both sides in one image', async () => {
    await renderFormatStep(services, TWO_SIDES)

    const { bytes } = await shareFile(services)

    expect(await readImageMetadata(bytes)).toMatchObject({ width: 1011, height: 1463 })
  })

  it('shares one side as its own file', async () => {
    await renderFormatStep(services, { back: 'employee-badge' })
    await pressControl('radio', 'One per side')

    const { fileName, bytes } = await shareFile(services, 'Share back')

    expect(fileName).toBe('copy-hotel-2027-01-08-back.jpg')
    expect(await readImageMetadata(bytes)).toMatchObject({ width: 638, height: 1057 })
  })

  it('leaves out the back', async () => {
    await renderComposer(services, TWO_SIDES)
    await selectPurpose()
    await pressControl('radio', 'Back')

    await pressButton('Leave out')
    await continueToFormatStep()
    const { bytes } = await shareFile(services)

    expect(await readImageMetadata(bytes)).toMatchObject({ width: 1011, height: 711 })
  })

  it('writes one file when both side buttons are pressed at once', async () => {
    const writeSpy = jest.spyOn(services.exportFiles, 'writeExport')
    await renderFormatStep(services, TWO_SIDES)
    await pressControl('radio', 'One per side')

    await pressButton('Share front')
    await fireEvent.press(screen.getByRole('button', { name: 'Share back' }))
    await receiveSharedFile(services)

    expect(writeSpy).toHaveBeenCalledTimes(1)
  })

  it('deletes the temporary file when the composer closes', async () => {
    await renderFormatStep(services)
    await shareFile(services)

    await pressButton('Done')

    await waitFor(() => expect(services.exportFiles.listExportIds()).toEqual([]))
  })

  it('shows an error when the share sheet cannot open', async () => {
    services.sharing.state.setState({ shouldFail: true })
    await renderFormatStep(services)

    await pressButton('Share')

    expect(await screen.findByText('Couldn’t share the copy')).toBeOnTheScreen()
  })
})
